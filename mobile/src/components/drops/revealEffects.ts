import type { Rarity } from '@rackmates/core/catalog/cosmetics';
import { ImpactFeedbackStyle } from 'expo-haptics';

export interface RevealEffect {
  /** How long the plate shakes before the reward appears. */
  buildUpMs: number;
  /** Haptic ticks during the build-up. */
  pulseCount: number;
  /** Full flips of the plate during the build-up. */
  flipCount: number;
  particleCount: number;
  rayCount: number;
  /** The haptic when the reward appears. */
  impactStyle: ImpactFeedbackStyle;
}

export const REVEAL_EFFECTS: Record<Rarity, RevealEffect> = {
  common: {
    buildUpMs: 600,
    pulseCount: 2,
    flipCount: 0,
    particleCount: 8,
    rayCount: 0,
    impactStyle: ImpactFeedbackStyle.Light,
  },
  rare: {
    buildUpMs: 1200,
    pulseCount: 5,
    flipCount: 1,
    particleCount: 16,
    rayCount: 4,
    impactStyle: ImpactFeedbackStyle.Medium,
  },
  epic: {
    buildUpMs: 2000,
    pulseCount: 12,
    flipCount: 3,
    particleCount: 28,
    rayCount: 8,
    impactStyle: ImpactFeedbackStyle.Heavy,
  },
};
