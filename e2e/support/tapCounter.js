/**
 * Counts taps in the page from now on, and returns a function that reads the count. Typing is not counted,
 * so a test taps a field before it fills it.
 */
async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    const addListener = (eventType, getTapCount) =>
      window.addEventListener(eventType, ({ target }) => (state.tapCount += getTapCount(target)), true);

    addListener('pointerdown', () => 1);
    // Playwright sets these controls without a pointer. A phone's dropdown takes one tap to open and one to
    // choose, and its open calendar one tap for the day.
    addListener('change', ({ type }) => ({ 'select-one': 2, date: 1 })[type] ?? 0);
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

module.exports = { startTapCounter };
