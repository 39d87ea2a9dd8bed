import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

function playFeedback(feedbackType) {
  // Feedback follows a completed save, so a haptics failure must not surface as a failed save.
  notificationAsync(feedbackType).catch((error) => {
    console.warn(`Haptic feedback failed: feedbackType=${feedbackType}`, error);
  });
}

export const nativeHaptics = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyWarning: () => playFeedback(NotificationFeedbackType.Warning),
  notifyError: () => playFeedback(NotificationFeedbackType.Error),
};
