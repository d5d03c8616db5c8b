import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {mkdir, mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {toDay} from '@lopin/domain/wire';
import {subDays} from 'date-fns/subDays';
import {SCRATCH_DIR} from '../scratch';

const GENERATED_DIR = join(SCRATCH_DIR, 'generated');
const SOURCE_DIR = fileURLToPath(new URL('.', import.meta.url));

/** A place for data that is worth keeping only while its dates hold. */
export const folderOfToday = (name: string) =>
  join(GENERATED_DIR, `${toDay(new Date())}-${name}`);

const sourceFingerprint = () =>
  readdirSync(SOURCE_DIR, {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith('.ts'))
    .sort()
    .reduce(
      (hash, name) => hash.update(readFileSync(join(SOURCE_DIR, name))),
      createHash('sha1'),
    )
    .digest('hex')
    .slice(0, 8);

/** Yesterday's folders stay, for a server that has run past midnight. */
const removeOldDays = async (today: Date) => {
  const yesterday = toDay(subDays(today, 1));
  for (const name of await readdir(GENERATED_DIR)) {
    if (name < yesterday) {
      await rm(join(GENERATED_DIR, name), {recursive: true, force: true});
    }
  }
};

/**
 * A generated data folder, made anew when the day or the generator changes.
 * It is written aside and renamed, so any number of processes may ask at once.
 */
export const ensureGenerated = async (
  name: string,
  write: (dir: string, today: Date) => Promise<void>,
): Promise<string> => {
  const dir = folderOfToday(`${name}-${sourceFingerprint()}`);
  if (existsSync(dir)) {
    return dir;
  }
  const today = new Date(`${toDay(new Date())}T12:00:00Z`);
  await mkdir(GENERATED_DIR, {recursive: true});
  await removeOldDays(today);
  const draft = await mkdtemp(`${dir}.draft-`);
  try {
    await write(draft, today);
    await rename(draft, dir);
  } catch (error) {
    await rm(draft, {recursive: true, force: true});
    if (!existsSync(dir)) {
      throw error;
    }
  }
  return dir;
};
