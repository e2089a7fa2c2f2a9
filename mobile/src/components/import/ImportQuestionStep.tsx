import type { HistoryAmbiguityError } from '@rackmates/core/import/history/errors';
import type { ReactElement } from 'react';
import { updateImportOptions } from '../../actions/import/historyFile';
import { Button, EmptyState } from '../ui';
import { AMBIGUITY_QUESTIONS } from './importLabels';

export function ImportQuestionStep({
  ambiguity,
}: {
  ambiguity: HistoryAmbiguityError;
}): ReactElement {
  const { optionName, lineNumber, value } = ambiguity;
  const { title, explanation, answers } = AMBIGUITY_QUESTIONS[optionName];
  return (
    <EmptyState
      icon="help-outline"
      title={title}
      message={`Line ${lineNumber} has “${value}”, ${explanation}`}
    >
      {answers.map((answer) => (
        <Button
          key={answer.value}
          label={answer.label}
          variant="secondary"
          onPress={() => updateImportOptions({ [optionName]: answer.value })}
        />
      ))}
    </EmptyState>
  );
}
