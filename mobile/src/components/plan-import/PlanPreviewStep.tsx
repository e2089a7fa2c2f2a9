import { DEFAULT_PLAN_NAME } from '@rackmates/core/import/plan/planDraft';
import { markItemReviewed } from '@rackmates/core/import/plan/planReview';
import type { PlanDraft } from '@rackmates/core/models/planDrafts';
import { useState, type ReactElement } from 'react';
import { savePlanDraft } from '../../actions/plan-import/savePlanDraft';
import { openScreen } from '../../navigation/routes/navigation';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { discardPlanDraft, updatePlanDraft } from '../../stores/plan-import/planImportStore';
import { formatCount } from '../../utils/format';
import { formatSplitTotals } from '../../utils/splitText';
import { NameField } from '../splits/NameField';
import { SplitDaysEditor } from '../splits/SplitDaysEditor';
import { SplitWeeksRow } from '../splits/SplitWeeksRow';
import type { DaysUpdater } from '../splits/useSplitBuilder';
import { Button, Column, IconButton, Row, Screen, ScreenHeader, Text } from '../ui';
import { PlanSourceSheet, type PageMode } from './PlanSourceSheet';
import { UnmatchedLinesCard } from './UnmatchedLinesCard';

const updateDays: DaysUpdater = (update) =>
  updatePlanDraft((draft) => ({ ...draft, days: update(draft.days) }));

async function confirmSave(draft: PlanDraft): Promise<void> {
  const isConfirmed =
    draft.unmatchedLines.length === 0 ||
    (await confirmAction({
      title: `Leave out ${formatCount(draft.unmatchedLines.length, 'unmatched line')}?`,
      message: 'Only the exercises listed under each day go into the split.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep checking',
    }));
  if (!isConfirmed || !savePlanDraft(draft)) return;
  openScreen('Home');
  showToast({ message: `${draft.name} is now your active split` });
}

async function confirmDiscard(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Start over?',
    message: 'This discards the plan and your corrections.',
    confirmLabel: 'Discard plan',
    isDestructive: true,
  });
  if (isConfirmed) discardPlanDraft();
}

export function PlanPreviewStep({ draft }: { draft: PlanDraft }): ReactElement {
  const { name, weeks, days, annotations, unmatchedLines, skippedLines } = draft;
  const [pageMode, setPageMode] = useState<PageMode | null>(null);
  return (
    <Screen
      header={
        <ScreenHeader title="Check your plan" subtitle={formatSplitTotals(days)}>
          <IconButton icon="restart-alt" label="Start over" onPress={confirmDiscard} />
        </ScreenHeader>
      }
      footer={
        <Row gap="sm">
          <Button label="Retake" variant="secondary" onPress={() => setPageMode('retake')} />
          <Column fill>
            <Button
              label="Save split"
              disabled={days.every(({ items }) => items.length === 0)}
              onPress={() => confirmSave(draft)}
            />
          </Column>
        </Row>
      }
    >
      <NameField
        label="Split name"
        name={name}
        defaultName={DEFAULT_PLAN_NAME}
        onChangeName={(nextName) =>
          updatePlanDraft((storedDraft) => ({ ...storedDraft, name: nextName }))
        }
      />
      {unmatchedLines.length > 0 && (
        <UnmatchedLinesCard days={days} unmatchedLines={unmatchedLines} />
      )}
      {weeks && (
        <SplitWeeksRow
          programme={draft}
          updateContent={(update) =>
            updatePlanDraft((storedDraft) => ({ ...storedDraft, ...update(storedDraft) }))
          }
        />
      )}
      <SplitDaysEditor
        days={days}
        weeks={weeks}
        updateDays={updateDays}
        annotations={annotations}
        onItemReviewed={(itemId) =>
          updatePlanDraft((storedDraft) => markItemReviewed(storedDraft, itemId))
        }
      />
      <Button
        label="Add another page"
        icon="note-add"
        variant="secondary"
        size="medium"
        onPress={() => setPageMode('add')}
      />
      {skippedLines.length > 0 && (
        <Text variant="caption" color="textSecondary">
          Left out, since a split has no use for them: {skippedLines.join(' · ')}
        </Text>
      )}
      {pageMode && <PlanSourceSheet mode={pageMode} onClose={() => setPageMode(null)} />}
    </Screen>
  );
}
