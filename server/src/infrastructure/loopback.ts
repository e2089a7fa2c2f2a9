import { isIPv4 } from 'node:net';

/** Decides by the host as written, since a DNS answer can be forged. */
export function isLoopbackUrl(url: string): boolean {
  const hostname = new URL(url).hostname.toLowerCase();
  return isIPv4(hostname) ? hostname.startsWith('127.') : ['localhost', '[::1]'].includes(hostname);
}
