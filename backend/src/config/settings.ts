import { join, resolve } from 'node:path';
import type { OperatorDetails } from '@aile-panosu/core';
import envPaths from 'env-paths';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';
import type { DatabaseLocation } from './database';

export interface Settings {
  host: string;
  port: number;
  database: DatabaseLocation;
  /** Null means the served address. */
  publicUrl: string | null;
  trustedProxyHops: number;
  rateLimitFactor: number;
  logLevel: LevelWithSilent;
  operator: OperatorDetails;
}

const LOOPBACK = /^(localhost|::1|127(\.\d{1,3}){3})$/;

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATA_DIR: z.string().default(envPaths('aile-panosu', { suffix: '' }).data),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
      .optional(),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
    HOSTING_COUNTRY: z.string().optional(),
  })
  .refine(({ HOST, TRUST_PROXY }) => LOOPBACK.test(HOST) || TRUST_PROXY > 0, {
    path: ['HOST'],
    message: 'Traffic beyond loopback must be encrypted: set TRUST_PROXY behind a TLS proxy',
    when: () => true,
  });

/** Throws one error that lists every bad setting. An empty value counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(
    ([name, value]) => [name, value?.trim() || undefined] as const,
  );
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new Error(['These settings need a change:', ...lines].join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    database: data.DATABASE_URL
      ? { engine: 'postgres', url: data.DATABASE_URL }
      : { engine: 'sqlite', file: join(resolve(data.DATA_DIR), 'aile-panosu.sqlite') },
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, '') ?? null,
    trustedProxyHops: data.TRUST_PROXY,
    rateLimitFactor: data.RATE_LIMIT_FACTOR,
    logLevel: data.LOG_LEVEL,
    operator: {
      name: data.OPERATOR_NAME ?? null,
      contact: data.OPERATOR_CONTACT ?? null,
      hostingCountry: data.HOSTING_COUNTRY ?? null,
    },
  };
}
