import type { ParsedHistory } from '@rackmates/core/import/historyParser';
import { SECOND_MS } from '@rackmates/core/rules/calendar';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { getMappedId, type ImportJob } from '../../stores/import/importJobStore';
import { formatCount, formatDuration, formatSet } from '../../utils/format';
import { Button, Card, Column, Text } from '../ui';

const COLLAPSED_BLOCK_COUNT = 2;

interface FirstWorkoutCardProps {
  history: ParsedHistory;
  mapping: ImportJob['mapping'];
}

/** The file's first workout as it will appear in the history. */
export function FirstWorkoutCard({ history, mapping }: FirstWorkoutCardProps): ReactElement | null {
  const unit = useUnit();
  const [isExpanded, setIsExpanded] = useState(false);
  const [workout] = history.workouts;
  if (!workout) return null;
  const { name, note, startedAt, endedAt, blocks } = workout;
  const shownBlocks = isExpanded ? blocks : blocks.slice(0, COLLAPSED_BLOCK_COUNT);
  const details = [
    dayjs(startedAt).format('ddd D MMM YYYY, HH:mm'),
    endedAt > startedAt && formatDuration((endedAt - startedAt) / SECOND_MS),
    note,
  ];
  return (
    <Card role="group" aria-label="First workout">
      <Column>
        <Text variant="overline" color="textSecondary">
          First workout
        </Text>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {shownBlocks.map((block, index) => {
        const entry = history.exercises[block.exerciseIndex];
        if (!entry) return null;
        const mappedId = getMappedId(mapping, entry);
        const exercise = mappedId ? getExercise(mappedId) : entry.draft;
        const setTexts = block.sets
          .filter(({ done }) => done !== false)
          .map(
            (set) =>
              formatSet({ durationSec: null, ...set }, exercise.trackingType, unit) +
              (set.type === 'warmup' ? ' warm-up' : ''),
          );
        return (
          <Column key={index}>
            <Text variant="bodyBold">{exercise.name}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={4}>
              {[setTexts.join(', '), block.note].filter(Boolean).join('\n')}
            </Text>
          </Column>
        );
      })}
      {shownBlocks.length < blocks.length && (
        <Button
          label={`Show ${formatCount(blocks.length - shownBlocks.length, 'more exercise')}`}
          variant="link"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
