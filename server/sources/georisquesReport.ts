import type {RiskItem} from '@lopin/domain/risk';
import {foldText} from '@lopin/domain/text';
import {z} from 'zod';
import {optionalLink, optionalText} from './contextFields';

export type Risk = Omit<RiskItem, 'plotRef'>;
export type RiskReport = {risks: Risk[]; url: string | null};

const CODES = new Map<string, Risk['code']>([
  ['inondation', 'flood'],
  ['remonteeNappe', 'groundwater'],
  ['risqueCotier', 'coastalFlood'],
  ['seisme', 'earthquake'],
  ['mouvementTerrain', 'groundMovement'],
  ['reculTraitCote', 'coastalErosion'],
  ['retraitGonflementArgile', 'clay'],
  ['avalanche', 'avalanche'],
  ['feuForet', 'wildfire'],
  ['eruptionVolcanique', 'volcano'],
  ['cyclone', 'storm'],
  ['radon', 'radon'],
  ['icpe', 'industry'],
  ['nucleaire', 'nuclear'],
  ['canalisationsMatieresDangereuses', 'pipeline'],
  ['pollutionSols', 'soilPollution'],
  ['ruptureBarrage', 'dam'],
  ['risqueMinier', 'mining'],
]);

/** The statuses that place a risk at the point. Any other leaves it in the municipality. */
const AT_POINT = /^risque (existant|concerne)( - (?<grade>.+))?/;
const LEVELS = new Map<string | undefined, Risk['level']>([
  ['faible', 'low'],
  ['modere', 'medium'],
  ['important', 'high'],
]);

const groupSchema = z.record(
  z.string(),
  z.object({
    /** In the municipality, whatever holds at the point. */
    present: z.boolean(),
    libelle: z.string(),
    libelleStatutAdresse: optionalText,
  }),
);

const risksOf = (kind: Risk['kind'], group: z.infer<typeof groupSchema>) =>
  Object.entries(group)
    .filter(([, {present}]) => present)
    .map(([key, {libelle, libelleStatutAdresse}]): Risk => {
      const atPoint = AT_POINT.exec(foldText(libelleStatutAdresse ?? ''));
      return {
        kind,
        code: CODES.get(key) ?? 'other',
        label: libelle,
        level: LEVELS.get(atPoint?.groups?.grade) ?? 'unknown',
        scope: atPoint ? 'plot' : 'municipality',
      };
    });

export const riskReportSchema = z
  .object({
    url: optionalLink,
    risquesNaturels: groupSchema,
    risquesTechnologiques: groupSchema,
  })
  .transform((report): RiskReport => ({
    url: report.url,
    risks: [
      ...risksOf('natural', report.risquesNaturels),
      ...risksOf('technological', report.risquesTechnologiques),
    ],
  }));

/** All of France has a seismic grade, so with none the report did not place the point. */
export const risksAtPoint = ({risks}: RiskReport) =>
  risks.filter(({scope}) => scope === 'plot');
