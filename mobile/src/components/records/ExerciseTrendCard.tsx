import type { TrendRange } from '@rackmates/core/models/profiles';
import type { RecordType } from '@rackmates/core/rules/recordValues';
import { useState, type ReactElement } from 'react';
import { useOwnTrend } from '../../hooks/history/useOwnTrend';
import { usePalette } from '../../theme';
import { TrendChart } from '../charts/TrendChart';
import { TrendRangeChips } from '../charts/TrendRangeChips';
import { HistoryDownloadNotice } from '../history/HistoryDownloadNotice';
import { Card, ChipGroup } from '../ui';
import { RECORD_TYPE_LABELS } from './recordLabels';

interface ExerciseTrendCardProps {
  exerciseId: string;
  /** The types that have a record; the first is shown initially. */
  types: readonly RecordType[];
}

export function ExerciseTrendCard({ exerciseId, types }: ExerciseTrendCardProps): ReactElement {
  const colors = usePalette();
  const [selectedType, setSelectedType] = useState<RecordType>();
  const [range, setRange] = useState<TrendRange>('all');
  const type = types.find((candidate) => candidate === selectedType) ?? types[0] ?? 'e1rm';
  const { data: points = [], isPending } = useOwnTrend([exerciseId], type, range);
  return (
    <Card>
      {types.length > 1 && (
        <ChipGroup
          label="Measure"
          options={types.map((value) => ({ value, label: RECORD_TYPE_LABELS[value] }))}
          value={type}
          onChange={setSelectedType}
        />
      )}
      <TrendChart
        type={type}
        series={[{ label: RECORD_TYPE_LABELS[type], color: colors.accent, points }]}
        isLoading={isPending}
      />
      <TrendRangeChips value={range} onChange={setRange} />
      <HistoryDownloadNotice />
    </Card>
  );
}
