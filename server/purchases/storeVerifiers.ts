import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Store} from '@lopin/domain/products';
import {z} from 'zod';
import {systemClock} from '../runtime';
import {readEnvironment} from '../settings';
import type {StoreVerifier} from './StoreVerifier';

/** A store that is left out refuses its receipts. */
export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;

const fileHolding = <Content>(what: string, read: (bytes: Buffer) => Content) =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(path.trim()));
    } catch {
      context.addIssue(`${path} cannot be read as ${what}`);
      return z.NEVER;
    }
  });

const certificateFile = fileHolding(
  'a certificate',
  bytes => new X509Certificate(bytes).raw,
);
const keyFile = fileHolding('a service account’s JSON key', bytes =>
  z
    .object({client_email: z.string(), private_key: z.string()})
    .parse(JSON.parse(bytes.toString())),
);

const appleSettingsSchema = z.object({
  LOPIN_APPLE_APP_ID: z.string().regex(/^\d+$/, 'must be a number'),
  LOPIN_APPLE_ROOT_CERTIFICATES: z
    .string()
    .transform(paths => paths.split(','))
    .pipe(z.array(certificateFile)),
});

const googleSettingsSchema = z.object({
  LOPIN_GOOGLE_KEY_FILE: keyFile,
  LOPIN_GOOGLE_PUSH_AUDIENCE: z.string(),
  LOPIN_GOOGLE_PUSH_ACCOUNT: z.email(),
});

/** A store's settings come all together or not at all. */
const readIfAnySet = <Schema extends z.ZodObject>(schema: Schema) =>
  Object.keys(schema.shape).some(name => process.env[name])
    ? readEnvironment(schema)
    : undefined;

/** Each store's library is large, and loaded only when that store is set up. */
export const createStoreVerifiers = async (): Promise<StoreVerifiers> => {
  const verifiers: StoreVerifiers = {};

  const apple = readIfAnySet(appleSettingsSchema);
  if (apple) {
    const {createAppleVerifier} = await import('./appleVerifier');
    verifiers.apple = createAppleVerifier({
      appAppleId: Number(apple.LOPIN_APPLE_APP_ID),
      rootCertificates: apple.LOPIN_APPLE_ROOT_CERTIFICATES,
      checksOnline: true,
    });
  }

  const google = readIfAnySet(googleSettingsSchema);
  if (google) {
    const {connectToGoogle, createGoogleVerifier} =
      await import('./googleVerifier');
    verifiers.google = createGoogleVerifier({
      ...connectToGoogle(google.LOPIN_GOOGLE_KEY_FILE),
      push: {
        audience: google.LOPIN_GOOGLE_PUSH_AUDIENCE,
        account: google.LOPIN_GOOGLE_PUSH_ACCOUNT,
      },
      clock: systemClock,
    });
  }
  return verifiers;
};
