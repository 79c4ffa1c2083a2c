import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerLightHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}
