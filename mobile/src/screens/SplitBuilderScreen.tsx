import { useState, type ReactElement } from 'react';
import { ImportPlanRow } from '../components/splits/ImportPlanRow';
import { MissingSplitScreen } from '../components/splits/MissingSplitScreen';
import { NameField } from '../components/splits/NameField';
import { SplitDaysEditor } from '../components/splits/SplitDaysEditor';
import { SplitWeeksRow } from '../components/splits/SplitWeeksRow';
import { StarterSplitList } from '../components/splits/StarterSplitList';
import { DEFAULT_SPLIT_NAME, useSplitBuilder } from '../components/splits/useSplitBuilder';
import { Button, ListSection, Screen, ScreenHeader } from '../components/ui';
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

export function SplitBuilderScreen({ params }: ScreenProps<'SplitBuilder'>): ReactElement {
  const { split, updateContent, updateDays } = useSplitBuilder(params?.splitId);
  const [starterDayId, setStarterDayId] = useState<string>();
  if (!split) return <MissingSplitScreen title="Split builder" />;

  const header = <ScreenHeader title="Split builder" subtitle="Changes save as you go" />;
  const hasItems = split.days.some(({ items }) => items.length > 0);
  const isBlank = !hasItems && split.days.length <= 1;
  return (
    <Screen
      header={header}
      contentKey={starterDayId}
      footer={hasItems && <BuilderFooter splitId={split.id} />}
    >
      <NameField
        label="Split name"
        name={split.name}
        defaultName={DEFAULT_SPLIT_NAME}
        onChangeName={(name) => updateContent(() => ({ name }))}
      />

      <SplitDaysEditor days={split.days} weeks={split.weeks} updateDays={updateDays} />

      {hasItems && <SplitWeeksRow programme={split} updateContent={updateContent} />}
      {isBlank && (
        <ListSection title="Already have a plan?">
          <ImportPlanRow />
        </ListSection>
      )}
      {isBlank && (
        <StarterSplitList
          onSelect={(starter) => {
            updateContent(({ name }) =>
              name === DEFAULT_SPLIT_NAME ? starter : { ...starter, name },
            );
            activateSplit(split.id);
            setStarterDayId(starter.days[0]?.id);
          }}
        />
      )}
    </Screen>
  );
}
