import type { ProgrammeBoard } from '@rackmates/core/models/crewProgrammes';
import type { MainLift } from '@rackmates/core/models/exercises';
import {
  collapseStandings,
  rankStandings,
  type RankedStanding,
} from '@rackmates/core/rules/crewProgrammes/board';
import { countDueDays } from '@rackmates/core/rules/crewProgrammes/schedule';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useCurrentUserId } from '../../stores/account/authStore';
import { sizes } from '../../theme';
import { formatGainPercent, getReachedDate, SHORT_LIFT_NAMES } from '../../utils/crewProgrammeText';
import { formatCount } from '../../utils/format';
import { MemberScoreBar } from '../crews/MemberScoreBar';
import { Button, Card, ChipGroup, Column, MAX_UNFILLED_CHIP_COUNT, Row, Text } from '../ui';
import { useParticipantLookup } from './useParticipantLookup';

/** In a narrower window the days would leave no room for the name, so they go below the bar. */
const MIN_INLINE_DAYS_WIDTH = 360;

interface StandingRowProps {
  standing: RankedStanding;
  dueDayCount: number;
  topGainPercent: number;
}

function StandingRow({ standing, dueDayCount, topGainPercent }: StandingRowProps): ReactElement {
  const { userId, position, gainPercent, completedDayCount } = standing;
  const { user, name } = useParticipantLookup()(userId);
  const { width, fontScale } = useWindowDimensions();
  const hasInlineDays = width / fontScale >= MIN_INLINE_DAYS_WIDTH;
  const isGain = gainPercent !== null && gainPercent > 0;
  const daysText =
    dueDayCount === 0 || completedDayCount > dueDayCount
      ? formatCount(completedDayCount, 'day')
      : `${completedDayCount} of ${formatCount(dueDayCount, 'day')}`;
  return (
    <Row role="listitem" gap="sm">
      <Text variant="captionBold" color="textSecondary" style={styles.position}>
        {position ?? '–'}
      </Text>
      <MemberScoreBar
        user={user}
        name={name}
        progress={isGain ? gainPercent / topGainPercent : 0}
        progressLabel={name}
        caption={hasInlineDays ? undefined : daysText}
      >
        {hasInlineDays && (
          <Text variant="caption" color="textSecondary">
            {daysText}
          </Text>
        )}
      </MemberScoreBar>
      <Text
        variant="bodyBold"
        color={isGain ? 'success' : 'textSecondary'}
        align="right"
        style={styles.gain}
      >
        {formatGainPercent(gainPercent)}
      </Text>
    </Row>
  );
}

export function ProgrammeStandings({ board }: { board: ProgrammeBoard }): ReactElement {
  const [lift, setLift] = useState<MainLift | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const viewerId = useCurrentUserId();
  const standings = rankStandings(board.standings, lift);
  const shownStandings = isExpanded ? standings : collapseStandings(standings, viewerId);
  const dueDayCount = countDueDays(board, getReachedDate(board, useLocalDate()));
  const liftOptions = [
    { value: null, label: 'All lifts' },
    ...board.lifts.map((value) => ({ value, label: SHORT_LIFT_NAMES[value] })),
  ];
  return (
    <>
      {board.lifts.length > 1 && (
        <ChipGroup
          label="Lift"
          fill={liftOptions.length > MAX_UNFILLED_CHIP_COUNT}
          options={liftOptions}
          value={lift}
          onChange={setLift}
        />
      )}
      <Card>
        <Column role="list" aria-label="Standings" gap="lg">
          {shownStandings.map((standing) => (
            <StandingRow
              key={standing.userId}
              standing={standing}
              dueDayCount={dueDayCount}
              topGainPercent={standings[0]?.gainPercent ?? 0}
            />
          ))}
        </Column>
        {shownStandings.length < standings.length && (
          <Button
            label={`Show all ${standings.length} lifters`}
            variant="link"
            size="medium"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  position: { minWidth: sizes.iconSmall },
  // Fits "+10.0%", so that the bars end in one line.
  gain: { minWidth: 64 },
});
