import { metricSchema } from '@rackmates/core/models/measurements';
import { getMetricUnit } from '@rackmates/core/rules/measurementUnits';
import type { ReactElement } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { listLatestMeasurements } from '../../services/history/reads/measurementReads';
import { useUnit } from '../../stores/account/authStore';
import { formatRelativeDate } from '../../utils/format';
import { BODY_METRIC_LABELS, formatMeasurement } from '../../utils/measurementText';
import { ListRow, ListSection, QueryState } from '../ui';

export function MetricList(): ReactElement {
  const unit = useUnit();
  return (
    <QueryState query={useHistoryQuery(listLatestMeasurements)}>
      {(measurements) => (
        <ListSection>
          {metricSchema.exclude(['bodyweight']).options.map((metric) => {
            const latest = measurements.find((measurement) => measurement.metric === metric);
            return (
              <ListRow
                key={metric}
                title={BODY_METRIC_LABELS[metric]}
                subtitle={latest && formatRelativeDate(latest.date, getNow())}
                value={latest && formatMeasurement(latest.value, getMetricUnit(metric, unit))}
                onPress={() => openScreen('Measurement', { metric })}
              />
            );
          })}
        </ListSection>
      )}
    </QueryState>
  );
}
