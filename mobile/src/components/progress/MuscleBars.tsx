import type { MuscleSets } from '@rackmates/core/statistics/muscleSets';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, layoutStyles, radii, spacing } from '../../theme';
import { MUSCLE_LABELS } from '../exercises/exerciseLabels';
import { Row, Text } from '../ui';

/** "1 set", "7.5 sets" */
export function formatSetCount(setCount: number): string {
  return `${setCount} ${setCount === 1 ? 'set' : 'sets'}`;
}

/** "Chest: 12 sets, usually 14" */
export function describeMuscleSets({ muscle, setCount, usualSetCount }: MuscleSets): string {
  const usualText = usualSetCount === null ? '' : `, usually ${Number(usualSetCount.toFixed(1))}`;
  return `${MUSCLE_LABELS[muscle]}: ${formatSetCount(setCount)}${usualText}`;
}

/** Returns the set count of a full bar. */
export function getMaxSetCount(muscles: readonly MuscleSets[]): number {
  return (
    1.1 *
    Math.max(1, ...muscles.flatMap(({ setCount, usualSetCount }) => [setCount, usualSetCount ?? 0]))
  );
}

export function MuscleBarHeader({
  title,
  muscles,
}: {
  title: string;
  muscles: readonly MuscleSets[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Text variant="overline" color="accent" style={layoutStyles.fill}>
        {title}
      </Text>
      {muscles.some(({ usualSetCount }) => usualSetCount) && (
        <>
          <View style={styles.marker} />
          <Text variant="caption" color="textSecondary">
            your usual
          </Text>
        </>
      )}
    </Row>
  );
}

export function MuscleBar(props: MuscleSets & { maxSetCount: number }): ReactElement {
  const { muscle, setCount, usualSetCount, maxSetCount } = props;
  const styles = useStyles();
  return (
    <Row gap="sm">
      <Text numberOfLines={1} style={styles.name}>
        {MUSCLE_LABELS[muscle]}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * setCount) / maxSetCount}%` }]} />
        {usualSetCount ? (
          <View
            style={[
              styles.marker,
              styles.usual,
              { left: `${(100 * usualSetCount) / maxSetCount}%` },
            ]}
          />
        ) : null}
      </View>
      <Text variant="bodyBold" align="right" style={styles.count}>
        {setCount}
      </Text>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  name: { width: '35%' },
  track: { flex: 1, height: 10, borderRadius: radii.pill, backgroundColor: colors.raised },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  marker: { width: 2, height: spacing.lg, backgroundColor: colors.text },
  usual: { position: 'absolute', top: -3 },
  count: { minWidth: 36 },
}));
