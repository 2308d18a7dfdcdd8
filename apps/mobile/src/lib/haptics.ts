import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  tick: (): void => void selectionAsync(),
  lift: (): void => void impactAsync(ImpactFeedbackStyle.Medium),
  cheer: (): void => void notificationAsync(NotificationFeedbackType.Success),
};
