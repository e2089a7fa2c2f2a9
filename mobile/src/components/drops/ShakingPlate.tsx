import { selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import type { RevealEffect } from './revealEffects';
import { useMountProgress } from './useMountProgress';

const BUILD_UP_EASING = Easing.in(Easing.quad);
const MAX_SHAKE_OFFSET = 7;

interface ShakingPlateProps {
  effect: RevealEffect;
  onEnd: () => void;
  children: ReactNode;
}

/** The build-up of a reveal: `children` shake and flip ever faster, in step with haptic ticks. */
export function ShakingPlate({ effect, onEnd, children }: ShakingPlateProps): ReactElement {
  const { buildUpMs, pulseCount, flipCount } = effect;
  const progress = useMountProgress(buildUpMs, BUILD_UP_EASING);
  const endBuildUp = useEffectEvent(onEnd);

  useEffect(() => {
    const timers = Array.from({ length: pulseCount }, (_, index) =>
      setTimeout(() => void selectionAsync(), buildUpMs * Math.sqrt(index / pulseCount)),
    );
    timers.push(setTimeout(() => endBuildUp(), buildUpMs));
    return () => timers.forEach(clearTimeout);
  }, [buildUpMs, pulseCount]);

  const style = useAnimatedStyle(() => {
    const value = progress.get();
    return {
      transform: [
        { perspective: 600 },
        { translateX: Math.sin(value * pulseCount * 2 * Math.PI) * MAX_SHAKE_OFFSET },
        { rotateY: `${value * flipCount * 360}deg` },
        { scale: 1 - 0.25 * value },
      ],
    };
  });
  return <Animated.View style={style}>{children}</Animated.View>;
}
