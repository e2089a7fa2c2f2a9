import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { getSession } from '../../stores/account/accountSession';

/** The device's copy of a photo that has not been sent yet. */
export function QueuedPhoto({
  mediaId,
  style,
}: { mediaId: string } & Pick<ImageProps, 'style'>): ReactElement {
  const { chatClient, queryClient } = getSession();
  const { data: uri } = useQuery(
    {
      queryKey: ['queuedPhoto', mediaId],
      queryFn: () => chatClient.getAttachments().findFileUri(mediaId),
      staleTime: 'static',
    },
    queryClient,
  );
  return (
    <Image
      accessibilityLabel="Unsent photo"
      source={uri ? { uri } : undefined}
      recyclingKey={mediaId}
      contentFit="cover"
      style={style}
    />
  );
}
