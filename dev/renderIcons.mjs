// Renders the app's icons from assets/logo.svg. Usage: node dev/renderIcons.mjs
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const ASSETS_DIRECTORY = new URL('../assets/', import.meta.url);
const ICON_SIZE_PX = 1024;

const CSS_BY_FILE_NAME = {
  // iOS rounds the corners itself and rejects transparency.
  'icon.png': 'rect { rx: 0 }',
  // Android may mask everything outside a central circle of 61 % of the width.
  'adaptive-icon.png': 'rect { display: none } svg { scale: 0.62 }',
  'splash-icon.png': '',
};

const logo = await readFile(new URL('logo.svg', ASSETS_DIRECTORY), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${logo}`);
  await page.screenshot({ path: fileURLToPath(new URL(fileName, ASSETS_DIRECTORY)), omitBackground: true });
}
await browser.close();
