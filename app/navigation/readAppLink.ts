import {cadastralRefSchema} from '@lopin/domain/cadastralRef';
import type {SharedListing} from '../services/device/Device';

type AppLink =
  | {kind: 'plot'; cadastralRef: string}
  | {kind: 'share'; listing: SharedListing};

// React Native's URL class reads hosts and paths of http links only.
const APP_LINK =
  /^lopin:\/\/(plot|share)(?:\/([^/?#]*)\/?)?(?:\?([^#]*))?(?:#|$)/i;

/** Reads `lopin://plot/{ref}` and `lopin://share?url=&text=`; null for anything else. */
export const readAppLink = (link: string): AppLink | null => {
  const [, kind, path, query] = APP_LINK.exec(link.trim()) ?? [];
  if (kind?.toLowerCase() === 'share') {
    // A stray "%" makes React Native's URLSearchParams throw.
    try {
      const params = new URLSearchParams(query);
      const url = params.get('url') ?? undefined;
      const text = params.get('text') ?? undefined;
      return {kind: 'share', listing: {url, text}};
    } catch {
      return {kind: 'share', listing: {text: query}};
    }
  }
  const cadastralRef = cadastralRefSchema.safeParse(path).data;
  return cadastralRef ? {kind: 'plot', cadastralRef} : null;
};
