import { resolve } from 'node:path';
import { z } from 'zod';

const key = z.string().min(32, 'must be at least 32 characters');

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
          'must be addresses, CIDR ranges or "loopback"',
        ),
      ),
    )
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(?:ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  // Each running job holds one connection for its lock and works on another.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(12).max(500).default(20),
  DATA_DIR: z.string().default('.data'),
  PROVIDER_NAME: z.string().trim().optional(),
  PROVIDER_TAX_CODE: z.string().trim().optional(),
  PROVIDER_KEY: key.optional(),
  GATEWAY_KEY: key.optional(),
  SUPPORT_KEY: key.optional(),
  PROVIDER_KEY_PREVIOUS: key.optional(),
  GATEWAY_KEY_PREVIOUS: key.optional(),
  SUPPORT_KEY_PREVIOUS: key.optional(),
  BANK_URL: z.url({ protocol: /^https?$/ }).optional(),
  BANK_KEY: z.string().optional(),
  BANK_TIMEOUT_MS: z.coerce.number().int().min(1).max(120_000).default(10_000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SANDBOX: z.stringbool().default(false),
  JOBS: z.enum(['scheduled', 'manual']).default('scheduled'),
  MAX_REQUESTS_IN_FLIGHT: z.coerce.number().int().min(1).default(2000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof environment> & { PUBLIC_URL: string };

/** A problem that the operator can fix. Commands print its message alone, with no stack. */
export class OperatorError extends Error {}

export function readConfig(variables: NodeJS.ProcessEnv): Config {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    throw new OperatorError(
      parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
    );
  }
  const { HOST, PORT, PUBLIC_URL, DATA_DIR } = parsed.data;
  const ownUrl = `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`;
  return {
    ...parsed.data,
    PUBLIC_URL: (PUBLIC_URL ?? ownUrl).replace(/\/+$/, ''),
    DATA_DIR: resolve(DATA_DIR),
  };
}

const NEEDED_FOR_REAL_MONEY = {
  DATABASE_URL: 'the PostgreSQL database',
  PROVIDER_KEY: "the key of the provider's calls, at least 32 characters",
  BANK_URL: 'where refunds and reversals are sent',
  BANK_KEY: "the bank's key",
  SMTP_URL: 'the mail server',
  MAIL_FROM: 'the sender of invitations and password resets',
} satisfies Partial<Record<keyof Config, string>>;

/** Only a sandbox has stand-ins for these. */
export function requireServerSettings(config: Config): void {
  const missing = Object.entries(NEEDED_FOR_REAL_MONEY).filter(([name]) => !config[name as keyof Config]);
  if (config.SANDBOX || missing.length === 0) return;
  throw new OperatorError(
    [
      'These settings are missing:',
      ...missing.map(([name, meaning]) => `  ${name.padEnd(14)}${meaning}`),
      'To try the product without them, run "merchant-payments demo", or set SANDBOX=1.',
    ].join('\n'),
  );
}
