import {keepValid} from '../clues';
import {loadDocument, propertyText} from './document';
import {toText} from './embedded';
import {readFigaro} from './figaro';
import {readJsonLd} from './jsonLd';
import {readLeboncoin} from './leboncoin';
import {readPap, readParuvendu} from './markedLetters';
import {readOpenGraph} from './openGraph';
import {readOrpi} from './orpi';
import {readSeloger} from './seloger';

/** Most trusted first. Bien'ici, Citya and iad are read through their JSON-LD. */
const READERS = [
  readLeboncoin,
  readSeloger,
  readFigaro,
  readOrpi,
  readPap,
  readParuvendu,
  readJsonLd,
  readOpenGraph,
];

/** A page's data and its prose, each from the most trusted to the least. */
export const readPage = (html: string) => {
  const $ = loadDocument(html);
  const readings = READERS.flatMap(read => read($) ?? []);
  const embedded = readings.map(({texts = []}) =>
    texts.map(toText).filter(Boolean).join('\n'),
  );
  return {
    facts: readings.map(({facts}) => keepValid(facts)),
    texts: [...embedded, propertyText($)].filter(Boolean),
  };
};
