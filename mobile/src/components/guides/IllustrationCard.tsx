import type { Illustration } from '@rackmates/core/drawing/illustration';
import type { ExerciseMuscles } from '@rackmates/core/guides/muscles';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';
import { MUSCLE_LABELS } from '../exercises/exerciseLabels';
import { Card, IconButton, Pill, Row } from '../ui';
import { IllustrationView } from './IllustrationView';

interface IllustrationCardProps {
  exerciseName: string;
  illustration: Illustration;
  muscles: ExerciseMuscles;
}

export function IllustrationCard(props: IllustrationCardProps): ReactElement {
  const isReducedMotion = useReducedMotion();
  const [isAnimated, setIsAnimated] = useState(!isReducedMotion);
  const { primary, secondary } = props.muscles;
  return (
    <Card style={styles.card}>
      <IllustrationView {...props} isAnimated={isAnimated} />
      <Row>
        <Row fill wrap gap="xs">
          {[...primary, ...secondary].map((muscle) => (
            <Pill
              key={muscle}
              label={MUSCLE_LABELS[muscle]}
              tone={primary.includes(muscle) ? 'accent' : undefined}
            />
          ))}
        </Row>
        <IconButton
          icon={isAnimated ? 'pause-circle-filled' : 'play-circle-filled'}
          label={isAnimated ? 'Pause animation' : 'Play animation'}
          onPress={() => setIsAnimated(!isAnimated)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.sm } });
