import { addPeriods, getPeriodStart, type Period } from '@rackmates/core/rules/totals';
import type { ReactElement } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { layoutStyles } from '../../theme';
import { IconButton, Row, Text } from '../ui';
import { describePeriod } from './periodLabels';

interface PeriodStepperProps {
  period: Exclude<Period, 'day'>;
  startDate: string;
  onChange: (startDate: string) => void;
}

/** Steps through the periods up to the current one. */
export function PeriodStepper({ period, startDate, onChange }: PeriodStepperProps): ReactElement {
  const isCurrent = startDate >= getPeriodStart(period, useLocalDate());
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={`Previous ${period}`}
        isRepeatable
        onPress={() => onChange(addPeriods(period, startDate, -1))}
      />
      <Text aria-live="polite" variant="bodyBold" align="center" style={layoutStyles.fill}>
        {describePeriod(period, startDate)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={`Next ${period}`}
        isRepeatable
        disabled={isCurrent}
        onPress={() => onChange(addPeriods(period, startDate, 1))}
      />
    </Row>
  );
}
