import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { latField, lngField, type LatLng } from '@evenway/core';
import { z } from 'zod';
import { StartProblem } from './startProblem.ts';

export interface OpenDataSettings {
  provider: 'seoul' | 'geojson';
  url: string;
  key?: string;
  /** Always set for `geojson`. */
  nameField?: string;
  idField?: string;
  surfaceField?: string;
  accessField?: string;
  accessYes?: string;
  accessNo?: string;
}

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** With no slash at the end. */
  publicUrl: string;
  jwtSecret: string;
  smtpUrl: string;
  mailFrom: string;
  openData: OpenDataSettings;
  /** Overrides the provider's default attribution. */
  openDataCredit?: string;
  cityHall: LatLng;
  cityTimeZone: string;
  tilesPath?: string;
  mediaDir: string;
  trustProxy: number;
  rateLimitFactor: number;
}

const SEOUL_SERVICE_URL = 'https://map.seoul.go.kr/openapi/v5';
const SEOUL_CITY_HALL = '37.566501,126.978462';
const DECIMAL = String.raw`[-+]?\d+(\.\d+)?`;

function canonicalZone(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return undefined;
  }
}

const webAddress = z.url({ protocol: /^https?$/ });
const wholeNumber = z.string().regex(/^\d+$/).transform(Number);
const anyText = z.string().optional();

/** Each description finishes the sentence "Set it to …". */
const variables = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    // PostgreSQL allows a user with no host, which URL does not.
    .refine(address => URL.canParse(address.replace('@/', '@host/')))
    .describe(
      'an address such as postgresql://user:password@host:5432/evenway, with special characters percent-encoded',
    ),
  JWT_SECRET: z
    .string()
    .min(32)
    .describe(
      '32 random characters or more, such as the output of `openssl rand -hex 32`',
    ),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('a mail server, such as smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/)
    .describe('a sender, such as Evenway <hello@example.com>'),
  HOST: z
    .union([z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an address to listen on, such as 127.0.0.1 or 0.0.0.0'),
  PORT: wholeNumber
    .pipe(z.number().max(65_535))
    .default(3000)
    .describe('a whole number up to 65535'),
  PUBLIC_URL: webAddress
    .regex(/^[^?#]+$/)
    .transform(address => new URL(address).href.replace(/\/+$/, ''))
    .optional()
    .describe("the server's address, such as https://walk.example.com"),
  OPEN_DATA_PROVIDER: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['seoul', 'geojson']))
    .default('seoul')
    .describe('seoul or geojson'),
  OPEN_DATA_URL: webAddress
    .optional()
    .describe("the http or https address of the city's trail data"),
  OPEN_DATA_KEY: anyText,
  OPEN_DATA_CREDIT: anyText,
  OPEN_DATA_NAME_FIELD: anyText.describe(
    "the property that holds a trail's name",
  ),
  OPEN_DATA_ID_FIELD: anyText,
  OPEN_DATA_SURFACE_FIELD: anyText,
  OPEN_DATA_ACCESS_FIELD: anyText.describe(
    'the property that says whether a segment is accessible',
  ),
  OPEN_DATA_ACCESS_YES: anyText.describe(
    'the value of OPEN_DATA_ACCESS_FIELD that means accessible',
  ),
  OPEN_DATA_ACCESS_NO: anyText.describe(
    'the value of OPEN_DATA_ACCESS_FIELD that means not accessible',
  ),
  CITY_HALL: z
    .string()
    .regex(new RegExp(`^${DECIMAL} *, *${DECIMAL}$`))
    .transform(text => text.split(',').map(Number))
    .pipe(z.tuple([latField, lngField]))
    .prefault(SEOUL_CITY_HALL)
    .describe(`latitude,longitude in that order, such as ${SEOUL_CITY_HALL}`),
  CITY_TIME_ZONE: z
    .string()
    .regex(/^[a-z]/i)
    .transform(canonicalZone)
    .pipe(z.string())
    .default('Asia/Seoul')
    .describe('an IANA time zone, such as Asia/Seoul'),
  TILES_PATH: anyText,
  MEDIA_DIR: z.string().default('.data/media'),
  TRUST_PROXY: wholeNumber
    .default(0)
    .describe('the number of proxies in front of the server, such as 1'),
  RATE_LIMIT_FACTOR: z.coerce
    .number()
    .positive()
    .default(1)
    .describe('a number above 0, such as 1 or 2.5'),
});

type Variables = z.output<typeof variables>;
type Name = keyof Variables;

export const SETTING_NAMES = variables.keyof().options;

const ACCESS_NAMES: Name[] = [
  'OPEN_DATA_ACCESS_FIELD',
  'OPEN_DATA_ACCESS_YES',
  'OPEN_DATA_ACCESS_NO',
];

function namesNeededByProvider(values: Variables): Name[] {
  if (values.OPEN_DATA_PROVIDER !== 'geojson') {
    return [];
  }
  const readsAccess = ACCESS_NAMES.some(name => values[name]);
  return [
    'OPEN_DATA_URL',
    'OPEN_DATA_NAME_FIELD',
    ...(readsAccess ? ACCESS_NAMES : []),
  ];
}

function readVariables(env: NodeJS.ProcessEnv): Variables {
  const rawValues = Object.fromEntries(
    SETTING_NAMES.map(name => [name, env[name]?.trim() || undefined]),
  );
  // The value is never quoted, as it may be a secret.
  const createSettingError = (name: Name): StartProblem =>
    new StartProblem(
      `${name} is ${rawValues[name] ? 'not valid' : 'missing'}. Set it to ${variables.shape[name].description}.`,
    );

  const { data, error } = variables.safeParse(rawValues);
  if (error) {
    throw createSettingError(error.issues[0].path[0] as Name);
  }
  const missing = namesNeededByProvider(data).find(name => !data[name]);
  if (missing) {
    throw createSettingError(missing);
  }
  return data;
}

/** Throws a `StartProblem` that names the first setting that is bad or missing. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const values = readVariables(env);
  const { HOST: host, PORT: port } = values;
  const [lat, lng] = values.CITY_HALL;
  return {
    databaseUrl: values.DATABASE_URL,
    host,
    port,
    publicUrl: values.PUBLIC_URL ?? listeningUrl(host, port),
    jwtSecret: values.JWT_SECRET,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    openData: {
      provider: values.OPEN_DATA_PROVIDER,
      url: values.OPEN_DATA_URL ?? SEOUL_SERVICE_URL,
      key: values.OPEN_DATA_KEY,
      nameField: values.OPEN_DATA_NAME_FIELD,
      idField: values.OPEN_DATA_ID_FIELD,
      surfaceField: values.OPEN_DATA_SURFACE_FIELD,
      accessField: values.OPEN_DATA_ACCESS_FIELD,
      accessYes: values.OPEN_DATA_ACCESS_YES,
      accessNo: values.OPEN_DATA_ACCESS_NO,
    },
    openDataCredit: values.OPEN_DATA_CREDIT,
    cityHall: { lat, lng },
    cityTimeZone: values.CITY_TIME_ZONE,
    tilesPath: values.TILES_PATH && resolve(values.TILES_PATH),
    mediaDir: resolve(values.MEDIA_DIR),
    trustProxy: values.TRUST_PROXY,
    rateLimitFactor: values.RATE_LIMIT_FACTOR,
  };
}

/** Where a client on the same machine reaches a server that listens there. */
export function listeningUrl(host: string, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}
