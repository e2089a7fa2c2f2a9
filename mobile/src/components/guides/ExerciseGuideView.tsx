import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { getExerciseGuide } from '@rackmates/core/guides/exerciseGuide';
import { getExerciseMuscles } from '@rackmates/core/guides/muscles';
import type { CustomExercise, Exercise } from '@rackmates/core/models/exercises';
import { useMemo, type ReactElement } from 'react';
import { AfterPaint, EmptyState } from '../ui';
import { AlternativesCard } from './AlternativesCard';
import { CustomExerciseCard } from './CustomExerciseCard';
import { GuideSection } from './GuideSection';
import { IllustrationCard } from './IllustrationCard';
import { MuscleMap } from './MuscleMap';
import { PinnedNoteCard } from './PinnedNoteCard';
import { StepsCard } from './StepsCard';

export function ExerciseGuideView({
  exercise,
}: {
  exercise: Exercise | CustomExercise;
}): ReactElement {
  const guide = useMemo(() => getExerciseGuide(exercise.id), [exercise.id]);
  const catalogExercise = findCatalogExercise(exercise.id);
  const muscles = getExerciseMuscles(exercise);
  const isCustom = 'isArchived' in exercise;
  if (!guide && !isCustom) {
    return (
      <EmptyState icon="search-off" title="No guide" message="This exercise isn't in your list." />
    );
  }
  const muscleSection = muscles.primary.length > 0 && (
    <GuideSection title="Muscles">
      <MuscleMap muscles={muscles} />
    </GuideSection>
  );
  return (
    <>
      {guide?.illustration ? (
        <IllustrationCard
          exerciseName={exercise.name}
          illustration={guide.illustration}
          muscles={muscles}
        />
      ) : (
        muscleSection
      )}
      {guide && <StepsCard guide={guide} />}
      {isCustom && <CustomExerciseCard exercise={exercise} />}
      <PinnedNoteCard exerciseId={exercise.id} />
      <AfterPaint>
        {catalogExercise && <AlternativesCard exercise={catalogExercise} />}
        {guide?.illustration && muscleSection}
      </AfterPaint>
    </>
  );
}
