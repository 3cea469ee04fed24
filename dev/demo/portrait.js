import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import sharp from 'sharp';

import { PASTELS } from '../../theme/colors.js';

/** Returns a PNG in DiceBear's Notionists style (by Zoish, CC0). */
export function drawPortrait(seed) {
  const avatar = createAvatar(notionists, {
    seed,
    size: 512,
    scale: 115,
    beardProbability: 0,
    gestureProbability: 0,
    bodyIconProbability: 0,
    backgroundColor: Object.values(PASTELS).map((color) => color.slice(1)),
  });
  return sharp(Buffer.from(avatar.toString())).png().toBuffer();
}
