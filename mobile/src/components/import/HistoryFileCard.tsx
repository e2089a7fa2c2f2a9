import type { HistoryColumn } from '@rackmates/core/import/history/columns';
import type { AmbiguityOption } from '@rackmates/core/import/history/errors';
import type { ParsedHistory } from '@rackmates/core/import/historyParser';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { updateImportOptions } from '../../actions/import/historyFile';
import type { ImportJob } from '../../stores/import/importJobStore';
import { formatCount } from '../../utils/format';
import { Card, ChipGroup, Column, Text } from '../ui';
import { AMBIGUITY_QUESTIONS, HISTORY_SOURCE_LABELS } from './importLabels';

interface HistoryFileCardProps {
  history: ParsedHistory;
  columns: readonly HistoryColumn[];
  options: ImportJob['options'];
}

const OPTION_NAMES = Object.keys(AMBIGUITY_QUESTIONS) as AmbiguityOption[];

/** The file's totals, and the user's answers about it, which can still be changed. */
export function HistoryFileCard({ history, columns, options }: HistoryFileCardProps): ReactElement {
  const { source, workouts, exercises, bodyweights, restTimerRowCount } = history;
  const setCount = exercises.reduce((count, exercise) => count + exercise.setCount, 0);
  const dates = [...workouts.slice(0, 1), ...workouts.slice(-1)].map(({ startedAt }) =>
    dayjs(startedAt).format('D MMM YYYY'),
  );
  const unusedLabels = columns
    .filter(({ role, samples }) => !role && samples.length > 0)
    .map(({ label }) => label);
  return (
    <Card>
      <Column>
        <Text variant="overline" color="accent">
          {HISTORY_SOURCE_LABELS[source]}
        </Text>
        <Text role="heading" variant="title">
          {formatCount(workouts.length, 'workout')}
        </Text>
        <Text>
          {formatCount(setCount, 'set')} · {formatCount(exercises.length, 'exercise')}
          {bodyweights.length > 0 && ` · ${formatCount(bodyweights.length, 'weigh-in')}`}
        </Text>
        <Text color="textSecondary">
          {[...new Set(dates)].join(' to ') || 'This file has no sets to import.'}
        </Text>
      </Column>
      {OPTION_NAMES.filter((optionName) => options[optionName]).map((optionName) => (
        <ChipGroup<string | null>
          key={optionName}
          label={AMBIGUITY_QUESTIONS[optionName].title}
          options={AMBIGUITY_QUESTIONS[optionName].answers}
          value={options[optionName] ?? null}
          onChange={(value) => updateImportOptions({ [optionName]: value })}
        />
      ))}
      {unusedLabels.length > 0 && (
        <Text variant="caption" color="textSecondary">
          Columns not used: {unusedLabels.join(', ')}.
        </Text>
      )}
      {restTimerRowCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {formatCount(restTimerRowCount, 'rest timer row')} left out.
        </Text>
      )}
    </Card>
  );
}
