/** Runs in the page. Lists the visible controls that have no role, no label or a side under 48 pt. */
function findControlViolations() {
  const MIN_TARGET_SIZE = 48;
  const roleSelectors = ['button', 'checkbox', 'combobox', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    (role) => `[role=${role}]`,
  );
  const controlSelector = ['a[href]', 'button', 'input', 'select', 'textarea', ...roleSelectors].join();
  const isPressable = (element) =>
    element.matches('[tabindex="0"]') && getComputedStyle(element).cursor === 'pointer';

  return (
    [...document.querySelectorAll('*')]
      .filter((element) => element.matches(controlSelector) || isPressable(element))
      // `.scanner` is the preview's stand-in for the camera.
      .filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[aria-hidden=true], .scanner'),
      )
      .flatMap((element) => {
        const label = element.ariaLabel || element.textContent;
        const { width, height } = element.getBoundingClientRect();
        const violations = [
          !element.matches(controlSelector) && 'has no role',
          // An icon is a private-use character, which is neither a letter nor a digit.
          !/[\p{L}\p{N}]/u.test(label) && 'has no label',
          Math.round(Math.min(width, height)) < MIN_TARGET_SIZE && `measures ${width} x ${height}`,
        ];
        return violations
          .filter(Boolean)
          .map((violation) => `<${element.localName}> "${label}" ${violation}`);
      })
  );
}

/** Runs in the page. Lists the visible texts that are cut off sideways with no ellipsis or way to scroll. */
function findClippedTexts() {
  function findClippingElement(element) {
    const isClipping = element === document.body || getComputedStyle(element).overflowX !== 'visible';
    return isClipping ? element : findClippingElement(element.parentElement);
  }

  function isClipped(box, element) {
    const clippingElement = findClippingElement(element);
    const { overflowX, textOverflow } = getComputedStyle(clippingElement);
    if (['auto', 'scroll'].includes(overflowX)) return false;
    const clipBox = clippingElement.getBoundingClientRect();
    const visibleBox = textOverflow === 'ellipsis' ? clipBox : box;
    if (visibleBox.left < clipBox.left - 1 || visibleBox.right > clipBox.right + 1) return true;
    return clippingElement !== document.body && isClipped(visibleBox, clippingElement.parentElement);
  }

  return [...document.querySelectorAll('div, span, h1')]
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], .maplibregl-map'),
    )
    .flatMap((element) =>
      [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim()),
    )
    .filter((textNode) => {
      const range = new Range();
      range.selectNode(textNode);
      const box = range.getBoundingClientRect();
      // The closed drawer lies entirely to the left of the viewport.
      return box.right > 0 && isClipped(box, textNode.parentElement);
    })
    .map((textNode) => `Text "${textNode.data}" overflows horizontally`);
}

async function findLayoutViolations(page) {
  return [...(await page.evaluate(findControlViolations)), ...(await page.evaluate(findClippedTexts))];
}

module.exports = { findLayoutViolations };
