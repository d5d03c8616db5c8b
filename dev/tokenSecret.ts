import {randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

/** A random secret kept beside the databases, so that a restart signs nobody out. */
export const tokenSecretIn = (stateDir: string): string => {
  const file = join(stateDir, 'token-secret');
  if (!existsSync(file)) {
    mkdirSync(stateDir, {recursive: true});
    writeFileSync(file, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return readFileSync(file, 'utf8');
};
