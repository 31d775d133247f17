import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '@/lib/haptics';

test('a press uses the system touch feedback on Android, and an impact on iOS', () => {
  playHaptic('press');

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
