import type {ListingRequest} from '@lopin/domain/listing';
import type {Clues} from './clues';
import {readPage} from './page/readPage';
import {findListingLink, LINK} from './readLink';
import {MAX_TEXT_LENGTH, readText} from './text/readText';

/** Reads what was shared. `data` comes from a page's markup or a link's path, and is surer than `prose`. */
export default ({url = '', text = '', html = ''}: ListingRequest) => {
  const shared = `${url}\n${text}`.slice(0, MAX_TEXT_LENGTH);
  const link = findListingLink(shared);
  const page = readPage(html);
  const data: Clues[] = link ? [...page.facts, link.clues] : page.facts;
  return {
    data,
    prose: [text, ...page.texts].map(readText),
    listingUrl: link?.url.href,
    isOnlyALink: !!url || (!!text.trim() && !shared.replace(LINK, '').trim()),
  };
};
