import { MAX_WEEKS_PER_SPLIT } from '@rackmates/core/models/limits';
import type { Programme, SplitWeek } from '@rackmates/core/models/splits';
import { listItems } from '@rackmates/core/rules/programmes';
import { addWeek, removeWeek } from '@rackmates/core/rules/setGroupEditing';
import { listOwnSetGroups } from '@rackmates/core/rules/setGroups';
import { updateElement } from '@rackmates/core/rules/splitEditing';
import { useState, type ReactElement } from 'react';
import { getServices } from '../../services/appServices';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { formatNameList } from '../../utils/splitText';
import { Button, Column, IconButton, ListRow, ListSection, Notice, Row, Sheet, Text } from '../ui';
import { NameField } from './NameField';

interface SplitWeeksRowProps {
  programme: Programme;
  updateContent: (update: (programme: Programme) => Partial<Programme>) => void;
}

export function SplitWeeksRow({ programme, updateContent }: SplitWeeksRowProps): ReactElement {
  const { weeks = [] } = programme;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const updateWeeks = (update: (storedWeeks: SplitWeek[]) => SplitWeek[]): void =>
    updateContent((stored) => ({ weeks: update(stored.weeks ?? []) }));

  async function deleteWeek({ id, name }: SplitWeek): Promise<void> {
    const isConfirmed =
      listItems(programme).every((item) => listOwnSetGroups(item, id).length === 0) ||
      (await confirmAction({
        title: `Delete ${name}?`,
        message: 'The sets planned for this week go with it.',
        confirmLabel: 'Delete week',
        isDestructive: true,
      }));
    if (isConfirmed) updateContent((stored) => removeWeek(stored, id));
  }

  return (
    <ListSection>
      <ListRow
        title="Weeks"
        subtitle={formatNameList(weeks.map(({ name }) => name)) || 'The same every week'}
        icon="date-range"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Weeks" onClose={closeSheet}>
          <Text variant="caption" color="textSecondary">
            Each week runs through all your days. To give a week its own sets, tap an exercise, then
            More options.
          </Text>
          {weeks.map((week, index) => (
            <Row key={week.id} align="flex-end">
              <Column fill>
                <NameField
                  label={`Name of week ${index + 1}`}
                  name={week.name}
                  defaultName={`Week ${index + 1}`}
                  onChangeName={(name) =>
                    updateWeeks((stored) =>
                      updateElement(stored, week.id, () => ({ ...week, name })),
                    )
                  }
                />
              </Column>
              <IconButton
                icon="delete-outline"
                label={`Delete ${week.name}`}
                onPress={() => deleteWeek(week)}
              />
            </Row>
          ))}
          {weeks.length < MAX_WEEKS_PER_SPLIT ? (
            <Button
              label="Add week"
              icon="add"
              variant="secondary"
              size="medium"
              onPress={() => updateWeeks((stored) => addWeek(stored, getServices().generateId))}
            />
          ) : (
            <Notice message={`A split holds up to ${MAX_WEEKS_PER_SPLIT} weeks.`} />
          )}
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </ListSection>
  );
}
