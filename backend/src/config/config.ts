import { isIP } from 'node:net';
import { resolve } from 'node:path';
import express from 'express';
import { z } from 'zod';
import { HostError } from '../errors';

export interface Config {
  databaseUrl: string;
  /** With no final slash. */
  publicUrl: string;
  port: number;
  bindAddress: string;
  dataDirectory: string;
  serverName: string;
  appDownloadUrl: string | null;
  callDomain: string;
  callPort: number;
  trustProxy: string | number | boolean;
  writesPerMinute: number;
}

const NOT_A_PORT = 'must be a port number from 1 to 65535';
const portSchema = z.coerce
  .number(NOT_A_PORT)
  .int(NOT_A_PORT)
  .min(1, NOT_A_PORT)
  .max(65535, NOT_A_PORT);

const NOT_A_COUNT = 'must be a whole number above 0';

const databaseUrlSchema = z
  .string("must be set to PostgreSQL's address")
  .regex(/^postgres(ql)?:\/\//, {
    error: 'must be an address such as postgres://user:password@host/name',
    abort: true,
  })
  .refine(
    // The form for a socket, postgres://user@/name, has no host, which a URL must have.
    (url) => URL.canParse(url.replace('@/', '@localhost/')),
    'must be a valid URL: in a password, write / as %2F, ? as %3F and # as %23',
  );

const webAddressSchema = z.url({
  protocol: /^https?$/,
  error: 'must be a web address, such as https://chat.example.org',
});

const publicUrlSchema = webAddressSchema
  .regex(/^[^?#]*$/, 'must have no ? or # part')
  // The compose file puts https:// before DOMAIN, and a URL parser takes a second one for the host.
  .refine(
    (url) => url.indexOf('://') === url.lastIndexOf('://'),
    'must have https:// only once: with Docker, leave it out of DOMAIN',
  );

/** Express takes a boolean, a number of hops or a list of addresses, but a variable is text. */
function toTrustSetting(text: string): Config['trustProxy'] {
  if (text === 'true' || text === 'false') return text === 'true';
  return /^\d+$/.test(text) ? Number(text) : text;
}

function isTrustSetting(setting: Config['trustProxy']): boolean {
  try {
    express().set('trust proxy', setting);
    return true;
  } catch {
    return false;
  }
}

const variablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PUBLIC_URL: publicUrlSchema,
  PORT: portSchema.default(4000),
  BIND_ADDRESS: z
    .string()
    .refine((address) => address === 'localhost' || isIP(address), 'must be an IP address')
    .default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  SERVER_NAME: z.string().default('Porchlight'),
  APP_DOWNLOAD_URL: webAddressSchema.optional(),
  CALL_DOMAIN: z
    .union([z.hostname(), z.ipv6()], 'must be a host name or IP address, with no https:// or port')
    .optional(),
  CALL_PORT: portSchema.default(4001),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform(toTrustSetting)
    .refine(isTrustSetting, 'must be "loopback", a number of proxies or a list of their addresses'),
  WRITES_PER_MINUTE: z.coerce.number(NOT_A_COUNT).int(NOT_A_COUNT).min(1, NOT_A_COUNT).default(600),
});

/** Compose files and systemd pass an unset variable as an empty one. */
function withoutBlanks(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  const trimmed = Object.entries(environment).map(([name, text]) => [name, text?.trim()] as const);
  return Object.fromEntries(trimmed.filter(([, text]) => text));
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const { data: variables, error } = variablesSchema.safeParse(withoutBlanks(environment));
  if (error) {
    const sentences = error.issues.map(({ path, message }) => `${path.join('')} ${message}.`);
    throw new HostError(sentences.join('\n'));
  }
  if (variables.PORT === variables.CALL_PORT) {
    throw new HostError(`PORT must differ from CALL_PORT, which is also ${variables.CALL_PORT}.`);
  }
  const publicUrl = new URL(variables.PUBLIC_URL);
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: publicUrl.origin + publicUrl.pathname.replace(/\/+$/, ''),
    port: variables.PORT,
    bindAddress: variables.BIND_ADDRESS,
    dataDirectory: resolve(variables.DATA_DIR),
    serverName: variables.SERVER_NAME,
    appDownloadUrl: variables.APP_DOWNLOAD_URL ?? null,
    // A URL puts an IPv6 address in brackets.
    callDomain: variables.CALL_DOMAIN ?? publicUrl.hostname.replace(/^\[|\]$/g, ''),
    callPort: variables.CALL_PORT,
    trustProxy: variables.TRUST_PROXY,
    writesPerMinute: variables.WRITES_PER_MINUTE,
  };
}
