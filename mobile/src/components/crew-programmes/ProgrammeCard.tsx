import type { CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import type { ReactElement } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { describeParticipants, describeProgrammeStatus } from '../../utils/crewProgrammeText';
import { joinParts } from '../../utils/planText';
import { Card, Column, Icon, Row, Text } from '../ui';
import { WeekSegments } from './WeekSegments';

/** Opens the programme's board. */
export function ProgrammeCard({ programme }: { programme: CrewProgramme }): ReactElement {
  const crewName = useCrew(programme.crewId)?.name;
  const statusText = describeProgrammeStatus(programme, useLocalDate());
  const participantsText = describeParticipants(programme, useCurrentUserId());
  const isRunning = programme.endedAt === null;
  return (
    <Card onPress={() => openScreen('CrewProgramme', { programmeId: programme.id })}>
      <Row gap="sm">
        <Column fill>
          <Text variant="overline" color={isRunning ? 'accent' : 'textSecondary'}>
            {`Crew programme · ${statusText}`}
          </Text>
          <Text variant="heading">{programme.name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinParts(crewName, participantsText)}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
      {isRunning && <WeekSegments programme={programme} />}
    </Card>
  );
}
