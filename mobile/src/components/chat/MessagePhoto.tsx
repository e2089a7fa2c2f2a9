import type { ComponentProps, ReactElement } from 'react';
import { isPhotoStored } from '../../stores/chat/photoCache';
import { MediaImage } from '../cards/MediaImage';

export function MessagePhoto(props: ComponentProps<typeof MediaImage>): ReactElement {
  const cachePolicy = isPhotoStored(props.mediaId) ? 'disk' : 'memory';
  return <MediaImage accessibilityLabel="Photo" cachePolicy={cachePolicy} {...props} />;
}
