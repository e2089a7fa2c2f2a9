import { hasRecords } from '@rackmates/core/rules/recordValues';
import { useState, type ReactElement } from 'react';
import { describeExercise } from '../components/exercises/exerciseLabels';
import { ExerciseSessionList } from '../components/history/ExerciseSessionList';
import { ExerciseProgress } from '../components/records/ExerciseProgress';
import { Screen, ScreenHeader, SectionChips } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useExercise } from '../stores/exercises/exercisesStore';

const SECTIONS = ['Progress', 'History'] as const;

export function ExerciseDetailScreen({ params }: ScreenProps<'ExerciseDetail'>): ReactElement {
  const exercise = useExercise(params.exerciseId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Progress');
  const hasProgress = hasRecords(exercise.trackingType);
  const isProgressShown = hasProgress && section === 'Progress';
  const header = (
    <>
      <ScreenHeader title={exercise.name} subtitle={describeExercise(exercise)} />
      {hasProgress && <SectionChips sections={SECTIONS} value={section} onChange={setSection} />}
    </>
  );
  return (
    <Screen header={header} isScrollable={isProgressShown}>
      {isProgressShown ? (
        <ExerciseProgress exercise={exercise} />
      ) : (
        <ExerciseSessionList exercise={exercise} />
      )}
    </Screen>
  );
}
