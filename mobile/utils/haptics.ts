import * as Haptics from 'expo-haptics';

// A phone with no motor rejects, and nothing depends on the buzz.
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  select: (): void => play(Haptics.selectionAsync()),
  tap: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
