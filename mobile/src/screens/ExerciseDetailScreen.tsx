import { hasRecords } from '@rackmates/core/rules/recordValues';
import { useState, type ReactElement } from 'react';
import { describeExercise } from '../components/exercises/exerciseLabels';
import { ExerciseGuideView } from '../components/guides/ExerciseGuideView';
import { ExerciseSessionList } from '../components/history/ExerciseSessionList';
import { ExerciseProgress } from '../components/records/ExerciseProgress';
import { Screen, ScreenHeader, SectionChips } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useExercise } from '../stores/exercises/exercisesStore';
import { usePerformances } from '../stores/workout/lastTimeStore';

type Section = 'How to' | 'Progress' | 'History';

export function ExerciseDetailScreen({ params }: ScreenProps<'ExerciseDetail'>): ReactElement {
  const exercise = useExercise(params.exerciseId);
  const hasHistory = usePerformances().some(({ exerciseId }) => exerciseId === exercise.id);
  const hasProgress = hasRecords(exercise.trackingType);
  const sections = hasProgress
    ? (['How to', 'Progress', 'History'] as const)
    : (['How to', 'History'] as const);
  const [chosenSection, setChosenSection] = useState<Section>();
  const section = chosenSection ?? sections[hasHistory && params.section !== 'guide' ? 1 : 0];
  const header = (
    <>
      <ScreenHeader title={exercise.name} subtitle={describeExercise(exercise)} />
      <SectionChips<Section> sections={sections} value={section} onChange={setChosenSection} />
    </>
  );
  return (
    <Screen contentKey={section} header={header} isScrollable={section !== 'History'}>
      {section === 'How to' && <ExerciseGuideView exercise={exercise} />}
      {section === 'Progress' && <ExerciseProgress exercise={exercise} />}
      {section === 'History' && <ExerciseSessionList exercise={exercise} />}
    </Screen>
  );
}
