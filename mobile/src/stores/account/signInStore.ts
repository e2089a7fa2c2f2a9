import { create } from 'zustand';

export type CodePurpose = 'sign-up' | 'sign-in' | 'reset-password';

interface SignInState {
  /** The address as last typed, so that it follows the user between screens. */
  typedEmail: string;
  /** The address to which the latest code was sent. */
  codeEmail: string | null;
  codePurpose: CodePurpose | null;
  signUpToken: string | null;
}

/** Held in memory rather than in screen parameters, which become part of a link. */
export const useSignInStore = create<SignInState>(() => ({
  typedEmail: '',
  codeEmail: null,
  codePurpose: null,
  signUpToken: null,
}));
