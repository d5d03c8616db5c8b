import type {TestContext} from 'node:test';
import type {Point} from '@lopin/domain/geo';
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
