import {readWrittenDay, WRITTEN_DAY} from '@lopin/domain/listingDate';
import {scan, sinceLastCue, type Hit} from './scan';

/** Not the middle of a telephone number. */
const DATE = new RegExp(
  String.raw`(?<!\d\.?)(?:${WRITTEN_DAY})(?!\d|[ .]\d\d[ .]\d\d)`,
  'g',
);
const LABEL =
  /\b(?:dpe|diag|diagnosti(?:cs?|queur)|(?:bilan|performance) energetique|classe (?:energie|climat)|date de (?:la )?visite)\b/;
/** All that may stand between the label and its date: ratings, figures, and "réalisé le". */
const LINKING_WORD =
  /^(?:[a-z]{1,2}|ges|est|ete|ont|les|des|qui|sont|ademe|[a-z]{3,6}di|dimanche|k[wg][a-z]*|(?:realis|effectu|etabli|fait|refait|dat|edit|emis|delivr|pass|class|energ|conso|techniq|immobilier)[a-z]*|climat|etiquette|indice|primaire|finale|gaz|effet|serre|logement|bien)$/;
const ASIDE = /\([^()]*\)|\bpar(?: [a-z'-]+){1,3} le\b|\bapres travaux\b/g;
/** The day of the reform that legal notices cite; no earlier certificate is valid. */
const REFORM_DAY = '2021-07-01';

const isLabelled = ({before}: Hit) =>
  LABEL.test(before) &&
  (
    sinceLastCue(before, LABEL)
      .replace(ASIDE, '')
      .match(/[a-z]+/g) ?? []
  ).every(word => LINKING_WORD.test(word));

/** Energy prices are indexed on 1 January, a day on which nobody certifies a home. */
const isPlausible = (day: string) => day > REFORM_DAY && !day.endsWith('01-01');

export const readCertificateDate = (folded: string): string | undefined =>
  scan(folded, DATE, {reach: 90})
    .filter(isLabelled)
    .flatMap(({found}) => readWrittenDay(found) ?? [])
    .find(isPlausible);
