import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useAndroidBack } from '../../hooks/ui/useAndroidBack';
import { useOverlay } from '../../hooks/ui/useOverlay';
import { defineStyles, layoutStyles, spacing } from '../../theme';
import { IconButton, Row, ScreenHeader, Text } from '../ui';
import { MessagePhoto } from './MessagePhoto';
import { chatStyles } from './chatLayout';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  mediaIds: string[];
  caption: string | null;
  initialIndex: number;
  onOpenActions: () => void;
  onClose: () => void;
}

function ViewerFrame({
  mediaIds,
  caption,
  initialIndex,
  onOpenActions,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [layout, setLayout] = useState<LayoutRectangle>();
  useAndroidBack(onClose);

  // The cached thumbnail shows until the full image has loaded, and offline.
  const renderPhoto = (mediaId: string): ReactElement => (
    <View testID="viewer-photo" style={{ width: layout?.width, height: layout?.height }}>
      {(['thumbnail', 'full'] as const).map((size) => (
        <MessagePhoto
          key={size}
          mediaId={mediaId}
          size={size}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label="Photo viewer"
      aria-modal
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.viewer,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScreenHeader
        title={mediaIds.length > 1 ? `Photo ${index + 1} of ${mediaIds.length}` : 'Photo'}
        backButton="close"
        onBack={onClose}
      >
        <IconButton
          icon="more-vert"
          label="Message actions"
          style={chatStyles.menuButton}
          onPress={onOpenActions}
        />
      </ScreenHeader>
      <View
        style={[layoutStyles.fill, styles.gallery]}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      >
        {layout && (
          <Gallery
            ref={galleryRef}
            data={mediaIds}
            renderItem={renderPhoto}
            initialIndex={initialIndex}
            maxScale={MAX_ZOOM_SCALE}
            onIndexChange={setIndex}
          />
        )}
      </View>
      <Row style={styles.footer}>
        {mediaIds.length > 1 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
        )}
        <Text align="center" numberOfLines={3} style={layoutStyles.fill}>
          {caption}
        </Text>
        {mediaIds.length > 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            disabled={index === mediaIds.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        )}
      </Row>
    </View>
  );
}

/** Covers the screen while it is rendered. A pinch or a double tap zooms. */
export function PhotoViewer(props: PhotoViewerProps): null {
  useOverlay(<ViewerFrame {...props} />, props.onClose);
  return null;
}

const useStyles = defineStyles((colors) => ({
  viewer: { backgroundColor: colors.screen },
  gallery: { overflow: 'hidden' },
  footer: { padding: spacing.md },
}));
