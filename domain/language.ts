import {z} from 'zod';

export const languageSchema = z.enum(['fr', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** French for any French locale tag, English for the rest. */
export const languageOf = (localeTag: string): Language =>
  localeTag.toLowerCase().startsWith('fr') ? 'fr' : 'en';
