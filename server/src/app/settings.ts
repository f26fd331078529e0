import { isIP } from 'node:net';
import { resolve } from 'node:path';

import { isLoopback } from '@tender/models';
import * as z from 'zod';

import { namedAddress, smtpUrl, type MailSettings } from '../platform/smtp/settings';
import { StartupError } from '../platform/startupError';
import { MB } from '../platform/storage/room';
import type { S3Settings } from '../platform/storage/s3';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  tls?: { certFile: string; keyFile: string };
  trustedProxies?: string[];
  publicUrl?: string;
  corsOrigins?: string[];
  rateLimits: boolean;
  quotaBytes: number;
  signUp: 'open' | 'invited';
  s3?: S3Settings;
  mail?: MailSettings;
}

const PORT_RANGE = 'must be a number from 0 to 65535';
const MEGABYTES = 'must be a whole number of megabytes, such as 2000';

/** A range so wide that it trusts strangers would let anyone claim to have come by HTTPS. */
function isProxyRange(range: string): boolean {
  const [address = '', bits, ...rest] = range.split('/');
  const family = isIP(address);
  if (family === 0 || rest.length > 0) return false;
  return bits === undefined || (/^\d+$/.test(bits) && Number(bits) >= 7 && Number(bits) <= (family === 4 ? 32 : 128));
}

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const webUrl = z
  .url({ protocol: /^https?$/, error: 'must be a URL, such as https://tenders.example.com' })
  .transform((url) => new URL(url));
const encryptedUrl = webUrl.refine(
  (url) => url.protocol === 'https:' || isLoopback(url.hostname),
  'must use https, unless it is on this machine',
);
const origin = encryptedUrl
  .refine((url) => url.href === `${url.origin}/`, 'must be an address with no path')
  .transform((url) => url.origin);

const variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ error: PORT_RANGE }).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE).default(8080),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: commaList
    .refine(
      (ranges) => ranges.every(isProxyRange),
      "must list the proxy's addresses or CIDR ranges, such as 10.0.0.0/24",
    )
    .optional(),
  PUBLIC_URL: origin.optional(),
  CORS_ORIGINS: commaList.pipe(z.array(origin)).optional(),
  RATE_LIMITS: z.enum(['on', 'off'], { error: 'must be on or off' }).default('on'),
  ACCOUNT_QUOTA_MB: z.coerce.number({ error: MEGABYTES }).int(MEGABYTES).min(1, MEGABYTES).default(2000),
  SIGNUP: z.enum(['open', 'invited'], { error: 'must be open or invited' }).default('open'),
  S3_URL: encryptedUrl
    .refine(
      (url) => /^\/[^/]+\/?$/.test(url.pathname),
      'must end with the bucket, as in https://files.example.com/tenders',
    )
    .optional(),
  SMTP_URL: smtpUrl.optional(),
  MAIL_FROM: namedAddress.optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
});

/** The settings of a group, or undefined if none of them is set. */
function together<Values, Name extends keyof Values & string>(
  values: Values,
  names: Name[],
): Required<Pick<Values, Name>> | undefined {
  const missing = names.filter((name) => values[name] === undefined);
  if (missing.length === names.length) return undefined;
  if (missing.length > 0)
    throw new StartupError(`${missing.join(' and ')} must be set too: ${names.join(', ')} go together.`);
  return values as Pick<Values, Name> as Required<Pick<Values, Name>>;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const parsed = variables.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!parsed.success)
    throw new StartupError(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));

  const values = parsed.data;
  const tls = together(values, ['TLS_CERT', 'TLS_KEY']);
  const s3 = together(values, ['S3_URL', 'S3_ACCESS_KEY', 'S3_SECRET_KEY']);
  const mail = together(values, ['SMTP_URL', 'MAIL_FROM']);
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    tls: tls && { certFile: tls.TLS_CERT, keyFile: tls.TLS_KEY },
    trustedProxies: values.TRUST_PROXY,
    publicUrl: values.PUBLIC_URL,
    corsOrigins: values.CORS_ORIGINS,
    rateLimits: values.RATE_LIMITS === 'on',
    quotaBytes: values.ACCOUNT_QUOTA_MB * MB,
    signUp: values.SIGNUP,
    mail: mail && { server: mail.SMTP_URL, from: mail.MAIL_FROM },
    s3: s3 && { url: s3.S3_URL, accessKey: s3.S3_ACCESS_KEY, secretKey: s3.S3_SECRET_KEY, region: values.S3_REGION },
  };
}
