import { MAX_CYCLE } from '@rackmates/core/models/limits';
import type { Split, SplitPosition } from '@rackmates/core/models/splits';
import { findCycleStart } from '@rackmates/core/rules/splitRotation';
import { clampTarget } from '@rackmates/core/rules/splitTargets';
import { useState, type ReactElement } from 'react';
import { jumpToPosition } from '../../../actions/splits/splitActions';
import { openScreen } from '../../../navigation/routes/navigation';
import { activateSplit, useActiveSplit } from '../../../stores/splits/splitsStore';
import { ActionSheet, Button, IconButton, Sheet } from '../../ui';
import { TargetStepper } from '../TargetSteppers';

interface OverviewMenuProps {
  split: Split;
  /** `undefined` for a split whose cycles are all alike. */
  cycle: SplitPosition['cycle'] | undefined;
}

function CycleSheet({
  split,
  cycle = 1,
  onClose,
}: OverviewMenuProps & { onClose: () => void }): ReactElement {
  const [chosenCycle, setChosenCycle] = useState(cycle);

  function jumpToCycle(): void {
    const position = findCycleStart(split, chosenCycle);
    if (position) jumpToPosition(split.id, position);
    onClose();
  }

  return (
    <Sheet title="Jump to a cycle" onClose={onClose}>
      <TargetStepper
        label="Cycle"
        valueText={String(chosenCycle)}
        onStep={(direction) => setChosenCycle(clampTarget(chosenCycle + direction, MAX_CYCLE))}
      />
      <Button label={`Go to the start of cycle ${chosenCycle}`} onPress={jumpToCycle} />
    </Sheet>
  );
}

export function OverviewMenu({ split, cycle }: OverviewMenuProps): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'cycle' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const splitId = split.id;
  const isActive = useActiveSplit()?.id === splitId;
  return (
    <>
      <IconButton icon="more-vert" label="Split options" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <ActionSheet
          title={split.name}
          onClose={closeSheet}
          actions={[
            !isActive && {
              title: 'Make active',
              icon: 'check-circle-outline',
              onPress: () => activateSplit(splitId),
            },
            {
              title: 'Edit split',
              icon: 'edit',
              onPress: () => openScreen('SplitBuilder', { splitId }),
            },
            {
              title: 'Your weights',
              icon: 'fitness-center',
              onPress: () => openScreen('SplitWeights', { splitId }),
            },
            {
              title: 'Share split',
              icon: 'share',
              onPress: () => openScreen('ShareSplit', { splitId }),
            },
            cycle !== undefined && {
              title: 'Jump to a cycle',
              icon: 'redo',
              onPress: () => setSheet('cycle'),
            },
          ]}
        />
      )}
      {sheet === 'cycle' && <CycleSheet split={split} cycle={cycle} onClose={closeSheet} />}
    </>
  );
}
