import { expect, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { CodeField } from '../../components/auth/CodeField';
import { Stack, STACK_OPTIONS } from '../../navigation/navigators/stackScreens';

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

test('a stack screen disables the full-screen back swipe of iOS 26', async () => {
  await render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Compare">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const nativeScreens = screen.container.queryAll(({ type }) => type === 'RNSScreen');
  expect(nativeScreens.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual(['false']);
});
