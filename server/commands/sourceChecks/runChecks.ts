import type {SourceName} from '../../sources/baseUrls';
import {SourceError} from '../../sources/SourceError';

/** What was seen, and whether it is what the adapter counts on. */
type Finding = {holds: boolean; seen: string};
/** By source, then by the claim that is checked. */
export type Checks = Partial<
  Record<SourceName, Record<string, () => Promise<Finding>>>
>;

export type Outcome = {
  source: string;
  claim: string;
  /** `failed`: no readable reply. `differs`: a readable one, but not as expected. */
  verdict: 'ok' | 'differs' | 'failed';
  seen: string;
};

const judge = (
  check: () => Promise<Finding>,
): Promise<Pick<Outcome, 'verdict' | 'seen'>> =>
  check().then(
    ({holds, seen}) => ({verdict: holds ? 'ok' : 'differs', seen}),
    error => ({
      verdict: 'failed',
      seen: error instanceof SourceError ? error.problem : String(error),
    }),
  );

/** All at once, within each provider's limit; the outcomes keep the checks' order. */
export const runChecks = (checks: Checks): Promise<Outcome>[] =>
  Object.entries(checks).flatMap(([source, claims]) =>
    Object.entries(claims).map(async ([claim, check]) => ({
      source,
      claim,
      ...(await judge(check)),
    })),
  );

export const someOf = (items: unknown[]): Finding => ({
  holds: items.length > 0,
  seen: `${items.length} found`,
});

export const distinct = (values: unknown[]): string =>
  [...new Set(values)].join(', ') || 'none';
