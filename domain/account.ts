import {z} from 'zod';
import {languageSchema} from './language';
import {instantSchema} from './wire';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;
/** A session that is not used for this long ends. */
export const SESSION_IDLE_DAYS = 180;
/** Article L123-22 of the French commercial code. */
export const PURCHASE_RETENTION_YEARS = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const codeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Expected ${CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({
  email: emailSchema,
  /** Of the mail. Without it, `Accept-Language` decides. */
  language: languageSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const consentSchema = z.object({
  analytics: z.boolean(),
  decidedAt: instantSchema,
});
export type Consent = z.infer<typeof consentSchema>;

export const userSchema = z.object({
  id: z.uuid(),
  /** The email address. */
  authSubject: z.string(),
  createdAt: instantSchema,
  /** `pro` while a subscription runs. A pass holder stays `free`. */
  plan: z.enum(['free', 'pro']),
  proUntil: instantSchema.nullable(),
  passUntil: instantSchema.nullable(),
  consent: consentSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const newSessionSchema = tokensSchema.extend({user: userSchema});
export type NewSession = z.infer<typeof newSessionSchema>;
