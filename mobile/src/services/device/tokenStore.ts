export interface TokenStore {
  /** Resolves `null` when no token is stored. A rejection is not a sign-out. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
