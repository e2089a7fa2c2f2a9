export interface Session {
  sessionId: string;
  userId: string;
}

/** Rejects with `unauthorized` unless `token` belongs to a session. */
export type AuthenticateToken = (token: string) => Promise<Session>;
