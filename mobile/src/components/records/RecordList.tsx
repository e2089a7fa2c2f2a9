import { searchExercises } from '@rackmates/core/catalog/exerciseSearch';
import type { Exercise } from '@rackmates/core/models/exercises';
import type { PersonalRecord } from '@rackmates/core/models/records';
import { groupRecords, type RecordGroup } from '@rackmates/core/rules/records';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getNow } from '../../services/appServices';
import { useUnit } from '../../stores/account/authStore';
import { spacing } from '../../theme';
import { formatShortDate } from '../../utils/format';
import {
  Card,
  Column,
  EagerList,
  EmptyState,
  NO_SCROLL_ANCHORING,
  Row,
  Text,
  TextField,
} from '../ui';
import { formatRecordSet, formatRecordValue, RECORD_TYPE_LABELS } from './recordLabels';

const MIN_SEARCHABLE_COUNT = 8;
const MIN_ROW_HEIGHT = 76;
/** The profile's header and the tab bar. */
const HEIGHT_AROUND_LIST = 240;

interface RecordListProps {
  /** The current records. */
  records: readonly PersonalRecord[];
  /** The exercises of `records`. */
  exercises: readonly Exercise[];
  onSelectExercise?: (exerciseId: string) => void;
}

function getLatestTime({ records }: RecordGroup): number {
  return Math.max(...records.map(({ achievedAt }) => achievedAt));
}

function ExerciseRecordsCard(
  props: Exercise & RecordGroup & { onPress?: () => void },
): ReactElement {
  const { name, trackingType, headline, records, onPress } = props;
  const unit = useUnit();
  const details = records
    .filter((record) => record !== headline)
    .map(({ type, value }) => {
      const valueText = formatRecordValue(type, value, unit);
      return type === 'reps'
        ? `${valueText} unweighted`
        : `${RECORD_TYPE_LABELS[type]} ${valueText}`;
    });
  return (
    <Card onPress={onPress} style={styles.row}>
      <Row gap="md">
        <Column fill>
          <Text variant="bodyBold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.sort().join('\n') || RECORD_TYPE_LABELS[headline.type]}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="heading">{formatRecordSet(headline, trackingType, unit)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatShortDate(headline.achievedAt, getNow())}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** One row per exercise: the main lifts first, then by the latest record. */
export function RecordList({
  records,
  exercises,
  onSelectExercise,
}: RecordListProps): ReactElement {
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const rows = useMemo(() => {
    const groups = groupRecords(records, ({ exerciseId }) => exerciseId);
    return exercises
      .flatMap((exercise) => {
        const group = groups.get(exercise.id);
        return group ? { ...exercise, ...group } : [];
      })
      .sort(
        (left, right) =>
          Number(right.isMain) - Number(left.isMain) || getLatestTime(right) - getLatestTime(left),
      );
  }, [exercises, records]);
  return (
    <>
      {(rows.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <View style={styles.content}>
          <TextField
            label="Search records"
            isLabelHidden
            placeholder="Search records"
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <EagerList
        eagerRowCount={Math.ceil((height - HEIGHT_AROUND_LIST) / MIN_ROW_HEIGHT)}
        tabIndex={0}
        data={searchText.trim() ? searchExercises(rows, searchText) : rows}
        keyExtractor={({ id }) => id}
        renderRow={(item) => (
          <ExerciseRecordsCard
            {...item}
            onPress={onSelectExercise && (() => onSelectExercise(item.id))}
          />
        )}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          rows.length > 0 ? (
            <EmptyState icon="search-off" title="No records found" message="Try another name." />
          ) : (
            <EmptyState
              icon="emoji-events"
              title="No records yet"
              message="The first workout with an exercise sets its records."
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { marginBottom: spacing.sm, paddingVertical: spacing.md },
});
