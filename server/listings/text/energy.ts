import {toNumber} from '../clues';
import {
  cuesOf,
  lastClause,
  lastCue,
  NUMBER,
  scan,
  unanimous,
  type Hit,
} from './scan';

const ENERGY_LABEL =
  "dpe|(?:classe|etiquette|note) (?:d')?energie|(?:classe|classement|etiquette|bilan|performance|consommation|diagnostic) energetique|(?<![a-z] )energie(?= ?:)";
const GHG_LABEL =
  'ges|(?:classe|etiquette) climat|(?:climat|emissions?)(?= ?:)|effet de serre';

/** The printed scale: "A B C D E F G", with or without each step's bounds. */
const LEGEND = new RegExp(
  String.raw`(?:[<≤] ?=? ?\d{1,3}\s)?\b${[...'abcdefg'].join(String.raw`\b(?:[^a-z]| a (?=\d)){1,24}\b`)}\b`,
  'g',
);
/** "DPE/GES : D/B" and "DPE D/B". */
const BOTH_CLASSES = /\bdpe(?: ?\/ ?ges)?[ :]{1,3}([a-g]) ?\/ ?([a-g])\b(?!')/g;
/** "Classé F (376 kWh…": the unit tells which ladder it is. */
const CLASS_BEFORE_KWH = /(?:\bclassee?|(?<=\d ?):)(?= [a-g] \(?\d{1,4} ?kwh)/g;
const FIGURE_WITH_UNIT = String.raw`\d{1,4}(?:[.,]\d{1,2})?(?: ?k[a-z\d /.]{1,16}an)?`;
/** "A venir", "a été" and "d'un" are words, not classes. */
const LETTER = String.raw`(?<letter>[b-g]|a(?! (?:\d|(?:[a-z]{1,12}(?:er|ir|re)|ete|jour|une?|l[ae]?|ce|bien|deja|obtenu|disposition)\b)))(?![a-z'\d]|\.[a-z])`;
const LINKING_WORDS = String.raw`(?:(?:est|en|de|classee?|note|lettre|categorie|excessive)[\s:]{1,3}){0,3}`;
/** With no unit, a figure must not begin a date, a range, an area or a sum. */
const BARE_FIGURE = String.raw`(?<figure>\d{1,3})(?![\d/]|[.,-]\d| a \d| \d{3}\b| ?(?:[k€%]|m2|euro|piece|chambre|lots?\b)|(?:er)? [a-z.]{3,10} 20\d\d)`;

/** "DPE : D (206)", "DPE 206 kWh/m²/an (D)", "classé D au DPE" and "Valeur DPE : 206". */
const wordingsOf = (label: string) =>
  [
    String.raw`\b(?:${label})\b\)?[\s:=-]{0,4}${LINKING_WORDS}(?:${FIGURE_WITH_UNIT}[\s/-]{0,3})?[("']? ?${LETTER}(?:[ (:/]{1,3}(?:indice )?${BARE_FIGURE})?`,
    String.raw`\b(?:classee?|notee?) ${LETTER} (?:au|en) (?:${label})\b`,
    String.raw`\b(?:${label}) ?: ?${BARE_FIGURE}`,
  ].map(pattern => new RegExp(pattern, 'g'));
const ENERGY_RATING = wordingsOf(ENERGY_LABEL);
const GHG_RATING = wordingsOf(GHG_LABEL);

const CONSUMPTION = new RegExp(`(?<figure>${NUMBER})\\s?kwh?`, 'g');
const EMISSIONS = new RegExp(
  `(?<figure>${NUMBER})\\s?kg ?(?:de |eq?\\.? ?)?(?:c[o0]2|/ ?m2)`,
  'g',
);
const ENERGY_KINDS = cuesOf({primary: 'primaire', final: 'finale?'});
/** Final energy, a whole home's yearly total, or a stove's power. */
const OTHER_ENERGY =
  /^ ?(?:ef|\/ ?an(?! ?\/ ?m2)|par an|c\b)|^\S{0,9} \(?(?:d'|en )?(?:energie )?finale(?! ?:)/;
const SCALE_STEP = /(?:[<>≤≥]|\d (?:a|-)|(?:moins|plus) de) ?$/;

const readRating = (text: string, wordings: RegExp[]) => {
  const found = wordings.flatMap(wording => [...text.matchAll(wording)]);
  const agreed = (name: string) =>
    unanimous(found.flatMap(({groups}) => groups?.[name] ?? []));
  return {letter: agreed('letter')?.toUpperCase(), figure: agreed('figure')};
};

const isPrimaryPerM2 = ({before, after}: Hit) =>
  (/^(?: ?ep|.{0,8}m2)/.test(after) || /dpe|conso|energ/.test(before)) &&
  lastCue(before, ENERGY_KINDS) !== 'final' &&
  !OTHER_ENERGY.test(after);

const figuresOf = (text: string, pattern: RegExp) =>
  scan(text, pattern, {reach: 50, until: /[.!?]\s|kwh/}).filter(
    ({before}) => !SCALE_STEP.test(lastClause(before)),
  );

/** Both classes, and the figure behind each. */
export const readEnergy = (folded: string) => {
  const text = folded
    .replace(LEGEND, '|')
    .replace(BOTH_CLASSES, 'dpe $1, ges $2')
    .replace(CLASS_BEFORE_KWH, ' dpe');
  const energy = readRating(text, ENERGY_RATING);
  const ghg = readRating(text, GHG_RATING);
  const consumption = figuresOf(text, CONSUMPTION).find(isPrimaryPerM2);
  const [emissions] = figuresOf(text, EMISSIONS);
  return {
    energyClass: energy.letter,
    ghgClass: ghg.letter,
    consumptionKwhM2Year: toNumber(consumption?.groups.figure ?? energy.figure),
    emissionsKgCo2M2Year: toNumber(emissions?.groups.figure ?? ghg.figure),
  };
};
