import type { StarterSplit } from '@rackmates/core/catalog/starters/definition';
import {
  BASIC_STARTER_SPLITS,
  createStarterProgramme,
  LONG_REST_SEC,
  STARTER_SPLITS,
} from '@rackmates/core/catalog/starterSplits';
import type { Programme } from '@rackmates/core/models/splits';
import { useState, type ReactElement } from 'react';
import { getServices } from '../../services/appServices';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { formatDuration } from '../../utils/format';
import { Button, Column, ListRow, ListSection, Sheet, SwitchRow, Text } from '../ui';
import { StarterQuestionsSheet } from './StarterQuestionsSheet';

interface StarterSplitListProps {
  onSelect: (programme: Programme) => void;
}

function StarterPreviewSheet({
  starter,
  onSelect,
  onClose,
}: StarterSplitListProps & { starter: StarterSplit; onClose: () => void }): ReactElement {
  const [hasLongRests, setHasLongRests] = useState(false);
  const days = Object.entries(starter.itemsByDayName);
  return (
    <Sheet title={starter.name} onClose={onClose}>
      <Text>{starter.method}</Text>
      <Column>
        {days.map(([name, items]) => (
          <ListRow
            key={name}
            title={name}
            subtitle={[
              ...new Set(items.map(({ exerciseId }) => getExercise(exerciseId).name)),
            ].join(', ')}
          />
        ))}
        {days.some(([, items]) => items.some(({ isHeavy }) => isHeavy)) && (
          <SwitchRow
            title="Longer rests"
            subtitle={`${formatDuration(LONG_REST_SEC)} on the heavy lifts`}
            isOn={hasLongRests}
            onChange={setHasLongRests}
          />
        )}
      </Column>
      <Button
        label="Start with this split"
        onPress={() =>
          onSelect(createStarterProgramme(starter, getServices().generateId, { hasLongRests }))
        }
      />
      <Text variant="caption" color="textSecondary" align="center">
        You can change any of it afterwards. {starter.credit}
      </Text>
    </Sheet>
  );
}

export function StarterSplitList({
  title = 'Or use a starter split',
  onSelect,
}: StarterSplitListProps & { title?: string }): ReactElement {
  const [sheet, setSheet] = useState<StarterSplit | 'questions' | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const closeSheet = (): void => setSheet(null);
  return (
    <ListSection title={title}>
      <ListRow
        title="Help me choose"
        subtitle="Three quick questions"
        icon="auto-awesome"
        onPress={() => setSheet('questions')}
      />
      {(isExpanded ? STARTER_SPLITS : BASIC_STARTER_SPLITS).map((starter) => (
        <ListRow
          key={starter.name}
          title={starter.name}
          subtitle={starter.description}
          onPress={() => setSheet(starter)}
        />
      ))}
      {!isExpanded && (
        <Button
          label="More programmes"
          variant="link"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {sheet === 'questions' && (
        <StarterQuestionsSheet onRecommend={setSheet} onClose={closeSheet} />
      )}
      {sheet && sheet !== 'questions' && (
        <StarterPreviewSheet starter={sheet} onSelect={onSelect} onClose={closeSheet} />
      )}
    </ListSection>
  );
}
