import type { Split, SplitDay, SplitItem, SplitPosition } from '@rackmates/core/models/splits';
import { usesTrainingMax } from '@rackmates/core/rules/programmes';
import type { ProgressionContext } from '@rackmates/core/rules/progression/context';
import { prescribeItem } from '@rackmates/core/rules/progression/prescription';
import { listPositionItems } from '@rackmates/core/rules/splitRotation';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { jumpToPosition } from '../../../actions/splits/splitActions';
import { startSplitDay } from '../../../actions/splits/startSplitDay';
import { sizes, spacing } from '../../../theme';
import {
  formatPlannedSets,
  formatTargetList,
  formatWeekdays,
  listWorkingTargets,
} from '../../../utils/planText';
import { ItemSummaryRow } from './ItemSummaryRow';
import { ActionSheet, Card, Column, IconButton, Pill, Row, Text } from '../../ui';

interface OverviewDayCardProps {
  context: ProgressionContext;
  split: Split;
  day: SplitDay;
  position: SplitPosition;
  isNext: boolean;
}

function OverviewItemRow({
  context,
  split,
  position,
  item,
}: OverviewDayCardProps & { item: SplitItem }): ReactElement {
  const { unit } = context;
  const exercise = context.getExercise(item.exerciseId);
  const { sets, plan } = prescribeItem(context, split, position, item);
  const targets = listWorkingTargets(sets);
  const hasWeights = !usesTrainingMax(item) || plan.trainingMaxKg !== undefined;
  return (
    <ItemSummaryRow
      exercise={exercise}
      setsText={
        hasWeights
          ? formatPlannedSets(sets, exercise.trackingType, unit)
          : formatTargetList(targets, exercise.trackingType, unit)
      }
      targets={targets}
      rule={item.rule}
      unit={unit}
    />
  );
}

export function OverviewDayCard(props: OverviewDayCardProps): ReactElement {
  const { split, day, position, isNext } = props;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = listPositionItems(split, position);
  const weekdays = formatWeekdays(day.weekdays);
  return (
    <Card role="group" aria-label={day.name} style={styles.card}>
      <Row style={styles.header}>
        <Column fill>
          <Text role="heading" variant="heading">
            {day.name}
          </Text>
          {weekdays ? (
            <Text variant="caption" color="textSecondary">
              {weekdays}
            </Text>
          ) : null}
        </Column>
        {isNext ? (
          <Pill label="Next" tone="accent" />
        ) : (
          <IconButton
            icon="more-horiz"
            label={`Options for ${day.name}`}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Row>
      {items.map((item) => (
        <OverviewItemRow key={item.id} {...props} item={item} />
      ))}
      {isMenuOpen && (
        <ActionSheet
          title={day.name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              title: 'Start now',
              icon: 'play-arrow',
              onPress: () => startSplitDay(split.id, position),
            },
            {
              title: 'Make this next',
              icon: 'redo',
              onPress: () => jumpToPosition(split.id, position),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  header: { minHeight: sizes.touchTarget },
});
