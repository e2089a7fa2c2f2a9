import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme';
import { Column, Screen, Text } from '../ui';
import { PlanStepHeader } from './PlanStepHeader';

export function PlanScanningStep(): ReactElement {
  const colors = usePalette();
  return (
    <Screen header={<PlanStepHeader />}>
      <Column role="status" fill gap="lg" align="center" justify="center">
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text variant="heading">Reading your plan…</Text>
      </Column>
    </Screen>
  );
}
