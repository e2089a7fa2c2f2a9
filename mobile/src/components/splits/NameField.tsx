import { MAX_NAME_LENGTH } from '@rackmates/core/models/limits';
import { nameSchema } from '@rackmates/core/models/primitives';
import { truncateName } from '@rackmates/core/rules/splitEditing';
import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from '../ui';

interface NameFieldProps extends Pick<TextInputProps, 'onSubmitEditing'> {
  label: string;
  name: string;
  /** The name while the field is empty. */
  defaultName: string;
  onChangeName: (name: string) => void;
}

/** Reports a storable name on every keystroke, so that leaving the field loses nothing. */
export function NameField({
  name,
  defaultName,
  onChangeName,
  ...props
}: NameFieldProps): ReactElement {
  const [input, setInput] = useState<{ text: string; name: string }>();
  // The typed text stays only while it still stands for `name`, which another device can change.
  const text = input?.name === name ? input.text : name === defaultName ? '' : name;
  const isValid = !text.trim() || nameSchema.safeParse(text).success;

  function changeText(nextText: string): void {
    const nextName =
      nameSchema.safeParse(truncateName(nextText.trim()) || defaultName).data ?? name;
    setInput({ text: nextText, name: nextName });
    if (nextName !== name) onChangeName(nextName);
  }

  return (
    <TextField
      {...props}
      value={text}
      placeholder={defaultName}
      returnKeyType="done"
      onChangeText={changeText}
      error={isValid ? undefined : `A name can have up to ${MAX_NAME_LENGTH} characters.`}
    />
  );
}
