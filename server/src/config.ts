import { X509Certificate, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import * as z from 'zod';
import { formatZodError } from './utils/formatZodError.js';
import type { RequestLimits } from './http/rateLimiter.js';
import { createNumberParameter } from './http/schemas.js';
import { getErrorMessage, InputError } from './InputError.js';
import type { CodeLimits } from './modules/auth/throttle.js';
import type { AppStoreSettings } from './modules/orders/app-store/appStoreReceiptVerifier.js';
import { ticketSigningKeySchema } from './modules/tickets/code/ticketSigner.js';

const MAX_DEFAULT_THREAD_COUNT = 4;
const DEFAULT_REQUEST_LIMITS: RequestLimits = {
  perNetworkPerMinute: 30_000,
  perSessionPerMinute: 600,
};

type Environment = Record<string, string | undefined>;

export interface ServerConfig {
  databaseUrl: string;
  host: string | undefined;
  port: number;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  ticketSigningKey: KeyObject;
  /** Null trusts every peer with a private address. */
  trustedProxyCount: number | null;
  requestLimits: RequestLimits;
  codeLimits: CodeLimits;
  plannerThreadCount: number;
  plannerWarmUpMs: number;
  metrics: { host: string; port: number } | null;
  appStore: AppStoreSettings | null;
}

const portSchema = createNumberParameter(z.int().min(0).max(65_535));
const limitSchema = createNumberParameter(z.int().min(1));

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// URL',
  }),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  LISTEN_HOST: z.string().optional(),
  PORT: portSchema.default(4000),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  TICKET_SIGNING_KEY: ticketSigningKeySchema,
  TRUST_PROXY: createNumberParameter(z.int().min(0)).optional(),
  RATE_LIMIT_PER_MINUTE: limitSchema.optional(),
  RATE_LIMIT_PER_SESSION_PER_MINUTE: limitSchema.optional(),
  CODE_LIMIT_PER_ADDRESS_PER_HOUR: limitSchema.default(5),
  CODE_LIMIT_PER_ADDRESS_PER_DAY: limitSchema.default(15),
  CODE_LIMIT_PER_IP_PER_HOUR: limitSchema.default(5000),
  PLANNER_THREAD_COUNT: limitSchema.default(
    Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT),
  ),
  PLANNER_WARM_UP_MS: createNumberParameter(z.int().min(0)).default(1500),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
});

const appStoreEnvironmentSchema = z.object({
  APP_STORE_SANDBOX_ACCOUNTS: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(z.string().trim().toLowerCase().pipe(z.email())))
    .default([]),
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ENVIRONMENT: z.enum(['Production', 'Sandbox']),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string().transform((path, context) => {
    try {
      return new X509Certificate(readFileSync(path));
    } catch (error) {
      context.addIssue(
        `must be the path of an X.509 certificate (${getErrorMessage(error)})`,
      );
      return z.NEVER;
    }
  }),
});

/** A variable that is set to an empty string counts as unset. */
function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    throw new InputError(
      `Invalid environment: ${formatZodError(result.error)}`,
    );
  }
  return result.data;
}

function parseAppStoreSettings(
  environment: Environment,
): AppStoreSettings | null {
  if (
    !Object.keys(appStoreEnvironmentSchema.shape).some(
      name => environment[name],
    )
  ) {
    return null;
  }

  const variables = parseEnvironment(appStoreEnvironmentSchema, environment);
  return {
    bundleId: variables.APP_STORE_BUNDLE_ID,
    environment: variables.APP_STORE_ENVIRONMENT,
    rootCertificate: variables.APP_STORE_ROOT_CERTIFICATE_FILE,
    sandboxAccounts: variables.APP_STORE_SANDBOX_ACCOUNTS,
  };
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseTicketSigningKey(environment: Environment): KeyObject {
  return parseEnvironment(
    serverEnvironmentSchema.pick({ TICKET_SIGNING_KEY: true }),
    environment,
  ).TICKET_SIGNING_KEY;
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);

  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.LISTEN_HOST,
    port: variables.PORT,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    ticketSigningKey: variables.TICKET_SIGNING_KEY,
    trustedProxyCount: variables.TRUST_PROXY ?? null,
    requestLimits: {
      perNetworkPerMinute:
        variables.RATE_LIMIT_PER_MINUTE ??
        DEFAULT_REQUEST_LIMITS.perNetworkPerMinute,
      perSessionPerMinute:
        variables.RATE_LIMIT_PER_SESSION_PER_MINUTE ??
        variables.RATE_LIMIT_PER_MINUTE ??
        DEFAULT_REQUEST_LIMITS.perSessionPerMinute,
    },
    codeLimits: {
      perAddressPerHour: variables.CODE_LIMIT_PER_ADDRESS_PER_HOUR,
      perAddressPerDay: variables.CODE_LIMIT_PER_ADDRESS_PER_DAY,
      perIpPerHour: variables.CODE_LIMIT_PER_IP_PER_HOUR,
    },
    plannerThreadCount: variables.PLANNER_THREAD_COUNT,
    plannerWarmUpMs: variables.PLANNER_WARM_UP_MS,
    metrics:
      variables.METRICS_PORT === undefined
        ? null
        : { host: variables.METRICS_HOST, port: variables.METRICS_PORT },
    appStore: parseAppStoreSettings(environment),
  };
}
