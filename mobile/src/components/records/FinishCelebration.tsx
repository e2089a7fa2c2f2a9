import type { Unit } from '@rackmates/core/models/primitives';
import type { PersonalRecord } from '@rackmates/core/models/records';
import { groupRecords, type RecordGroup } from '@rackmates/core/rules/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useWorkoutAchievements } from '../../hooks/history/useRecords';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import { layoutStyles, sizes, useScheme } from '../../theme';
import { getTierColor } from '../../theme/rankColors';
import { formatCount } from '../../utils/format';
import { AfterPaint, Card, Column, Icon, Row, Text } from '../ui';
import { RankEmblem } from './RankEmblem';
import {
  formatRecordSet,
  formatRecordValue,
  getLiftName,
  getTierName,
  RECORD_TYPE_LABELS,
} from './recordLabels';

/** Keeps the card below the celebration in view. */
const MAX_LISTED_EXERCISES = 3;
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
      <Row gap="sm">
        <Text variant="bodyBold" numberOfLines={1} style={layoutStyles.fill}>
          {name}
        </Text>
        <Text variant="bodyBold" color="accent">
          {formatRecordSet(headline, trackingType, unit)}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {records.map((record) => describeGain(record, unit)).join(' · ')}
      </Text>
    </Column>
  );
}

/** The PRs and rank-ups of a finished workout. Renders nothing when it has neither. */
export function FinishCelebration({ workoutId }: { workoutId: string }): ReactElement | null {
  const scheme = useScheme();
  const { prs, rankUps } = useWorkoutAchievements(workoutId);
  const groups = [...groupRecords(prs, ({ exerciseId }) => exerciseId)];
  const titleParts = [
    groups.length > 0 && formatCount(groups.length, 'record'),
    rankUps.length > 0 && formatCount(rankUps.length, 'new rank'),
  ].filter(Boolean);
  if (titleParts.length === 0) return null;
  return (
    <Card isHighlighted role="region" aria-label="Achievements">
      <Row gap="sm">
        <ZoomingEmblem size={sizes.icon}>
          <Icon name="emoji-events" color="accent" />
        </ZoomingEmblem>
        <Text role="heading" variant="heading" style={layoutStyles.fill}>
          {titleParts.join(' · ')}
        </Text>
      </Row>
      {rankUps.map(({ lift, tier }) => (
        <Row key={lift} gap="md">
          <ZoomingEmblem size={sizes.avatar}>
            <RankEmblem tier={tier} size={sizes.avatar} />
          </ZoomingEmblem>
          <Text
            variant="bodyBold"
            style={[layoutStyles.fill, { color: getTierColor(tier, scheme) }]}
          >
            {getTierName(tier)} in {getLiftName(lift)}
          </Text>
        </Row>
      ))}
      {groups.slice(0, MAX_LISTED_EXERCISES).map(([exerciseId, group]) => (
        <RecordGain key={exerciseId} {...group} />
      ))}
      {groups.length > MAX_LISTED_EXERCISES && (
        <Text variant="caption" color="textSecondary">
          and {groups.length - MAX_LISTED_EXERCISES} more
        </Text>
      )}
    </Card>
  );
}
