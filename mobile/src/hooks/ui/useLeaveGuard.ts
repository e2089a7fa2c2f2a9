import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `confirmLeave` before any action removes the screen. With `true` the action proceeds at
 * once; with a promise it proceeds only if that resolves `true`.
 */
export function useLeaveGuard(confirmLeave: () => true | Promise<boolean>): void {
  const navigation = useNavigation();
  const requestConfirmation = useEffectEvent(confirmLeave);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const confirmation = requestConfirmation();
        if (confirmation === true) return;
        event.preventDefault();
        void confirmation.then((isConfirmed) => {
          if (isConfirmed) navigation.dispatch(event.data.action);
        });
      }),
    [navigation],
  );
}
