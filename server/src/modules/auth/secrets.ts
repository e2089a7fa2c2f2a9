import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

const SECRET_BYTE_COUNT = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** Argon2id. Keyboards encode one accented letter in different ways, hence the normalization. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Computes one hash also without `passwordHash`, so that the duration reveals nothing about it. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
