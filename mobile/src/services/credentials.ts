import { createEmitter, type Subscribe } from '../utils/emitter';

/** The session token in memory, shared by the REST and socket clients. */
export interface Credentials {
  getToken: () => string | null;
  setToken: (token: string | null) => void;
  /** Ignored unless `token` is still the current one, since a response can outlive its session. */
  reportRejectedToken: (token: string | null) => void;
  onTokenRejected: Subscribe<void>;
}

export function createCredentials(initialToken: string | null = null): Credentials {
  let currentToken = initialToken;
  const rejections = createEmitter();
  return {
    getToken: () => currentToken,
    setToken(token) {
      currentToken = token;
    },
    reportRejectedToken(token) {
      if (token !== null && token === currentToken) rejections.emit();
    },
    onTokenRejected: rejections.subscribe,
  };
}
