import { enableAppSwitcherProtectionAsync, usePreventScreenCapture } from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

function useBlurWhenInactive(): void {
  useEffect(() => void enableAppSwitcherProtectionAsync(FULL_BLUR), []);
}

/** Keeps figures out of the phone's list of recent apps. Android does that by a flag that also refuses screenshots. */
export const useHiddenInAppSwitcher: () => void =
  Platform.OS === 'ios' ? useBlurWhenInactive : usePreventScreenCapture;
