import {randomUUID} from 'node:crypto';
import {PURCHASE_RETENTION_YEARS} from '@lopin/domain/account';
import {replayPasses, type Entitlement} from '@lopin/domain/entitlement';
import type {Purchase} from '@lopin/domain/products';
import type {Database} from 'better-sqlite3';
import {subYears} from 'date-fns/subYears';
import {toInstant} from '../accounts/database';
import type {Clock} from '../runtime';
import {FINAL, type Statement} from './StoreVerifier';

type Row = Omit<Purchase, 'status' | 'startsAt' | 'endsAt'> & {
  state: Statement['state'];
  startsAt: number;
  endsAt: number;
};
type Pass = {id: string; verifiedAt: number; quantity: number};
type Ends = {pro: number | null; pass: number | null};

const ENDS_AT = 'max(ends_at, grace_ends_at)';
const GRANTS = "state = 'paid' AND verified_at NOT NULL";
const SELECT = `SELECT id, user_id AS userId, store, product,
  iif(state = 'paid' AND verified_at IS NULL, 'pending', state) AS state,
  provider_ref AS providerRef, starts_at AS startsAt, ${ENDS_AT} AS endsAt
  FROM purchases`;
const THIS_PAYMENT = 'store = @store AND provider_ref = @providerRef';
const NEVER_PAID = "state IN ('pending', 'failed') AND verified_at IS NULL";

/** The purchase records, from which every entitlement is derived. */
export const createLedger = (db: Database, clock: Clock) => {
  const upsert = db.prepare(
    `INSERT INTO purchases (id, store, provider_ref, chain_ref, product, quantity,
       state, stated_at, starts_at, ends_at, grace_ends_at)
     VALUES (@id, @store, @providerRef, @chainRef, @product, @quantity,
       @state, @statedAt, ifnull(@startsAt, @now), ifnull(@endsAt, @now), 0)
     ON CONFLICT (store, provider_ref) DO UPDATE SET
       state = @state, stated_at = @statedAt, quantity = @quantity,
       ends_at = ifnull(@endsAt, ends_at)
     WHERE @statedAt > stated_at OR (@statedAt = stated_at AND state <> 'refunded')`,
  );
  // Dated apart, since a later receipt says nothing of the grace period.
  const setGrace = db.prepare(
    `UPDATE purchases SET grace_ends_at = @graceEndsAt, grace_stated_at = @statedAt
     WHERE ${THIS_PAYMENT} AND @graceEndsAt NOT NULL AND @statedAt >= grace_stated_at`,
  );
  // The account that paid; else, once that is deleted, the one that took over the
  // subscription; else whoever presents the receipt.
  const giveOwner = db.prepare(
    `UPDATE purchases SET user_id = coalesce(
       (SELECT id FROM users WHERE id = lower(@accountId)),
       (SELECT user_id FROM purchases
        WHERE store = @store AND chain_ref IN (@chainRef, @replacedChainRef)
          AND user_id NOT NULL
        ORDER BY ends_at DESC),
       (SELECT id FROM users WHERE id = @claimantId))
     WHERE ${THIS_PAYMENT} AND user_id IS NULL`,
  );
  // A pass waits for its owner's receipt, or it could run out with the app closed.
  const markVerified = db.prepare(
    `UPDATE purchases SET verified_at = @now
     WHERE ${THIS_PAYMENT} AND state = 'paid' AND verified_at IS NULL
       AND iif(product = 'pass_24h', user_id = @claimantId, user_id NOT NULL)`,
  );
  const dropPending = db.prepare(
    `DELETE FROM purchases
     WHERE store = @store AND chain_ref = @chainRef AND state = 'pending'
       AND provider_ref <> @providerRef`,
  );
  const endReplaced = db.prepare(
    `UPDATE purchases SET ends_at = min(ends_at, @now), stated_at = ${FINAL}
     WHERE store = @store AND chain_ref = @replacedChainRef`,
  );
  const selectOne = db.prepare(`${SELECT} WHERE ${THIS_PAYMENT}`);
  const selectAll = db.prepare<[string], Row>(
    `${SELECT} WHERE user_id = ? ORDER BY starts_at DESC`,
  );
  const selectPasses = db.prepare<[string | null], Pass>(
    `SELECT id, verified_at AS verifiedAt, quantity FROM purchases
     WHERE user_id = ? AND product = 'pass_24h' AND ${GRANTS}
     ORDER BY verified_at, rowid`,
  );
  const placePass = db.prepare(
    'UPDATE purchases SET starts_at = @startsAt, ends_at = @endsAt WHERE id = @id',
  );
  const selectEnds = db.prepare(
    `SELECT max(${ENDS_AT}) FILTER (WHERE product = 'pro_month') AS pro,
       max(ends_at) FILTER (WHERE product = 'pass_24h') AS pass
     FROM purchases WHERE user_id = ? AND ${GRANTS}`,
  );
  const removeDetached = db.prepare(
    `DELETE FROM purchases WHERE user_id IS NULL AND (ends_at < ? OR ${NEVER_PAID})`,
  );

  const toPurchase = ({state, startsAt, endsAt, ...row}: Row): Purchase => {
    const ifPaid = +clock.now() < endsAt ? 'active' : 'expired';
    return {
      ...row,
      status: state === 'paid' ? ifPaid : state,
      startsAt: toInstant(startsAt),
      endsAt: toInstant(endsAt),
    };
  };

  /** Safe to repeat, in any order. `claimantId` is the user who presents the receipt. */
  const record = (
    statement: Statement,
    claimantId: string | null,
    verifiedAt: Date,
  ): Purchase => {
    const values = {
      ...statement,
      id: randomUUID(),
      claimantId,
      now: +verifiedAt,
      accountId: statement.accountId,
      replacedChainRef: statement.replacedChainRef,
      startsAt: statement.period?.startsAt,
      endsAt: statement.period?.endsAt,
      graceEndsAt: statement.graceEndsAt,
    };
    upsert.run(values);
    setGrace.run(values);
    giveOwner.run(values);
    markVerified.run(values);
    if (statement.state === 'paid') {
      dropPending.run(values);
      endReplaced.run(values);
    }
    const {userId} = selectOne.get(values) as Row;
    replayPasses(selectPasses.all(userId)).forEach(pass => placePass.run(pass));
    return toPurchase(selectOne.get(values) as Row);
  };

  return {
    record: db.transaction(record),
    listOf: (userId: string) => selectAll.all(userId).map(toPurchase),
    entitlementOf: (userId: string): Entitlement => {
      const {pro, pass} = selectEnds.get(userId) as Ends;
      return {
        proUntil: pro === null ? null : toInstant(pro),
        passUntil: pass === null ? null : toInstant(pass),
      };
    },
    prune: () =>
      removeDetached.run(+subYears(clock.now(), PURCHASE_RETENTION_YEARS)),
  };
};
