import type { CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import type { ReactElement, ReactNode } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { openScreen } from '../../navigation/routes/navigation';
import { useCrew } from '../../stores/crews/crewsStore';
import { describeProgrammeStatus } from '../../utils/crewProgrammeText';
import { Button, Card, Column, Text } from '../ui';
import { useRunningProgrammes } from './useRunningProgrammes';

function OfferCard({ programme }: { programme: CrewProgramme }): ReactElement {
  const crewName = useCrew(programme.crewId)?.name ?? 'Your crew';
  const statusText = describeProgrammeStatus(programme, useLocalDate());
  return (
    <Card>
      <Column>
        <Text variant="overline" color="accent">
          {`Crew programme · ${statusText}`}
        </Text>
        <Text variant="heading">{programme.name}</Text>
        <Text variant="caption" color="textSecondary">
          {`Train it with ${crewName}, at your own weights.`}
        </Text>
      </Column>
      <Button
        label="See the programme"
        variant="secondary"
        size="medium"
        onPress={() => openScreen('CrewProgramme', { programmeId: programme.id })}
      />
    </Card>
  );
}

/** For a member without a split: a running programme of their crews, or else `children`. */
export function ProgrammeOffer({ children }: { children?: ReactNode }): ReactNode {
  const { programmes, isPending } = useRunningProgrammes();
  if (programmes[0]) return <OfferCard programme={programmes[0]} />;
  return isPending ? null : children;
}
