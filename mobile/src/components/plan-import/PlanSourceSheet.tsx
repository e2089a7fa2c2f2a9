import type { ReactElement } from 'react';
import {
  scanPlanPage,
  setPlanInputStep,
  setReplacingLastPage,
} from '../../actions/plan-import/planScanning';
import { choosePlanFile } from '../../actions/plan-import/planTexts';
import { usePlanDraftStore } from '../../stores/plan-import/planImportStore';
import { ActionSheet, Text, type SheetAction } from '../ui';

export type PageMode = 'add' | 'retake';

const SOURCE_ACTIONS: readonly SheetAction[] = [
  { title: 'Take a photo', icon: 'photo-camera', onPress: () => scanPlanPage('camera') },
  { title: 'Choose from library', icon: 'photo-library', onPress: () => scanPlanPage('library') },
  { title: 'Choose a file', icon: 'upload-file', onPress: () => choosePlanFile() },
  { title: 'Type or paste it', icon: 'keyboard', onPress: () => setPlanInputStep('typing') },
];

interface PlanSourceSheetProps {
  mode: PageMode;
  onClose: () => void;
}

export function PlanSourceSheet({ mode, onClose }: PlanSourceSheetProps): ReactElement {
  const { previousDraft, isUnedited } = usePlanDraftStore();
  const isRetake = mode === 'retake';
  return (
    <ActionSheet
      title={isRetake ? 'Retake' : 'Add another page'}
      onClose={onClose}
      actions={SOURCE_ACTIONS.map((action) => ({
        ...action,
        onPress: () => {
          setReplacingLastPage(isRetake);
          return action.onPress();
        },
      }))}
    >
      {isRetake && (
        <Text color="textSecondary">
          Replaces {previousDraft ? 'the last page' : 'this plan'}
          {isUnedited ? '' : ', and the corrections you made since it was read'}.
        </Text>
      )}
    </ActionSheet>
  );
}
