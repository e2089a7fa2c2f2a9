import { expect, test } from '@jest/globals';
import { DEFAULT_EQUIPPED } from '@rackmates/core/catalog/cosmetics';
import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { CodeField } from '../../components/auth/CodeField';
import { ChatBubbleFrame } from '../../components/cosmetics/ChatBubbleFrame';
import { TextField } from '../../components/ui';
import { SchemeContext } from '../../theme';

function CodeFieldForm() {
  const { control } = useForm({ defaultValues: { code: '' } });
  return <CodeField control={control} name="code" label="Code" onComplete={() => {}} />;
}

test('the code field autofills a mailed code, and keeps the caret that Paste needs on Android', async () => {
  await render(<CodeFieldForm />);
  const [input] = screen.container.queryAll(({ type }) => type === 'TextInput');
  expect(input.props).toMatchObject(
    Platform.select({
      ios: { caretHidden: true, autoComplete: 'one-time-code' },
      android: { caretHidden: false, autoComplete: 'email-otp' },
    }),
  );
});

test.each(['dark', 'light'])('the keyboard follows the %s scheme', async (scheme) => {
  await render(
    <SchemeContext value={scheme}>
      <CodeFieldForm />
      <TextField label="Name" />
    </SchemeContext>,
  );
  const inputs = screen.container.queryAll(({ type }) => type === 'TextInput');
  expect(inputs.map(({ props }) => props.keyboardAppearance)).toEqual([scheme, scheme]);
});

test.each(['border-neon', 'border-gilded', 'border-prism'])(
  'the glow of %s is on an outermost plain view, which iOS does not clip',
  async (border) => {
    await render(<ChatBubbleFrame isOwn equipped={{ ...DEFAULT_EQUIPPED, border }} />);
    const { boxShadow, overflow } = StyleSheet.flatten(screen.root.props.style);
    expect([screen.root.type, boxShadow, overflow]).toEqual([
      'View',
      expect.any(String),
      undefined,
    ]);
  },
);
