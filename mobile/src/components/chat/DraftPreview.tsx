import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cancelEdit,
  updateDraftAttachments,
  type MessageDraft,
} from '../../stores/chat/messageDraftsStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';
import { QueuedPhoto } from './QueuedPhoto';
import { QuoteView } from './QuoteView';

const THUMBNAIL_SIZE = 64;

interface DraftPreviewProps {
  threadId: string;
  draftId: string;
  draft: MessageDraft;
}

/** What the composer holds besides its text, each with a control that removes it. */
export function DraftPreview({ threadId, draftId, draft }: DraftPreviewProps): ReactElement {
  const styles = useStyles();
  const { editedMessage, replyToId, replyTo, mediaIds = [] } = draft;
  return (
    <>
      {editedMessage && (
        <Row gap="sm">
          <Icon name="edit" size={sizes.iconMedium} color="accent" />
          <Text variant="captionBold" color="accent" style={layoutStyles.fill}>
            Editing your message
          </Text>
          <IconButton icon="close" label="Cancel editing" onPress={() => cancelEdit(draftId)} />
        </Row>
      )}
      {replyToId && replyTo ? (
        <Row gap="sm" role="group" aria-label="Replying to">
          <Icon name="reply" size={sizes.iconMedium} color="accent" />
          <View style={layoutStyles.fill}>
            <QuoteView
              threadId={threadId}
              messageId={replyToId}
              quote={replyTo}
              canJump={draftId === threadId}
            />
          </View>
          <IconButton
            icon="close"
            label="Cancel reply"
            onPress={() =>
              updateDraftAttachments(draftId, { replyToId: undefined, replyTo: undefined })
            }
          />
        </Row>
      ) : null}
      {mediaIds.length > 0 && (
        <Row gap="sm" wrap style={styles.photos}>
          {mediaIds.map((mediaId, index) => (
            <Touchable
              key={mediaId}
              aria-label={`Remove photo ${index + 1}`}
              onPress={() =>
                updateDraftAttachments(draftId, {
                  mediaIds: mediaIds.filter((id) => id !== mediaId),
                })
              }
              style={styles.thumbnail}
            >
              <QueuedPhoto mediaId={mediaId} style={StyleSheet.absoluteFill} />
              <View style={styles.removeIcon}>
                <Icon name="close" size={sizes.iconSmall} />
              </View>
            </Touchable>
          ))}
        </Row>
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  photos: { paddingBottom: spacing.xs },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  removeIcon: {
    alignSelf: 'flex-end',
    margin: spacing.xs,
    padding: spacing.xs / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.screen,
  },
}));
