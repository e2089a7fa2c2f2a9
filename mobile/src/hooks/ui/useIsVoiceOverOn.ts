import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Always `false` outside iOS. */
export function useIsVoiceOverOn(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn);
    return () => subscription.remove();
  }, []);
  return isOn;
}
