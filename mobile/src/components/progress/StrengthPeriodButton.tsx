import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useStrengthPeriodStore, type StrengthPeriod } from '../../stores/progress/progressStore';
import { sizes, spacing } from '../../theme';
import { MonthPickerSheet } from '../history/MonthPickerSheet';
import { ActionSheet, Icon, Text, Touchable } from '../ui';

const PRESET_PERIODS: StrengthPeriod[] = [
  ...[1, 3, 6, 12].map((monthCount) => ({ type: 'months' as const, monthCount })),
  { type: 'all' },
];

function describePeriod(period: StrengthPeriod): string {
  if (period.type === 'all') return 'All time';
  if (period.type === 'since') return `Since ${dayjs(period.startDate).format('MMM YYYY')}`;
  return period.monthCount === 1 ? 'Last month' : `Last ${period.monthCount} months`;
}

const selectPeriod = (period: StrengthPeriod): void => useStrengthPeriodStore.setState({ period });

export function StrengthPeriodButton(): ReactElement {
  const today = useLocalDate();
  const period = useStrengthPeriodStore((state) => state.period);
  const [sheet, setSheet] = useState<'presets' | 'month' | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <Touchable
        accessibilityHint="Changes the period"
        onPress={() => setSheet('presets')}
        style={styles.button}
      >
        <Text variant="overline" color="accent">
          {describePeriod(period)}
        </Text>
        <Icon name="expand-more" size={sizes.iconMedium} color="textSecondary" />
      </Touchable>
      {sheet === 'presets' && (
        <ActionSheet
          title="Period"
          onClose={closeSheet}
          actions={[
            ...PRESET_PERIODS.map((preset) => ({
              title: describePeriod(preset),
              isSelected: describePeriod(preset) === describePeriod(period),
              onPress: () => selectPeriod(preset),
            })),
            {
              title: 'Since a month…',
              isSelected: period.type === 'since',
              onPress: () => setSheet('month'),
            },
          ]}
        />
      )}
      {sheet === 'month' && (
        <MonthPickerSheet
          title="Since the start of"
          value={(period.type === 'since' ? period.startDate : today).slice(0, 7)}
          onSelect={(month) => selectPeriod({ type: 'since', startDate: `${month}-01` })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
