import {mkdirSync} from 'node:fs';
import {constants, getPriority, setPriority} from 'node:os';
import {openAtlas} from '../atlas/openAtlas';
import {systemClock, type Runtime} from '../runtime';
import {openSales} from '../sales/openSales';
import {buildRoads} from '../search/routing/buildRoads';
import {dataSettingsSchema, readEnvironment} from '../settings';
import {createCoreSources} from '../sources/coreSources';
import {SourceError} from '../sources/SourceError';
import {readArguments, USAGE} from './loadArguments';
import {describeRows, loadPlaces} from './loadPlaces';
import {runCommand, UsageError} from './runCommand';

// Progress lines already tell of each load and each failure of a source.
const log = {info: () => {}, warn: () => {}, error: console.error};

const loadSales = async (runtime: Runtime) => {
  const sales = openSales({
    ...runtime,
    sources: createCoreSources(runtime.sourceUrls),
  });
  const {isNew, editionDate, rows, skipped} = await sales
    .refresh(progress =>
      console.log(
        `sales [${progress.fileNumber}/${progress.fileCount}] ${progress.file}: ${describeRows(progress.rows, 0)}`,
      ),
    )
    .finally(sales.close);
  if (editionDate === null) {
    throw new UsageError('The sales source lists no file.');
  }
  console.log(
    `sales of ${editionDate}: ${isNew ? describeRows(rows, skipped) : 'up to date'}`,
  );
};

/** The steps are independent, so one that fails lets the next run. */
const reportFailure = (error: unknown) => {
  if (!(error instanceof UsageError || error instanceof SourceError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
};

await runCommand(async () => {
  const choice = readArguments();
  if (choice.help) {
    console.log(USAGE);
    return;
  }
  const runtime = {
    ...readEnvironment(dataSettingsSchema),
    clock: systemClock,
    log,
  };
  // A server on the same cores comes first.
  setPriority(
    Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
  );
  mkdirSync(runtime.stateDir, {recursive: true, mode: 0o700});

  if (choice.places.length > 0) {
    const atlas = openAtlas(runtime);
    await loadPlaces(atlas, choice).finally(atlas.close).catch(reportFailure);
  }
  if (choice.sales) {
    await loadSales(runtime).catch(reportFailure);
  }
  if (choice.roads.length > 0) {
    await buildRoads(choice.roads, runtime.stateDir, stage =>
      console.log(`roads: ${stage}`),
    ).catch(reportFailure);
  }
});
