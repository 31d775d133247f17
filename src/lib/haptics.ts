import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTICS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticType = keyof typeof HAPTICS;

/** On Android `HAPTICS` drives the vibrator, which ignores the system's touch feedback setting. */
const ANDROID_TOUCH_HAPTICS: Partial<Record<HapticType, Haptics.AndroidHaptics>> = {
  press: Haptics.AndroidHaptics.Virtual_Key,
  selection: Haptics.AndroidHaptics.Clock_Tick,
};

export function playHaptic(type: HapticType): void {
  const androidHaptic = Platform.OS === 'android' && ANDROID_TOUCH_HAPTICS[type];
  void (androidHaptic ? Haptics.performAndroidHapticsAsync(androidHaptic) : HAPTICS[type]());
}
