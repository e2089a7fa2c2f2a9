import { MAX_CAPTION_LENGTH } from '@rackmates/core/models/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { TextField } from '../ui';
import type { CardEditorState } from './useCardEditor';

const EXPANDED_LINE_COUNT = 4;

/** Takes one line until it is focused, which leaves the rest of the screen to the card. */
export function CaptionField({ editor }: { editor: CardEditorState }): ReactElement {
  const { captionError, decoration, isValid, updateDecoration } = editor;
  const [isFocused, setIsFocused] = useState(false);
  const isExpanded = isFocused || !isValid;
  return (
    <TextField
      label="Caption"
      isLabelHidden
      placeholder="Add a caption"
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      numberOfLines={isExpanded ? EXPANDED_LINE_COUNT : 1}
      value={decoration.caption}
      onChangeText={(caption) => updateDecoration({ caption })}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      characterLimit={isExpanded ? MAX_CAPTION_LENGTH : undefined}
      error={captionError}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: sizes.touchTarget } });
