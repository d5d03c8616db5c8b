import {CERTIFICATE_NUMBER} from '@lopin/domain/listing';
import {findRefsInText} from '@lopin/domain/refsInText';
import {foldText} from '@lopin/domain/text';
import {keepValid, type Clues} from '../clues';
import {LINK} from '../readLink';
import {readAddress} from './address';
import {readAreas} from './areas';
import {readCertificateDate} from './certificateDate';
import {readEnergy} from './energy';
import {readPropertyType} from './propertyType';
import {CLAUSE_END, scan, unanimous} from './scan';
import {readTownMentions} from './towns';
import {readYearlyCost} from './yearlyCost';

/** Ten times the longest description. */
export const MAX_TEXT_LENGTH = 60_000;

const CERTIFICATE_NUMBERS = new RegExp(`\\b${CERTIFICATE_NUMBER}\\b`, 'gi');
const SPACED_NUMBER = /\b(\d{3}[\dab]) ?([a-z]) ?(\d{7}) ?([a-z])\b/g;
/** A plot that the property overlooks, touches or is reached through. */
const OTHER_PLOT =
  /\b(?:servitude|droit de passage|acc[eè]s par|vue[^.,;\n]{0,15} sur|voisine? d|mitoyen(?:ne)? (?:d|à|avec)|contigu|attenante? [aà]|jouxt|face [aàd]|c[oô]t[eé] d)[^.,;\n]{0,80}|\bparcelles? [^.,;\n]{0,25} (?:voisine|mitoyenne|attenante|contigu)/gi;
const OTHER_PROPERTIES =
  /(?:\n|\. )(?:nos |les |des |autres )?(?:(?:annonces|biens|maisons|appartements|offres) similaires|autres (?:annonces|biens)|vous aimerez|[aà] (?:d[eé]couvrir|voir) (?:aussi|[eé]galement)|vendus r[eé]cemment|derni[eè]res ventes|ces (?:annonces|biens) (?:peuvent|pourraient))/i;
const NOT_OUR_POOL = {
  before:
    /\b(?:possib[a-z]+|sans|pas de|pour|projet|proches?|proximite|min|minutes|ecoles?|commerces|creer|construire|installer|accueillir)\b/,
  after:
    /^ ?(?:municipale|publique|possible|envisageable|hors.sol|a \d|: ?non)/,
};

/** One kind of space, apostrophe and dash; "m²" becomes "m2". */
const tidy = (raw: string) =>
  raw
    .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '))
    .slice(0, MAX_TEXT_LENGTH)
    .normalize('NFKC')
    .replace(LINK, '')
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/[’‘`]/g, "'")
    .replace(/\p{Pd}/gu, '-');

const mentionsPool = (folded: string) =>
  scan(folded, /\bpiscine\b/g, {reach: 45, until: CLAUSE_END}).some(
    ({before, after}) =>
      !NOT_OUR_POOL.before.test(before) && !NOT_OUR_POOL.after.test(after),
  );

/** Reads a listing's French prose. What is unclear is left out rather than guessed. */
export const readText = (raw: string): Clues => {
  const [text = ''] = tidy(raw).split(OTHER_PROPERTIES, 1);
  const folded = foldText(text);
  const areas = readAreas(folded);
  const {address, looseAddress} = readAddress(folded);
  const facts = keepValid({
    ...areas,
    ...readEnergy(folded),
    ...readYearlyCost(folded),
    certificateDate: readCertificateDate(folded),
    certificateId: unanimous(
      folded.replace(SPACED_NUMBER, '$1$2$3$4').match(CERTIFICATE_NUMBERS) ??
        [],
    ),
    propertyType: readPropertyType(folded, !!areas.livingAreaM2),
    hasPool: mentionsPool(folded) || undefined,
    address,
  });
  return {
    ...facts,
    looseAddress,
    refs: findRefsInText(text.replace(OTHER_PLOT, '')),
    towns: readTownMentions(text),
  };
};
