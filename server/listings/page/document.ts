import {load, type CheerioAPI} from 'cheerio/slim';
import {DomHandler, Parser} from 'htmlparser2';

/** Past these a page is cut short: parsing slows with depth, and no listing comes near them. */
const MAX_DEPTH = 200;
const MAX_ELEMENTS = 30_000;

class BoundedHandler extends DomHandler {
  elements = 0;

  override onopentag(name: string, attributes: Record<string, string>) {
    if (this.tagStack.length > MAX_DEPTH || ++this.elements > MAX_ELEMENTS) {
      throw new RangeError('The page is too intricate');
    }
    super.onopentag(name, attributes);
  }
}

export const loadDocument = (html: string): CheerioAPI => {
  const handler = new BoundedHandler();
  // Selectors take quadratic time in the number of top-level elements.
  handler.onopentag('html', {});
  try {
    new Parser(handler).end(html);
  } catch {
    // What came before the limit is still read.
  }
  return load(handler.root);
};

const NOT_CONTENT =
  /^(head|script|style|noscript|template|svg|select|nav|footer|aside|address)$/;
const NOT_THE_PROPERTY =
  /simila|related|recomm|suggest|other-|autres?-|agenc[ey]|contact|footer|legal/i;
const INLINE = /^(a|b|i|u|em|strong|small|span|td|th|dt|dd)$/;

type Node = DomHandler['root']['children'][number];

/** The page's words, one block a line, without the agency's box and other homes for sale. */
export const propertyText = ($: CheerioAPI): string => {
  const wrappers = new Set<Node>($('h1').first().parents());
  const textOf = (node: Node): string => {
    if (!('attribs' in node)) {
      return node.type === 'text' ? node.data.replace(/\s+/g, ' ') : '';
    }
    const {name, attribs, children} = node;
    const isAside =
      NOT_CONTENT.test(name) ||
      NOT_THE_PROPERTY.test(`${attribs.class} ${attribs.id}`);
    if (isAside && !wrappers.has(node)) {
      return '\n';
    }
    const text = children.map(textOf).join('');
    if (name === 'sup' || name === 'sub') {
      return text;
    }
    return INLINE.test(name) ? ` ${text} ` : `\n${text}\n`;
  };
  return $.root()
    .contents()
    .toArray()
    .map(textOf)
    .join('')
    .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '));
};
