// Draws every picture in assets/. Usage: node dev/renderAssets.js
import sharp from 'sharp';

import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors.js';

import { drawPortrait } from './demo/portrait.js';

const SIDE = 1024;
const FONT_FILE =
  'node_modules/@expo-google-fonts/kaushan-script/400Regular/KaushanScript_400Regular.ttf';
const TRANSPARENT = '#0000';
// Android masks all but the central 61% of an adaptive icon.
const ADAPTIVE_MARGIN = 130;
const BUBBLE = `<rect x="182" y="202" width="660" height="560" rx="190" fill="#FFF"/>
  <path d="M300 700v140q0 30 26 14l170-104z" fill="#FFF"/>`;
const HIGHLIGHT = `<rect x="268" y="500" width="490" height="124" rx="20" fill="#FCE77D" transform="rotate(-4 512 560)"/>`;

const drawShapes = (shapes) =>
  sharp(Buffer.from(`<svg width="${SIDE}" height="${SIDE}">${shapes}</svg>`));

function drawText(text, color, width) {
  const options = {
    text: `<span color="${color}">${text}</span>`,
    font: 'Kaushan Script',
    fontfile: FONT_FILE,
    dpi: 2400,
    rgba: true,
  };
  return sharp({ text: options }).resize({ width }).png().toBuffer();
}

async function drawMark(shapes, blend) {
  const input = await drawText('who', LIGHT_COLORS.primary, 450);
  return drawShapes(shapes)
    .composite([{ input, blend, left: 286, top: 346 }])
    .png()
    .toBuffer();
}

function addAdaptiveMargin(mark) {
  const margins = {
    top: ADAPTIVE_MARGIN,
    right: ADAPTIVE_MARGIN,
    bottom: ADAPTIVE_MARGIN,
    left: ADAPTIVE_MARGIN,
  };
  return sharp(mark)
    .resize(SIDE - 2 * ADAPTIVE_MARGIN)
    .extend({ ...margins, background: TRANSPARENT });
}

async function drawSplash(color) {
  return drawShapes('').composite([{ input: await drawText('somewho', color, SIDE) }]);
}

const colorMark = await drawMark(BUBBLE + HIGHLIGHT, 'over');
const monochromeMark = await drawMark(BUBBLE, 'dest-out');
const images = {
  icon: sharp(colorMark).flatten({ background: LIGHT_COLORS.primary }),
  'adaptive-icon': addAdaptiveMargin(colorMark),
  'monochrome-icon': addAdaptiveMargin(monochromeMark),
  'notification-icon': sharp(monochromeMark)
    .trim()
    .resize(96, 96, { fit: 'contain', background: TRANSPARENT }),
  splash: await drawSplash(LIGHT_COLORS.accent),
  'splash-dark': await drawSplash(DARK_COLORS.accent),
  'welcome-portrait': sharp(await drawPortrait({ displayName: 'Noor', hair: 'variant36' })).resize(
    168,
  ),
};
await Promise.all(
  Object.entries(images).map(([name, image]) => image.toFile(`assets/${name}.png`)),
);
