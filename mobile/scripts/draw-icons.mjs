// Draws the logo, app icons and splash picture from assets/mark.svg. Needs Chromium on PATH.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../../e2e/support/chromium.js';

const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));
const GREEN = 'linear-gradient(135deg, #4A7D3B, #335627)';

const PICTURES = {
  'logo.png': { size: 144, background: GREEN, radius: '26%' },
  'icon.png': { size: 1024, background: GREEN },
  // Android cuts its own shape out of the middle two thirds.
  'adaptive-icon.png': { size: 1024, markShare: '62%' },
  'splash.png': { size: 512, background: GREEN, radius: '26%' },
};

const browser = await launchChromium();
const mark = readFileSync(asset('mark.svg'), 'utf8');
for (const [name, { size, background = 'none', radius = 0, markShare = '100%' }] of Object.entries(
  PICTURES,
)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body{margin:0} svg{width:${markShare}}</style>
    <div style="height:100vh;display:grid;place-items:center;background:${background};border-radius:${radius}">${mark}</div>`);
  await page.screenshot({ path: asset(name), omitBackground: true });
}
await browser.close();
