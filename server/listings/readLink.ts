import {keepValid, type Clues} from './clues';
import {PORTALS} from './portals';
import {firstPropertyType} from './text/propertyType';

/** With its scheme, or a bare host followed by a path. */
export const LINK =
  /(?:https?:\/\/|(?<![\w.@-])(?=[\w.-]{1,80}\.(?:fr|com)\/))[^\s<>"«»“”]+/gi;
const TRAILING_PUNCTUATION = /[.,;:!?…'’)\]]{1,10}$/;
const MAX_PATH_LENGTH = 400;

const matchListing = (url: URL) => {
  const isPlain =
    url.protocol === 'https:' && !url.port && !url.username && !url.password;
  if (!isPlain || url.pathname.length > MAX_PATH_LENGTH) {
    return undefined;
  }
  return PORTALS.find(({host}) => host.test(url.hostname))
    ?.paths.map(path => path.exec(url.pathname.toLowerCase()))
    .find(match => match !== null);
};

export const isListingPage = (url: URL): boolean => !!matchListing(url);

/** No listing needs its query, which holds only tracking. */
const toBareUrl = (link: string): URL | null => {
  const [address] = link.replace(TRAILING_PUNCTUATION, '').split(/[?#]/, 1);
  return URL.parse(address!.replace(/^(https?:\/\/)?/i, 'https://'));
};

type ListingLink = {url: URL; clues: Clues};

/** The first link to a listing in a text, and what its path tells. */
export const findListingLink = (text: string): ListingLink | undefined => {
  for (const [link] of text.matchAll(LINK)) {
    const url = toBareUrl(link);
    const match = url && matchListing(url);
    if (!match) {
      continue;
    }
    const {type = '', town, code, department, area} = match.groups ?? {};
    const propertyType = firstPropertyType(type);
    const facts = keepValid({
      propertyType,
      town: town?.replaceAll('-', ' '),
      postcode: code,
      [propertyType === 'land' ? 'landAreaM2' : 'livingAreaM2']: Number(area),
    });
    return {url, clues: {...facts, department: department?.toUpperCase()}};
  }
  return undefined;
};
