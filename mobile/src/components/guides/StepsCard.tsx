import type { ExerciseGuide } from '@rackmates/core/guides/exerciseGuide';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, layoutStyles, radii, spacing } from '../../theme';
import { Card, Row, Text } from '../ui';

export function StepsCard({ guide }: { guide: ExerciseGuide }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {guide.steps.map((step, index) => (
        <Row key={step} accessible gap="md">
          <View style={[layoutStyles.centered, styles.stepNumber]}>
            <Text variant="captionBold" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={layoutStyles.fill}>{step}</Text>
        </Row>
      ))}
      <Text variant="caption" color="textSecondary">
        <Text variant="captionBold" color="accent">
          Watch for:
        </Text>
        {` ${guide.mistake}`}
      </Text>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  stepNumber: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
