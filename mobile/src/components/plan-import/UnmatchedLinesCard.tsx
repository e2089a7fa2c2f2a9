import type { PendingLine, PlanDraft } from '@rackmates/core/models/planDrafts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { showToast } from '../../stores/overlays/toastStore';
import { updatePlanDraft } from '../../stores/plan-import/planImportStore';
import { layoutStyles, spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button, Card, IconButton, Row, Text } from '../ui';
import { AssignLineSheet } from './AssignLineSheet';

const PAGE_SIZE = 10;

function discardLines(lines: readonly PendingLine[]): void {
  const lineIds = new Set(lines.map(({ id }) => id));
  updatePlanDraft((draft) => ({
    ...draft,
    unmatchedLines: draft.unmatchedLines.filter(({ id }) => !lineIds.has(id)),
  }));
  showToast({
    message: `${formatCount(lines.length, 'line')} discarded`,
    action: {
      label: 'Undo',
      onPress: () =>
        updatePlanDraft((draft) => ({
          ...draft,
          unmatchedLines: [...lines, ...draft.unmatchedLines],
        })),
    },
  });
}

export function UnmatchedLinesCard({
  days,
  unmatchedLines,
}: Pick<PlanDraft, 'days' | 'unmatchedLines'>): ReactElement {
  const [assignedLine, setAssignedLine] = useState<PendingLine | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card role="group" aria-label="Unmatched lines" isHighlighted style={styles.card}>
      <Text role="heading" variant="overline" color="accent">
        {formatCount(unmatchedLines.length, 'unmatched line')}
      </Text>
      {unmatchedLines.slice(0, visibleCount).map((line) => (
        <Row key={line.id} gap="xs">
          <Text numberOfLines={3} style={layoutStyles.fill}>
            {line.text}
          </Text>
          <Button
            label="Assign"
            aria-label={`Assign ${line.text}`}
            variant="tonal"
            size="medium"
            onPress={() => setAssignedLine(line)}
          />
          <IconButton
            icon="delete-outline"
            label={`Discard ${line.text}`}
            color="textSecondary"
            onPress={() => discardLines([line])}
          />
        </Row>
      ))}
      {unmatchedLines.length > visibleCount && (
        <Button
          label="Show more"
          variant="link"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {unmatchedLines.length > 1 && (
        <Button
          label="Discard all"
          variant="plain"
          size="medium"
          onPress={() => discardLines(unmatchedLines)}
        />
      )}
      {assignedLine && (
        <AssignLineSheet line={assignedLine} days={days} onClose={() => setAssignedLine(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingRight: spacing.sm, paddingBottom: spacing.md },
});
