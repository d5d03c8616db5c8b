import {cityCodeOf} from '@lopin/domain/commune';
import type {Bounds, Outline} from '@lopin/domain/geo';
import {
  ZONE_TYPES,
  type DocumentType,
  type PlanningZone,
} from '@lopin/domain/planning';
import {z} from 'zod';
import {dayIn, optionalText} from './contextFields';
import {
  documentUrlOf,
  fileFieldsSchema,
  within,
  type Fields,
  type FindFeatures,
} from './planningWfs';
import {readOutline} from './readOutline';
import {SourceError} from './SourceError';

export type Zone = Omit<PlanningZone, 'plotRef' | 'share'> & {outline: Outline};

/** With no zone and `isRnu` false, a plan applies but is not published. */
export type Zoning = {isRnu: boolean; zones: Zone[]};

const DOCUMENT_TYPES = new Map<string | undefined, DocumentType>([
  ['PLU', 'PLU'],
  ['PLUI', 'PLUi'],
  ['POS', 'POS'],
  ['PSMV', 'PSMV'],
  ['CC', 'carte'],
]);

/** Alone, or within a name such as `200058014_PLUI_20251216_A`. */
const COMPACT_DAY = /(^|_)(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)(_|$)/;

const municipalitySchema = z.object({
  insee: z.string(),
  is_rnu: z.boolean().nullable(),
  is_deleted: z.boolean().nullable(),
});

const documentSchema = z.object({
  partition: optionalText,
  name: optionalText,
  du_type: optionalText,
});

const areaSchema = fileFieldsSchema.extend({
  partition: optionalText,
  libelle: optionalText,
  libelong: optionalText,
  idurba: optionalText,
  datappro: optionalText,
  datvalid: optionalText,
});
const zoneSchema = areaSchema.extend({typezone: optionalText});
const sectorSchema = areaSchema.extend({typesect: optionalText});

const describeArea = (
  area: z.infer<typeof zoneSchema | typeof sectorSchema>,
  documents: z.infer<typeof documentSchema>[],
) => {
  const document = documents.find(row => row.partition === area.partition);
  const typeName = document?.du_type ?? area.idurba?.split('_')[1];
  const isSector = 'typesect' in area;
  const sourceType = isSector ? area.typesect : area.typezone;
  return {
    zoneCode: area.libelle ?? sourceType,
    // `AU` is tried before `A`. A sector's type is a number, and matches none.
    zoneType:
      ZONE_TYPES.find(type => sourceType?.toUpperCase().startsWith(type)) ??
      null,
    sourceType,
    description: area.libelong,
    documentType: isSector
      ? 'carte'
      : (DOCUMENT_TYPES.get(typeName?.toUpperCase()) ?? null),
    documentDate:
      [document?.name ?? null, area.idurba, area.datappro, area.datvalid]
        .map(text => dayIn(text, COMPACT_DAY))
        .find(day => day !== null) ?? null,
    regulationUrl: documentUrlOf(area),
  };
};

export const readZoning = async (
  find: FindFeatures,
  communeCode: string,
  bounds: Bounds,
  signal?: AbortSignal,
): Promise<Zoning> => {
  const read = <Row>(name: string, fields: Fields<Row>, withGeometry = false) =>
    find(
      {layer: `wfs_du:${name}`, filter: within(bounds), fields, withGeometry},
      signal,
    );
  const [municipalities, documents, planZones, sectors] = await Promise.all([
    read('municipality', municipalitySchema),
    read('document', documentSchema),
    read('zone_urba', zoneSchema, true),
    read('secteur_cc', sectorSchema, true),
  ]);

  const isOurs = ({insee}: {insee: string}) =>
    cityCodeOf(insee) === cityCodeOf(communeCode);
  const existing = municipalities
    .map(({properties}) => properties)
    .filter(row => !row.is_deleted);
  // A neighbour's plan spills over the border, where it has no force. The plan
  // of a municipality since merged keeps its old code, and still applies.
  const foreign = new Set<string | null>(
    existing.filter(row => !isOurs(row)).map(({insee}) => `DU_${insee}`),
  );
  const areas = [...planZones, ...sectors].filter(
    ({properties}) => !foreign.has(properties.partition),
  );

  const documentRows = documents.map(({properties}) => properties);
  const zones = areas.flatMap(({geometry, properties}): Zone[] => {
    const outline = readOutline(geometry);
    const {zoneCode, ...rest} = describeArea(properties, documentRows);
    return outline && zoneCode ? [{zoneCode, ...rest, outline}] : [];
  });
  if (areas.length > 0 && zones.length === 0) {
    throw new SourceError('planning', 'no zone is readable');
  }
  return {isRnu: existing.some(row => isOurs(row) && row.is_rnu), zones};
};
