import { metricSchema } from '@rackmates/core/models/measurements';
import type { ReactElement } from 'react';
import { MeasurementLog } from '../components/body/MeasurementLog';
import { ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { BODY_METRIC_LABELS } from '../utils/measurementText';

export function MeasurementScreen({ params }: ScreenProps<'Measurement'>): ReactElement {
  // A deep link can name any metric.
  const metric = metricSchema.catch('bodyweight').parse(params.metric);
  return (
    <MeasurementLog
      metric={metric}
      header={<ScreenHeader title={BODY_METRIC_LABELS[metric]} subtitle="Only you see this" />}
    />
  );
}
