import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, PASTELS } from '../../theme/colors';
import { openChat, pressControl } from '../support/phone/actions';
import { createConversation } from '../support/phone/people';
import { startAppAs } from '../support/phone/phone';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'primaryTint', 'ownBubble', 'highlight'],
  textSecondary: ['background', 'surface', 'surfaceMuted'],
  accent: ['background', 'surface', 'primaryTint', 'warningTint', 'dangerTint'],
  danger: ['background', 'surface', 'dangerTint'],
  success: ['successTint'],
  warning: ['warningTint'],
  tagText: ['tag'],
  onFill: ['primary', 'dangerFill'],
  onPastel: Object.keys(PASTELS),
};

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', { ...LIGHT_COLORS, ...PASTELS }],
  ['dark', { ...DARK_COLORS, ...PASTELS }],
])('in the %s theme', (_, colors) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    '%s has 4.5:1 contrast',
    (textColor, backgrounds) => {
      expect(
        backgrounds.filter((name) => computeContrast(colors[textColor], colors[name]) < 4.5),
      ).toEqual([]);
    },
  );
});

test.each([
  ['Chat', () => openChat({ displayName: 'Ana' })],
  ['the profile editor', () => pressControl('Your profile')],
])('every button of %s has a label and a 44-point target', async (_, openScreen) => {
  await startAppAs((await createConversation()).ben);

  await openScreen();

  for (const { props } of await screen.findAllByRole('button')) {
    expect(props.accessibilityLabel).toMatch(/\S/);
    expect(StyleSheet.flatten(props.style).minHeight).toBeGreaterThanOrEqual(44);
  }
});
