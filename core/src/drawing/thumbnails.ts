import type { ExerciseMuscles } from '../guides/muscles';
import type { Muscle } from '../models/exercises';
import { findIllustration } from './findIllustration';
import { STANDING_FRONTAL, swingLimb } from './poses';
import { drawThumbnail, type Picture } from './scene';

const POSTERIOR_MUSCLES: readonly (Muscle | undefined)[] = [
  'back',
  'traps',
  'lowerBack',
  'triceps',
  'hamstrings',
  'glutes',
  'calves',
];

const thumbnailsByKey = new Map<string, Picture>();

function createThumbnail(exerciseId: string, muscles: ExerciseMuscles): Picture {
  const illustration = findIllustration(exerciseId);
  const pose = illustration?.poses[illustration.thumbnailIndex];
  if (illustration && pose) return drawThumbnail(illustration, pose, muscles);
  const view = POSTERIOR_MUSCLES.includes(muscles.primary[0]) ? 'back' : 'front';
  return drawThumbnail(
    { view, equipment: [] },
    { ...STANDING_FRONTAL, arm: swingLimb(0, 0, 18) },
    muscles,
  );
}

/** Returns a pose of the exercise, or else a standing figure that shows its muscles. Results are cached. */
export function getThumbnail(exerciseId: string, muscles: ExerciseMuscles): Picture {
  const key = `${exerciseId} ${muscles.primary.join()}`;
  const thumbnail = thumbnailsByKey.get(key) ?? createThumbnail(exerciseId, muscles);
  thumbnailsByKey.set(key, thumbnail);
  return thumbnail;
}
