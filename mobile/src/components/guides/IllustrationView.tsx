import { getPoseAt } from '@rackmates/core/drawing/animation';
import type { Illustration } from '@rackmates/core/drawing/illustration';
import { drawScene, getSceneBounds } from '@rackmates/core/drawing/scene';
import type { ExerciseMuscles } from '@rackmates/core/guides/muscles';
import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, sizes, spacing } from '../../theme';
import { Icon } from '../ui';
import { PictureView } from './PictureView';

const REPETITION_MS = 3600;
const STRIDE_MS = 1600;
const STAGE_HEIGHT = 232;

interface SceneProps {
  illustration: Illustration;
  muscles: ExerciseMuscles;
}

/** Runs from 0 to 1 once per `durationMs`, and stands still while another screen covers this one. */
function usePhase(durationMs: number): number {
  const [phase, setPhase] = useState(0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function advancePhase() {
      setPhase(((performance.now() - startedAt) / durationMs) % 1);
      frame = requestAnimationFrame(advancePhase);
    });
    return () => cancelAnimationFrame(frame);
  }, [durationMs, isFocused]);
  return phase;
}

function AnimatedScene({ illustration, muscles }: SceneProps): ReactElement {
  const bounds = useMemo(() => getSceneBounds(illustration), [illustration]);
  const phase = usePhase(illustration.isAlternating ? STRIDE_MS : REPETITION_MS);
  return (
    <PictureView
      picture={drawScene(illustration, getPoseAt(illustration, phase), muscles, bounds)}
    />
  );
}

function PoseSequence({ illustration, muscles }: SceneProps): ReactElement[] {
  const styles = useStyles();
  const bounds = getSceneBounds(illustration);
  // A pause repeats a pose.
  return [...new Set(illustration.poses)].map((pose, index) => (
    <Fragment key={index}>
      {index > 0 && <Icon name="arrow-forward" size={sizes.iconMedium} color="textSecondary" />}
      <View style={styles.pose}>
        <PictureView picture={drawScene(illustration, pose, muscles, bounds)} />
      </View>
    </Fragment>
  ));
}

interface IllustrationViewProps extends SceneProps {
  exerciseName: string;
  /** Otherwise the poses are shown side by side. */
  isAnimated: boolean;
}

export function IllustrationView({
  exerciseName,
  isAnimated,
  ...scene
}: IllustrationViewProps): ReactElement {
  const styles = useStyles();
  const label = `${exerciseName}, ${isAnimated ? 'animated' : 'pose by pose'}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.stage}>
      {isAnimated ? <AnimatedScene {...scene} /> : <PoseSequence {...scene} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  stage: {
    flexDirection: 'row',
    alignItems: 'center',
    height: STAGE_HEIGHT,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.screen,
  },
  pose: { flex: 1, alignSelf: 'stretch' },
}));
