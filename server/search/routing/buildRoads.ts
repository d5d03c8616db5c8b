import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {
  mkdir,
  mkdtemp,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {availableParallelism} from 'node:os';
import {basename, dirname, join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {UsageError} from '../../commands/runCommand';
import {
  currentGraphIn,
  loadValhalla,
  POINTER_FILE,
  roadsDirIn,
  UNSUPPORTED_PLATFORM,
  valhallaConfigFor,
} from './roadGraph';

// One core is left to the server.
const THREADS = Math.max(1, availableParallelism() - 1);

const fingerprintOf = async (files: string[], valhallaVersion: string) => {
  const hash = createHash('sha256').update(valhallaVersion);
  for (const file of files) {
    const {size, mtimeMs} = await stat(file).catch(() => {
      throw new UsageError(`Cannot read ${file}.`);
    });
    hash.update(JSON.stringify([file, size, mtimeMs]));
  }
  return hash.digest('hex').slice(0, 16);
};

const buildTiles = async (files: string[], graphDir: string) => {
  // Not the package's `valhalla` command, which exits with 0 when the builder crashes.
  const builder = join(
    dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs')),
    process.platform,
    process.arch,
    'valhalla_build_tiles',
  );
  const config = JSON.stringify(valhallaConfigFor(graphDir));
  const refuse = (reason: string) =>
    new UsageError(`No roads were built from ${files.join(', ')}: ${reason}`);

  await promisify(execFile)(builder, [
    ...['--inline-config', config, '--concurrency', String(THREADS)],
    ...files,
  ]).catch(({stderr, signal, code}) => {
    throw refuse(stderr?.trim().split('\n').at(-1).trim() || signal || code);
  });
  const written = await readdir(graphDir, {recursive: true});
  if (!written.some(name => name.endsWith('.gph'))) {
    throw refuse('it holds none.');
  }
};

/**
 * Replaces the road graph with that of these OpenStreetMap files.
 * A running server keeps the old graph until the new one is whole.
 */
export const buildRoads = async (
  osmFiles: string[],
  stateDir: string,
  onStage?: (text: string) => void,
): Promise<void> => {
  const valhalla = await loadValhalla();
  if (!valhalla) {
    throw new UsageError(UNSUPPORTED_PLATFORM);
  }
  const files = osmFiles.map(file => resolve(file)).sort();
  const fingerprint = await fingerprintOf(files, valhalla.VALHALLA_VERSION);
  if (basename(currentGraphIn(stateDir) ?? '').startsWith(fingerprint)) {
    onStage?.('already built');
    return;
  }

  onStage?.('building the road graph');
  const roadsDir = roadsDirIn(stateDir);
  await mkdir(roadsDir, {recursive: true});
  const graphDir = await mkdtemp(join(roadsDir, `${fingerprint}-`));
  try {
    await buildTiles(files, graphDir);
    await writeFile(join(graphDir, POINTER_FILE), basename(graphDir));
    await rename(join(graphDir, POINTER_FILE), join(roadsDir, POINTER_FILE));
  } finally {
    // The graph that lost, and whatever a killed build left behind.
    const kept = [POINTER_FILE, basename(currentGraphIn(stateDir) ?? '')];
    for (const name of await readdir(roadsDir)) {
      if (!kept.includes(name)) {
        await rm(join(roadsDir, name), {recursive: true, force: true});
      }
    }
  }
  onStage?.('built');
};
