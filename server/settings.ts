import { email, priceCents } from '@nightjar/domain/model/fields';
import { currency } from '@nightjar/domain/model/company';
import { config } from 'dotenv';
import * as z from 'zod';

const BUGSNAG_URL = 'https://notify.bugsnag.com';

const expecting = (what: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined ? `is missing; give ${what}` : `must be ${what}`,
});

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, abort: true, ...expecting(`an address like ${example}`) });

const isLocal = (url: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

const secureAddress = (example: string) =>
  address(/^https?$/, example).refine(
    (url) => /^https:/i.test(url) || isLocal(url),
    'must start with https://',
  );

const cents = (preset: number) =>
  z
    .string()
    .regex(/^\d+$/, 'must be a whole number of cents')
    .transform(Number)
    .pipe(priceCents)
    .default(preset);

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const proxies = z.union(
  [
    z.stringbool(),
    z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress)),
  ],
  expecting("true, or the proxies' addresses with commas between"),
);

export const databaseSettings = z.object({
  DATABASE_URL: z
    .string(expecting('an address like postgres://user:password@host/nightjar'))
    .regex(/^postgres(ql)?:\/\//),
});

/** The settings that the API's own answers depend on. */
export const apiSettings = z.object({
  PUBLIC_URL: secureAddress('https://nightjar.example.com').transform((url) =>
    url.replace(/\/+$/, ''),
  ),
  CHECKOUT_URL: secureAddress('https://example.com/checkout').optional(),
  EXPO_PUBLIC_BUGSNAG_URL: secureAddress(BUGSNAG_URL).default(BUGSNAG_URL),
  CONTACT_EMAIL: email.optional(),
  PRICE_CURRENCY: currency.default('USD'),
  PRICE_MONTHLY_CENTS: cents(4900),
  PRICE_SEMIANNUAL_CENTS: cents(26_400),
  PRICE_ANNUAL_CENTS: cents(46_800),
  MAIL_FROM: z.string(expecting('a sender like Nightjar <hello@example.com>')).includes('@'),
});
export type ApiSettings = z.infer<typeof apiSettings>;

export const serverSettings = z
  .object({
    ...databaseSettings.shape,
    ...apiSettings.shape,
    PORT: z.coerce.number(expecting('a port number')).int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    PUSH_GATEWAY_URL: address(/^https?$/, 'http://localhost:8088/api/push').optional(),
    IOS_BUNDLE_ID: z.string().default('app.nightjar.mobile'),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: proxies.default(false),
  })
  .refine((given) => !given.TLS_CERT_FILE === !given.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'and TLS_KEY_FILE must be given together',
  });
export type Settings = z.infer<typeof serverSettings>;

/** A mistake of the operator's, which its message alone explains. */
export class SetupError extends Error {}

/** The environment, filled up from `.env` in the working directory. */
export function loadEnvironment() {
  config({ quiet: true });
  return process.env;
}

/** Throws a line for each wrong setting, never quoting its value. A blank one counts as unset. */
export function readSettings<Parsed>(schema: z.ZodType<Parsed>, environment: NodeJS.Dict<string>) {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
  throw new SetupError(['Check the settings against .env.example:', ...new Set(lines)].join('\n'));
}
