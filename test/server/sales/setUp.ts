import type {TestContext} from 'node:test';
import {startSources} from '../../../dev/sources/startSources';
import {openSales} from '../../../server/sales/openSales';
import {createCoreSources} from '../../../server/sources/coreSources';
import {at, refOf} from '../../support/dataFolder';
import {writeSalesFile, type SaleCells} from '../../support/salesFile';
import {tempDir} from '../../support/stack';

const quiet = () => {};

export const plot = (cadastralRef = refOf(1), centroid = at(10, 10)) => ({
  cadastralRef,
  communeCode: cadastralRef.slice(0, 5),
  centroid,
});

export const soldOn = (date: string, cells?: SaleCells) => ({
  id_mutation: date,
  date_mutation: date,
  ...cells,
});

export const setUp = async (
  t: TestContext,
  files: Record<string, SaleCells[]>,
) => {
  const [dataDir, stateDir] = [tempDir(), tempDir()];
  for (const [period, rows] of Object.entries(files)) {
    writeSalesFile(dataDir, period, rows);
  }
  const {urls, faults, close} = await startSources(dataDir);
  const warnings: unknown[] = [];
  const open = () => {
    const opened = openSales({
      stateDir,
      sourceUrls: urls,
      sources: createCoreSources(urls),
      clock: {now: () => new Date('2027-01-07T12:00:00Z')},
      log: {
        info: quiet,
        warn: (line: unknown) => warnings.push(line),
        error: quiet,
      },
    });
    t.after(opened.close);
    return opened;
  };
  const sales = open();
  t.after(close);
  return {
    dataDir,
    stateDir,
    urls,
    faults,
    warnings,
    open,
    sales,
    dataOf: async (...where: Parameters<typeof plot>) =>
      (await sales.ofPlot(plot(...where))).data!,
    callsTo: (part: string) =>
      faults.calls.filter(({url}) => url.includes(part)).length,
  };
};
