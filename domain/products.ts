import {z} from 'zod';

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
