/** Renders the app icons and the splash image from the logo. */
import { chromium } from '@playwright/test';
import { LOGO } from '@/constants/logo';
import { PALETTES } from '@/constants/theme';
import { findChromium } from '../e2e/support/findChromium';

const { background, accent, primary, mapGrid } = PALETTES.dark;

/** `scale` is the mark's share of the image. Android's adaptive icon shows only the middle two thirds. */
function drawMark(scale: number, trailColor = accent, startColor = primary): string {
  const { trailPath, arrowPath, start, strokeWidth } = LOGO;
  return `<g transform="translate(50 50) scale(${scale}) translate(-49 -48)" stroke-linejoin="round">
    <path d="${trailPath}" fill="none" stroke="${trailColor}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
    <path d="${arrowPath}" fill="${trailColor}" stroke="${trailColor}" stroke-width="4"/>
    <circle cx="${start.x}" cy="${start.y}" r="${start.radius}" fill="${startColor}"/>
  </g>`;
}

function drawContourBackground(): string {
  const contours = [16, 30, 44, 58, 72, 86, 100].map(
    (radius) => `<ellipse cx="92" cy="8" rx="${radius * 1.25}" ry="${radius}" transform="rotate(-25 92 8)"/>`,
  );
  return `<rect width="100" height="100" fill="${background}"/>
    <g fill="none" stroke="${mapGrid}" stroke-width="0.9">${contours.join('')}</g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: drawContourBackground() + drawMark(0.78) },
  { name: 'adaptive-icon', size: 1024, content: drawMark(0.56) },
  { name: 'adaptive-icon-monochrome', size: 1024, content: drawMark(0.56, '#fff', '#fff') },
  { name: 'splash', size: 512, content: drawMark(0.62) },
  { name: 'notification-icon', size: 96, content: drawMark(1.1, '#fff', '#fff') },
];

async function generateImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
