import { MAX_NOTE_LENGTH } from '@rackmates/core/models/limits';
import type { PlanAnnotations } from '@rackmates/core/models/planDrafts';
import { noteSchema } from '@rackmates/core/models/primitives';
import type { SetGroup, SplitDay, SplitItem, SplitWeek } from '@rackmates/core/models/splits';
import { replaceSetGroups } from '@rackmates/core/rules/setGroupEditing';
import { isItemInWeek, listOwnSetGroups, listSetGroups } from '@rackmates/core/rules/setGroups';
import { updateItems } from '@rackmates/core/rules/splitEditing';
import { deriveId } from '@rackmates/core/rules/ticks';
import { tracksMeasure } from '@rackmates/core/rules/tracking';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../../stores/account/authStore';
import { confirmDiscardChanges } from '../../../stores/overlays/dialogStore';
import {
  Button,
  ChipGroup,
  Column,
  FormSection,
  Sheet,
  SwitchRow,
  Text,
  TextField,
} from '../../ui';
import { RestTimeStepper } from '../../workout/RestTimeStepper';
import { DraftErrorContext, useDraftErrors, useReportedError } from '../draftErrors';
import { getItemExercise } from '../itemExercise';
import type { DaysUpdater } from '../useSplitBuilder';
import { ProgressionSection } from './ProgressionSection';
import { SetGroupList } from './SetGroupList';

function NoteField({
  note,
  onChange,
}: {
  note: string;
  onChange: (note: string) => void;
}): ReactElement {
  const [invalidText, setInvalidText] = useState<string>();
  useReportedError(invalidText !== undefined);
  return (
    <TextField
      label="Note"
      multiline
      value={invalidText ?? note}
      onChangeText={(text) => {
        const isValid = noteSchema.safeParse(text).success;
        setInvalidText(isValid ? undefined : text);
        if (isValid) onChange(text);
      }}
      error={invalidText && `A note can have up to ${MAX_NOTE_LENGTH} characters.`}
    />
  );
}

interface ItemPlanSheetProps {
  item: SplitItem;
  days: readonly SplitDay[];
  weeks: readonly SplitWeek[];
  annotations: PlanAnnotations | undefined;
  updateDays: DaysUpdater;
  onClose: () => void;
}

/** Everything about an item beyond its simple form. */
export function ItemPlanSheet({
  item,
  days,
  weeks,
  annotations,
  updateDays,
  onClose,
}: ItemPlanSheetProps): ReactElement {
  const { name, trackingType } = getItemExercise(item, annotations);
  const { restDefaultSec } = useCurrentUser();
  const [hasError, changeErrorCount] = useDraftErrors();
  const ownWeeks = weeks.filter(({ id }) => listOwnSetGroups(item, id).length > 0);
  const [weekId, setWeekId] = useState(
    ownWeeks.length === weeks.length ? (weeks[0]?.id ?? null) : null,
  );
  const hasOwnGroups = ownWeeks.some(({ id }) => id === weekId);
  const isInWeek = isItemInWeek(item, weekId);

  const updateItem = (update: (storedItem: SplitItem) => SplitItem): void =>
    updateDays((storedDays) => updateItems(storedDays, [item.id], update));
  const changeItem = (changes: Partial<SplitItem>): void =>
    updateItem((storedItem) => ({ ...storedItem, ...changes }));
  const changeGroups = (groups: SetGroup[]): void =>
    updateItem((storedItem) => replaceSetGroups(storedItem, weekId, groups));
  const copyCommonGroups = (): SetGroup[] =>
    listSetGroups(item, null).map((group) => ({ ...group, id: deriveId(group.id, weekId) }));

  function changeSkipped(isSkipped: boolean): void {
    const skippedWeeks = weeks.filter(({ id }) =>
      id === weekId ? isSkipped : !isItemInWeek(item, id),
    );
    changeItem({ skippedWeekIds: skippedWeeks.map(({ id }) => id) });
  }

  async function confirmDismissal(): Promise<void> {
    if (await confirmDiscardChanges('Only the entry with an error is lost.')) onClose();
  }

  return (
    <Sheet
      title={name}
      canDragToClose={!hasError}
      onClose={hasError ? () => void confirmDismissal() : onClose}
    >
      <DraftErrorContext value={changeErrorCount}>
        <FormSection title="Sets">
          {weeks.length > 0 && (
            <ChipGroup
              label="Week"
              options={[
                { value: null, label: 'Usual' },
                ...weeks.map((week) => ({ value: week.id, label: week.name })),
              ]}
              value={weekId}
              onChange={(id) => !hasError && setWeekId(id)}
            />
          )}
          {weekId !== null && (
            <Column>
              <SwitchRow title="Leave out this week" isOn={!isInWeek} onChange={changeSkipped} />
              {isInWeek && (
                <SwitchRow
                  title="Different sets this week"
                  isOn={hasOwnGroups}
                  onChange={(isOn) => changeGroups(isOn ? copyCommonGroups() : [])}
                />
              )}
            </Column>
          )}
          {item.rule?.type === 'stages' && (
            <Text variant="caption" color="textSecondary">
              The stages below replace these sets, apart from warm-ups.
            </Text>
          )}
          {isInWeek && (weekId === null || hasOwnGroups) && (
            <SetGroupList
              key={weekId}
              groups={listSetGroups(item, weekId)}
              trackingType={trackingType}
              canBeTestSet={item.rule?.type === 'trainingMaxReps'}
              isLocked={hasError}
              onChange={changeGroups}
            />
          )}
        </FormSection>
        {tracksMeasure(trackingType, 'reps') && (
          <ProgressionSection
            item={item}
            days={days}
            annotations={annotations}
            updateDays={updateDays}
            onChange={changeItem}
          />
        )}
        <Column>
          <SwitchRow
            title="Own rest time"
            isOn={typeof item.restSec === 'number'}
            onChange={(isOn) => changeItem({ restSec: isOn ? restDefaultSec : null })}
          />
          {typeof item.restSec === 'number' && (
            <RestTimeStepper
              restSec={item.restSec}
              onChange={(restSec) => changeItem({ restSec })}
            />
          )}
        </Column>
        <NoteField note={item.note ?? ''} onChange={(note) => changeItem({ note })} />
        <Button label="Done" disabled={hasError} onPress={onClose} />
      </DraftErrorContext>
    </Sheet>
  );
}
