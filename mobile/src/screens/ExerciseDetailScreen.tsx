import { useState, type ReactElement } from 'react';
import { describeExercise } from '../components/exercises/exerciseLabels';
import { ExerciseGuideView } from '../components/guides/ExerciseGuideView';
import { ExerciseSessionList } from '../components/history/ExerciseSessionList';
import { ExerciseProgress } from '../components/records/ExerciseProgress';
import { Screen, ScreenHeader, SectionChips } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useExercise } from '../stores/exercises/exercisesStore';
import { usePerformances } from '../stores/workout/lastTimeStore';

const SECTIONS = ['How to', 'Progress', 'History'] as const;
type Section = (typeof SECTIONS)[number];

export function ExerciseDetailScreen({ params }: ScreenProps<'ExerciseDetail'>): ReactElement {
  const exercise = useExercise(params.exerciseId);
  const hasHistory = usePerformances().some(({ exerciseId }) => exerciseId === exercise.id);
  const [chosenSection, setChosenSection] = useState<Section>();
  const section =
    chosenSection ?? (hasHistory && params.section !== 'guide' ? 'Progress' : 'How to');
  const header = (
    <>
      <ScreenHeader title={exercise.name} subtitle={describeExercise(exercise)} />
      <SectionChips<Section> sections={SECTIONS} value={section} onChange={setChosenSection} />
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
