import { ApiError } from '@rackmates/core/models/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Sheet, Stepper, TextField } from '..';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { confirmAction } from '../../../stores/overlays/dialogStore';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('a double tap calls onPress once, and a later tap calls it again', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Add set" onPress={onPress} />);
  await pressButton('Add set');
  await advanceTimers(150);
  await pressButton('Add set');
  expect(onPress).toHaveBeenCalledTimes(1);
  await advanceTimers(300);
  await pressButton('Add set');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a pending action ignores taps, and its rejection shows the text for its code', async () => {
  let reject;
  const promise = new Promise((_, rejectPromise) => (reject = rejectPromise));
  const onPress = jest.fn(() => promise);
  await renderWithProviders(<Button label="Join" onPress={onPress} />);
  await pressButton('Join');
  await advanceTimers(1000);
  await pressButton('Join');
  await act(async () => reject(new ApiError('crew_code_not_found', 'code matches no crew')));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Code not found')).toBeOnTheScreen();
});

test('Stepper repeats while held and stops on release', async () => {
  const onStep = jest.fn();
  await renderWithProviders(<Stepper label="reps" valueText="8" onStep={onStep} />);
  const button = screen.getByRole('button', { name: 'Increase reps' });
  await fireEvent(button, 'responderGrant');
  await advanceTimers(50);
  await advanceTimers(300 + 3 * 110);
  await fireEvent(button, 'responderRelease');
  await fireEvent.press(button);
  await advanceTimers(1000);
  expect(onStep.mock.calls).toEqual([[1], [1], [1], [1]]);
});

test('a short touch on a Stepper steps once, and one that becomes a scroll not at all', async () => {
  const onStep = jest.fn();
  await renderWithProviders(<Stepper label="reps" valueText="8" onStep={onStep} />);
  const button = screen.getByRole('button', { name: 'Decrease reps' });
  await fireEvent(button, 'responderGrant');
  await advanceTimers(100);
  await fireEvent(button, 'responderRelease');
  await fireEvent.press(button);
  await fireEvent(button, 'responderGrant');
  await fireEvent(button, 'responderTerminate');
  await advanceTimers(1000);
  expect(onStep.mock.calls).toEqual([[-1]]);
});

test('a controlled field inside a Sheet follows state held outside it', async () => {
  function SongSheet() {
    const [title, setTitle] = useState('');
    return (
      <Sheet title="Song" onClose={() => {}}>
        <TextField label="Title" value={title} onChangeText={setTitle} characterLimit={100} />
      </Sheet>
    );
  }
  await renderWithProviders(<SongSheet />);
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Heavy 🔥');
  expect(screen.getByText('7/100')).toBeOnTheScreen();
});

test.each([
  ['Discard', true],
  ['Cancel', false],
])('confirmAction resolves %s as %s', async (label, expected) => {
  await renderWithProviders(<></>);
  let confirmation;
  await act(async () => {
    confirmation = confirmAction({ title: 'Discard this workout?', confirmLabel: 'Discard' });
  });
  await pressButton(label);
  expect(await confirmation).toBe(expected);
});
