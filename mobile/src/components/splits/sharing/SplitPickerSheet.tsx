import { hasItemNotes, summarizeSplit } from '@rackmates/core/rules/splitSnapshots';
import { useState, type ReactElement } from 'react';
import { sendSplit } from '../../../actions/splits/splitSharing';
import { openScreen } from '../../../navigation/routes/navigation';
import { useSplits } from '../../../stores/splits/splitsStore';
import { formatSplitSize, SHARING_PRIVACY_TEXT } from '../../../utils/splitShareText';
import { ActionSheet, SwitchRow, Text, type SheetAction } from '../../ui';

interface SplitPickerSheetProps {
  threadId: string;
  onSend?: () => void;
  onClose: () => void;
}

/** Sends the chosen split to the thread. */
export function SplitPickerSheet({
  threadId,
  onSend,
  onClose,
}: SplitPickerSheetProps): ReactElement {
  const splits = useSplits();
  const [includesNotes, setIncludesNotes] = useState(false);
  return (
    <ActionSheet
      title="Send a split"
      onClose={onClose}
      actions={[
        ...splits.map((split): SheetAction => ({
          icon: 'assignment',
          title: split.name,
          subtitle: formatSplitSize(summarizeSplit(split)),
          onPress: () => {
            if (sendSplit(split, threadId, includesNotes)) onSend?.();
          },
        })),
        splits.length === 0 && {
          icon: 'add',
          title: 'Create your split',
          onPress: () => openScreen('SplitBuilder'),
        },
      ]}
    >
      <Text color="textSecondary">
        {splits.length > 0 ? SHARING_PRIVACY_TEXT : 'You have no split to send yet.'}
      </Text>
      {splits.some(hasItemNotes) && (
        <SwitchRow
          title="Send with exercise notes"
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
      )}
    </ActionSheet>
  );
}
