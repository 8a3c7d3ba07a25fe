import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playTapFeedback(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
