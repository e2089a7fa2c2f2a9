import {
  MAX_MESSAGES_PER_MINUTE,
  MAX_PHOTO_STORAGE_BYTES,
  MAX_REQUESTS_PER_MINUTE,
  MAX_WORKOUT_STORAGE_BYTES,
} from '@rackmates/core/models/limits';
import { APP_LINK_PREFIX } from '@rackmates/core/models/linkPaths';
import { z } from 'zod';
import { isLoopbackUrl } from './loopback';

const NO_PROXIES = 'none';
const PROXIES_ERROR = `must be "${NO_PROXIES}", or IP addresses and CIDR ranges separated by commas`;
const PUBLIC_URL_ERROR = 'must be an https:// origin without a path; http:// is for loopback only';

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const trustedProxiesSchema = z
  .string({ error: PROXIES_ERROR })
  .trim()
  .transform((text) => (text === NO_PROXIES ? [] : text.split(/[\s,]+/)))
  .refine(
    (proxies) => proxies.every((proxy) => proxyAddressSchema.safeParse(proxy).success),
    PROXIES_ERROR,
  );

const publicUrlSchema = z
  .url({ protocol: /^https?$/, error: PUBLIC_URL_ERROR })
  .transform((text) => new URL(text))
  .pipe(
    z
      .instanceof(URL)
      .refine(
        ({ href, origin, protocol }) =>
          href === `${origin}/` && (protocol === 'https:' || isLoopbackUrl(href)),
        PUBLIC_URL_ERROR,
      ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  PUBLIC_URL: publicUrlSchema,
  MAIL_FROM: z.string().min(3),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
  MEDIA_DIRECTORY: z.string().min(1),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.2.0')
    .optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle identifier')
    .optional(),
  ANDROID_PACKAGE: z.string().default('app.rackmates'),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be SHA-256 fingerprints with colons'),
    ),
  ),
  HOST: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  CORS_ORIGINS: listSchema,
  TRUSTED_PROXIES: trustedProxiesSchema,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const objectStoreEnvironmentSchema = environmentSchema.extend({
  MEDIA_DIRECTORY: z.never('must not be set together with S3_BUCKET').optional(),
});

export interface ObjectStoreConfig {
  bucket: string;
  /** `undefined` selects Amazon S3. */
  endpoint: string | undefined;
  region: string;
}

export interface DatabaseTimeouts {
  lockTimeoutMs: number;
  statementTimeoutMs: number;
}

export const DATABASE_TIMEOUTS: DatabaseTimeouts = {
  lockTimeoutMs: 5000,
  statementTimeoutMs: 15_000,
};
/** Below the app's request timeout, so that the app receives the refusal and its `Retry-After`. */
const ADMISSION_TIMEOUT_MS = 10_000;

export interface Config extends DatabaseTimeouts {
  databaseUrl: string;
  databasePoolSize: number;
  /** The origin of the links that the server hands out, without a trailing slash. */
  publicUrl: string;
  /** Followed by a screen's path, it opens the app from one of the server's pages. */
  appLinkPrefix: string;
  appStoreUrl: string | undefined;
  playStoreUrl: string | undefined;
  appleAppId: string | undefined;
  androidPackage: string;
  androidCertFingerprints: string[];
  smtpUrl: string;
  isSmtpTlsRequired: boolean;
  mailFrom: string;
  operatorName: string;
  operatorEmail: string;
  /** Empty when `objectStore` is set. */
  mediaDirectory: string;
  objectStore: ObjectStoreConfig | undefined;
  minAppVersion: string | undefined;
  host: string;
  port: number;
  redisUrl: string | undefined;
  corsOrigins: string[];
  trustedProxies: string[];
  logLevel: string;
  maxRequestsPerMinute: number;
  maxMessagesPerMinute: number;
  maxWorkoutStorageBytes: number;
  maxPhotoStorageBytes: number;
  admissionTimeoutMs: number;
}

/** Throws one error that names every missing or invalid variable, and none of their values. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const schema = environment.S3_BUCKET ? objectStoreEnvironmentSchema : environmentSchema;
  const { data, error } = schema.safeParse(Object.fromEntries(definedEntries));
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    publicUrl: data.PUBLIC_URL.origin,
    appLinkPrefix: APP_LINK_PREFIX,
    appStoreUrl: data.APP_STORE_URL,
    playStoreUrl: data.PLAY_STORE_URL,
    appleAppId: data.APPLE_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidCertFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    smtpUrl: data.SMTP_URL,
    isSmtpTlsRequired: !isLoopbackUrl(data.SMTP_URL),
    mailFrom: data.MAIL_FROM,
    operatorName: data.OPERATOR_NAME,
    operatorEmail: data.OPERATOR_EMAIL,
    mediaDirectory: data.MEDIA_DIRECTORY ?? '',
    objectStore: data.S3_BUCKET
      ? { bucket: data.S3_BUCKET, endpoint: data.S3_ENDPOINT, region: data.S3_REGION }
      : undefined,
    minAppVersion: data.MIN_APP_VERSION,
    host: data.HOST,
    port: data.PORT,
    redisUrl: data.REDIS_URL,
    corsOrigins: data.CORS_ORIGINS,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
    maxRequestsPerMinute: MAX_REQUESTS_PER_MINUTE,
    maxMessagesPerMinute: MAX_MESSAGES_PER_MINUTE,
    maxWorkoutStorageBytes: MAX_WORKOUT_STORAGE_BYTES,
    maxPhotoStorageBytes: MAX_PHOTO_STORAGE_BYTES,
    admissionTimeoutMs: ADMISSION_TIMEOUT_MS,
    ...DATABASE_TIMEOUTS,
  };
}
