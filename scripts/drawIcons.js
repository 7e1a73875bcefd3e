import { normal } from '@mathjax/mathjax-tex-font/js/svg/normal.js';

import { colors } from '../src/styles/colors';
import { launchBrowser } from './browser/launchBrowser';

const BOLD_ITALIC_X = 0x1d499;
const UNITS_PER_EM = 1000;
const CANVAS_SIZE = 1024;
const MARK_CORNER_RADIUS = 232;

/** glyphWidth is a fraction of the image. The system rounds icon.png, and masks adaptive icons to their middle. */
const IMAGES = [
  { fileName: 'icon.png', size: 1024, glyphWidth: 0.64, cornerRadius: 0 },
  { fileName: 'adaptive-icon.png', size: 1024, glyphWidth: 0.42 },
  { fileName: 'monochrome-icon.png', size: 1024, glyphWidth: 0.42, color: colors.text },
  { fileName: 'mark.png', size: 512, glyphWidth: 0.56, cornerRadius: MARK_CORNER_RADIUS },
  { fileName: 'favicon.png', size: 96, glyphWidth: 0.8, cornerRadius: MARK_CORNER_RADIUS },
];

/** Returns the SVG of the x, on a white square if cornerRadius is given, else on a transparent background. */
function createMarkSvg({ glyphWidth, cornerRadius, color = colors.primary }) {
  const [ascent, depth, width, { p: outline }] = normal[BOLD_ITALIC_X];
  const scale = (glyphWidth * CANVAS_SIZE) / (width * UNITS_PER_EM);
  const left = (CANVAS_SIZE * (1 - glyphWidth)) / 2;
  const baseline = (CANVAS_SIZE + (ascent - depth) * UNITS_PER_EM * scale) / 2;
  const square = `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${colors.surface}"/>`;
  return `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">
    ${cornerRadius === undefined ? '' : square}
    <path d="M${outline}Z" fill="${color}" transform="translate(${left} ${baseline}) scale(${scale} ${-scale})"/>
  </svg>`;
}

async function drawIcons() {
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(createMarkSvg(image));
    // The App Store rejects an icon with an alpha channel.
    await page.screenshot({ path: `assets/${image.fileName}`, omitBackground: image.cornerRadius !== 0 });
  }
  await browser.close();
}

drawIcons();
