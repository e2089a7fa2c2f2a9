import type { Unit } from '@rackmates/core/models/primitives';
import type { PersonalRecord } from '@rackmates/core/models/records';
import { groupRecords, type RecordGroup } from '@rackmates/core/rules/records';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { type WorkoutAchievements } from '../../hooks/history/useRecords';
import { useCurrentUser, useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import { getWorkout, useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { layoutStyles, sizes, spacing, useScheme } from '../../theme';
import { getTierColor } from '../../theme/rankColors';
import { formatCount } from '../../utils/format';
import { AfterPaint, Card, Column, Icon, Row, Text } from '../ui';
import { FinishSummary } from './FinishSummary';
import { RankEmblem } from './RankEmblem';
import {
  appendStandard,
  formatRecordSet,
  formatRecordValue,
  getLiftName,
  getTierName,
  RECORD_TYPE_LABELS,
} from './recordLabels';

/** The achievements that fit in the row before it is scrolled. */
const VISIBLE_ITEM_COUNT = 2;
const ACHIEVEMENTS_HEIGHT = 86;
const SUMMARY_HEIGHT = 46;
// Layout animations follow the system's reduced-motion setting by default.
const EMBLEM_ANIMATION = ZoomIn.delay(200);

function ZoomingEmblem({ size, children }: { size: number; children: ReactElement }): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <AfterPaint>
        <Animated.View entering={EMBLEM_ANIMATION}>{children}</Animated.View>
      </AfterPaint>
    </View>
  );
}

/** "Est. max +13.3 kg" */
function describeGain({ type, value, previousValue }: PersonalRecord, unit: Unit): string {
  return `${RECORD_TYPE_LABELS[type]} +${formatRecordValue(type, value - (previousValue ?? 0), unit)}`;
}

function RecordGain({ headline, records }: RecordGroup): ReactElement {
  const unit = useUnit();
  const { name, trackingType } = useExercise(headline.exerciseId);
  return (
    <Column>
      <Text variant="bodyBold">
        {name}{' '}
        <Text variant="bodyBold" color="accent">
          {formatRecordSet(headline, trackingType, unit)}
        </Text>
      </Text>
      <Text variant="caption" color="textSecondary">
        {records.map((record) => describeGain(record, unit)).join(' · ')}
      </Text>
    </Column>
  );
}

function Achievements({ prs, rankUps }: WorkoutAchievements): ReactElement {
  const scheme = useScheme();
  const { rankStandard } = useCurrentUser();
  const groups = [...groupRecords(prs, ({ exerciseId }) => exerciseId)];
  const titleParts = [
    groups.length > 0 && formatCount(groups.length, 'record'),
    rankUps.length > 0 && formatCount(rankUps.length, 'new rank'),
  ].filter(Boolean);
  const items = [
    ...rankUps.map(({ lift, tier }) => (
      <Row key={`rank-${lift}`} gap="sm">
        <ZoomingEmblem size={sizes.avatar}>
          <RankEmblem tier={tier} size={sizes.avatar} />
        </ZoomingEmblem>
        <Text variant="bodyBold" style={{ color: getTierColor(tier, scheme) }}>
          {appendStandard(`${getTierName(tier)} in ${getLiftName(lift)}`, rankStandard)}
        </Text>
      </Row>
    )),
    ...groups.map(([exerciseId, group]) => <RecordGain key={exerciseId} {...group} />),
  ];
  return (
    <Card isHighlighted role="region" aria-label="Achievements" style={styles.achievements}>
      <Row gap="sm" style={styles.title}>
        <ZoomingEmblem size={sizes.icon}>
          <Icon name="emoji-events" color="accent" />
        </ZoomingEmblem>
        <Text role="heading" variant="heading" style={layoutStyles.fill}>
          {titleParts.join(' · ')}
        </Text>
      </Row>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
      >
        {items.slice(0, VISIBLE_ITEM_COUNT)}
        <AfterPaint>{items.slice(VISIBLE_ITEM_COUNT)}</AfterPaint>
      </ScrollView>
    </Card>
  );
}

const hasAchievements = ({ prs, rankUps }: WorkoutAchievements): boolean =>
  prs.length + rankUps.length > 0;

/** Returns the height that the card must leave for the celebration, at the default text size. */
export function getCelebrationHeight(achievements: WorkoutAchievements): number {
  return (
    SUMMARY_HEIGHT +
    spacing.md +
    (hasAchievements(achievements) ? ACHIEVEMENTS_HEIGHT + spacing.md : 0)
  );
}

interface FinishCelebrationProps {
  workoutId: string;
  achievements: WorkoutAchievements;
}

/** The summary's row is reserved, so that the card paints first and does not move. */
export function FinishCelebration({
  workoutId,
  achievements,
}: FinishCelebrationProps): ReactElement {
  const workout = useWorkoutsStore(() => getWorkout(workoutId));
  return (
    <>
      {hasAchievements(achievements) && <Achievements {...achievements} />}
      {workout && (
        <View role="region" aria-label="Against last time" style={styles.summary}>
          <AfterPaint>
            <FinishSummary workout={workout} />
          </AfterPaint>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  achievements: {
    minHeight: ACHIEVEMENTS_HEIGHT,
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  title: { paddingHorizontal: spacing.lg },
  items: { alignItems: 'center', gap: spacing.xl, paddingHorizontal: spacing.lg },
  summary: { minHeight: SUMMARY_HEIGHT, marginHorizontal: -spacing.lg },
});
