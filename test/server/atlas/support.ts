import {spawn} from 'node:child_process';
import {once} from 'node:events';
import type {TestContext} from 'node:test';
import {fileURLToPath} from 'node:url';
import type {Point} from '@lopin/domain/geo';
import {SOURCE_NAMES, sourceVariable} from '../../../server/sources/baseUrls';
import {writeDataFolder, type HandMadeTown} from '../../support/dataFolder';
import {startTestStack} from '../../support/stack';

export const startAtlasStack = async (
  options: Parameters<typeof startTestStack>[0],
) => {
  const stack = await startTestStack({preload: [], ...options});
  const section = async (ref: string, name: string) =>
    (await stack.get(`/plots/${ref}/sheet/${name}`)).body;
  return {
    ...stack,
    atlas: stack.services.atlas,
    tap: ({lat, lon}: Point) => stack.get(`/plots/at?lat=${lat}&lon=${lon}`),
    section,
    certificateIdsOf: async (ref: string): Promise<string[]> =>
      (await section(ref, 'energy')).data.items.map(({id}: any) => id),
    sharesOf: async (ref: string): Promise<Record<string, number>> =>
      Object.fromEntries(
        (await section(ref, 'planning')).data.items.map((zone: any) => [
          zone.zoneCode,
          zone.share,
        ]),
      ),
    callsFor: (pattern: RegExp) =>
      stack.faults.calls.filter(({url}) => pattern.test(url)).length,
  };
};

export type AtlasStack = Awaited<ReturnType<typeof startAtlasStack>>;

/** A server on hand-made municipalities, for the length of one test. */
export const serve = async (t: TestContext, towns: HandMadeTown[]) => {
  const stack = await startAtlasStack({
    dataDir: writeDataFolder(towns),
    overrides: {logger: false},
  });
  t.after(stack.close);
  return stack;
};

/** A production entry in its own process, on the stand-in sources and the folder of `stack`. */
export const startBeside = (
  {stateDir, sources}: AtlasStack,
  entry: string,
  words: string[],
  settings = {},
) => {
  const file = fileURLToPath(
    new URL(`../../../server/${entry}`, import.meta.url),
  );
  const urls = SOURCE_NAMES.map(name => [
    sourceVariable(name),
    sources!.urls[name],
  ]);
  const child = spawn(process.execPath, ['--import', 'tsx', file, ...words], {
    env: {
      ...process.env,
      ...Object.fromEntries(urls),
      ...settings,
      LOPIN_STATE_DIR: stateDir,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  return {
    child,
    output: () => output,
    ended: once(child, 'close').then(([code]) => ({code, output})),
  };
};
