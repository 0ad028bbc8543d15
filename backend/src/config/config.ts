import path from 'node:path';
import { z } from 'zod';
import { PACKAGE_DIRECTORY } from '../paths';

function createIntegerSchema(
  min: number,
  max: number,
  defaultValue: number,
): z.ZodType<number> {
  return z.coerce.number().int().min(min).max(max).default(defaultValue);
}

const PLACEHOLDER_PATTERN =
  /change[-_ ]?me|replace[-_ ]?me|placeholder|your[-_ ]?(jwt[-_ ]?)?secret/i;
const MIN_DISTINCT_SECRET_CHARACTER_COUNT = 8;

function refusePlaceholder(schema: z.ZodType<string>): z.ZodType<string> {
  return schema.refine(
    (value) => !PLACEHOLDER_PATTERN.test(value),
    'Must not contain a placeholder',
  );
}

const secretSchema = z
  .string()
  .min(32)
  .refine(
    (value) => new Set(value).size >= MIN_DISTINCT_SECRET_CHARACTER_COUNT,
    'Must be random. Generate it with: openssl rand -hex 32',
  );

const environmentSchema = z.object({
  DATABASE_URL: refusePlaceholder(z.url({ protocol: /^mysql$/ })),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 1000, 20),
  JWT_SECRET: refusePlaceholder(secretSchema),
  BCRYPT_COST: createIntegerSchema(4, 16, 12),
  SMTP_URL: refusePlaceholder(z.url({ protocol: /^smtps?$/ })),
  MAIL_FROM: z.string().includes('@'),
  OPERATOR_EMAIL: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535, 3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  CORS_ORIGINS: z.string().default(''),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10, 0),
  AUTH_RATE_LIMIT: createIntegerSchema(1, 1_000_000, 30),
  MEDIA_DIRECTORY: z.string().default('storage/media'),
  JOB_POLL_INTERVAL_MS: createIntegerSchema(10, 60_000, 1000),
  LICENCE_NOTICE_DELAY_MS: createIntegerSchema(0, 3_600_000, 30_000),
  REPORT_ATTACHMENT_LIMIT_BYTES: createIntegerSchema(0, 100_000_000, 7_000_000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

// With PORT=0 the address is not known in advance, so links use the listening one.
const completeEnvironmentSchema = environmentSchema.refine(
  ({ PUBLIC_URL, PORT }) => PUBLIC_URL !== undefined || PORT === 0,
  { path: ['PUBLIC_URL'], error: 'Required', when: () => true },
);

const configSchema = completeEnvironmentSchema.transform((values) => ({
  databaseUrl: values.DATABASE_URL,
  databasePoolSize: values.DATABASE_POOL_SIZE,
  jwtSecret: values.JWT_SECRET,
  bcryptCost: values.BCRYPT_COST,
  smtpUrl: values.SMTP_URL,
  mailFrom: values.MAIL_FROM,
  operatorEmail: values.OPERATOR_EMAIL,
  host: values.HOST,
  port: values.PORT,
  publicUrl: values.PUBLIC_URL?.replace(/\/$/, ''),
  corsOrigins: values.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
  trustedProxyCount: values.TRUSTED_PROXY_COUNT,
  authRateLimit: values.AUTH_RATE_LIMIT,
  mediaDirectory: path.resolve(PACKAGE_DIRECTORY, values.MEDIA_DIRECTORY),
  jobPollIntervalMs: values.JOB_POLL_INTERVAL_MS,
  licenceNoticeDelayMs: values.LICENCE_NOTICE_DELAY_MS,
  reportAttachmentLimitBytes: values.REPORT_ATTACHMENT_LIMIT_BYTES,
  logLevel: values.LOG_LEVEL,
}));

/** `.env.example` describes each setting. */
export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one error that lists every problem. An empty variable counts as unset. */
export function loadConfig(environment: Environment): Config {
  const result = configSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    { error: ({ input }) => (input === undefined ? 'Required' : undefined) },
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(['Invalid configuration:', ...problems].join('\n'));
  }
  return result.data;
}
