import type { Split } from '@rackmates/core/models/splits';
import { createProfileSnapshot, hasItemNotes } from '@rackmates/core/rules/splitSnapshots';
import type { ReactElement } from 'react';
import { setProfileSharing } from '../../../actions/splits/splitSharing';
import { getExercise } from '../../../stores/exercises/exercisesStore';
import { ListSection, SwitchRow } from '../../ui';

export function ProfileSharingSection({ split }: { split: Split }): ReactElement {
  const isShown = Boolean(split.profileSharing);
  const showsNotes = split.profileSharing === 'withNotes';
  return (
    <ListSection>
      <SwitchRow
        title="Show on my profile"
        subtitle={
          isShown && !createProfileSnapshot(split, getExercise)
            ? "Hidden while it has no exercises, or a word that can't be shared"
            : 'Crew-mates see it, with your later changes'
        }
        isOn={isShown}
        onChange={(isOn) => setProfileSharing(split, isOn ? 'withoutNotes' : null)}
      />
      {(showsNotes || hasItemNotes(split)) && (
        <SwitchRow
          title="Show its exercise notes"
          disabled={!isShown}
          isOn={showsNotes}
          onChange={(isOn) => setProfileSharing(split, isOn ? 'withNotes' : 'withoutNotes')}
        />
      )}
    </ListSection>
  );
}
