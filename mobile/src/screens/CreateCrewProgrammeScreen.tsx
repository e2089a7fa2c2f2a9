import type { Crew } from '@rackmates/core/models/crews';
import { listItems } from '@rackmates/core/rules/programmes';
import { useState, type ReactElement } from 'react';
import { ProgrammeForm } from '../components/crew-programmes/ProgrammeForm';
import type { ChosenSplit } from '../components/crew-programmes/useProgrammeForm';
import { useRunningProgrammes } from '../components/crew-programmes/useRunningProgrammes';
import { StarterSplitList } from '../components/splits/StarterSplitList';
import { EmptyState, ListRow, ListSection, Screen, ScreenHeader } from '../components/ui';
import { useSplits } from '../stores/splits/splitsStore';
import { formatSplitTotals } from '../utils/splitText';

function SplitChoices({ onSelect }: { onSelect: (choice: ChosenSplit) => void }): ReactElement {
  const splits = useSplits().filter((split) => listItems(split).length > 0);
  return (
    <>
      {splits.length > 0 && (
        <ListSection title="Your splits">
          {splits.map((split) => (
            <ListRow
              key={split.id}
              title={split.name}
              subtitle={formatSplitTotals(split.days)}
              onPress={() => onSelect({ split, isStarter: false })}
            />
          ))}
        </ListSection>
      )}
      <StarterSplitList
        title={splits.length > 0 ? undefined : 'Starter splits'}
        onSelect={(split) => onSelect({ split, isStarter: true })}
      />
    </>
  );
}

export function CreateCrewProgrammeScreen(): ReactElement {
  // The form keeps its crews, since its own submission makes one of them unavailable.
  const [formInput, setFormInput] = useState<{ choice: ChosenSplit; crews: [Crew, ...Crew[]] }>();
  const [crew, ...otherCrews] = useRunningProgrammes().availableCrews;
  if (formInput)
    return <ProgrammeForm {...formInput} onChangeSplit={() => setFormInput(undefined)} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title="New crew programme"
          subtitle={crew && 'Choose a split'}
          backButton="close"
        />
      }
    >
      {crew ? (
        <SplitChoices
          onSelect={(choice) => setFormInput({ choice, crews: [crew, ...otherCrews] })}
        />
      ) : (
        <EmptyState
          icon="event-note"
          title="No crew to run one for"
          message="A crew's owner starts its programme, one at a time. Find the running ones in Challenges."
        />
      )}
    </Screen>
  );
}
