import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';
import { APP_DIRECTORY } from './expo-cli';

function drawBall(color: string, seamColor: string): string {
  return `<circle r="100" fill="${color}"/>
    <path d="M-100 0H100M0-100V100M-70-72C-22-34-22 34-70 72M70-72C22-34 22 34 70 72" fill="none" stroke="${seamColor}" stroke-width="13"/>`;
}

/** A crowned ball that fits a circle of radius 330. The seams are transparent. */
function drawLogo(color: string): string {
  return `<mask id="seams"><g transform="translate(0 92) scale(2)">${drawBall('#FFFFFF', '#000000')}</g></mask>
    <circle cy="92" r="200" fill="${color}" mask="url(#seams)"/>
    <path d="M-112-142-140-262-64-212 0-290 64-212 140-262 112-142Z" fill="${color}" stroke="${color}" stroke-width="16" stroke-linejoin="round"/>`;
}

function drawPin(fillColor: string, borderColor: string, ballColor: string): string {
  return `<circle r="15.5" cy="1" fill="#000" opacity="0.18"/><circle r="14" fill="${fillColor}" stroke="${borderColor}" stroke-width="1.5"/>
    <g transform="scale(0.075)">${drawBall(ballColor, fillColor)}</g>`;
}

const PINS = { dark: drawPin('#191B1F', '#30343B', '#F5F4F0'), light: drawPin('#FFFFFF', '#DDDAD2', '#131417') };

/** `viewBoxSize` is the side of the square, centred on the origin, that is scaled to `pixelSize`. */
const IMAGES = [
  {
    name: 'icon',
    pixelSize: 1024,
    viewBoxSize: 800,
    content: `<circle r="800" fill="#FF6B1F"/>${drawLogo('#140A03')}`,
  },
  { name: 'icon-foreground', pixelSize: 1024, viewBoxSize: 1150, content: drawLogo('#140A03') },
  { name: 'notification-icon', pixelSize: 96, viewBoxSize: 620, content: drawLogo('#FFFFFF') },
  ...Object.entries(PINS).flatMap(([scheme, content]) =>
    [1, 2, 3].map((scale) => ({
      name: `court-pin-${scheme}${scale === 1 ? '' : `@${scale}x`}`,
      pixelSize: 44 * scale,
      viewBoxSize: 44,
      content,
    })),
  ),
];

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
for (const { name, pixelSize, viewBoxSize, content } of IMAGES) {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  await page.setContent(`<svg width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${content}</svg>`);
  await page.locator('svg').screenshot({ path: `${APP_DIRECTORY}/assets/${name}.png`, omitBackground: true });
}
await browser.close();
