import {readWrittenDay, WRITTEN_DAY} from '@lopin/domain/listingDate';
import {cuesOf, lastCue, scan, type Hit} from './scan';

/** Not the middle of a telephone number. */
const DATE = new RegExp(
  String.raw`(?<!\d\.?)(?:${WRITTEN_DAY})(?!\d|[ .]\d\d[ .]\d\d)`,
  'g',
);
const CUES = cuesOf({
  certificate:
    'dpe|diagnostics?|diag|bilan energetique|performance energetique',
  other:
    'index[a-z]{1,5}|prix|reference|valable|valide|validite|jusqu|expir[a-z]{1,5}|avant|apres|depuis|compter|partir|loi|decret|arrete|publi[a-z]{1,6}|mise? (?:a jour|en ligne)|modifiee?|disponible|libre|bail|erp|risques|audit|amiante|plomb|termites|assainissement|electrique|electricite|assemblee|visites|portes ouvertes',
});
const DONE_ON = /\b(?:realise|effectue|etabli|fait|date)e?s? (?:le|du) ?:? ?$/;
const ENERGY_HEADING = /\b(?:dpe|classe (?:energie|climat))\b/;
/** The day of the reform that legal notices cite; no earlier certificate is valid. */
const REFORM_DAY = '2021-07-01';

const isLabelled = ({before}: Hit) => {
  const cue = lastCue(before, CUES);
  return cue
    ? cue === 'certificate'
    : DONE_ON.test(before) && ENERGY_HEADING.test(before);
};

/** Energy prices are indexed on 1 January, a day on which nobody certifies a home. */
const isPlausible = (day: string) => day > REFORM_DAY && !day.endsWith('01-01');

export const readCertificateDate = (folded: string): string | undefined =>
  scan(folded, DATE, {reach: 90})
    .filter(isLabelled)
    .flatMap(({found}) => readWrittenDay(found) ?? [])
    .find(isPlausible);
