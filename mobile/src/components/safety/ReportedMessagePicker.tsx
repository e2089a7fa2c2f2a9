import type { Message } from '@rackmates/core/models/messages';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeMessage } from '../../services/chat/messagePreviews';
import { layoutStyles, sizes, spacing } from '../../theme';
import { Button, Column, FieldLabel, Icon, Text, Touchable } from '../ui';

const COLLAPSED_MESSAGE_COUNT = 2;

interface ReportedMessagePickerProps {
  messages: readonly Message[];
  messageId: string | null;
  onChange: (messageId: string | null) => void;
}

export function ReportedMessagePicker({
  messages,
  messageId,
  onChange,
}: ReportedMessagePickerProps): ReactElement {
  const [maxCount, setMaxCount] = useState(COLLAPSED_MESSAGE_COUNT);
  const options = [
    ...messages
      .slice(0, maxCount)
      .map((message) => ({ id: message.id, label: describeMessage(message) })),
    { id: null, label: 'No particular message' },
  ];
  return (
    <Column>
      <FieldLabel>Which message?</FieldLabel>
      <Column role="radiogroup" aria-label="Which message?">
        {options.map(({ id, label }) => (
          <Touchable
            key={String(id)}
            role="radio"
            aria-checked={id === messageId}
            isRepeatable
            onPress={() => onChange(id)}
            style={styles.option}
          >
            {id === messageId ? (
              <Icon name="radio-button-checked" color="accent" />
            ) : (
              <Icon name="radio-button-unchecked" color="textSecondary" />
            )}
            <Text numberOfLines={2} color={id ? 'text' : 'textSecondary'} style={layoutStyles.fill}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Column>
      {messages.length > maxCount && (
        <Button
          label="Show earlier messages"
          variant="link"
          size="medium"
          onPress={() => setMaxCount(Infinity)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
