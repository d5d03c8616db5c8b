import {z} from 'zod';
import {userSchema} from './account';
import {instantSchema} from './wire';

/** Also the product ids in both stores. */
export const productSchema = z.enum(['pro_month', 'pass_24h']);
export type Product = z.infer<typeof productSchema>;

export const storeSchema = z.enum(['apple', 'google']);
export type Store = z.infer<typeof storeSchema>;

/** The body of `POST /purchases/verify`. */
export const receiptSchema = z.object({
  store: storeSchema,
  product: productSchema,
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const purchaseSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  store: storeSchema,
  product: productSchema,
  status: z.enum(['pending', 'active', 'expired', 'refunded', 'failed']),
  startsAt: instantSchema,
  endsAt: instantSchema,
  providerRef: z.string(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** The answer of `POST /purchases/verify`. */
export const verificationSchema = z.object({
  purchase: purchaseSchema,
  user: userSchema,
});
export type Verification = z.infer<typeof verificationSchema>;
