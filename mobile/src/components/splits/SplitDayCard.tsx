import { MAX_ITEMS_PER_SPLIT_DAY } from '@rackmates/core/models/limits';
import type { PlanAnnotations } from '@rackmates/core/models/planDrafts';
import type { SplitDay } from '@rackmates/core/models/splits';
import { createSplitItem, insertItems, updateDayItems } from '@rackmates/core/rules/splitEditing';
import { listSupersetLabels } from '@rackmates/core/rules/supersets';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { pickExercises } from '../../actions/exercises/pickExercises';
import { getServices } from '../../services/appServices';
import { defineStyles, layoutStyles, spacing } from '../../theme';
import { formatWeekdays, joinParts } from '../../utils/planText';
import { formatDayTotals } from '../../utils/splitText';
import { Button, Card, Column, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { SplitItemRow } from './SplitItemRow';
import type { DaysUpdater } from './useSplitBuilder';

interface SplitDayCardProps {
  day: SplitDay;
  isInitiallyExpanded: boolean;
  annotations: PlanAnnotations | undefined;
  updateDays: DaysUpdater;
  onOpenMenu: (dayId: string) => void;
  onOpenItem: (itemId: string) => void;
}

export const SplitDayCard = memo(function SplitDayCard({
  day,
  isInitiallyExpanded,
  annotations,
  updateDays,
  onOpenMenu,
  onOpenItem,
}: SplitDayCardProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const supersetLabels = listSupersetLabels(day.items);
  const remainingItemCount = MAX_ITEMS_PER_SPLIT_DAY - day.items.length;

  async function addExercises(): Promise<void> {
    const exercises = await pickExercises({
      title: `Add to ${day.name}`,
      maxCount: remainingItemCount,
    });
    if (exercises.length === 0) return;
    const newItems = exercises.map((exercise) =>
      createSplitItem(getServices().generateId(), exercise),
    );
    updateDays((days) => updateDayItems(days, day.id, (items) => insertItems(items, newItems)));
  }

  return (
    <Card role="group" aria-label={day.name} style={styles.card}>
      <Row style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          isRepeatable
          onPress={() => setIsExpanded(!isExpanded)}
          style={[layoutStyles.fill, styles.toggle]}
        >
          <Column fill>
            <Text variant="heading">{day.name}</Text>
            <Text variant="caption" color="textSecondary">
              {joinParts(formatWeekdays(day.weekdays), formatDayTotals(day))}
            </Text>
          </Column>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textSecondary" />
        </Touchable>
        <IconButton
          icon="more-horiz"
          label={`Options for ${day.name}`}
          onPress={() => onOpenMenu(day.id)}
        />
      </Row>
      {isExpanded && (
        <>
          {day.items.map((item, index) => (
            <SplitItemRow
              key={item.id}
              item={item}
              supersetLabel={supersetLabels[index] ?? null}
              annotation={annotations?.itemsById[item.id]}
              newExercise={annotations?.newExercisesById[item.exerciseId]}
              onPress={onOpenItem}
            />
          ))}
          <View style={styles.footer}>
            {remainingItemCount > 0 ? (
              <Button
                label="Add exercises"
                icon="add"
                variant="link"
                size="medium"
                onPress={addExercises}
              />
            ) : (
              <Text variant="caption" color="textSecondary" align="center" style={styles.limit}>
                A day holds up to {MAX_ITEMS_PER_SPLIT_DAY} exercises.
              </Text>
            )}
          </View>
        </>
      )}
    </Card>
  );
});

const useStyles = defineStyles((colors) => ({
  card: { gap: 0, padding: 0 },
  header: { paddingRight: spacing.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  footer: { padding: spacing.xs, borderTopWidth: 1, borderColor: colors.raised },
  limit: { padding: spacing.md },
}));
