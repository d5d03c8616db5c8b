import {toNumber} from '../clues';
import {cuesOf, lastCue, NUMBER, scan} from './scan';

const EUROS = String.raw` ?(?:€|euros?\b|eur\b|e\b)`;
const AMOUNT = new RegExp(
  String.raw`(?<low>${NUMBER})(?<unit>${EUROS})?(?:(?: ttc| ?/ ?an| par an)?\s?(?:et|a|[-~/])\s?(?<high>${NUMBER})(?<highUnit>${EUROS})?)?`,
  'g',
);
const CUES = cuesOf({
  energy:
    "(?:usage|utilisation) standard|(?:depenses?|couts?|factures?|budget|frais)(?: [a-z]{3,12}){0,2} (?:d'|en |de l')?(?:energies?|energetiques?)|estimation des (?:couts|depenses)|depenses annuelles|energie(?= ?: ?$)",
  other:
    "charges|taxe|foncier|honoraires|loyers?|prix(?! (?:moyens? )?de(?:s| l)[ ']energ)|quote-part|copropriete|travaux|capital|garantie",
});
/** The years whose prices the estimate uses look like amounts. */
const PRICE_YEARS =
  /\b(?:annees?|reference|janvier|indexes? en)[ :(]{1,3}20\d\d(?:(?:, ?| et |[-/])20\d\d){0,3}(?! ?€)/g;
const MONTHLY = /^ ?(?:\/ ?mois|par mois|mensuel)/;
/** A certificate's range runs from 15% under its estimate to 15% over. */
const MAX_SPREAD = 2;

/** The estimated yearly energy cost: a range, or one figure given as both ends. */
export const readYearlyCost = (folded: string) => {
  const amounts = scan(folded.replace(PRICE_YEARS, ''), AMOUNT, {reach: 170})
    .filter(({before}) => lastCue(before, CUES) === 'energy')
    .filter(({after}) => !MONTHLY.test(after))
    .map(({groups, before}) => ({
      low: toNumber(groups.low) ?? 0,
      high: toNumber(groups.high) ?? 0,
      hasUnit: !!(groups.unit ?? groups.highUnit),
      bound: /.*\b(min|max)(?:i|imum|imal)?\b/s.exec(before)?.[1],
      isRange: /\b(?:entre|de) $/.test(before),
    }))
    .filter(({low}) => low >= 50);

  const range = amounts.find(
    ({low, high, hasUnit, isRange}) =>
      (hasUnit || isRange) && high >= low && high <= low * MAX_SPREAD,
  );
  const [min, max] = ['min', 'max'].map(
    bound => amounts.find(amount => amount.bound === bound)?.low,
  );
  const single = amounts.find(
    ({hasUnit, high, bound}) => hasUnit && !high && !bound,
  )?.low;
  return {
    yearlyCostMinEur: range?.low ?? min ?? single,
    yearlyCostMaxEur: range?.high ?? max ?? single,
  };
};
