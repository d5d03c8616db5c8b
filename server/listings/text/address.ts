import {FLAT_WORDS, HOUSE_WORDS} from './propertyType';
import {CLAUSE_END, cuesOf, lastCue, NEARBY, scan, type Hit} from './scan';

const STREET_KINDS =
  'rue|avenue|ave|av|boulevard|bld|bd|chemin|impasse|imp|allees?|place(?! de (?:parking|stationnement))|pl|route|rte|quai|cours|square|passage|ruelle|sentier|sente|montee|traverse|faubourg|fg|promenade|esplanade|venelle';
/** Also everyday words, so they name a street only after a house number. */
const NUMBERED_KINDS = 'villa|cite|clos|voie|lotissement|hameau|grande rue';

const ADDRESS = new RegExp(
  String.raw`(?<![\w.,/'-])(?:(?<number>\d{1,4}(?: ?(?:bis|ter|quater|[a-d]))?),? (?:${STREET_KINDS}|${NUMBERED_KINDS})|${STREET_KINDS})\b\.?(?: (?:du \d{1,2} )?(?:(?!(?:a|au|dans|avec|en|proche|pour|ce|cette|tel)\b)[a-z][a-z'-]{0,30} ?){1,7})?`,
  'g',
);
const AGENCY_WORDS =
  'agences?|cabinet|etude|office|notaires?|siege|bureaux|locaux|immobilier|immo|sarl|sas|eurl|rcs|rsac|siret|siren|cpi|carte pro[a-z]{0,12}|garanti[a-z]?|mediat[a-z]{3,5}|contact[a-z]{0,2}|retrouvez|rendez-vous|nous (?:voir|rencontrer|trouver|rendre)|vous (?:accueill|recev)[a-z]{1,3}|conseill[a-z]{2,4}|mandataire|syndic|orpi|century|laforet|foncia|citya|hoquet|iad|safti';
const OWNERS = cuesOf({
  property: `${HOUSE_WORDS}|${FLAT_WORDS}|terrain|immeuble|propriete|bien(?: immobilier)?|[tf][1-9]|pieces|m2|vous (?:propose|presente)`,
  agency: AGENCY_WORDS,
  annex: 'parking|box|garage|ecole|college',
});
const SIGNATURE = new RegExp(
  String.raw`\b(?:rcs|siret|siren|cpi|sarl|sas|tel|telephone|horaires)\b|\b0\d(?:[ .]?\d\d){4}`,
);
const LOCATED =
  /\b(?:(?:situee?|sise?|se trouve)(?: au)?|adresse(?: du bien)?|localisation)[\s:]{1,3}$/;
/** A text this short is a headline or a typed address, with no room for a signature. */
export const HEADLINE_LENGTH = 160;

const sentenceBefore = ({before}: Hit) => before.split(CLAUSE_END).at(-1)!;

export const isAgencys = (before: string): boolean =>
  lastCue(before, OWNERS) === 'agency';

const isElsewhere = (hit: Hit) =>
  isAgencys(hit.before) ||
  NEARBY.test(sentenceBefore(hit)) ||
  (SIGNATURE.test(hit.after) &&
    lastCue(sentenceBefore(hit), OWNERS) !== 'property');

const isTheProperty = (hit: Hit, textLength: number) => {
  const owner = lastCue(sentenceBefore(hit), OWNERS);
  return owner
    ? owner === 'property'
    : LOCATED.test(hit.before) || textLength <= HEADLINE_LENGTH;
};

/** The property's address or street, leaving out the agency's and those of places nearby. */
export const readAddress = (folded: string) => {
  const mentions = scan(folded, ADDRESS, {reach: 80, until: null}).filter(
    hit => !isElsewhere(hit),
  );
  const numbered = mentions.filter(({groups}) => groups.number);
  const own = numbered.find(hit => isTheProperty(hit, folded.length));
  const street = mentions.find(
    ({groups, before}) => !groups.number && LOCATED.test(before),
  );
  return {
    address: (own ?? street)?.found,
    looseAddress: own ? undefined : numbered[0]?.found,
  };
};
