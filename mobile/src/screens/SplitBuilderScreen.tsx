import type { ReactElement } from 'react';
import { ImportPlanRow } from '../components/splits/ImportPlanRow';
import { NameField } from '../components/splits/NameField';
import { SplitDaysEditor } from '../components/splits/SplitDaysEditor';
import { StarterSplitList } from '../components/splits/StarterSplitList';
import { DEFAULT_SPLIT_NAME, useSplitBuilder } from '../components/splits/useSplitBuilder';
import { AccountEmptyState } from '../components/sync/AccountEmptyState';
import { Button, Deferred, ListSection, Screen, ScreenHeader } from '../components/ui';
import { goBack, openScreen } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { activateSplit, useActiveSplit } from '../stores/splits/splitsStore';

function BuilderFooter({ splitId }: { splitId: string }): ReactElement {
  if (useActiveSplit()?.id === splitId) return <Button label="Done" onPress={goBack} />;
  return (
    <Button
      label="Make this my active split"
      onPress={() => {
        activateSplit(splitId);
        openScreen('Home');
      }}
    />
  );
}

function MissingSplitState(): ReactElement {
  return (
    <AccountEmptyState
      subject="This split"
      icon="event-busy"
      title="Split not found"
      message="It may have been deleted on another device."
    >
      <Button label="Go back" variant="secondary" onPress={goBack} />
    </AccountEmptyState>
  );
}

export function SplitBuilderScreen({ params }: ScreenProps<'SplitBuilder'>): ReactElement {
  const { split, updateContent, updateDays } = useSplitBuilder(params?.splitId);
  const header = (
    <ScreenHeader title="Split builder" subtitle={split && 'Changes save as you go'} />
  );
  if (!split) {
    return (
      <Screen header={header}>
        <MissingSplitState />
      </Screen>
    );
  }

  const hasItems = split.days.some(({ items }) => items.length > 0);
  const isBlank = !hasItems && split.days.length <= 1;
  return (
    <Screen header={header} footer={hasItems && <BuilderFooter splitId={split.id} />}>
      <NameField
        label="Split name"
        name={split.name}
        defaultName={DEFAULT_SPLIT_NAME}
        onChangeName={(name) => updateContent(() => ({ name }))}
      />
      <Deferred>
        <SplitDaysEditor days={split.days} updateDays={updateDays} />
      </Deferred>
      {isBlank && (
        <ListSection title="Already have a plan?">
          <ImportPlanRow />
        </ListSection>
      )}
      {isBlank && (
        <StarterSplitList
          onSelect={(starter) => {
            updateContent(({ name }) =>
              name === DEFAULT_SPLIT_NAME ? starter : { days: starter.days },
            );
            activateSplit(split.id);
          }}
        />
      )}
    </Screen>
  );
}
