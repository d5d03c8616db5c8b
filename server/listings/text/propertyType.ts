import {PROPERTY_TYPES, type PropertyType} from '@lopin/domain/listing';

export const HOUSE_WORDS =
  'maison|maisonnette|villa|pavillon|longere|fermette|corps de ferme|mas|bastide|chalet|demeure|manoir|meuliere|echoppe|house';
export const FLAT_WORDS =
  'appartement|appart|appt|studio|studette|duplex|triplex|loft|apartment';

const NAMED_TYPE = new RegExp(
  String.raw`\b(?:(?<house>${HOUSE_WORDS})|(?<flat>${FLAT_WORDS})|(?<land>terrain))\b`,
);
const FIGURE_OF_SPEECH = /\b(?:comme une|esprit|facon) maison\b/g;
const BARE_LAND =
  /\bterrain\b[^.\n]{0,50}\b(?:a batir|constructible|viabilise|agricole|de loisirs?)\b/;

export const firstPropertyType = (folded: string): PropertyType | undefined => {
  const groups = NAMED_TYPE.exec(folded)?.groups;
  return PROPERTY_TYPES.find(type => groups?.[type]);
};

/** "Sur un terrain de 600 m², maison de 120 m²" is a house; "terrain à bâtir pour votre maison" is not. */
export const readPropertyType = (
  folded: string,
  hasLivingArea: boolean,
): PropertyType | undefined => {
  const text = folded.replace(FIGURE_OF_SPEECH, '');
  const first = firstPropertyType(text);
  const isBuilt = hasLivingArea && !BARE_LAND.test(text);
  return first === 'land' && isBuilt
    ? firstPropertyType(text.replaceAll('terrain', ''))
    : first;
};
