import {
  MAX_CANDIDATES,
  type Candidate,
  type ListingFacts,
} from '@lopin/domain/listing';
import {EVIDENCES} from './evidence';
import type {Comparison, Finding} from './finding';
import type {Prospect} from './gather';
import {RESEMBLANCES} from './resemblance';
import {
  CANDIDATE_SHARE,
  MATCH_SHARE,
  UNRECORDED_ODDS,
  type Verdict,
} from './thresholds';

type Ranked = Prospect & {why: Pick<Candidate, 'reasons' | 'differences'>};

type Ranking = {
  /** One for each plot, or for each address that has no plot; best first. */
  leaders: Ranked[];
  /** The first leads clearly, on a fact that identifies it. */
  isClear: boolean;
  /** Records fit the listing, but too many for any to be worth showing. */
  isCrowded: boolean;
};

type Scored = {prospect: Prospect; findings: Finding[]; weight: number};

const oddsOf = (findings: Finding[]) =>
  findings.reduce((odds, {grade}) => odds * grade.odds, 1);

const having = ({findings}: Scored, ...verdicts: Verdict[]) =>
  findings.filter(({grade}) => verdicts.includes(grade.verdict));

const reasonsOf = (findings: Finding[]) =>
  findings.flatMap(({reason}) => reason ?? []);

/** One mistyped figure is forgiven when another points at the record. */
const isPlausible = (scored: Scored) =>
  having(scored, 'contradicts').length <= having(scored, 'identifies').length;

/**
 * Shares the chance of being the listing's between the plots and "none of them".
 * That last grows with the number of lookalikes: among more, one fits by luck.
 */
export const rank = (facts: ListingFacts, prospects: Prospect[]): Ranking => {
  const byPlace = new Map<unknown, {best: Scored; weight: number}>();
  let lookalikes = 1;
  let total = 0;

  for (const prospect of prospects) {
    const compare = (comparisons: Comparison[]) =>
      comparisons.map(one => one(facts, prospect)).filter(found => !!found);
    const resemblance = compare(RESEMBLANCES);
    const findings = compare(EVIDENCES).concat(resemblance);
    const scored = {prospect, findings, weight: oddsOf(findings)};
    lookalikes += oddsOf(resemblance);
    total += scored.weight;

    const key = prospect.plot?.plotId ?? prospect.certificate?.address;
    const {best = scored, weight = 0} = byPlace.get(key) ?? {};
    byPlace.set(key, {
      best: scored.weight > best.weight ? scored : best,
      weight: weight + scored.weight,
    });
  }
  total +=
    lookalikes *
    UNRECORDED_ODDS[facts.propertyType === 'land' ? 'land' : 'home'];

  const plausible = [...byPlace.values()].filter(({best}) => isPlausible(best));
  const leaders = plausible
    .filter(({weight}) => weight / total >= CANDIDATE_SHARE)
    .sort((one, other) => other.weight - one.weight)
    .slice(0, MAX_CANDIDATES);
  const [first] = leaders;

  return {
    leaders: leaders.map(({best}) => ({
      ...best.prospect,
      why: {
        reasons: reasonsOf(having(best, 'identifies', 'agrees')),
        differences: reasonsOf(
          having(best, 'departs', 'doubts', 'contradicts'),
        ),
      },
    })),
    isClear:
      !!first &&
      first.weight / total >= MATCH_SHARE &&
      having(first.best, 'identifies').length > 0 &&
      having(first.best, 'doubts', 'contradicts').length === 0,
    isCrowded: !first && plausible.length > MAX_CANDIDATES,
  };
};
