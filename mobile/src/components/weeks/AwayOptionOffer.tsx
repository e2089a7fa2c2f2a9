import type { ReactElement } from 'react';
import { updateCrew } from '../../stores/crews/crewMutations';
import { showToast } from '../../stores/overlays/toastStore';
import { declineAwayOffer, useAwayOfferStore } from '../../stores/weeks/awayOfferStore';
import { layoutStyles } from '../../theme';
import { AWAY_LIMIT_TEXT, AWAY_OPTION_TEXT } from '../../utils/awayText';
import { Button, Column, Notice, Row } from '../ui';

interface AwayOptionOfferProps {
  crewId: string;
  missedWeekStart: string;
}

/** Shown to the owner after a reset, until they answer or a new streak starts. */
export function AwayOptionOffer({
  crewId,
  missedWeekStart,
}: AwayOptionOfferProps): ReactElement | null {
  const declinedWeekStart = useAwayOfferStore((state) => state.missedWeekStartsByCrewId[crewId]);
  if (declinedWeekStart === missedWeekStart) return null;

  async function allowAwayWeeks(): Promise<void> {
    await updateCrew(crewId, { allowsAwayWeeks: true });
    showToast({ message: 'Away weeks are on' });
  }

  return (
    <Column gap="sm">
      <Notice
        icon="flight"
        message={`A cold or a holiday needn't end your next streak. Let each member sit out ${AWAY_LIMIT_TEXT}.`}
      />
      <Row gap="sm">
        <Button
          label={AWAY_OPTION_TEXT.title}
          variant="tonal"
          size="medium"
          onPress={allowAwayWeeks}
          style={layoutStyles.fill}
        />
        <Button
          label="Not now"
          variant="plain"
          size="medium"
          onPress={() => declineAwayOffer(crewId, missedWeekStart)}
        />
      </Row>
    </Column>
  );
}
