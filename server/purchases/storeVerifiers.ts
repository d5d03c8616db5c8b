import {existsSync, readFileSync} from 'node:fs';
import type {Store} from '@lopin/domain/products';
import {z} from 'zod';
import {systemClock} from '../runtime';
import {readEnvironment} from '../settings';
import type {StoreVerifier} from './StoreVerifier';

/** A store that is left out refuses its receipts. */
export type StoreVerifiers = Partial<Record<Store, StoreVerifier>>;

const fileSchema = z
  .string()
  .trim()
  .refine(existsSync, 'names a file that does not exist')
  .transform(path => readFileSync(path));

const appleSettingsSchema = z.object({
  LOPIN_APPLE_APP_ID: z.string().regex(/^\d+$/, 'must be a number'),
  LOPIN_APPLE_ROOT_CERTIFICATES: z
    .string()
    .transform(paths => paths.split(','))
    .pipe(z.array(fileSchema)),
});

const googleSettingsSchema = z.object({
  LOPIN_GOOGLE_KEY_FILE: fileSchema,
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
      ...connectToGoogle(JSON.parse(google.LOPIN_GOOGLE_KEY_FILE.toString())),
      push: {
        audience: google.LOPIN_GOOGLE_PUSH_AUDIENCE,
        account: google.LOPIN_GOOGLE_PUSH_ACCOUNT,
      },
      clock: systemClock,
    });
  }
  return verifiers;
};
