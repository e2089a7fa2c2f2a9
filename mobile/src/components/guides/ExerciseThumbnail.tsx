import { getThumbnail } from '@rackmates/core/drawing/thumbnails';
import { getExerciseMuscles } from '@rackmates/core/guides/muscles';
import type { Exercise } from '@rackmates/core/models/exercises';
import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { defineStyles, radii, sizes } from '../../theme';
import { AfterPaint, Touchable } from '../ui';
import { PictureView } from './PictureView';

interface ExerciseThumbnailProps {
  exercise: Exercise;
  style?: StyleProp<ViewStyle>;
}

function ThumbnailButton({ exercise }: { exercise: Exercise }): ReactElement {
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
}

/** Opens the guide over the current screen. Until its screen has painted, it is one empty view. */
export const ExerciseThumbnail = memo(function ExerciseThumbnail({
  exercise,
  style,
}: ExerciseThumbnailProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      {/* The key defers the drawing again when a list recycles the row. */}
      <AfterPaint key={exercise.id}>
        <ThumbnailButton exercise={exercise} />
      </AfterPaint>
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
  button: { overflow: 'hidden', borderWidth: 1, borderColor: colors.raised },
}));
