import {STREET_KINDS} from '../../places/streets';
import {FLAT_WORDS, HOUSE_WORDS} from './propertyType';
import {
  cuesOf,
  lastClause,
  lastCue,
  NEARBY,
  NEARBY_WORDS,
  scan,
  sinceLastCue,
  type Hit,
} from './scan';

/** Also everyday words, so they name a street only after a house number. */
const NUMBERED_KINDS = 'villa|cite|clos|voie|lotissement|hameau|grande rue';

const ADDRESS = new RegExp(
  String.raw`(?<![\w.,/'-])(?:(?<number>\d{1,4}(?: ?(?:bis|ter|quater|[a-d]))?),? (?:${STREET_KINDS}|${NUMBERED_KINDS})|${STREET_KINDS})\b\.?(?: (?:du \d{1,2} )?(?:(?!(?:a|au|dans|avec|en|proche|pour|ce|cette|tel)\b)[a-z][a-z'-]{0,30} ?){1,7})?`,
  'g',
);
const AGENCY_WORDS =
  'agences?|cabinet|etude|office|notaires?|siege|bureaux|locaux|immobilier|immo|sarl|sas|eurl|rcs|rsac|siret|siren|cpi|carte pro[a-z]{0,12}|garanti[a-z]?|mediat[a-z]{3,5}|contact[a-z]{0,2}|(?:pour visiter [a-z]{2,5}|(?:estim|vend)[a-z]{2} votre) [a-z]{1,12}|retrouvez|rendez-vous|nous (?:voir|rencontrer|trouver|rendre)|vous (?:accueill|recev)[a-z]{1,3}|conseill[a-z]{2,4}|mandataire|syndic|orpi|century|laforet|foncia|citya|hoquet|iad|safti';
const OWNERS = cuesOf({
  property: `${HOUSE_WORDS}|${FLAT_WORDS}|terrain|immeuble|propriete|bien(?: immobilier)?|[tf][1-9]|pieces|m2|a (?:vendre|louer)|vous (?:propos|present)[a-z]{1,3}`,
  agency: AGENCY_WORDS,
  annex: 'parking|stationnement|emplacement|box|garage|ecole|college',
});
const SIGNATURE = new RegExp(
  String.raw`\b(?:rcs|siret|siren|cpi|sarl|sas|tel|telephone|horaires)\b|\b0\d(?:[ .]?\d\d){4}`,
);
const SIGNATURE_LENGTH = 80;
const LOCATED =
  /\b(?:(?:situee?|sise?|se trouve)(?: au)?|adresse(?: du bien)?(?: est)?|localisation)[\s:]{1,3}$/;
const NEW_SUBJECT = new RegExp(
  String.raw`&|\bl'(?!adresse)|(?<![\w-])(?:le(?! \d{1,2}e)|la|les|(?<!etage )du|des|une?|par|chez|[nv]otre|${NEARBY_WORDS})\b`,
);
const MAX_LINKING_WORDS = 7;
const SECOND_PROPERTY = /\b(?:possib[a-z]{2,5}|en sus|egalement|autre)\b/;
/** A text this short is a headline or a typed address, with no room for a signature. */
export const HEADLINE_LENGTH = 160;

/** In a headline, a dash or a new line joins as a comma does. */
const HEADLINE_BREAK = /(?<=[\w)])(?:\n| [|•-] )$/;

export const isAgencys = (before: string): boolean =>
  lastCue(before, OWNERS) === 'agency';

const isElsewhere = (hit: Hit) =>
  isAgencys(hit.before) ||
  NEARBY.test(lastClause(hit.before)) ||
  (SIGNATURE.test(hit.after.slice(0, SIGNATURE_LENGTH).split(/m2|€/)[0]!) &&
    lastCue(lastClause(hit.before), OWNERS) !== 'property');

/** Between commas: a figure, a town, or "idéalement situé au". */
const isAside = (words: string) =>
  /\d|^\W*(?:[a-z'-]+|(?:[a-z]+ment )?(?:situee?|sise?)\b.*)?\W*$/.test(words);

/** Something else has come in, to which the address may belong. */
const changesSubject = (link: string) =>
  NEW_SUBJECT.test(link) || !link.split(',').slice(1).every(isAside);

/** "Studio calme, 8 rue Haute", but not "studio, supermarché 8 rue Haute". */
const isApposition = (link: string) =>
  /(?:^|[,:(]|\b[ad]u) ?$/.test(link) &&
  (link.match(/\b[a-z][a-z-]*/g) ?? []).length <= MAX_LINKING_WORDS;

/** It opens a sheet, so the address must follow the property's name directly, or be announced. */
const isTheProperty = ({before}: Hit, textLength: number) => {
  const opening =
    before.length <= HEADLINE_LENGTH
      ? before.replace(HEADLINE_BREAK, ', ')
      : before;
  const clause = lastClause(opening);
  const link = sinceLastCue(clause, OWNERS);
  if (changesSubject(link) || SECOND_PROPERTY.test(clause)) {
    return false;
  }
  const owner = lastCue(clause, OWNERS);
  if (owner) {
    return owner === 'property' && (LOCATED.test(before) || isApposition(link));
  }
  // "8 rue Haute" and "Paris 18e, 8 rue Haute".
  const standsAlone =
    textLength <= HEADLINE_LENGTH &&
    (!clause || clause === opening) &&
    isApposition(clause) &&
    isAside(clause);
  return LOCATED.test(before) || before === 'au ' || standsAlone;
};

/** The property's address or street, leaving out the agency's and those of places nearby. */
export const readAddress = (folded: string) => {
  const mentions = scan(folded, ADDRESS, {reach: 200, until: null}).filter(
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
