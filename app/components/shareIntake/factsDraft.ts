import {
  listingFactsSchema,
  type ListingFacts,
  type ListingRequest,
} from '@lopin/domain/listing';
import {readWrittenDay} from '@lopin/domain/listingDate';
import {readTypedNumber, type TypedNumber} from '@lopin/domain/typedNumber';

export const UNITS = {
  livingAreaM2: 'm²',
  landAreaM2: 'm²',
  consumptionKwhM2Year: 'kWh/m²',
  yearlyCostMinEur: '€',
  yearlyCostMaxEur: '€',
} as const;
export type FigureName = keyof typeof UNITS;
const FIGURES = Object.keys(UNITS) as FigureName[];

export type FieldName = FigureName | 'certificateDate' | 'town' | 'description';

/** The form as typed. */
export type FactsDraft = Record<FieldName, string> &
  Pick<
    ListingFacts,
    'communeCode' | 'propertyType' | 'energyClass' | 'ghgClass'
  > & {mode: 'paste' | 'type'};

type Fault =
  NonNullable<TypedNumber['fault']> | 'outOfRange' | 'notADate' | 'reversed';
export type Faults = Partial<Record<FieldName, Fault>>;

/** The form filled with what the server read. */
export const draftOf = (
  facts: ListingFacts,
  previous?: FactsDraft,
): FactsDraft => ({
  ...(Object.fromEntries(
    FIGURES.map(name => [name, String(facts[name] ?? '')]),
  ) as Record<FigureName, string>),
  // Once figures have been read from a text, what is left is to check them.
  mode: facts.energyClass ? 'type' : (previous?.mode ?? 'paste'),
  description: previous?.description ?? '',
  town: facts.town ?? facts.postcode ?? '',
  communeCode: facts.communeCode,
  propertyType: facts.propertyType,
  energyClass: facts.energyClass,
  ghgClass: facts.ghgClass,
  certificateDate: facts.certificateDate?.split('-').reverse().join('/') ?? '',
});

const readFigures = (draft: FactsDraft) => {
  const {propertyType, energyClass, ghgClass} = draft;
  const isLand = propertyType === 'land';
  const needed = isLand ? 'landAreaM2' : 'livingAreaM2';
  const facts: ListingFacts = {propertyType};
  const faults: Faults = draft.town.trim() ? {} : {town: 'empty'};

  for (const name of isLand ? ([needed] as const) : FIGURES) {
    // Listings spell this unit in many ways, and it gets pasted with its figure.
    const typed = draft[name].replace(/kwh.*/i, UNITS.consumptionKwhM2Year);
    const {value, fault} = readTypedNumber(typed, UNITS[name]);
    facts[name] = value;
    if (!listingFactsSchema.shape[name].safeParse(value).success) {
      faults[name] = 'outOfRange';
    } else if (fault && (fault !== 'empty' || name === needed)) {
      faults[name] = fault;
    }
  }
  if (isLand) {
    return {facts, faults};
  }

  const certificateDate = readWrittenDay(draft.certificateDate);
  if (draft.certificateDate.trim() && !certificateDate) {
    faults.certificateDate = 'notADate';
  }
  // Some listings print one cost rather than a range.
  facts.yearlyCostMinEur ??= facts.yearlyCostMaxEur;
  facts.yearlyCostMaxEur ??= facts.yearlyCostMinEur;
  if ((facts.yearlyCostMaxEur ?? 0) < (facts.yearlyCostMinEur ?? 0)) {
    faults.yearlyCostMaxEur ??= 'reversed';
  }
  return {facts: {...facts, certificateDate, energyClass, ghgClass}, faults};
};

/** The request that a draft makes. `known` adds what the form has no field for. */
export const readDraft = (
  draft: FactsDraft,
  known: ListingFacts,
): {request: ListingRequest; faults: Faults} => {
  const town = draft.town.trim() || undefined;
  const {postcode, pin, address, hasPool, ...described} = known;
  const isSameTown = town === (known.town ?? postcode);
  const common = {
    ...(isSameTown && {postcode, pin, address}),
    town,
    communeCode: draft.communeCode,
    hasPool,
  };
  if (draft.mode === 'paste') {
    const text = draft.description.trim();
    return {
      request: {text, facts: {...described, ...common}},
      faults: text ? {} : {description: 'empty'},
    };
  }
  const {facts, faults} = readFigures(draft);
  return {request: {facts: {...facts, ...common}}, faults};
};
