import { mediaRoutes, type MediaSize } from '@rackmates/core/models/media';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { getServices } from '../../services/appServices';
import { buildMediaUrl } from '../../services/mediaUrl';
import { getSession } from '../../stores/account/accountSession';
import { useIsOffline } from '../../stores/sync/connectionStore';

interface MediaImageProps extends Pick<
  ImageProps,
  'accessibilityLabel' | 'cachePolicy' | 'contentFit' | 'style' | 'onDisplay' | 'onError'
> {
  mediaId: string;
  size: MediaSize;
}

/** Prefers the device's own copy. The token travels in a header, so no URL or log ever holds it. */
async function resolveImageSource(mediaId: string, size: MediaSize): Promise<ImageSource> {
  const { cardSync, training } = getSession();
  const fileUri =
    (await cardSync.findFileUri(mediaId)) ?? (await training.photoFiles.findFileUri(mediaId));
  if (fileUri) return { uri: fileUri };
  return {
    uri: buildMediaUrl(mediaId, size),
    headers: getServices().apiClient.getAuthHeaders(),
  };
}

export function MediaImage({ mediaId, size, onError, ...props }: MediaImageProps): ReactElement {
  const { data: source } = useQuery(
    {
      queryKey: [mediaRoutes.getMedia.path, { mediaId, size }],
      queryFn: () => resolveImageSource(mediaId, size),
      // Resolved once while it is shown; the device's copy may be gone by the next time.
      staleTime: 'static',
      gcTime: 0,
    },
    getSession().queryClient,
  );
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Image
      // Remounting retries a failed download when the connection returns.
      key={String(hasFailed && !isOffline)}
      accessibilityLabel="Gym selfie"
      source={source}
      recyclingKey={mediaId}
      contentFit="cover"
      loading="eager"
      onError={(event) => {
        setHasFailed(true);
        onError?.(event);
      }}
      {...props}
    />
  );
}
