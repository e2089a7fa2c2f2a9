import type { MediaSize } from '@rackmates/core/models/media';
import type { ProgressPhoto } from '@rackmates/core/models/progressPhotos';
import type { ReactElement } from 'react';
import { getNow } from '../../services/appServices';
import { defineStyles, radii } from '../../theme';
import { formatShortDate } from '../../utils/format';
import { MediaImage } from '../cards/MediaImage';
import { Column, Text } from '../ui';

interface PhotoFigureProps {
  photo: ProgressPhoto;
  size: MediaSize;
}

export function PhotoFigure({ photo, size }: PhotoFigureProps): ReactElement {
  const styles = useStyles();
  const dateText = formatShortDate(photo.date, getNow());
  return (
    <Column gap="xs">
      <MediaImage
        mediaId={photo.id}
        size={size}
        accessibilityLabel={`Progress photo of ${dateText}`}
        contentFit={size === 'full' ? 'contain' : 'cover'}
        style={styles.image}
      />
      <Text aria-hidden variant="captionBold" align="center">
        {dateText}
      </Text>
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  image: { aspectRatio: 3 / 4, borderRadius: radii.sm, backgroundColor: colors.raised },
}));
