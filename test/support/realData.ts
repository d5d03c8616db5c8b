import {readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';

const root = process.env.LOPIN_TEST_DATA;

/** Options for a test or suite that reads the real data, which is not in the repository. */
export const needsRealData = {skip: !root && 'LOPIN_TEST_DATA is not set'};

export const openDataDir = resolve(root ?? '', 'open-data');
export const recordedDir = resolve(root ?? '', 'recorded');

export const readExpected = () =>
  JSON.parse(readFileSync(join(openDataDir, 'expected.json'), 'utf8'));

/** The day for which the real data's right answers hold. */
export const REAL_DATA_DAY = new Date('2027-01-07T12:00:00Z');
