import type {User} from './account';

export const PASS_MS = 24 * 3_600_000;

export type Entitlement = Pick<User, 'proUntil' | 'passUntil'>;

export const runsAt = (until: string | null | undefined, now: Date): boolean =>
  !!until && now.getTime() < Date.parse(until);

export const isProAt = (user: Entitlement | null, now: Date): boolean =>
  runsAt(user?.proUntil, now) || runsAt(user?.passUntil, now);

/**
 * Places passes, given in order of first verification, end to end: each runs from
 * its verification or from the previous end, whichever is later.
 */
export const replayPasses = <
  Pass extends {verifiedAt: number; quantity: number},
>(
  passes: Pass[],
) => {
  let endsAt = -Infinity;
  return passes.map(pass => {
    const startsAt = Math.max(pass.verifiedAt, endsAt);
    endsAt = startsAt + pass.quantity * PASS_MS;
    return {...pass, startsAt, endsAt};
  });
};
