import type { TrackingType } from '@rackmates/core/models/exercises';
import { MAX_SET_GROUPS_PER_WEEK } from '@rackmates/core/models/limits';
import type { SetGroup } from '@rackmates/core/models/splits';
import { listSetTargets } from '@rackmates/core/rules/setGroups';
import { removeElement, updateElement } from '@rackmates/core/rules/splitEditing';
import { useState, type ReactElement } from 'react';
import { getServices } from '../../../services/appServices';
import { useUnit } from '../../../stores/account/authStore';
import { defineStyles, radii, spacing } from '../../../theme';
import { formatLoads, formatTargetList, joinParts } from '../../../utils/planText';
import { Button, Column, Icon, ListRow, Touchable } from '../../ui';
import { SetGroupFields } from './SetGroupFields';

interface SetGroupListProps {
  groups: readonly SetGroup[];
  trackingType: TrackingType;
  canBeTestSet: boolean;
  /** Keeps the open group open, since closing it would drop its invalid text. */
  isLocked: boolean;
  onChange: (groups: SetGroup[]) => void;
}

export function SetGroupList({
  groups,
  isLocked,
  onChange,
  ...fieldProps
}: SetGroupListProps): ReactElement {
  const styles = useStyles();
  const unit = useUnit();
  const [openGroupId, setOpenGroupId] = useState<string>();

  /** Copies the open group, else the last, to the position after it. */
  function addGroup(): void {
    const source = groups.find((group) => group.id === openGroupId) ?? groups.at(-1);
    const id = getServices().generateId();
    onChange(
      groups.flatMap((group) =>
        group === source ? [group, { ...group, id, isTestSet: false }] : group,
      ),
    );
    setOpenGroupId(id);
  }

  return (
    <Column gap="sm">
      {groups.map((group, index) => {
        const isOpen = group.id === openGroupId;
        const targets = listSetTargets(group);
        return (
          <Column
            key={group.id}
            role="group"
            aria-label={`Set group ${index + 1}`}
            style={[styles.group, isOpen && styles.openGroup]}
          >
            <Touchable
              aria-expanded={isOpen}
              disabled={isLocked}
              onPress={() => setOpenGroupId(isOpen ? undefined : group.id)}
            >
              <ListRow
                title={formatTargetList(targets, fieldProps.trackingType, unit)}
                subtitle={joinParts(
                  group.isWarmup && 'Warm-up',
                  formatLoads(targets, unit),
                  fieldProps.canBeTestSet && group.isTestSet && 'Test set',
                )}
                trailing={
                  <Icon name={isOpen ? 'expand-less' : 'expand-more'} color="textSecondary" />
                }
              />
            </Touchable>
            {isOpen && (
              <SetGroupFields
                {...fieldProps}
                group={group}
                onChange={(changes) =>
                  onChange(updateElement(groups, group.id, () => ({ ...group, ...changes })))
                }
              />
            )}
            {isOpen && groups.length > 1 && (
              <Button
                label="Remove these sets"
                variant="plain"
                size="medium"
                onPress={() => onChange(removeElement(groups, group.id))}
              />
            )}
          </Column>
        );
      })}
      {groups.length < MAX_SET_GROUPS_PER_WEEK && (
        <Button
          label="Add different sets"
          icon="add"
          variant="link"
          size="medium"
          disabled={isLocked}
          onPress={addGroup}
        />
      )}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  group: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.raised,
  },
  openGroup: { paddingBottom: spacing.sm },
}));
