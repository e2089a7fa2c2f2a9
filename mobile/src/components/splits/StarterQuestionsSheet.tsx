import type { StarterSplit } from '@rackmates/core/catalog/starters/definition';
import { recommendStarterSplit, type StarterAnswers } from '@rackmates/core/catalog/starterSplits';
import { useState, type ReactElement } from 'react';
import { Button, ChipGroup, FormSection, Sheet, Text, type ChipOption } from '../ui';

const QUESTIONS: {
  [Key in keyof StarterAnswers]: { title: string; options: ChipOption<StarterAnswers[Key]>[] };
} = {
  experience: {
    title: 'How long have you lifted?',
    options: [
      { value: 'beginner', label: "I'm new" },
      { value: 'novice', label: 'Some months' },
      { value: 'intermediate', label: 'Over a year' },
    ],
  },
  daysPerWeek: {
    title: 'How many days a week?',
    options: [2, 3, 4, 5, 6].map((value) => ({ value, label: String(value) })),
  },
  equipment: {
    title: 'What can you train with?',
    options: [
      { value: 'gym', label: 'A full gym' },
      { value: 'barbell', label: 'A barbell' },
      { value: 'dumbbells', label: 'Dumbbells' },
      { value: 'bodyweight', label: 'No weights' },
    ],
  },
};

interface StarterQuestionsSheetProps {
  onRecommend: (starter: StarterSplit) => void;
  onClose: () => void;
}

export function StarterQuestionsSheet({
  onRecommend,
  onClose,
}: StarterQuestionsSheetProps): ReactElement {
  const [answers, setAnswers] = useState<StarterAnswers>({
    experience: null,
    daysPerWeek: null,
    equipment: null,
  });

  function renderQuestion<Key extends keyof StarterAnswers>(key: Key): ReactElement {
    const { title, options } = QUESTIONS[key];
    return (
      <FormSection title={title}>
        <ChipGroup
          label={title}
          options={options}
          fill={key === 'daysPerWeek'}
          value={answers[key]}
          onChange={(value) => setAnswers({ ...answers, [key]: value })}
        />
      </FormSection>
    );
  }

  return (
    <Sheet title="Help me choose" onClose={onClose}>
      <Text variant="caption" color="textSecondary">
        Skip any question you like.
      </Text>
      {renderQuestion('experience')}
      {renderQuestion('daysPerWeek')}
      {renderQuestion('equipment')}
      <Button label="Show my split" onPress={() => onRecommend(recommendStarterSplit(answers))} />
    </Sheet>
  );
}
