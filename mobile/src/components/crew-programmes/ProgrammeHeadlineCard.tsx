import type { ProgrammeBoard } from '@rackmates/core/models/crewProgrammes';
import type { ReactElement } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import {
  describeProgrammeEnd,
  describeProgrammeStatus,
  getProgrammeHeadline,
} from '../../utils/crewProgrammeText';
import { Card, Text } from '../ui';
import { WeekSegments } from './WeekSegments';

export function ProgrammeHeadlineCard({ board }: { board: ProgrammeBoard }): ReactElement {
  const today = useLocalDate();
  return (
    <Card>
      <Text variant="overline" color="accent">
        {describeProgrammeStatus(board, today)}
      </Text>
      <Text role="heading" variant="title">
        {getProgrammeHeadline(board)}
      </Text>
      <WeekSegments programme={board} />
      <Text variant="caption" color="textSecondary">
        {describeProgrammeEnd(board)}
      </Text>
    </Card>
  );
}
