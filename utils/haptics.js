import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}
