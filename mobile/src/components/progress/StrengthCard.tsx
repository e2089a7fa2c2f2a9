import { computeStrengthPercent, type LiftProgress } from '@rackmates/core/statistics/strength';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { pickLiftToPin } from '../../actions/progress/pinLifts';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { setLiftPinned, usePinnedExerciseIds } from '../../stores/progress/progressStore';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { ActionSheet, Card, IconButton, QueryState, Row, Text } from '../ui';
import { LiftProgressRow } from './LiftProgressRow';
import { StrengthPeriodButton } from './StrengthPeriodButton';
import { useLiftProgress } from './useLiftProgress';

function describeStrength(lifts: readonly LiftProgress[]): string {
  const percent = computeStrengthPercent(lifts);
  if (lifts.length === 0) return 'No lifts in this period';
  if (lifts.every(({ change }) => !change)) return 'Repeat a lift to see it move';
  if (percent)
    return percent > 0 ? `You're ${percent}% stronger` : `Your lifts are down ${-percent}%`;
  const improvedCount = lifts.filter(({ change }) => change?.direction === 1).length;
  return percent === null && improvedCount > 0
    ? `You improved on ${formatCount(improvedCount, 'exercise')}`
    : "You're holding steady";
}

export function StrengthCard(): ReactElement {
  const pinnedIds = usePinnedExerciseIds();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <StrengthPeriodButton />
        <IconButton
          icon="push-pin"
          label="Pinned lifts"
          color="textSecondary"
          onPress={() => (pinnedIds.length > 0 ? setIsPinSheetOpen(true) : pickLiftToPin())}
        />
      </Row>
      <QueryState query={useLiftProgress()}>
        {(lifts) => (
          <>
            <Text role="heading" variant="heading" style={styles.sentence}>
              {describeStrength(lifts)}
            </Text>
            {[...new Set([...lifts.map(({ exerciseId }) => exerciseId), ...pinnedIds])].map(
              (id) => (
                <LiftProgressRow
                  key={id}
                  exerciseId={id}
                  progress={lifts.find(({ exerciseId }) => exerciseId === id)}
                />
              ),
            )}
          </>
        )}
      </QueryState>
      {isPinSheetOpen && (
        <ActionSheet
          title="Pinned lifts"
          onClose={() => setIsPinSheetOpen(false)}
          actions={[
            { icon: 'add', title: 'Pin a lift', onPress: pickLiftToPin },
            ...pinnedIds.map((id) => ({
              icon: 'close' as const,
              title: `Unpin ${getExercise(id).name}`,
              onPress: () => setLiftPinned(id, false),
            })),
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { marginRight: -spacing.md },
  sentence: { marginBottom: spacing.xs },
});
