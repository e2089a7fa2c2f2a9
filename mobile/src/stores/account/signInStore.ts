import { create } from 'zustand';

interface SignInState {
  /** The address as last typed, so that it follows the user between screens. */
  typedEmail: string;
  /** The address to which the latest code was sent. */
  codeEmail: string | null;
  signUpToken: string | null;
}

/** Held in memory rather than in screen parameters, which become part of a link. */
export const useSignInStore = create<SignInState>(() => ({
  typedEmail: '',
  codeEmail: null,
  signUpToken: null,
}));
