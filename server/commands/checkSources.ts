import {parseArgs} from 'node:util';
import {dataSettingsSchema, readEnvironment} from '../settings';
import {createContextSources} from '../sources/contextSources';
import {createCoreSources} from '../sources/coreSources';
import {LIMIT_SHARES} from '../sources/providerQueue';
import {runCommand} from './runCommand';
import {contextChecks} from './sourceChecks/contextChecks';
import {coreChecks} from './sourceChecks/coreChecks';
import {LANDMARKS} from './sourceChecks/landmarks';
import {distinct, runChecks} from './sourceChecks/runChecks';

const LEGEND = `failed: the source is down, or its adapter cannot read the reply.
differs: the reply is readable, but not what this place is known to have.`;

await runCommand(async () => {
  parseArgs({options: {}});
  const {sourceUrls} = readEnvironment(dataSettingsSchema);
  const core = createCoreSources(sourceUrls, LIMIT_SHARES.loader);
  const outcomes = runChecks({
    ...coreChecks(core, LANDMARKS, new Date()),
    ...contextChecks(createContextSources(sourceUrls), LANDMARKS),
  });

  const toLookAt: string[] = [];
  for await (const {verdict, source, claim, seen} of outcomes) {
    console.log(`${verdict.padEnd(8)}${source.padEnd(13)}${claim}: ${seen}`);
    if (verdict !== 'ok') {
      toLookAt.push(source);
    }
  }
  if (toLookAt.length === 0) {
    console.log('\nEvery adapter fits its source.');
    return;
  }
  console.log(`\n${LEGEND}\nLook at: ${distinct(toLookAt)}.`);
  process.exitCode = 1;
});
