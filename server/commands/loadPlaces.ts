import PQueue from 'p-queue';
import type {Atlas} from '../atlas/openAtlas';
import {FRANCE, isStale, type Loadable, type Part} from '../atlas/parts';
import {registryCodesIn} from './loadArguments';
import {UsageError} from './runCommand';

type Choice = {places: string[]; parts: Part[]; force: boolean};

/** Enough for some to download while another is joined. */
const MUNICIPALITIES_AT_ONCE = 3;
/** This many in a row means that a source is down. */
const MAX_FAILURES_IN_A_ROW = 20;

export const describeRows = (rows: number, skipped: number) =>
  rows.toLocaleString('en') +
  (skipped > 0 ? ` (${skipped} unreadable skipped)` : '');

const loadPart = async (
  atlas: Atlas,
  code: string,
  part: Loadable,
  force: boolean,
) => {
  const before = atlas.storedPart(code, part);
  // The loader compares the registry's edition itself, at next to no cost.
  const isDue =
    force || part === 'plots' || !before || isStale(part, before, new Date());
  try {
    const report = isDue ? await atlas.refresh(code, part, force) : null;
    const after = atlas.storedPart(code, part);
    const outcome =
      report && after && after.loadedAt !== before?.loadedAt
        ? describeRows(after.rowCount, report.skippedRows)
        : 'up to date';
    return {hasFailed: false, text: `${part} ${outcome}`};
  } catch (error) {
    return {
      hasFailed: true,
      text: `${part} FAILED (${(error as Error).message})`,
    };
  }
};

/** Prints a line for each municipality. One that fails does not stop the others. */
export const loadPlaces = async (
  atlas: Atlas,
  {places, parts, force}: Choice,
) => {
  const boundaries = await loadPart(atlas, FRANCE, 'boundaries', force);
  console.log(boundaries.text);
  if (!atlas.storedPart(FRANCE, 'boundaries')) {
    throw new UsageError(
      'No place can be loaded without the municipal boundaries.',
    );
  }

  const codes = registryCodesIn(places, atlas.municipalities());
  const queue = new PQueue({concurrency: MUNICIPALITIES_AT_ONCE});
  let [tried, whole, failuresInARow] = [0, 0, 0];

  const loadMunicipality = async (code: string) => {
    const outcomes = [];
    for (const part of parts) {
      outcomes.push(await loadPart(atlas, code, part, force));
    }
    console.log(
      `[${++tried}/${codes.length}] ${code} ${atlas.municipality(code)?.name}:`,
      outcomes.map(({text}) => text).join(', '),
    );
    if (!outcomes.some(({hasFailed}) => hasFailed)) {
      whole += 1;
      failuresInARow = 0;
    } else if (++failuresInARow === MAX_FAILURES_IN_A_ROW) {
      queue.clear();
    }
  };
  for (const code of codes) {
    void queue.add(() => loadMunicipality(code));
  }
  await queue.onIdle();

  if (whole < codes.length) {
    throw new UsageError(
      `${codes.length - whole} of ${codes.length} municipalities are not fully loaded. Run the command again to resume.`,
    );
  }
};
