import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const MAX_LINE_COUNT = 3;

interface NoteButtonProps {
  note: string;
  isPinned?: boolean;
  onPress: () => void;
}

export function NoteButton({ note, isPinned, onPress }: NoteButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`Edit ${isPinned ? 'pinned note' : 'note'}, ${note}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={isPinned ? 'push-pin' : 'notes'} size={sizes.iconSmall} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={MAX_LINE_COUNT}
        style={layoutStyles.fill}
      >
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
