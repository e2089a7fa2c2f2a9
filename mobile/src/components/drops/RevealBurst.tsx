import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { layoutStyles, usePalette, type Tone } from '../../theme';
import { borderGradients } from '../../theme/cosmeticColors';
import type { RevealEffect } from './revealEffects';
import { useMountProgress } from './useMountProgress';

const BURST_DURATION_MS = 1400;
const BURST_EASING = Easing.out(Easing.cubic);
const RAY_LENGTH = 260;
const REWARD_SCALE = 2;

/** Spreads the particles around the centre, on three radii. */
function createParticleStyle(index: number, particleCount: number): ViewStyle {
  return {
    backgroundColor: borderGradients.prism[index % borderGradients.prism.length],
    transform: [
      { rotate: `${(360 * index) / particleCount}deg` },
      { translateY: -90 - (index % 3) * 28 },
      { rotate: `${index * 50}deg` },
    ],
  };
}

interface RevealBurstProps {
  effect: RevealEffect;
  tone: Tone;
  /** The reward, which is drawn enlarged. */
  children: ReactNode;
}

export function RevealBurst({ effect, tone, children }: RevealBurstProps): ReactElement {
  const colors = usePalette();
  const progress = useMountProgress(BURST_DURATION_MS, BURST_EASING);
  const raysStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 100}deg` }, { scale: progress.get() }],
  }));
  const particlesStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [{ scale: 0.2 + progress.get() }],
  }));
  const rewardStyle = useAnimatedStyle(() => ({
    transform: [{ scale: REWARD_SCALE * interpolate(progress.get(), [0, 0.5, 1], [0.2, 1.15, 1]) }],
  }));
  const transparentTone = `${colors[tone]}00`;

  return (
    <>
      <Animated.View style={[layoutStyles.centered, styles.layer, raysStyle]}>
        {Array.from({ length: effect.rayCount }, (_, index) => (
          <LinearGradient
            key={index}
            colors={[transparentTone, colors[tone], transparentTone]}
            style={[
              styles.ray,
              { transform: [{ rotate: `${(180 * index) / effect.rayCount}deg` }] },
            ]}
          />
        ))}
      </Animated.View>
      <Animated.View style={[layoutStyles.centered, styles.layer, particlesStyle]}>
        {Array.from({ length: effect.particleCount }, (_, index) => (
          <View
            key={index}
            style={[styles.particle, createParticleStyle(index, effect.particleCount)]}
          />
        ))}
      </Animated.View>
      <Animated.View style={rewardStyle}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: RAY_LENGTH, height: RAY_LENGTH },
  ray: { position: 'absolute', width: 12, height: RAY_LENGTH, opacity: 0.3 },
  particle: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
