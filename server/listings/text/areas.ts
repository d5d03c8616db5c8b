import {toNumber} from '../clues';
import {FLAT_WORDS, HOUSE_WORDS} from './propertyType';
import {cuesOf, lastCue, NUMBER, scan, type Hit} from './scan';

const AREA = new RegExp(
  String.raw`(?<figure>${NUMBER}) ?(?:m ?2|metres? carres?|(?<unit>hectares?|ha|ares))\b`,
  'g',
);
/** "116 m² 20" is as often two figures, so only "116m²20" has decimals after its unit. */
const TRAILING_DECIMALS = /(?<=\d) ?m2(\d\d)\b/g;
/** As a deed writes it: "1 ha 06 a 12 ca". */
const DEED_AREA =
  /\b(?:(?<ha>\d{1,3}) ?ha ?)?(?<a>\d{1,2}) ?a(?:res?)? ?(?<ca>\d{1,2}) ?(?:ca|centiares?)\b/;

const LAND_WORDS = 'terrains?|parcelles?|parc|contenance|foncier';
const PART_WORDS =
  'sejour|salon|salles?|cuisine|chambres?|suite|bureau|(?:piece|espace) (?:de vie|a vivre|principale)|reception|entree|terrasses?|balcons?|loggia|jardin|jardinet|cour|patio|exterieur|garages?|box|cave|cellier|sous-sol|combles|grenier|veranda|dependances?|grange|atelier|annexe|mezzanine|piscine|extension|emprise';
const CUES = cuesOf({
  // "4 chambres 120 m²" is a headline, where "4 chambres de 12 m²" is not.
  headline: String.raw`\d chambres?(?![ ,]{0,2}(?:d[e'o]|\())`,
  part: `${PART_WORDS}|(?:copropriete|residence) de(?= $)`,
  land: `${LAND_WORDS}|(?:ensemble|le tout|edifiee?|batie?|implantee?) sur`,
  living: 'habitables?|carrez|boutin',
  home: `${HOUSE_WORDS}|${FLAT_WORDS}|[tf][1-9]|\\d ?pieces?|propriete|logement|ce bien|plain-pied`,
});
const NAMED_AFTER = new RegExp(
  String.raw`^ ?(?:environ |env\.? )?\(?(?:(?<living>hab|(?:loi )?carrez|de surface habitable)|de (?<land>${LAND_WORDS})|(?<part>de (?:${PART_WORDS})|au sol|utiles))(?![a-z]{0,9} ?:)`,
  'g',
);
const AREA_END = /[.!?;]\s|m2/;

const kindOf = ({before, after, groups}: Hit) => {
  const kind = groups.unit
    ? 'land'
    : (lastCue(after, NAMED_AFTER) ?? lastCue(before, CUES));
  return kind === 'headline' ? 'home' : kind;
};

const squareMetres = ({groups: {figure, unit}}: Hit) => {
  const scale = unit === 'ares' ? 100 : 10_000;
  const value = toNumber(figure) ?? 0;
  return unit ? Math.round(value * scale) : value;
};

const deedArea = (folded: string) => {
  const {ha = 0, a, ca} = DEED_AREA.exec(folded)?.groups ?? {};
  return a ? Number(ha) * 10_000 + Number(a) * 100 + Number(ca) : undefined;
};

/** The home's area and the land's, among those of every room and terrace. */
export const readAreas = (folded: string) => {
  const text = folded.replace(TRAILING_DECIMALS, ',$1 m2');
  const areas = scan(text, AREA, {reach: 70, until: AREA_END}).map(hit => ({
    kind: kindOf(hit),
    m2: squareMetres(hit),
  }));
  const first = (kind: string | undefined) =>
    areas.find(area => area.kind === kind)?.m2;
  // An area with no label is the home's only when it comes before all others.
  const unlabelled = areas[0]?.kind ? undefined : areas[0]?.m2;
  return {
    livingAreaM2: first('living') ?? unlabelled ?? first('home'),
    landAreaM2: deedArea(folded) ?? first('land'),
  };
};
