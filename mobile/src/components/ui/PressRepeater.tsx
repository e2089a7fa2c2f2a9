import { useEffect, useEffectEvent } from 'react';

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 110;

/** Mounted only while a button is held, so that an idle button has no effect to run. */
export function PressRepeater({ onRepeat }: { onRepeat: () => void }): null {
  const repeatPress = useEffectEvent(onRepeat);
  useEffect(() => {
    let timeout = setTimeout(function runRepeat() {
      timeout = setTimeout(runRepeat, REPEAT_INTERVAL_MS);
      repeatPress();
    }, REPEAT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return null;
}
