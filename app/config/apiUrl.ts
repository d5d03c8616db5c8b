import {LOPIN_API_URL} from '@env';

export const releaseApiUrl = (setting = LOPIN_API_URL): string => {
  if (!setting?.startsWith('https://')) {
    throw new Error('Set LOPIN_API_URL to an https address, then build again.');
  }
  return setting.replace(/\/+$/, '');
};
