import type { ChipOption } from '../ui';

export type SignInMethod = 'code' | 'password';

export const SIGN_IN_METHOD_OPTIONS: ChipOption<SignInMethod>[] = [
  { value: 'code', label: 'With a code' },
  { value: 'password', label: 'With a password' },
];
