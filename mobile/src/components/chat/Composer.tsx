import { MAX_MESSAGE_LENGTH } from '@rackmates/core/models/limits';
import { countCodePoints } from '@rackmates/core/models/primitives';
import { containsSlur } from '@rackmates/core/rules/slurs';
import { hasVisibleCharacter } from '@rackmates/core/rules/visibleText';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { USER_MESSAGE_BY_ERROR_CODE } from '../../services/errorMessages';
import {
  sendMessageDraft,
  setMessageDraft,
  useMessageDraft,
} from '../../stores/chat/messageDraftsStore';
import {
  defineStyles,
  layoutStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  usePalette,
} from '../../theme';
import { formatCount, formatInteger } from '../../utils/format';
import { Column, FieldError, Icon, MAX_FONT_SCALE, Row, Text, Touchable } from '../ui';

const MAX_INPUT_HEIGHT = 3 * sizes.touchTarget;

interface ComposerProps {
  threadId: string;
  /** The name of the crew or crew-mate. */
  recipientName: string;
  onSend: () => void;
}

export function Composer({ threadId, recipientName, onSend }: ComposerProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const draft = useMessageDraft(threadId);
  const [refusedDraft, setRefusedDraft] = useState<string | null>(null);
  const length = countCodePoints(draft.trim());
  const excessLength = length - MAX_MESSAGE_LENGTH;
  return (
    <Column gap="xs">
      {excessLength > 0 && (
        <FieldError>
          {`A message holds up to ${formatInteger(MAX_MESSAGE_LENGTH)} characters. Remove ${formatCount(excessLength, 'character')}.`}
        </FieldError>
      )}
      {draft === refusedDraft && (
        <FieldError>
          {USER_MESSAGE_BY_ERROR_CODE[containsSlur(draft) ? 'offensive_text' : 'invalid_input']}
        </FieldError>
      )}
      <Row gap="sm" align="flex-end">
        <View style={[layoutStyles.fill, styles.field]}>
          {/* Sizes the field to the draft, and is a placeholder that truncates instead of wrapping. */}
          <Text
            aria-hidden
            color="textSecondary"
            numberOfLines={draft ? undefined : 1}
            style={[styles.text, draft !== '' && styles.hidden]}
          >
            {draft ? `${draft} ` : `Message ${recipientName}`}
          </Text>
          <TextInput
            aria-label={`Message ${recipientName}`}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            value={draft}
            onChangeText={(text) => setMessageDraft(threadId, text)}
            style={[StyleSheet.absoluteFill, styles.text, styles.input]}
          />
        </View>
        <Touchable
          aria-label="Send"
          disabled={!hasVisibleCharacter(draft) || excessLength > 0}
          isRepeatable
          onPress={() => (sendMessageDraft(threadId) ? onSend() : setRefusedDraft(draft))}
          style={[layoutStyles.centered, styles.sendButton]}
        >
          <Icon name="arrow-upward" color="onAccent" />
        </Touchable>
      </Row>
    </Column>
  );
}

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
