import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_NOTIFICATIONS = {
  correct: NotificationFeedbackType.Success,
  wrong: NotificationFeedbackType.Error,
  wrongForm: NotificationFeedbackType.Warning,
  parseError: NotificationFeedbackType.Warning,
};

// Confirm and Reject throw below Android API level 30.
const hasResultEffects = Platform.Version >= 30;
const ANDROID_EFFECTS = {
  key: AndroidHaptics.Keyboard_Tap,
  selection: AndroidHaptics.Clock_Tick,
  correct: hasResultEffects ? AndroidHaptics.Confirm : AndroidHaptics.Virtual_Key,
  wrong: hasResultEffects ? AndroidHaptics.Reject : AndroidHaptics.Long_Press,
  wrongForm: AndroidHaptics.Context_Click,
  parseError: AndroidHaptics.Context_Click,
};

function startEffect(effect) {
  // The other expo-haptics functions use the vibrator on Android, which needs the VIBRATE permission.
  if (Platform.OS === 'android') {
    return performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
  }
  return effect in IOS_NOTIFICATIONS ? notificationAsync(IOS_NOTIFICATIONS[effect]) : selectionAsync();
}

export const haptics = {
  /** Plays effect: 'key', 'selection' or an answer's result. A device that rejects the effect stays silent. */
  play(effect) {
    startEffect(effect).catch(() => {});
  },
};
