import {z} from 'zod';

function wholeNumber(max, error) {
  return z.coerce.number({error}).int({error}).min(0, {error}).max(max, {error});
}

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const fingerprintsSchema = z
  .string()
  .transform((list) => list.toUpperCase().match(/[^\s,]+/g))
  .refine((list) => list?.every((one) => FINGERPRINT.test(one)), 'must be SHA-256 fingerprints, as AB:CD:…');

// Loose, because each feature reads its own settings, and answers 503 without them.
const settingsSchema = z.looseObject({
  DATABASE_URL: z.string({error: 'must be a postgres:// address'}).regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address'}),
  MAIL_FROM: z.string({error: 'must be an email address'}).includes('@'),
  PORT: wholeNumber(65535, 'must be a port number').default(3000),
  TRUSTED_PROXIES: wholeNumber(10, 'must be the number of proxies in front of the server').default(0),
  PASSKEY_ORIGIN: z.url({protocol: /^https?$/, error: 'must be an address like https://example.com'}).optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintsSchema.optional(),
});

/** The environment, checked. A blank value counts as missing. */
export function readSettings(environment) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const {data, error} = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map(({path, message}) => `${path[0]} ${message}.`).join(' '));
  }
  return data;
}
