import type { Exercise } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { SetField } from '@rackmates/core/rules/tracking';
import { memo, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { formatFieldUnit } from '../../utils/setFields';
import { Text } from '../ui';
import { SetTableLayoutContext } from './setTableLayout';

interface ColumnHeadersProps {
  exercise: Exercise;
  unit: Unit;
  firstField: SetField;
  secondField: SetField;
  showsLastTime: boolean;
}

export const ColumnHeaders = memo(function ColumnHeaders({
  exercise,
  unit,
  firstField,
  secondField,
  showsLastTime,
}: ColumnHeadersProps) {
  const { columnStyles } = use(SetTableLayoutContext);
  const renderHeader = (text: string, column: SetField | 'label'): ReactElement => (
    <Text
      variant="smallBold"
      color="textSecondary"
      align={column === 'label' ? undefined : 'center'}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.header, columnStyles[column], column !== 'label' && columnStyles.fieldHeader]}
    >
      {text}
    </Text>
  );
  return (
    <View style={styles.row}>
      {renderHeader(showsLastTime ? 'Set·Last' : 'Set', 'label')}
      {renderHeader(formatFieldUnit(firstField, exercise, unit), firstField)}
      {renderHeader(formatFieldUnit(secondField, exercise, unit), secondField)}
    </View>
  );
});

/** The border and padding of a set row. */
const ROW_INSET = 3;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: ROW_INSET,
    paddingRight: ROW_INSET + sizes.touchTarget,
    paddingBottom: spacing.xs,
  },
  header: { textTransform: 'uppercase' },
});
