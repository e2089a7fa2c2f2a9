import type { WeekVolume } from '@rackmates/core/rules/history';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { defineStyles, spacing } from '../../theme';
import { formatCount, formatVolume } from '../../utils/format';
import { Card, Column, Row, Text } from '../ui';

const MAX_BAR_HEIGHT = 64;

/** "940", "6.4k", "28k" */
function formatCompactNumber(value: number): string {
  if (value < 1000) return String(value);
  return `${Number((value / 1000).toFixed(value < 10_000 ? 1 : 0))}k`;
}

export function WeeklyVolumeCard({ weeks }: { weeks: readonly WeekVolume[] }): ReactElement {
  const styles = useStyles();
  const unit = useUnit();
  const maxVolumeKg = Math.max(1, ...weeks.map(({ volumeKg }) => volumeKg));
  return (
    <Card>
      <Text role="heading" variant="overline" color="accent">
        Weekly volume · {unit}
      </Text>
      <Row align="flex-end">
        {weeks.map(({ weekStart, volumeKg, workoutCount }) => {
          const dateText = dayjs(weekStart).format('D MMM');
          return (
            <Column
              key={weekStart}
              fill
              gap="xs"
              align="center"
              accessible
              role="img"
              aria-label={`Week of ${dateText}: ${formatVolume(volumeKg, unit)}, ${formatCount(workoutCount, 'workout')}`}
            >
              <Text variant="smallBold" color={volumeKg > 0 ? 'text' : 'textSecondary'}>
                {formatCompactNumber(getDisplayWeight(volumeKg, unit, 0))}
              </Text>
              <View
                style={[
                  styles.bar,
                  volumeKg > 0 && styles.filledBar,
                  { height: (MAX_BAR_HEIGHT * volumeKg) / maxVolumeKg },
                ]}
              />
              <Text variant="small" color="textSecondary" align="center">
                {dateText}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    width: '60%',
    minHeight: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.raised,
  },
  filledBar: { backgroundColor: colors.accent },
}));
