import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { defineStyles, radii, spacing } from '../../theme';
import { Icon, Row, Touchable } from '../ui';
import { MessagePhoto } from './MessagePhoto';
import { QueuedPhoto } from './QueuedPhoto';

const MAX_GRID_WIDTH = 260;
/** The screen's margins, the avatar, the time and the bubble's padding. */
const SURROUNDING_WIDTH = 160;

interface PhotoGridProps {
  mediaIds: readonly string[];
  senderName: string;
  /** Omitted for a message that is still queued. */
  onOpenPhoto?: (index: number) => void;
  onOpenActions: () => void;
}

/** Its size depends only on the number of photos, so no row moves when they load. */
export function PhotoGrid({
  mediaIds,
  senderName,
  onOpenPhoto,
  onOpenActions,
}: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(MAX_GRID_WIDTH, useWindowDimensions().width - SURROUNDING_WIDTH);
  const height = mediaIds.length === 1 ? width : width / 2;
  return (
    <Row wrap gap="xs" style={[styles.grid, { width }]}>
      {mediaIds.map((mediaId, index) => (
        <Touchable
          key={mediaId}
          aria-label={`${senderName}: photo ${index + 1} of ${mediaIds.length}`}
          onPress={onOpenPhoto ? () => onOpenPhoto(index) : onOpenActions}
          onLongPress={onOpenActions}
          style={[styles.tile, { height }]}
        >
          <Icon name="image" color="textSecondary" />
          {onOpenPhoto ? (
            <MessagePhoto mediaId={mediaId} size="thumbnail" style={StyleSheet.absoluteFill} />
          ) : (
            <QueuedPhoto mediaId={mediaId} style={StyleSheet.absoluteFill} />
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { maxWidth: '100%', marginVertical: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.screen,
  },
}));
