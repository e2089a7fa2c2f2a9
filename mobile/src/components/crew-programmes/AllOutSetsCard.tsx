import type { AllOutSet } from '@rackmates/core/models/crewProgrammes';
import { useState, type ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { layoutStyles } from '../../theme';
import { formatSet } from '../../utils/format';
import { Button, Card, Column, Row, Text } from '../ui';
import { Avatar } from '../users/Avatar';
import { useParticipantLookup } from './useParticipantLookup';

const TITLE = "This week's all-out sets";
const COLLAPSED_ROW_COUNT = 5;

export function AllOutSetsCard({ sets }: { sets: AllOutSet[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const getParticipant = useParticipantLookup();
  const blockedUserIds = useBlockedUserIds();
  const unit = useUnit();
  const visibleSets = sets.filter(({ userId }) => !blockedUserIds.has(userId));
  const shownSets = isExpanded ? visibleSets : visibleSets.slice(0, COLLAPSED_ROW_COUNT);
  if (visibleSets.length === 0) return null;
  return (
    <Card>
      <Text role="heading" variant="overline" color="accent">
        {TITLE}
      </Text>
      <Column role="list" aria-label={TITLE} gap="sm">
        {shownSets.map(({ userId, exercise, weightKg, reps }) => {
          const { user, name } = getParticipant(userId);
          return (
            <Row key={userId + exercise.id} role="listitem" gap="sm">
              <Avatar user={user} size="small" />
              <Text numberOfLines={2} style={layoutStyles.fill}>
                {`${name} · ${exercise.name}`}
              </Text>
              <Text variant="bodyBold">
                {formatSet({ weightKg, reps, durationSec: null }, exercise.trackingType, unit)}
              </Text>
            </Row>
          );
        })}
      </Column>
      {shownSets.length < visibleSets.length && (
        <Button
          label={`Show all ${visibleSets.length}`}
          variant="link"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
