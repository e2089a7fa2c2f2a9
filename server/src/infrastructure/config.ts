import { MAX_MESSAGES_PER_MINUTE, MAX_REQUESTS_PER_MINUTE } from '@rackmates/core/models/limits';
import { z } from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().min(3),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
  MEDIA_DIRECTORY: z.string().min(1),
  HOST: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  CORS_ORIGINS: listSchema,
  TRUSTED_PROXIES: listSchema,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  operatorName: string;
  operatorEmail: string;
  mediaDirectory: string;
  host: string;
  port: number;
  redisUrl: string | undefined;
  corsOrigins: string[];
  trustedProxies: string[];
  logLevel: string;
  maxRequestsPerMinute: number;
  maxMessagesPerMinute: number;
}

/** Throws one error that names every missing or invalid variable, and none of their values. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const definedEntries = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(definedEntries));
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    operatorName: data.OPERATOR_NAME,
    operatorEmail: data.OPERATOR_EMAIL,
    mediaDirectory: data.MEDIA_DIRECTORY,
    host: data.HOST,
    port: data.PORT,
    redisUrl: data.REDIS_URL,
    corsOrigins: data.CORS_ORIGINS,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
    maxRequestsPerMinute: MAX_REQUESTS_PER_MINUTE,
    maxMessagesPerMinute: MAX_MESSAGES_PER_MINUTE,
  };
}
