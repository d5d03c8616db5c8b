import {cadastralRefSchema} from '@lopin/domain/cadastralRef';
import type {SharedListing} from '../services/device/Device';

type AppLink =
  | {kind: 'plot'; cadastralRef: string}
  | {kind: 'share'; listing: SharedListing};

// React Native's URL class reads hosts and paths of http links only.
const APP_LINK =
  /^lopin:\/\/(plot|share)(?:\/([^/?#]*)\/?)?(?:\?([^#]*))?(?:#|$)/i;

// React Native's URLSearchParams cuts a value at its first "=", and throws on a stray "%".
const readParam = (query: string, name: string) => {
  const value = new RegExp(`(?:^|&)${name}=([^&]*)`).exec(query)?.[1];
  try {
    return value && decodeURIComponent(value.replace(/\+/g, ' '));
  } catch {
    return value;
  }
};

/** Reads `lopin://plot/{ref}` and `lopin://share?url=&text=`; null for anything else. */
export const readAppLink = (link: string): AppLink | null => {
  const [, kind, path, query = ''] = APP_LINK.exec(link.trim()) ?? [];
  if (kind?.toLowerCase() === 'share') {
    const url = readParam(query, 'url');
    return {kind: 'share', listing: {url, text: readParam(query, 'text')}};
  }
  const cadastralRef = cadastralRefSchema.safeParse(path).data;
  return cadastralRef ? {kind: 'plot', cadastralRef} : null;
};
