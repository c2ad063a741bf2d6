import * as z from 'zod';

function createIntegerSchema(
  minimum: number,
  maximum: number,
  defaultValue: number,
): z.ZodType<number> {
  return z.coerce
    .number()
    .int()
    .min(minimum)
    .max(maximum)
    .default(defaultValue);
}

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('is required')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    APP_SECRET: z
      .string('is required')
      .refine(
        secret => secret.length >= 32 && new Set(secret).size >= 10,
        'must be at least 32 random characters, such as the output of `openssl rand -hex 32`',
      ),
    PUBLIC_URL: z
      .url({protocol: /^https?$/, error: 'must be an http(s) URL', abort: true})
      .refine(url => new URL(url).pathname === '/', 'must not have a path')
      .transform(url => new URL(url).origin),
    SMTP_URL: z.url({protocol: /^smtps?$/, error: 'must be an smtp(s) URL'}),
    MAIL_FROM: z
      .string('is required')
      .includes('@', 'must contain an email address'),
    SUPPORT_EMAIL: z.email('must be an email address'),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65535, 3000),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10, 0),
    DATABASE_POOL_SIZE: createIntegerSchema(2, 1000, 10),
    JOB_INTERVAL_SECONDS: createIntegerSchema(1, 86_400, 5),
    MEMBER_LIMIT: createIntegerSchema(1, 100_000, 25),
    REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000, 600),
    SETTLEMENT_FEE_PERCENT: z.coerce.number().min(0).max(100).default(10),
    STRIPE_SECRET_KEY: z.string().optional(),
    STRIPE_WEBHOOK_SECRET: z.string().optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(
    values => !values.STRIPE_SECRET_KEY === !values.STRIPE_WEBHOOK_SECRET,
    {
      path: ['STRIPE_WEBHOOK_SECRET'],
      message: 'must be set together with STRIPE_SECRET_KEY',
    },
  )
  .transform(values => ({
    databaseUrl: values.DATABASE_URL,
    appSecret: values.APP_SECRET,
    /** An origin, without a trailing slash. */
    publicUrl: values.PUBLIC_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    supportEmail: values.SUPPORT_EMAIL,
    host: values.HOST,
    port: values.PORT,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    jobIntervalMs: values.JOB_INTERVAL_SECONDS * 1000,
    memberLimit: values.MEMBER_LIMIT,
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    settlementFeePercent: values.SETTLEMENT_FEE_PERCENT,
    stripe:
      values.STRIPE_SECRET_KEY && values.STRIPE_WEBHOOK_SECRET
        ? {
            secretKey: values.STRIPE_SECRET_KEY,
            webhookSecrets: values.STRIPE_WEBHOOK_SECRET.split(/\s*,\s*/),
          }
        : null,
    logLevel: values.LOG_LEVEL,
  }));

export type Config = z.output<typeof environmentSchema>;

/** A start-up failure whose message tells the operator what to set. */
export class ConfigError extends Error {}

/** An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!result.success) {
    throw new ConfigError(
      result.error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}
