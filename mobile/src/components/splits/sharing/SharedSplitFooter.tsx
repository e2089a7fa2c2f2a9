import type { SplitShareDetail } from '@rackmates/core/models/splitShares';
import type { ReactElement } from 'react';
import {
  adoptSharedSplit,
  confirmNewCopy,
  confirmStopSharing,
  saveSharedSplit,
} from '../../../actions/splits/splitSharing';
import { goBack, replaceScreen } from '../../../navigation/routes/navigation';
import { useActiveSplit, useSplitCopy } from '../../../stores/splits/splitsStore';
import { Button, Column } from '../../ui';

export function SharedSplitFooter({ share }: { share: SplitShareDetail }): ReactElement {
  const copy = useSplitCopy(share.id);
  const hasSplit = useActiveSplit() !== undefined;
  const { id, splitId: ownSplitId, threadId } = share;

  async function stopSharing(): Promise<void> {
    if (await confirmStopSharing([id])) goBack();
  }

  if (ownSplitId) {
    return threadId ? (
      <Button label="Stop sharing" variant="secondary" onPress={stopSharing} />
    ) : (
      <Button
        label="Change sharing"
        variant="secondary"
        onPress={() => replaceScreen('ShareSplit', { splitId: ownSplitId })}
      />
    );
  }
  if (copy) {
    return (
      <Column gap="sm">
        <Button
          label="Open your copy"
          onPress={() => replaceScreen('SplitOverview', { splitId: copy.id })}
        />
        {/* Only a profile's split changes after it was shared. */}
        {threadId === null && (
          <Button
            label="Take a new copy"
            variant="link"
            size="medium"
            onPress={() => confirmNewCopy(share, copy)}
          />
        )}
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Button label="Use this split" onPress={() => adoptSharedSplit(share)} />
      {hasSplit && (
        <Button
          label="Save for later"
          variant="link"
          size="medium"
          onPress={() => saveSharedSplit(share)}
        />
      )}
    </Column>
  );
}
