import { hash } from 'node:crypto';

/** Returns the SHA-256 digest under which a token or a rate-limit key is stored. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
