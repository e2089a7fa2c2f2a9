import { getThumbnail } from '@rackmates/core/drawing/thumbnails';
import { getExerciseMuscles } from '@rackmates/core/guides/muscles';
import type { Exercise } from '@rackmates/core/models/exercises';
import { memo, startTransition, useEffect, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { defineStyles, radii, sizes } from '../../theme';
import { runAfterPaint } from '../../utils/runAfterPaint';
import { Touchable } from '../ui';
import { PictureView } from './PictureView';

interface ExerciseThumbnailProps {
  exercise: Exercise;
  style?: StyleProp<ViewStyle>;
}

const ThumbnailButton = memo(function ThumbnailButton({ exercise }: { exercise: Exercise }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`How to do ${exercise.name}`}
      onPress={() => openScreen('ExerciseDetail', { exerciseId: exercise.id, section: 'guide' })}
      style={[styles.tile, styles.button]}
    >
      <PictureView picture={getThumbnail(exercise.id, getExerciseMuscles(exercise))} />
    </Touchable>
  );
});

/** Opens the guide over the current screen. Until its screen has painted, it is one empty view. */
export const ExerciseThumbnail = memo(function ExerciseThumbnail({
  exercise,
  style,
}: ExerciseThumbnailProps) {
  const styles = useStyles();
  const [drawnExercise, setDrawnExercise] = useState<Exercise>();
  useEffect(
    () => runAfterPaint(() => startTransition(() => setDrawnExercise(exercise))),
    [exercise],
  );
  // A recycled row hides the tile until it is redrawn, which costs less than unmounting the drawing.
  const isStale = drawnExercise !== undefined && drawnExercise.id !== exercise.id;
  return (
    <View aria-hidden={isStale} style={[styles.tile, style, isStale && styles.stale]}>
      {drawnExercise && <ThumbnailButton exercise={drawnExercise} />}
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
    backgroundColor: colors.screen,
  },
  stale: { transform: [{ scale: 0 }] },
  button: { overflow: 'hidden', borderWidth: 1, borderColor: colors.raised },
}));
