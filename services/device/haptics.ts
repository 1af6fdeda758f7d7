import * as Haptics from 'expo-haptics';

const hapticEffects = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays `effect` and ignores a failure, since feedback must never interrupt the action. */
export function playHaptic(effect: keyof typeof hapticEffects): void {
  hapticEffects[effect]().catch(() => undefined);
}
