import { resolve } from 'node:path';
import envPaths from 'env-paths';
import express from 'express';
import * as z from 'zod';
import { OperatorError } from './operatorError';
import { packagePath } from './paths';

const logLevels = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const wholeNumber = (min: number, max: number) =>
  z
    .string()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `must be a whole number from ${min} to ${max}`,
    )
    .transform(Number);

function isOrigin(text: string) {
  const url = URL.parse(text);
  return (
    !!url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`
  );
}

function toTrustedProxies(text: string) {
  if (/^(false|off)$/i.test(text)) return false;
  return /^\d+$/.test(text) ? Number(text) : text;
}

// "true" fails here on purpose: it would let any caller choose its own address and escape the rate limits.
function expressAccepts(proxies: string | number | false) {
  try {
    express().set('trust proxy', proxies);
    return true;
  } catch {
    return false;
  }
}

const settings = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .string()
    .refine(
      isOrigin,
      'must be an address with no path, such as https://shop.example.com',
    )
    .transform(text => new URL(text).origin)
    .optional(),
  DATA_DIR: z.string().default(envPaths('pilotlight', { suffix: '' }).data),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'must look like postgres://user:password@host/database',
    })
    .optional(),
  SIGNUP: z.enum(['open', 'closed'], 'must be open or closed').default('open'),
  TRUST_PROXY: z
    .string()
    .transform(toTrustedProxies)
    .refine(
      expressAccepts,
      'must be loopback, a list of proxy addresses, or the number of proxies',
    )
    .default(false),
  ALLOW_PRIVATE_GATEWAYS: z.stringbool('must be true or false').default(false),
  LOG_LEVEL: z
    .enum(logLevels, `must be one of ${logLevels.join(', ')}`)
    .default('info'),
  BACKUP_DAYS: wholeNumber(1, 3650).default(14),
  WEB_ROOT: z.string().default(packagePath('app/dist')),
});

const purposes: Record<keyof typeof settings.shape, string> = {
  PORT: 'port to listen on',
  HOST: 'address to listen on',
  PUBLIC_URL: 'address that customers reach, for the links sent to them',
  DATA_DIR: 'folder for the embedded database and for backups',
  DATABASE_URL: 'a PostgreSQL to use in place of the embedded database',
  SIGNUP: 'open or closed to new shops',
  TRUST_PROXY: 'the proxies in front of the server',
  ALLOW_PRIVATE_GATEWAYS: 'let shops connect services on private addresses',
  LOG_LEVEL: logLevels.join(', '),
  BACKUP_DAYS: 'how long backups are kept',
  WEB_ROOT: 'folder of the web app to serve',
};

export const settingsHelp = Object.entries(purposes)
  .map(([name, purpose]) => `  ${name.padEnd(24)}${purpose}`)
  .join('\n');

export type Config = ReturnType<typeof readConfig>;

export function readConfig(env: Record<string, string | undefined>) {
  // An empty value, as in a service file's `PORT=`, means the default.
  const given = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues
        .map(({ path, message }) => `${path.join()} ${message}.`)
        .join(' '),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL ?? null,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL ?? null,
    signupOpen: data.SIGNUP === 'open',
    trustProxy: data.TRUST_PROXY,
    allowPrivateGateways: data.ALLOW_PRIVATE_GATEWAYS,
    logLevel: data.LOG_LEVEL,
    backupDays: data.BACKUP_DAYS,
    webRoot: resolve(data.WEB_ROOT),
  };
}
