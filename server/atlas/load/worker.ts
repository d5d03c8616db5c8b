import {workerData} from 'node:worker_threads';
import type {DataSettings} from '../../settings';
import {createCoreSources} from '../../sources/coreSources';
import {createPlanning} from '../../sources/planning';
import {SourceError} from '../../sources/SourceError';
import {openForWriting} from '../database';
import type {Loadable} from '../parts';
import {createReader} from '../reader';
import {loadAddresses} from './addresses';
import {loadBoundaries} from './boundaries';
import {
  fetchCertificatesOfPlot,
  loadCertificates,
  placeCertificates,
} from './certificates';
import {createJob, type Job, type LoaderTools, type Order} from './job';
import {loadPlots} from './plots';
import {loadZoning} from './zones';

export type LoaderData = DataSettings & {limitShare: number};

const {stateDir, sourceUrls, limitShare} = workerData as LoaderData;
let tools: LoaderTools | undefined;

// Not at import, where the pool would hide an error behind one of its own.
const openTools = (): LoaderTools =>
  (tools ??= {
    sources: {
      ...createCoreSources(sourceUrls, limitShare),
      planning: createPlanning(sourceUrls.planning, limitShare),
    },
    atlas: createReader(openForWriting(stateDir)),
  });

const LOADS = {
  boundaries: loadBoundaries,
  plots: loadPlots,
  addresses: loadAddresses,
  certificates: loadCertificates,
  zoning: loadZoning,
};

const TASKS = {
  load: async (
    job: Job,
    {part, isForced}: {part: Loadable; isForced: boolean},
  ) => {
    await LOADS[part](job, isForced);
    return {skippedRows: job.skippedRows()};
  },
  placeCertificates,
  fetchCertificatesOfPlot,
};
export type Tasks = typeof TASKS;

/** An error loses its class between threads, so a source's failure travels as a value. */
export type Outcome<Value> =
  {value: Value} | {failure: Pick<SourceError, 'source' | 'problem'>};

export const close = () => {
  tools?.atlas.db.close();
};

export default async ({
  task,
  input,
  ...order
}: Order & {task: keyof Tasks; input: never}): Promise<Outcome<unknown>> => {
  try {
    return {value: await TASKS[task](createJob(openTools(), order), input)};
  } catch (error) {
    if (error instanceof SourceError) {
      return {failure: {source: error.source, problem: error.problem}};
    }
    // SQLite's errors would arrive without their message.
    throw new Error((error as Error).stack);
  }
};
