/** Buttons on the web give no haptic feedback. */
export function playTapFeedback(): void {}
