import type {Outline} from '@lopin/domain/geo';
import type {PlanningRule, PlanningRuleKind} from '@lopin/domain/planning';
import {z} from 'zod';
import {optionalLink, optionalText, uniqueBy} from './contextFields';
import {insetOutline} from './planningInset';
import {
  documentUrlOf,
  fileFieldsSchema,
  touching,
  type Fields,
  type FindFeatures,
} from './planningWfs';

/** Plans follow plot lines, so an area on the plot next door shares an edge with this one. */
const EDGE_MARGIN_M = 0.5;
const ANNEXES = 'https://data.geopf.fr/annexes/gpu/documents';

const wordedSchema = fileFieldsSchema.extend({libelle: optionalText});
const prescriptionSchema = wordedSchema.extend({
  typepsc: optionalText,
  stypepsc: optionalText,
});
const noticeSchema = wordedSchema.extend({
  typeinf: optionalText,
  stypeinf: optionalText,
});
const easementSchema = z.object({
  gpu_doc_id: optionalText,
  partition: optionalText,
  suptype: z.string().toLowerCase(),
  nomsuplitt: optionalText,
  typeass: optionalText,
  fichier: optionalText,
  urlreg: optionalLink,
});

const wordedRule = (
  row: z.infer<typeof wordedSchema>,
  code: string | null,
  subCode: string | null,
) => ({
  // 99 is the national code for "other".
  code: code?.padStart(2, '0') ?? '99',
  subCode: subCode?.padStart(2, '0') ?? null,
  label: row.libelle,
  documentUrl: documentUrlOf(row),
});

const easementRule = (row: z.infer<typeof easementSchema>) => {
  const {partition, gpu_doc_id, fichier, urlreg} = row;
  return {
    code: row.suptype,
    subCode: null,
    label: [row.nomsuplitt, row.typeass].filter(Boolean).join(' · ') || null,
    documentUrl:
      partition && gpu_doc_id && fichier
        ? `${ANNEXES}/${[partition, gpu_doc_id, fichier].map(encodeURIComponent).join('/')}`
        : documentUrlOf({gpu_doc_id, nomfic: null, urlfic: urlreg}),
  };
};

/** The rules of one kind that touch a plot, each listed once. */
export const readRules = (
  find: FindFeatures,
  kind: PlanningRuleKind,
  outline: Outline,
  signal?: AbortSignal,
): Promise<PlanningRule[]> => {
  const gather = async <Row>(
    prefix: string,
    [surfaces, lines, points]: [string, string, string],
    fields: Fields<Row>,
    toRule: (row: Row) => Omit<PlanningRule, 'kind'>,
  ) => {
    const read = (suffix: string, shape: Outline) =>
      find({layer: prefix + suffix, filter: touching(shape), fields}, signal);
    const layers = await Promise.all([
      read(surfaces, insetOutline(outline, EDGE_MARGIN_M) ?? outline),
      // A protected shopfront or wall lies on the edge itself.
      read(lines, outline),
      read(points, outline),
    ]);
    const rules = layers
      .flat()
      .map(({properties}) => ({kind, ...toRule(properties)}));
    return uniqueBy(rules, ({code, subCode, label}) =>
      [code, subCode, label].join('|'),
    ).sort((a, b) => a.code.localeCompare(b.code));
  };

  switch (kind) {
    case 'prescription':
      return gather(
        'wfs_du:prescription_',
        ['surf', 'lin', 'pct'],
        prescriptionSchema,
        row => wordedRule(row, row.typepsc, row.stypepsc),
      );
    case 'notice':
      return gather('wfs_du:info_', ['surf', 'lin', 'pct'], noticeSchema, row =>
        wordedRule(row, row.typeinf, row.stypeinf),
      );
    case 'easement':
      return gather(
        'wfs_sup:assiette_sup_',
        ['s', 'l', 'p'],
        easementSchema,
        easementRule,
      );
  }
};
