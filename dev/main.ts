import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {
  closeOnSignal,
  runCommand,
  UsageError,
} from '../server/commands/runCommand';
import {SCRATCH_DIR} from './scratch';
import {startStack} from './startStack';
import {ensureSampleTown} from './town/ensureSampleTown';

const readFlags = () => {
  const {values} = parseArgs({
    options: {
      live: {type: 'boolean', default: false},
      data: {type: 'string'},
      host: {type: 'string', default: '127.0.0.1'},
      port: {type: 'string', default: '3000'},
      state: {type: 'string'},
      'api-only': {type: 'boolean', default: false},
    },
  });
  if (values.live && values.data) {
    throw new UsageError('Choose either --live or --data.');
  }
  if (values.data && !existsSync(values.data)) {
    throw new UsageError(`--data: there is no folder at ${values.data}`);
  }
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65_535) {
    throw new UsageError('--port takes a number up to 65535.');
  }
  return values;
};

/** One folder for each data set, so that sample and real data never mix. */
const stateDirFor = (dataDir: string | null) => {
  // The sample town's state is removed with it, when its dates grow old.
  if (dataDir?.startsWith(SCRATCH_DIR)) {
    return `${dataDir}-dev-state`;
  }
  const name = dataDir
    ? `${basename(dataDir)}-${createHash('sha1').update(dataDir).digest('hex').slice(0, 8)}`
    : 'live';
  return join(SCRATCH_DIR, 'state', name);
};

await runCommand(async () => {
  const flags = readFlags();
  const dataDir = flags.live
    ? null
    : resolve(flags.data ?? (await ensureSampleTown()));
  const stack = await startStack({
    dataDir,
    stateDir: flags.state ? resolve(flags.state) : stateDirFor(dataDir),
    host: flags.host,
    port: Number(flags.port),
  });
  closeOnSignal(stack.close);
  stack.services.sales.keepFresh();
  console.log(`API: ${stack.url}`);

  if (!flags['api-only']) {
    const {servePreview} = await import('./servePreview');
    const preview = await servePreview(stack.url);
    console.log(`\nLopin is ready. Open ${preview.url}\n`);
  }
});
