const { startPreviewServer } = require('./preview');

module.exports = async function setUpPreview() {
  const preview = await startPreviewServer();
  // Environment variables are Playwright's channel from the global setup to its workers.
  process.env.E2E_PREVIEW_URL = preview.url;
  return preview.stop;
};
