import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from './haptics';

export async function copyText(text) {
  await setStringAsync(text);
  playHaptic();
  AccessibilityInfo.announceForAccessibility('Copied');
}
