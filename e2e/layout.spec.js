const { expect, test } = require('./support/fixtures');
const { findLayoutViolations } = require('./support/layoutViolations');
const { BLOCKED_REQUEST_ERROR } = require('./support/network');
const { visitEveryScreen } = require('./support/screenSequence');

const DEVICES = [
  { viewport: { width: 390, height: 844 }, colorScheme: 'light' },
  { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
];

for (const device of DEVICES) {
  test.describe(`at ${device.viewport.width} pt`, () => {
    test.use({ ...device, expectedConsoleError: BLOCKED_REQUEST_ERROR });

    test('every screen has labelled 48 pt controls and no clipped text', async ({ server, launchApp }) => {
      test.slow();
      const [page] = await Promise.all([launchApp(), server.seedDemo()]);

      await visitEveryScreen({
        page,
        server,
        onScreen: async (name) => expect.soft(await findLayoutViolations(page), name).toEqual([]),
      });
    });
  });
}

test('the layout check reports each kind of violation', async ({ page }) => {
  await page.setContent(`
    <button style="width: 48px; height: 48px"></button>
    <button style="width: 60px; height: 44px">Save</button>
    <div tabindex="0" style="height: 48px; cursor: pointer">Retry</div>
    <div style="width: 20px; overflow: hidden">Photometric</div>`);

  expect(await findLayoutViolations(page)).toEqual([
    '<button> "" has no label',
    '<button> "Save" measures 60 x 44',
    '<div> "Retry" has no role',
    'Text "Photometric" overflows horizontally',
  ]);
});
