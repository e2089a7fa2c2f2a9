import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { pickPicture, setPicture } from '../../actions/account/pictures';
import type { PhotoSource } from '../../actions/device/photoPicker';
import { usePalette } from '../../theme';
import { ActionSheet, ListRow } from '../ui';

interface PictureRowProps {
  title: string;
  /** Replaces the chevron. */
  avatar?: ReactElement;
  hasPicture: boolean;
  /** The current user's id, or a crew's. */
  ownerId: string;
}

/** The setting for a profile or crew picture. */
export function PictureRow({ title, avatar, hasPicture, ownerId }: PictureRowProps): ReactElement {
  const colors = usePalette();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function replacePicture(source: PhotoSource): Promise<void> {
    setIsSaving(true);
    try {
      await pickPicture(ownerId, source);
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <>
      <ListRow
        icon="photo-camera"
        title={title}
        trailing={
          isSaving ? <ActivityIndicator aria-label="Saving" color={colors.accent} /> : avatar
        }
        onPress={() => setIsChoosing(!isSaving)}
      />
      {isChoosing && (
        <ActionSheet
          title={title}
          onClose={() => setIsChoosing(false)}
          actions={[
            {
              title: 'Take a photo',
              icon: 'photo-camera',
              onPress: () => replacePicture('camera'),
            },
            {
              title: 'Choose from library',
              icon: 'photo-library',
              onPress: () => replacePicture('library'),
            },
            hasPicture && {
              title: 'Remove picture',
              icon: 'delete-outline',
              isDestructive: true,
              onPress: () => setPicture(ownerId, null),
            },
          ]}
        />
      )}
    </>
  );
}
