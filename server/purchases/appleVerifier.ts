import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import {productSchema} from '@lopin/domain/products';
import {z} from 'zod';
import {
  APP_ID,
  badReceipt,
  forgedNotification,
  storeUnavailable,
  type Statement,
  type StoreVerifier,
} from './StoreVerifier';

type AppleOptions = {
  rootCertificates: Buffer[];
  /** The app's numeric Apple ID. */
  appAppleId: number;
  /** Asks Apple whether the signing certificates were revoked. */
  checksOnline: boolean;
};

const notificationSchema = z.object({signedPayload: z.string()});

// The library types every field as optional.
const transactionSchema = z.object({
  environment: z.string(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: productSchema,
  quantity: z.int().min(1).default(1),
  purchaseDate: z.int(),
  expiresDate: z.int().optional(),
  revocationDate: z.int().optional(),
  signedDate: z.int(),
  appAccountToken: z.string().optional(),
});

const toStatement = (
  payload: JWSTransactionDecodedPayload,
): Statement | null => {
  const {data} = transactionSchema.safeParse(payload);
  if (!data) {
    return null;
  }
  // Marked, so that test purchases can be told from sales in the accounts.
  const prefix = data.environment === Environment.SANDBOX ? 'sandbox:' : '';
  return {
    store: 'apple',
    providerRef: prefix + data.transactionId,
    chainRef: prefix + data.originalTransactionId,
    product: data.productId,
    quantity: data.quantity,
    state: data.revocationDate ? 'refunded' : 'paid',
    statedAt: data.signedDate,
    accountId: data.appAccountToken,
    period: data.expiresDate
      ? {startsAt: data.purchaseDate, endsAt: data.expiresDate}
      : undefined,
  };
};

/** Every notification carries its transaction as it now stands, so its type is not needed. */
const readNotification = async (
  verifier: SignedDataVerifier,
  body: unknown,
) => {
  const {signedPayload} = notificationSchema.parse(body);
  const {data} = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) {
    return null;
  }
  const statement = toStatement(
    await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo),
  );
  if (!statement || !data.signedRenewalInfo) {
    return statement;
  }
  const renewal = await verifier.verifyAndDecodeRenewalInfo(
    data.signedRenewalInfo,
  );
  return {...statement, graceEndsAt: renewal.gracePeriodExpiresDate ?? 0};
};

const isRetryable = (error: unknown) =>
  error instanceof VerificationException &&
  error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;

export const createAppleVerifier = (options: AppleOptions): StoreVerifier => {
  // App Review buys in the Sandbox, from the production server. The payload never
  // chooses: the library checks no signature for its other two environments.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    environment =>
      new SignedDataVerifier(
        options.rootCertificates,
        options.checksOnline,
        environment,
        APP_ID,
        options.appAppleId,
      ),
  );
  const inEitherEnvironment = <Result>(
    read: (verifier: SignedDataVerifier) => Promise<Result>,
    refusal: () => Error,
  ) =>
    Promise.any(verifiers.map(read)).catch(({errors}: AggregateError) => {
      throw errors.some(isRetryable) ? storeUnavailable() : refusal();
    });

  return {
    verify: async ({receipt}) => {
      const statement = toStatement(
        await inEitherEnvironment(
          verifier => verifier.verifyAndDecodeTransaction(receipt),
          badReceipt,
        ),
      );
      if (!statement) {
        throw badReceipt();
      }
      return statement;
    },
    readNotification: ({body}) =>
      inEitherEnvironment(
        verifier => readNotification(verifier, body),
        forgedNotification,
      ),
  };
};
