import type { CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import { findProgrammeCopy } from '@rackmates/core/rules/crewProgrammes/splits';
import { useState, type ReactElement } from 'react';
import {
  confirmEndProgramme,
  confirmLeaveProgramme,
} from '../../actions/crew-programmes/programmeActions';
import { openScreen } from '../../navigation/routes/navigation';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { useSplits } from '../../stores/splits/splitsStore';
import { ActionSheet, IconButton } from '../ui';

export function ProgrammeMenu({ programme }: { programme: CrewProgramme }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const userId = useCurrentUserId();
  const isOwner = useCrew(programme.crewId)?.ownerId === userId;
  const copy = findProgrammeCopy(useSplits(), programme.dayIds);
  return (
    <>
      <IconButton icon="more-vert" label="Programme options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={programme.name}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              title: copy ? 'Your plan and weights' : 'See the split',
              icon: 'assignment',
              onPress: () =>
                copy
                  ? openScreen('SplitOverview', { splitId: copy.id })
                  : openScreen('CrewProgrammeSplit', { programmeId: programme.id }),
            },
            programme.participantIds.includes(userId) && {
              title: 'Leave the programme',
              icon: 'logout',
              isDestructive: true,
              onPress: () => confirmLeaveProgramme(programme),
            },
            isOwner && {
              title: 'End it early',
              icon: 'flag',
              isDestructive: true,
              onPress: () => confirmEndProgramme(programme),
            },
          ]}
        />
      )}
    </>
  );
}
