import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

/** Small enough to read before admission, so that a slow sender holds no slot of a shared address. */
export const MAX_PUBLIC_BODY_BYTES = 16_384;

const subjectSchema = z
  .object({ email: z.string(), linkToken: z.string(), signUpToken: z.string() })
  .partial()
  .catch({});

/**
 * Returns the keys that a validated request without a session counts against. Others can share its
 * IP address and name its e-mail address, but cannot know a mailed token. Spending the quota of an
 * address's code requests mails its owner a link.
 */
export function getPublicRequestKeys({ body, query, ip, routeOptions }: FastifyRequest): {
  quotaKey: string;
  admissionKey: string;
} {
  const { schema, url } = routeOptions;
  const input = schema?.body ? body : schema?.querystring && query;
  const { email = '', linkToken, signUpToken } = subjectSchema.parse(input);
  const token = linkToken ?? signUpToken;
  const admissionKey = token ? `token ${token}` : ip;
  return { admissionKey, quotaKey: `${admissionKey} ${url} ${email}` };
}
