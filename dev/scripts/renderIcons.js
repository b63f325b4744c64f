const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const appConfig = require('../../app.json');
const findChromium = require('./findChromium');

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

// Android masks an adaptive icon to its central two thirds.
const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 0.84, background: appConfig.expo.backgroundColor },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.6 },
  { fileName: 'mark.png', size: 640, markScale: 1 },
];

async function renderIcons() {
  const svg = fs.readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, markScale, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${size * markScale}px }
    </style>${svg}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

renderIcons();
