// Run by `npm run screenshots`, as a Playwright project of its own.
const { readFileSync } = require('node:fs');

const { resolveFromRoot } = require('../dev/stack/paths');
const { expect, test } = require('./support/fixtures');
const { BLOCKED_REQUEST_ERROR } = require('./support/network');
const { visitEveryScreen } = require('./support/screenSequence');

test.use({ deviceScaleFactor: 1.5, expectedConsoleError: BLOCKED_REQUEST_ERROR });

test('captures each image that the user guide links to', async ({ server, launchApp }) => {
  test.slow();
  const guideText = readFileSync(resolveFromRoot('docs/user-guide.md'), 'utf8');
  const remainingPaths = new Set(guideText.match(/images\/[\w-]+\.png/g));
  const [page] = await Promise.all([launchApp(), server.seedDemo()]);

  async function captureScreen(name) {
    const imagePath = `images/${name}.png`;
    if (!remainingPaths.delete(imagePath)) return;
    await expect(page.getByText(/^(\w+ (added|saved)|Lamp out reported)$/)).not.toBeInViewport();
    await page.screenshot({ path: resolveFromRoot(`docs/${imagePath}`) });
  }
  await visitEveryScreen({ page, server, onScreen: captureScreen });

  expect([...remainingPaths], 'linked images that name no screen').toEqual([]);
});
