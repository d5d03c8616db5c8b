import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => PROGRAMS.map(program => join(folder, program)))
    .find(file => existsSync(file));

export const launchChromium = () => {
  const executablePath = process.env.LOPIN_CHROMIUM ?? onPath();
  if (!executablePath) {
    throw new Error('Put Chromium on the PATH, or set LOPIN_CHROMIUM to it.');
  }
  return chromium.launch({executablePath, args: ['--disable-quic']});
};
