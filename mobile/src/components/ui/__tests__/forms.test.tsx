import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@rackmates/core/models/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField, SubmitButton } from '..';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { useFormSubmit } from '../../../hooks/ui/useFormSubmit';

const formSchema = z.object({ name: z.string().min(1), code: z.string() });
const SERVER_ERROR = new ApiError('internal_error', 'Injected failure');

/** The field `code` is not rendered. */
function NameForm({ onSave }: { onSave: () => Promise<unknown> }): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: 'A', code: '' },
  });
  const submit = useFormSubmit(
    form,
    onSave,
    { conflict: 'name', wrong_code: 'code' },
    { conflict: 'That name is taken.', wrong_code: 'Wrong code.', internal_error: 'Try again.' },
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        invalidMessage="Enter a name."
      />
      <SubmitButton label="Save" disabled={!form.formState.isValid} submit={submit} />
    </>
  );
}

async function pressSave(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('unchanged input can be sent again after a failure', async () => {
  const onSave = jest.fn().mockRejectedValueOnce(SERVER_ERROR).mockResolvedValue(undefined);
  await renderWithProviders(<NameForm onSave={onSave} />);
  await pressSave();
  expect(screen.getByText('Try again.')).toBeOnTheScreen();
  await pressSave();
  expect(onSave).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Try again.')).toBeNull();
});

test.each([
  ['a rendered', 'conflict', 'That name is taken.'],
  ['an unrendered', 'wrong_code', 'Wrong code.'],
] as const)('the refusal of %s field is shown once', async (_, code, expectedText) => {
  await renderWithProviders(<NameForm onSave={() => Promise.reject(new ApiError(code, code))} />);
  await pressSave();
  expect(screen.getAllByText(expectedText)).toHaveLength(1);
});

test('a retry receives the submissions that may have been applied, and no refused one', async () => {
  const onSave = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('conflict', 'name is taken'))
    .mockRejectedValue(SERVER_ERROR);
  await renderWithProviders(<NameForm onSave={onSave} />);
  for (const name of ['Refused', 'Unconfirmed', 'Corrected']) {
    await fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressSave();
  }
  expect(onSave).toHaveBeenLastCalledWith({ name: 'Corrected', code: '' }, [
    { name: 'Unconfirmed', code: '' },
  ]);
});
