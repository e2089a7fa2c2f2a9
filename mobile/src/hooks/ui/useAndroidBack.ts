import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted and no screen covers it, Android's Back calls `onBack` instead of navigating. */
export function useAndroidBack(onBack: () => void, { isEnabled = true } = {}): void {
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [isEnabled]);
}
