import {
  androidpublisher,
  auth,
  type androidpublisher_v3 as play,
} from '@googleapis/androidpublisher';
import {OAuth2Client} from 'google-auth-library';
import {z} from 'zod';
import type {Clock} from '../runtime';
import {createPlayReaders} from './playPurchases';
import {
  APP_ID,
  badReceipt,
  FINAL,
  forgedNotification,
  type Statement,
  type StoreVerifier,
} from './StoreVerifier';

type GoogleOptions = {
  publisher: play.Androidpublisher;
  identity: OAuth2Client;
  /** What the Pub/Sub push subscription puts in its tokens. */
  push: {audience: string; account: string};
  clock: Clock;
};

const TIMEOUT_MS = 15_000;
const VOIDED_SUBSCRIPTION = 1;
const PARTIAL_REFUND = 2;

const pushSchema = z.object({message: z.object({data: z.string()})});
const changeSchema = z.object({purchaseToken: z.string()});
const voidedSchema = changeSchema.extend({
  orderId: z.string(),
  productType: z.int(),
  refundType: z.int().optional(),
});
const notificationSchema = z.object({
  packageName: z.literal(APP_ID),
  subscriptionNotification: changeSchema.optional(),
  oneTimeProductNotification: changeSchema.optional(),
  voidedPurchaseNotification: voidedSchema.optional(),
});

/** Null for a message that cannot be read: Pub/Sub would send a refused one again for days. */
const unwrap = (body: unknown) => {
  try {
    const json = Buffer.from(pushSchema.parse(body).message.data, 'base64');
    return notificationSchema.parse(JSON.parse(json.toString()));
  } catch {
    return null;
  }
};

const toRefund = (voided: z.infer<typeof voidedSchema>): Statement => ({
  store: 'google',
  ...(voided.productType === VOIDED_SUBSCRIPTION
    ? {product: 'pro_month', providerRef: voided.orderId}
    : {product: 'pass_24h', providerRef: voided.purchaseToken}),
  chainRef: voided.purchaseToken,
  quantity: 1,
  state: 'refunded',
  // The API can go on showing a refunded order as active.
  statedAt: FINAL,
});

/** Google's clients, signed in with a service account's JSON key. */
export const connectToGoogle = (credentials: object) => ({
  publisher: androidpublisher({
    version: 'v3',
    timeout: TIMEOUT_MS,
    auth: new auth.GoogleAuth({
      credentials,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
    }),
  }),
  identity: new OAuth2Client({transporterOptions: {timeout: TIMEOUT_MS}}),
});

export const createGoogleVerifier = ({
  publisher,
  identity,
  push,
  clock,
}: GoogleOptions): StoreVerifier => {
  const read = createPlayReaders(publisher, clock);

  // Google signs such a token for any of its accounts, so the sender is checked too.
  const isFromPubSub = async (idToken = '') => {
    const sender = await identity
      .verifyIdToken({idToken, audience: push.audience})
      .then(
        ticket => ticket.getPayload(),
        () => undefined,
      );
    return sender?.email === push.account && sender.email_verified;
  };

  return {
    verify: async ({product, receipt}) => {
      const statement = await read[product](receipt);
      if (!statement) {
        throw badReceipt();
      }
      return statement;
    },

    readNotification: async ({body, bearer}) => {
      if (!(await isFromPubSub(bearer))) {
        throw forgedNotification();
      }
      const notification = unwrap(body);
      const voided = notification?.voidedPurchaseNotification;
      if (voided && voided.refundType !== PARTIAL_REFUND) {
        return toRefund(voided);
      }
      if (notification?.subscriptionNotification) {
        return read.pro_month(
          notification.subscriptionNotification.purchaseToken,
        );
      }
      const pass = voided ?? notification?.oneTimeProductNotification;
      return pass ? read.pass_24h(pass.purchaseToken) : null;
    },
  };
};
