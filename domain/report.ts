import {z} from 'zod';
import {languageSchema} from './language';

/** The body of `POST /reports/{ref}`, which may be left out. */
export const reportRequestSchema = z
  .object({language: languageSchema.optional()})
  .nullish();

export const reportFileName = (cadastralRef: string) =>
  `Lopin-${cadastralRef}.pdf`;
