import { isAbsolute, join } from 'node:path';
import { HOME_PORT, type OperatorDetails } from '@aile-panosu/core';
import envPaths from 'env-paths';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';
import type { DatabaseLocation } from '../database/open';

export interface Settings {
  host: string;
  port: number;
  tls: { certFile: string; keyFile: string } | null;
  database: DatabaseLocation;
  dataDir: string;
  /** Null means the address at which the caller reached the server. */
  publicUrl: string | null;
  trustedProxyHops: number;
  /** Null means no limit. */
  maxFamilies: number | null;
  rateLimitFactor: number;
  logLevel: LevelWithSilent;
  operator: OperatorDetails;
}

export const USER_FOLDERS = envPaths('aile-panosu', { suffix: '' });

export const EVERY_ADDRESS = '0.0.0.0';

export function isLoopback(host: string): boolean {
  return /^(localhost|::1|\[::1\]|127(\.\d{1,3}){3})$/i.test(host);
}

function isSafeOrigin(address: string): boolean {
  const url = URL.parse(address);
  if (url?.pathname !== '/' || url.search !== '' || url.hash !== '') return false;
  return url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url.hostname));
}

const port = z.coerce.number().int().min(0);

const FIELDS = {
  HOST: z.string().default('127.0.0.1').describe('address to listen on (127.0.0.1)'),
  PORT: port.max(65_535).default(3000).describe(`port (3000; ${HOME_PORT} with \`home\`)`),
  TLS_CERT: z.string().optional().describe('PEM file with the certificate chain, for HTTPS'),
  TLS_KEY: z.string().optional().describe('PEM file with its private key'),
  TRUST_PROXY: z.coerce
    .number('Must be the number of proxies, such as 1')
    .int()
    .min(0)
    .default(0)
    .describe('number of proxies in front, where one ends TLS (0)'),
  PUBLIC_URL: z
    .string()
    .refine(isSafeOrigin, 'Must be an https address with no path, such as https://pano.example.com')
    .optional()
    .describe('base of share links (the address that the app calls)'),
  DATA_DIR: z
    .string()
    .refine(isAbsolute, 'Must be a full path, so that the data is the same from every folder')
    .default(USER_FOLDERS.data)
    .describe(`folder of the SQLite file (${USER_FOLDERS.data})`),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
    // An address for a Unix socket may have a user and no host.
    .refine(
      (url) => URL.canParse(url.replace('@/', '@socket/')),
      'Must be a URL, with any #, / or ? in the password percent-encoded',
    )
    .optional()
    .describe('postgres://… to use PostgreSQL instead'),
  MAX_FAMILIES: z.coerce
    .number('Must be a number of families, such as 1')
    .int()
    .min(1)
    .optional()
    .describe('how many families the server takes (no limit; 1 with `home`)'),
  RATE_LIMIT_FACTOR: z.coerce
    .number()
    .positive()
    .default(1)
    .describe('multiplies every rate limit (1)'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info')
    .describe('debug, info, warn, error or silent (info)'),
  OPERATOR_NAME: z.string().optional().describe('who runs this server, for the privacy page'),
  OPERATOR_CONTACT: z.string().optional().describe('where parents reach the operator'),
  HOSTING_COUNTRY: z.string().optional().describe('where the data is kept'),
};

/** Checked even where another setting is bad, so that one message lists them all. */
const always = (name: keyof typeof FIELDS, message: string): z.core.$ZodCustomParams => ({
  path: [name],
  message,
  when: () => true,
});

const fieldsSchema = z.object(FIELDS);

const environmentSchema = fieldsSchema
  .refine(
    ({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY,
    always('TLS_CERT', 'Set both TLS_CERT and TLS_KEY, or neither'),
  )
  .refine(
    ({ HOST, TLS_CERT, TRUST_PROXY }) => isLoopback(HOST) || TLS_CERT || TRUST_PROXY > 0,
    always(
      'HOST',
      'Traffic beyond loopback must be encrypted: set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that ends TLS',
    ),
  );

const notForHome = z
  .never('`home` has its own certificate and address. Remove this setting, or leave out `home`')
  .optional();

const homeSchema = fieldsSchema.extend({
  HOST: z.ipv4('With `home`, must be an IPv4 address of this computer').default(EVERY_ADDRESS),
  // The guide takes the next port.
  PORT: port.max(65_534).default(HOME_PORT),
  MAX_FAMILIES: FIELDS.MAX_FAMILIES.default(1),
  TLS_CERT: notForHome,
  TLS_KEY: notForHome,
  PUBLIC_URL: notForHome,
  TRUST_PROXY: FIELDS.TRUST_PROXY.refine((hops) => hops === 0, '`home` stands behind no proxy'),
});

/** `none` is for the commands that do not listen. */
const SCHEMAS = { standard: environmentSchema, home: homeSchema, none: fieldsSchema };

export type ServingMode = keyof typeof SCHEMAS;

export function isSettingName(name: string): boolean {
  return Object.hasOwn(FIELDS, name);
}

export function describeSettings(): string[] {
  return Object.entries(FIELDS).map(([name, field]) => `${name.padEnd(19)}${field.description}`);
}

/** Throws one error that lists every bad setting. An empty value counts as not set. */
export function readSettings(
  environment: Record<string, string | undefined>,
  mode: ServingMode = 'standard',
): Settings {
  const given = Object.entries(environment).map(
    ([name, value]) => [name, value?.trim() || undefined] as const,
  );
  const { data, error } = SCHEMAS[mode].safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new Error(['These settings need a change:', ...lines].join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    tls: data.TLS_CERT && data.TLS_KEY ? { certFile: data.TLS_CERT, keyFile: data.TLS_KEY } : null,
    database: data.DATABASE_URL
      ? { engine: 'postgres', url: data.DATABASE_URL }
      : { engine: 'sqlite', file: join(data.DATA_DIR, 'aile-panosu.sqlite') },
    dataDir: data.DATA_DIR,
    publicUrl: data.PUBLIC_URL ? new URL(data.PUBLIC_URL).origin : null,
    trustedProxyHops: data.TRUST_PROXY,
    maxFamilies: data.MAX_FAMILIES ?? null,
    rateLimitFactor: data.RATE_LIMIT_FACTOR,
    logLevel: data.LOG_LEVEL,
    operator: {
      name: data.OPERATOR_NAME ?? null,
      contact: data.OPERATOR_CONTACT ?? null,
      hostingCountry: data.HOSTING_COUNTRY ?? null,
    },
  };
}
