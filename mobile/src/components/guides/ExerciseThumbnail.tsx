import { getThumbnail } from '@rackmates/core/drawing/thumbnails';
import { getExerciseMuscles } from '@rackmates/core/guides/muscles';
import type { Exercise } from '@rackmates/core/models/exercises';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { defineStyles, radii, sizes } from '../../theme';
import { AfterPaint, Touchable } from '../ui';
import { PictureView } from './PictureView';

interface ExerciseThumbnailProps {
  exercise: Exercise;
  style?: StyleProp<ViewStyle>;
}

function ThumbnailPicture({ exercise }: { exercise: Exercise }): ReactElement {
  return <PictureView picture={getThumbnail(exercise.id, getExerciseMuscles(exercise))} />;
}

/** A button that opens the guide over the current screen. Its drawing never delays a first paint. */
export const ExerciseThumbnail = memo(function ExerciseThumbnail({
  exercise,
  style,
}: ExerciseThumbnailProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`How to do ${exercise.name}`}
      onPress={() => openScreen('ExerciseDetail', { exerciseId: exercise.id, section: 'guide' })}
      style={[styles.tile, style]}
    >
      {/* The key defers the drawing again when a list recycles the row. */}
      <AfterPaint key={exercise.id}>
        <ThumbnailPicture exercise={exercise} />
      </AfterPaint>
    </Touchable>
  );
});

const useStyles = defineStyles((colors) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.screen,
  },
}));
