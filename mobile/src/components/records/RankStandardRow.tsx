import { rankStandardSchema, type RankStandard } from '@rackmates/core/models/users';
import { RANK_STANDARDS } from '@rackmates/core/rules/ranks';
import { useState, type ReactElement } from 'react';
import { confirmRankStandard } from '../../actions/account/rankStandard';
import { useCurrentUser } from '../../stores/account/authStore';
import { ActionSheet, ListRow } from '../ui';
import { getStandardLabel, STANDARD_NAMES } from './recordLabels';

const { bench, squat } = RANK_STANDARDS.womens.factorsByLift;

const DESCRIPTIONS: Record<RankStandard, string> = {
  default: 'The targets that everyone starts with',
  womens: `${Math.round(100 * bench)}% of those targets for bench and overhead press, ${Math.round(100 * squat)}% for squat and deadlift`,
};

export function RankStandardRow(): ReactElement {
  const { rankStandard = 'default' } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="military-tech"
        title="Rank standards"
        value={STANDARD_NAMES[rankStandard]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Rank standards"
          onClose={() => setIsSheetOpen(false)}
          actions={rankStandardSchema.options.map((standard) => ({
            title: getStandardLabel(standard),
            subtitle: DESCRIPTIONS[standard],
            isSelected: standard === rankStandard,
            onPress: () => confirmRankStandard(standard),
          }))}
        />
      )}
    </>
  );
}
