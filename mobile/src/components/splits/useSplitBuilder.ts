import type { SplitDay } from '@rackmates/core/models/splits';
import { getNewDayName } from '@rackmates/core/rules/splitEditing';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createSplit, updateSplit, type SplitContent } from '../../actions/splits/splitActions';
import type { ScreenParams } from '../../navigation/routes/screenParams';
import { getServices } from '../../services/appServices';
import { getSplit, useSplit } from '../../stores/splits/splitsStore';

export const DEFAULT_SPLIT_NAME = 'My split';

export type DaysUpdater = (update: (days: SplitDay[]) => SplitDay[]) => void;

interface SplitBuilder {
  /** `undefined` when `splitId` names no split. */
  split: (SplitContent & { id: string }) | undefined;
  updateContent: (update: (content: SplitContent) => Partial<SplitContent>) => void;
  updateDays: DaysUpdater;
}

function createBlankSplit(): SplitContent & { id: string } {
  const { generateId } = getServices();
  return {
    id: generateId(),
    name: DEFAULT_SPLIT_NAME,
    days: [{ id: generateId(), name: getNewDayName([]), items: [] }],
  };
}

/** Stores every change at once. Without `splitId`, the first change creates the split. */
export function useSplitBuilder(splitId: string | undefined): SplitBuilder {
  const navigation = useNavigation<NavigationProp<Pick<ScreenParams, 'SplitBuilder'>>>();
  const [blankSplit] = useState(createBlankSplit);
  const id = splitId ?? blankSplit.id;
  const storedSplit = useSplit(id);

  const updateContent = useCallback<SplitBuilder['updateContent']>(
    (update) => {
      if (splitId !== undefined || getSplit(id)) return updateSplit(id, update);
      if (createSplit(id, { ...blankSplit, ...update(blankSplit) }))
        navigation.setParams({ splitId: id });
    },
    [blankSplit, id, navigation, splitId],
  );
  const updateDays = useCallback<DaysUpdater>(
    (update) => updateContent(({ days }) => ({ days: update(days) })),
    [updateContent],
  );

  return {
    split: storedSplit ?? (splitId === undefined ? blankSplit : undefined),
    updateContent,
    updateDays,
  };
}
