import {z} from 'zod';
import {communeCodeSchema} from './commune';
import {ratingSchema} from './energy';
import {pointSchema} from './geo';
import {MAX_QUERY_LENGTH} from './limits';
import {plotSchema} from './plot';
import {daySchema} from './wire';

export const MAX_CANDIDATES = 5;
const MAX_LINK_LENGTH = 4096;

export const PROPERTY_TYPES = ['house', 'flat', 'land'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

/** Year, department, a letter, a serial and a check letter: 2575E0735390H. */
export const CERTIFICATE_NUMBER = '[0-9]{3}[0-9AB][A-Z][0-9]{7}[A-Z]';

const words = z.string().trim().min(1).max(MAX_QUERY_LENGTH);
const yearlyCost = z.number().min(50).max(100_000);

/** What a listing says of its property. The bounds also weed out misread figures. */
export const listingFactsSchema = z
  .object({
    communeCode: communeCodeSchema,
    town: words,
    postcode: z
      .string()
      .trim()
      .regex(/^\d{5}$/, 'Expected five digits'),
    /** The street, after its house number when that is known. */
    address: words,
    /** `radiusM` is 0 for an exact point, and null when the listing does not say. */
    pin: pointSchema.extend({
      radiusM: z.number().min(0).max(50_000).nullable(),
    }),
    certificateId: z
      .string()
      .trim()
      .toUpperCase()
      .regex(
        new RegExp(`^${CERTIFICATE_NUMBER}$`),
        'Expected a certificate number',
      ),
    propertyType: z.enum(PROPERTY_TYPES),
    livingAreaM2: z.number().min(5).max(5000),
    landAreaM2: z.number().min(10).max(50_000_000),
    hasPool: z.boolean(),
    energyClass: ratingSchema,
    ghgClass: ratingSchema,
    certificateDate: daySchema,
    consumptionKwhM2Year: z.number().min(1).max(1500),
    emissionsKgCo2M2Year: z.number().min(1).max(400),
    yearlyCostMinEur: yearlyCost,
    yearlyCostMaxEur: yearlyCost,
  })
  .partial();
export type ListingFacts = z.infer<typeof listingFactsSchema>;

/** The body of `POST /share/resolve`. */
export const listingRequestSchema = z
  .object({
    url: z.string().max(MAX_LINK_LENGTH),
    text: z.string(),
    html: z.string(),
    facts: listingFactsSchema,
  })
  .partial()
  .refine(
    request => Object.keys(request).length > 0,
    'Expected at least one of url, text, html and facts',
  );
export type ListingRequest = z.infer<typeof listingRequestSchema>;

/** Why a plot is offered. Values are the public record's, not the listing's. */
const reasonSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.enum(['reference', 'address', 'street', 'pool'])}),
  z.object({kind: z.literal('certificateId'), id: z.string()}),
  z.object({kind: z.literal('certificateDate'), date: daySchema}),
  z.object({
    kind: z.literal('ratings'),
    energyClass: ratingSchema,
    ghgClass: ratingSchema,
  }),
  z.object({
    kind: z.enum([
      'livingArea',
      'landArea',
      'consumption',
      'emissions',
      'yearlyCost',
      'distance',
    ]),
    value: z.number(),
  }),
]);
export type Reason = z.infer<typeof reasonSchema>;

const candidateSchema = z.object({
  cadastralRef: z.string(),
  address: z.string().nullable(),
  reasons: z.array(reasonSchema),
  /** Where the record departs from the listing. */
  differences: z.array(reasonSchema),
  plot: plotSchema,
});
export type Candidate = z.infer<typeof candidateSchema>;

export const listingAnswerSchema = z.object({
  outcome: z.enum(['match', 'candidates', 'needsFacts', 'none']),
  /** Best first. After a match come the plots next to it, if they are in doubt. */
  candidates: z.array(candidateSchema),
  /** All that was read, to be completed and sent back. */
  facts: listingFactsSchema,
  /** With `needsFacts`: what would let the search go on. */
  missing: z.enum(['town', 'arrondissement', 'area', 'figures']).optional(),
  /** With `none`: the home's address is known, but not its plot. */
  unplacedAddress: z.string().optional(),
  /** Set when there was a link and no page came of it. */
  unreadPage: z.enum(['refused', 'unsupported']).optional(),
});
export type ListingAnswer = z.infer<typeof listingAnswerSchema>;
