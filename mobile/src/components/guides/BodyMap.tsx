import type { Muscle } from '@rackmates/core/models/exercises';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type ExtendedBodyPart, type Slug } from 'react-native-body-highlighter';
import { spacing, usePalette } from '../../theme';
import { mixColors } from '../../theme/mixColors';

const SLUG_BY_MUSCLE: Record<Muscle, Slug> = {
  chest: 'chest',
  back: 'upper-back',
  traps: 'trapezius',
  lowerBack: 'lower-back',
  shoulders: 'deltoids',
  biceps: 'biceps',
  triceps: 'triceps',
  forearms: 'forearm',
  abs: 'abs',
  obliques: 'obliques',
  quads: 'quadriceps',
  hamstrings: 'hamstring',
  glutes: 'gluteal',
  adductors: 'adductors',
  calves: 'calves',
  shins: 'tibialis',
  neck: 'neck',
};
const OTHER_SLUGS: readonly Slug[] = ['head', 'hair', 'hands', 'knees', 'ankles', 'feet'];
const UNSCALED_HEIGHT = 400;
/** The share of the accent in the lowest intensity above 0, which keeps it visible. */
const MIN_ACCENT_RATIO = 0.2;

interface BodyMapProps {
  /** From 0 to 1; an omitted muscle is 0. */
  intensities: Partial<Record<Muscle, number>>;
  /** The text alternative. */
  label: string;
  /** The map is about as wide as it is high. */
  height?: number;
}

/** The body from the front and the back, with each muscle shaded by its intensity. */
export function BodyMap({ intensities, label, height = 220 }: BodyMapProps): ReactElement {
  const colors = usePalette();
  const baseColor = mixColors(colors.raised, colors.outline, 0.3);
  const getColor = (intensity = 0): string =>
    intensity > 0
      ? mixColors(
          baseColor,
          colors.accent,
          MIN_ACCENT_RATIO + (1 - MIN_ACCENT_RATIO) * Math.min(intensity, 1),
        )
      : baseColor;
  // `defaultFill` has no effect, so every slug needs a colour.
  const parts: ExtendedBodyPart[] = [
    ...OTHER_SLUGS.map((slug) => ({ slug, color: baseColor })),
    ...Object.entries(SLUG_BY_MUSCLE).map(([muscle, slug]) => ({
      slug,
      color: getColor(intensities[muscle as Muscle]),
    })),
  ];
  const scale = height / UNSCALED_HEIGHT;
  return (
    <View accessible role="img" aria-label={label}>
      <View aria-hidden style={styles.sides}>
        <Body data={parts} side="front" scale={scale} border="none" />
        <Body data={parts} side="back" scale={scale} border="none" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, pointerEvents: 'none' },
});
