import type {UsageEventName} from '@lopin/domain/usage';
import {toDay} from '@lopin/domain/wire';
import {millisecondsInHour} from 'date-fns/constants';
import {createLedger} from '../purchases/ledger';
import type {Runtime} from '../runtime';
import {accountsFileIn, openDatabase} from './database';
import {createSavedItems} from './savedItems';
import {createSessions} from './sessions';
import {createSignInCodes} from './signInCodes';
import {createUsers} from './users';

type Needs = Omit<Runtime, 'sourceUrls'> & {tokenSecret: string};

export const openAccounts = ({stateDir, clock, log, tokenSecret}: Needs) => {
  const db = openDatabase(accountsFileIn(stateDir));
  const codes = createSignInCodes(db, clock, tokenSecret);
  const sessions = createSessions(db, clock);
  const purchases = createLedger(db, clock);
  const count = db.prepare(
    `INSERT INTO usage_totals (day, name, total) VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET total = total + 1`,
  );

  const prune = () => {
    try {
      [codes, sessions, purchases].forEach(records => records.prune());
    } catch (error) {
      log.error(error, 'Records past their retention could not be removed');
    }
  };
  prune();
  const pruning = setInterval(prune, millisecondsInHour).unref();

  return {
    codes,
    sessions,
    purchases,
    users: createUsers(db, clock, purchases.entitlementOf),
    ...createSavedItems(db, clock),
    countUsage: (name: UsageEventName) => count.run(toDay(clock.now()), name),
    close: () => {
      clearInterval(pruning);
      db.close();
    },
  };
};
