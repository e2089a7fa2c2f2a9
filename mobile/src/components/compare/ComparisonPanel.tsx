import type { PublicUser } from '@rackmates/core/models/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { layoutStyles, sizes, spacing } from '../../theme';
import { DEFAULT_TREND_RANGE, TrendRangeChips } from '../charts/TrendRangeChips';
import { Icon, Row, Text, Touchable } from '../ui';
import { MAIN_LIFTS_TITLE } from './comparisonText';
import { ExerciseComparisonCard } from './ExerciseComparisonCard';
import { MainLiftsComparison } from './MainLiftsComparison';
import { SharedExerciseSheet } from './SharedExerciseSheet';

export function ComparisonPanel({ mate }: { mate: PublicUser }): ReactElement {
  const [range, setRange] = useState(DEFAULT_TREND_RANGE);
  const [exerciseId, setExerciseId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row justify="space-between" wrap style={styles.filters}>
        <Touchable
          accessibilityHint="Choose another exercise"
          onPress={() => setIsSheetOpen(true)}
          style={styles.selector}
        >
          <Text variant="bodyBold" color="accent" numberOfLines={1} style={layoutStyles.shrink}>
            {exerciseId === null ? MAIN_LIFTS_TITLE : getExercise(exerciseId).name}
          </Text>
          <Icon name="expand-more" color="accent" />
        </Touchable>
        <TrendRangeChips value={range} onChange={setRange} />
      </Row>
      {exerciseId === null ? (
        <MainLiftsComparison mate={mate} range={range} />
      ) : (
        <ExerciseComparisonCard
          key={exerciseId}
          mate={mate}
          exerciseId={exerciseId}
          range={range}
        />
      )}
      {isSheetOpen && (
        <SharedExerciseSheet
          mateId={mate.id}
          onClose={() => setIsSheetOpen(false)}
          onSelect={(selectedId) => {
            setIsSheetOpen(false);
            setExerciseId(selectedId);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { columnGap: spacing.sm },
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
  },
});
