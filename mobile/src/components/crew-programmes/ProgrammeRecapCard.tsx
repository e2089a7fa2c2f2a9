import { FINISHER_BADGE_ID } from '@rackmates/core/catalog/cosmetics';
import type { ProgrammeBoard } from '@rackmates/core/models/crewProgrammes';
import { rankStandings } from '@rackmates/core/rules/crewProgrammes/board';
import type { ReactElement } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { sizes } from '../../theme';
import {
  countCrewDays,
  describeProgrammeStatus,
  formatGainPercent,
  getProgrammeHeadline,
} from '../../utils/crewProgrammeText';
import { formatCount } from '../../utils/format';
import { joinParts } from '../../utils/planText';
import { BadgeIcon } from '../cosmetics/BadgeIcon';
import { Card, Column, Icon, ListRow, Text } from '../ui';
import { useParticipantLookup } from './useParticipantLookup';

interface ProgrammeRecapCardProps {
  board: ProgrammeBoard;
  titleVariant: 'heading' | 'title';
}

export function ProgrammeRecapCard({ board, titleVariant }: ProgrammeRecapCardProps): ReactElement {
  const getParticipant = useParticipantLookup();
  const statusText = describeProgrammeStatus(board, useLocalDate());
  const standings = rankStandings(board.standings);
  const leaders = standings.filter(({ position }) => position === 1);
  const finishers = standings.filter(({ hasBadgeDays }) => hasBadgeDays);
  const formatNames = (entries: { userId: string }[]): string =>
    entries.map(({ userId }) => getParticipant(userId).name).join(', ');
  return (
    <Card isHighlighted>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {`Programme recap · ${statusText}`}
        </Text>
        <Text variant={titleVariant}>{getProgrammeHeadline(board)}</Text>
        <Text variant="caption" color="textSecondary">
          {joinParts(
            board.name,
            formatCount(standings.length, 'lifter'),
            `${formatCount(countCrewDays(board), 'day')} trained`,
          )}
        </Text>
        {leaders[0] && (
          <ListRow
            leading={<Icon name="trending-up" color="success" />}
            title={`Biggest gain ${formatGainPercent(leaders[0].gainPercent)}`}
            subtitle={formatNames(leaders)}
          />
        )}
        {finishers.length > 0 && (
          <ListRow
            leading={<BadgeIcon badgeId={FINISHER_BADGE_ID} size={sizes.icon} />}
            title="Finisher badge"
            subtitle={formatNames(finishers)}
          />
        )}
      </Column>
    </Card>
  );
}
