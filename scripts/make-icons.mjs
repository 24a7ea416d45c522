// Draws the icon, splash and favicon from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium.mjs';

const mark = readFileSync('assets/mark.svg', 'utf8');
const PICTURES = [
  { name: 'icon', side: 1024, ground: '#163F8C', radius: 0, zoom: 1.5 },
  ...[192, 512].map((side) => ({ name: `../public/icon-${side}`, side, ground: '#163F8C', radius: 0, zoom: 1.5 })),
  { name: 'mark', side: 1024, ground: 'transparent', radius: 0, zoom: 1 },
  { name: 'splash', side: 512, ground: '#163F8C', radius: 50, zoom: 1.35 },
  { name: 'favicon', side: 96, ground: '#163F8C', radius: 22, zoom: 1.7 },
];

const browser = await chromium.launch(chromiumOptions());
for (const { name, side, ground, radius, zoom } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`<style>body{margin:0}svg{display:block;scale:${zoom}}</style>
    <div style="background:${ground};border-radius:${radius}%;overflow:hidden">${mark}</div>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
