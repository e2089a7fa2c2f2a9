import { expect, test } from 'vitest';
import { DEV_ENVIRONMENT } from '../../../../dev/server/devServer';
import { parseConfig } from '../config';

const parseOverrides = (overrides: Record<string, string | undefined>) =>
  parseConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: 'postgres://localhost/rackmates',
    MEDIA_DIRECTORY: 'media',
    SMTP_URL: 'smtp://localhost',
    ...overrides,
  });

test.each([
  ['TRUSTED_PROXIES', undefined],
  ['TRUSTED_PROXIES', ' '],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', 'none, 127.0.0.1'],
  ['PUBLIC_URL', undefined],
  ['PUBLIC_URL', 'rackmates.test'],
  ['PUBLIC_URL', 'http://rackmates.test'],
  ['PUBLIC_URL', 'https://rackmates.test/api'],
])('%s = %j is refused by name', (name, value) => {
  expect(() => parseOverrides({ [name]: value })).toThrow(`at ${name}`);
});

test.each([
  ['TRUSTED_PROXIES', 'none', { trustedProxies: [] }],
  ['TRUSTED_PROXIES', '::1, 192.0.2.0/24', { trustedProxies: ['::1', '192.0.2.0/24'] }],
  ['PUBLIC_URL', 'https://rackmates.test/', { publicUrl: 'https://rackmates.test' }],
  ['SMTP_URL', 'smtp://mail.rackmates.test:587', { isSmtpTlsRequired: true }],
  ['SMTP_URL', 'smtp://127.0.0.1.rackmates.test', { isSmtpTlsRequired: true }],
  ['SMTP_URL', 'smtp://localhost:25', { isSmtpTlsRequired: false }],
  ['SMTP_URL', 'smtp://127.0.0.1:25', { isSmtpTlsRequired: false }],
  ['SMTP_URL', 'smtp://[::1]:25', { isSmtpTlsRequired: false }],
])('%s = %s gives %j', (name, value, expectedConfig) => {
  expect(parseOverrides({ [name]: value })).toMatchObject(expectedConfig);
});
