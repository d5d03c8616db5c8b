import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
// Valhalla's generated defaults, without data paths or logs and with smaller caches.
import defaults from './valhalla.json';

export const roadsDirIn = (stateDir: string) => join(stateDir, 'roads');

/** Holds the name of the graph's folder, so that one rename swaps a graph in. */
export const POINTER_FILE = 'current';

/** The folder of the graph in use, or null when no roads are loaded. */
export const currentGraphIn = (stateDir: string): string | null => {
  const roadsDir = roadsDirIn(stateDir);
  const pointer = join(roadsDir, POINTER_FILE);
  const graphDir =
    existsSync(pointer) && join(roadsDir, readFileSync(pointer, 'utf8'));
  return graphDir && existsSync(graphDir) ? graphDir : null;
};

export const valhallaConfigFor = (graphDir: string) => ({
  ...defaults,
  mjolnir: {...defaults.mjolnir, tile_dir: graphDir},
});

export const UNSUPPORTED_PLATFORM =
  'Valhalla, the routing engine, does not load here. It needs Linux with glibc, or macOS on Apple silicon.';

/** Null on a platform that the binding does not ship for, where importing it throws. */
export const loadValhalla = () =>
  import('@valhallajs/valhallajs').catch(() => null);
