import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import sharp from 'sharp';

import { PASTELS } from '../../theme/colors.js';

const SMILING_LIPS = ['variant03', 'variant14', 'variant22', 'variant23', 'variant25', 'variant30'];

/** Returns a PNG in DiceBear's Notionists style (by Zoish, CC0). */
export function drawPortrait({ displayName, hair }) {
  const avatar = createAvatar(notionists, {
    seed: displayName,
    hair: [hair],
    lips: SMILING_LIPS,
    size: 512,
    scale: 115,
    beardProbability: 0,
    gestureProbability: 0,
    bodyIconProbability: 0,
    backgroundColor: Object.values(PASTELS).map((color) => color.slice(1)),
  });
  return sharp(Buffer.from(avatar.toString())).png().toBuffer();
}
