import type { Metric } from '@rackmates/core/models/measurements';
import { getMetricUnit } from '@rackmates/core/rules/measurementUnits';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { getNow } from '../../services/appServices';
import {
  listMeasurements,
  type LoggedMeasurement,
} from '../../services/history/reads/measurementReads';
import { useUnit } from '../../stores/account/authStore';
import { formatRelativeDate } from '../../utils/format';
import { BODY_METRIC_LABELS, formatMeasurement } from '../../utils/measurementText';
import { HistoryDownloadNotice } from '../history/HistoryDownloadNotice';
import { HistoryEmptyState } from '../history/HistoryEmptyState';
import { Button, Column, List, ListRow, NO_SCROLL_ANCHORING, QueryState, Screen } from '../ui';
import { listStyles } from './listStyles';
import { MeasurementChartCard } from './MeasurementChartCard';
import { MeasurementSheet } from './MeasurementSheet';

/** The screen of one metric: its graph, its entries, and the form that adds or corrects one. */
export function MeasurementLog({
  metric,
  header,
}: {
  metric: Metric;
  header: ReactNode;
}): ReactElement {
  const query = useHistoryQuery(listMeasurements, metric);
  const metricUnit = getMetricUnit(metric, useUnit());
  const [sheet, setSheet] = useState<{ editedEntry?: LoggedMeasurement } | null>(null);
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          label={`Log ${BODY_METRIC_LABELS[metric].toLowerCase()}`}
          onPress={() => setSheet({})}
        />
      }
    >
      <QueryState query={query}>
        {(measurements) => (
          <List
            data={[...measurements].reverse()}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            contentContainerStyle={listStyles.content}
            ListHeaderComponent={
              <Column gap="md" style={listStyles.header}>
                <HistoryDownloadNotice />
                {measurements.length > 0 && (
                  <MeasurementChartCard metric={metric} measurements={measurements} />
                )}
              </Column>
            }
            ListEmptyComponent={
              <HistoryEmptyState
                icon={metric === 'bodyweight' ? 'monitor-weight' : 'straighten'}
                title="Nothing logged yet"
                message="Measure at the same time of day each time, and watch the trend rather than any one number."
              />
            }
            renderItem={({ item }) => (
              <ListRow
                title={formatRelativeDate(item.date, getNow())}
                value={formatMeasurement(item.value, metricUnit)}
                onPress={() => setSheet({ editedEntry: item })}
              />
            )}
          />
        )}
      </QueryState>
      {sheet && (
        <MeasurementSheet
          {...sheet}
          metric={metric}
          measurements={query.data ?? []}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
