import {parseArgs} from 'node:util';
import {backUp, restore} from '../accounts/backups';
import {dataSettingsSchema, readEnvironment} from '../settings';
import {runCommand, UsageError} from './runCommand';

const USAGE = `Usage:
  npm run backup -- FOLDER          copies accounts.db while the server runs
  npm run backup -- --restore FILE  puts a copy back; stop the server first`;

await runCommand(async () => {
  const {values, positionals} = parseArgs({
    options: {restore: {type: 'string'}, help: {type: 'boolean'}},
    allowPositionals: true,
  });
  const [folder, ...extra] = positionals;
  const {stateDir} = readEnvironment(dataSettingsSchema);
  // The copies hold email addresses and notes: only their owner may read them.
  process.umask(0o077);

  if (values.help) {
    console.log(USAGE);
  } else if (values.restore && !folder) {
    const aside = restore(stateDir, values.restore, new Date());
    console.log(`Restored ${values.restore} into ${stateDir}`);
    if (aside) {
      console.log(`Once all is well, delete the replaced database: ${aside}`);
    }
  } else if (folder && !values.restore && extra.length === 0) {
    console.log(backUp(stateDir, folder, new Date()));
  } else {
    throw new UsageError(USAGE);
  }
});
