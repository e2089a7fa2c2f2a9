import { MAX_MENTIONS_PER_MESSAGE, MAX_MESSAGE_LENGTH } from '@rackmates/core/models/limits';
import { countCodePoints } from '@rackmates/core/models/primitives';
import type { PublicUser } from '@rackmates/core/models/users';
import {
  findEditEnd,
  findMentionQuery,
  insertMention,
  replaceBody,
  type MentionQuery,
} from '@rackmates/core/rules/mentionEditing';
import { containsSlur } from '@rackmates/core/rules/slurs';
import { hasVisibleCharacter } from '@rackmates/core/rules/visibleText';
import { memo, useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../services/errorMessages';
import {
  preloadMessageValidation,
  sendMessageDraft,
  setDraftText,
  useMessageDraft,
} from '../../stores/chat/messageDraftsStore';
import { sendTypingSignal } from '../../stores/chat/typingSignals';
import {
  defineStyles,
  layoutStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  usePalette,
  useScheme,
} from '../../theme';
import { formatCount, formatInteger } from '../../utils/format';
import { runAfterPaint } from '../../utils/runAfterPaint';
import { Column, FieldError, Icon, MAX_FONT_SCALE, Row, Text, Touchable } from '../ui';
import { AttachButton } from './AttachButton';
import { DraftPreview } from './DraftPreview';
import { MentionPicker } from './MentionPicker';

const MAX_INPUT_HEIGHT = 3 * sizes.touchTarget;

interface ComposerProps {
  threadId: string;
  /** By default `threadId`. */
  draftId?: string;
  /** The name of the crew or crew-mate. */
  recipientName: string;
  onSend?: () => void;
}

export const Composer = memo(function Composer({
  threadId,
  draftId = threadId,
  recipientName,
  onSend,
}: ComposerProps): ReactElement {
  const colors = usePalette();
  const scheme = useScheme();
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const draft = useMessageDraft(draftId);
  const { body, editedMessage } = draft;
  const photoCount = (editedMessage ?? draft).mediaIds?.length ?? 0;
  const [refusedBody, setRefusedBody] = useState<string | null>(null);
  const [caretOffset, setCaretOffset] = useState(0);
  const mentionQuery =
    draft.mentions.length < MAX_MENTIONS_PER_MESSAGE && findMentionQuery(draft, caretOffset);

  const targetId = editedMessage?.id ?? draft.replyToId;
  useEffect(() => {
    if (targetId) inputRef.current?.focus();
  }, [targetId]);

  function changeBody(nextBody: string): void {
    setCaretOffset(findEditEnd(body, nextBody));
    setDraftText(draftId, replaceBody(draft, nextBody));
    if (nextBody !== '' && !editedMessage) sendTypingSignal(threadId);
  }

  function addMention(query: MentionQuery, user: PublicUser): void {
    setDraftText(draftId, insertMention(draft, query, user));
    inputRef.current?.focus();
  }

  function submitDraft(): void {
    if (!sendMessageDraft(threadId, draftId)) setRefusedBody(body);
    else if (!editedMessage) onSend?.();
  }

  const length = countCodePoints(body.trim());
  const excessLength = length - MAX_MESSAGE_LENGTH;
  return (
    <Column gap="xs">
      {excessLength > 0 && (
        <FieldError>
          {`A message holds up to ${formatInteger(MAX_MESSAGE_LENGTH)} characters. Remove ${formatCount(excessLength, 'character')}.`}
        </FieldError>
      )}
      {body === refusedBody && (
        <FieldError>
          {USER_MESSAGE_BY_ERROR_CODE[containsSlur(body) ? 'offensive_text' : 'invalid_input']}
        </FieldError>
      )}
      {mentionQuery && (
        <MentionPicker
          threadId={threadId}
          text={mentionQuery.text}
          onSelect={(user) => addMention(mentionQuery, user)}
        />
      )}
      <DraftPreview threadId={threadId} draftId={draftId} draft={draft} />
      <Row gap="sm" align="flex-end">
        {!editedMessage && (
          <AttachButton
            threadId={threadId}
            draftId={draftId}
            photoCount={photoCount}
            onSend={onSend}
          />
        )}
        <View style={[layoutStyles.fill, styles.field]}>
          {/* Sizes the field to the draft, and is a placeholder that truncates instead of wrapping. */}
          <Text
            aria-hidden
            color="textSecondary"
            numberOfLines={body ? undefined : 1}
            style={[styles.text, body !== '' && styles.hidden]}
          >
            {body ? `${body} ` : `Message ${recipientName}`}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={`Message ${recipientName}`}
            selectionColor={colors.accent}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            value={body}
            onFocus={() => runAfterPaint(() => preloadMessageValidation(threadId))}
            onChangeText={changeBody}
            style={[StyleSheet.absoluteFill, styles.text, styles.input]}
          />
        </View>
        <Touchable
          aria-label={editedMessage ? 'Save edit' : 'Send'}
          disabled={(photoCount === 0 && !hasVisibleCharacter(body)) || excessLength > 0}
          isRepeatable
          onPress={submitDraft}
          style={[layoutStyles.centered, styles.sendButton]}
        >
          <Icon name={editedMessage ? 'check' : 'arrow-upward'} color="onAccent" />
        </Touchable>
      </Row>
    </Column>
  );
});

const useStyles = defineStyles((colors) => ({
  field: {
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  text: { ...textVariants.body, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  hidden: { opacity: 0 },
  input: { color: colors.text, textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
