import { resolve } from 'node:path';
import { z } from 'zod';
import { LAYOUT } from './layout';

const listSchema = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use an address like postgres://user:password@host/database')
    .optional(),
  WEB_DIR: z.string().default(LAYOUT.web),
  ADMIN_DIR: z.string().default(LAYOUT.admin),
  CORS_ORIGINS: listSchema.default([]),
  TRUST_PROXY: listSchema.default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Junk Journal <no-reply@localhost>'),
  TEST_STORE: z.stringbool().optional(),
  SIGN_INS_PER_MINUTE: z.coerce.number().int().min(1).default(20),
  EXPO_PUBLIC_SENTRY_DSN: z.url({ protocol: /^https?$/ }).optional(),
  NODE_ENV: z.string().optional(),
  DRAW_AHEAD: z.stringbool().default(true),
});

/** A package manager runs scripts in the package's folder, and tells where it was itself run. */
export const fromCaller = (path: string, environment = process.env): string =>
  resolve(environment.INIT_CWD ?? '', path);

export function readSettings(environment: NodeJS.ProcessEnv = process.env) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`A setting is wrong:\n${z.prettifyError(error)}`);
  const isDeployed =
    env.NODE_ENV === 'production' ||
    env.DATABASE_URL !== undefined ||
    env.TRUST_PROXY.length > 0 ||
    !['127.0.0.1', 'localhost', '::1'].includes(env.HOST);

  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: fromCaller(env.DATA_DIR, environment),
    databaseUrl: env.DATABASE_URL,
    webDir: fromCaller(env.WEB_DIR, environment),
    adminDir: fromCaller(env.ADMIN_DIR, environment),
    /** Other web origins that may call the API, such as Expo's development server. */
    corsOrigins: env.CORS_ORIGINS,
    /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
    trustedProxies: env.TRUST_PROXY,
    /** Where, besides this server, the app may send anything from a browser: its crash reports. */
    reportOrigins: env.EXPO_PUBLIC_SENTRY_DSN ? [new URL(env.EXPO_PUBLIC_SENTRY_DSN).origin] : [],
    logLevel: env.LOG_LEVEL,
    /** Whether the catalogue's slow pictures are drawn in the background, before anybody asks for them. */
    drawAhead: env.DRAW_AHEAD,
    /** One page of a pull ends at whichever comes first. */
    pullPage: { rows: 1000, bytes: 1_000_000 },
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    /** Without SMTP a mail is printed, but never in production, where the output is a log that others read. */
    printsMail: env.NODE_ENV !== 'production',
    /** Whether the test store's receipts, which cost nothing, give Premium. */
    testStore: env.TEST_STORE ?? !isDeployed,
    passwordCost: 11,
    signInsPerMinute: env.SIGN_INS_PER_MINUTE,
    recordBytesPerAccount: 2_000_000_000,
    mediaBytesPerAccount: 20_000_000_000,
  };
}

export type Settings = ReturnType<typeof readSettings>;
