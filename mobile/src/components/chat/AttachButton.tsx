import { openScreen } from '../../navigation/routes/navigation';
import { MAX_PHOTOS_PER_MESSAGE } from '@rackmates/core/models/limits';
import { memo, useState, type ReactElement } from 'react';
import { attachPhotos, showPhotoLimit } from '../../actions/chat/messagePhotos';
import { defineStyles, radii } from '../../theme';
import { SplitPickerSheet } from '../splits/sharing/SplitPickerSheet';
import { ActionSheet, IconButton } from '../ui';

interface AttachButtonProps {
  threadId: string;
  draftId: string;
  photoCount: number;
  onSend?: () => void;
}

export const AttachButton = memo(function AttachButton({
  threadId,
  draftId,
  photoCount,
  onSend,
}: AttachButtonProps): ReactElement {
  const styles = useStyles();
  const [sheet, setSheet] = useState<'menu' | 'split' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const maxCount = MAX_PHOTOS_PER_MESSAGE - photoCount;
  const addPhotos = (source: Parameters<typeof attachPhotos>[1]): Promise<void> | void =>
    maxCount > 0 ? attachPhotos(draftId, source, maxCount) : showPhotoLimit();
  return (
    <>
      <IconButton
        icon="add"
        label="Attach"
        style={styles.button}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title="Add to your message"
          onClose={closeSheet}
          actions={[
            {
              icon: 'photo-camera',
              title: 'Take a photo',
              onPress: () => addPhotos('camera'),
            },
            {
              icon: 'photo-library',
              title: 'Choose from library',
              onPress: () => addPhotos('library'),
            },
            { icon: 'assignment', title: 'Send a split', onPress: () => setSheet('split') },
            {
              icon: 'event',
              title: 'Plan a workout',
              onPress: () => openScreen('PlannedWorkoutEditor', { threadId }),
            },
          ]}
        />
      )}
      {sheet === 'split' && (
        <SplitPickerSheet threadId={threadId} onSend={onSend} onClose={closeSheet} />
      )}
    </>
  );
});

const useStyles = defineStyles((colors) => ({
  button: { borderRadius: radii.pill, backgroundColor: colors.raised },
}));
