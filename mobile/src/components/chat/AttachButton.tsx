import { MAX_PHOTOS_PER_MESSAGE } from '@rackmates/core/models/limits';
import { useState, type ReactElement } from 'react';
import { attachPhotos, showPhotoLimit } from '../../actions/chat/messagePhotos';
import { defineStyles, radii } from '../../theme';
import { ActionSheet, IconButton } from '../ui';

interface AttachButtonProps {
  draftId: string;
  photoCount: number;
}

export function AttachButton({ draftId, photoCount }: AttachButtonProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const maxCount = MAX_PHOTOS_PER_MESSAGE - photoCount;
  return (
    <>
      <IconButton
        icon="add"
        label="Attach"
        style={styles.button}
        onPress={() => (maxCount > 0 ? setIsOpen(true) : showPhotoLimit())}
      />
      {isOpen && (
        <ActionSheet
          title="Add to your message"
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: 'photo-camera',
              title: 'Take a photo',
              onPress: () => attachPhotos(draftId, 'camera', maxCount),
            },
            {
              icon: 'photo-library',
              title: 'Choose from library',
              onPress: () => attachPhotos(draftId, 'library', maxCount),
            },
          ]}
        />
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  button: { borderRadius: radii.pill, backgroundColor: colors.raised },
}));
