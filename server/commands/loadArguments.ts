import {parseArgs} from 'node:util';
import {registryCodesOf} from '@lopin/domain/commune';
import {PARTS, type Part} from '../atlas/parts';
import type {Municipality} from '../atlas/read/municipalities';
import {UsageError} from './runCommand';

export const USAGE = `Loads open data ahead of its first use, or refreshes it. The server can keep running.

Usage: npm run load -- [PLACE...] [options]

  PLACE          A department (81, 2A, 974), a municipality's INSEE code (81004), or "france"
  --parts LIST   What to load of each place, among ${PARTS.join(',')} (default: all)
  --force        Load the places again even if they are up to date
  --sales        The national sales files
  --roads FILE   The road graph, from an .osm.pbf or .osm file. Repeat it for several files
  --help         This text

What is up to date is skipped, so the same command resumes an interrupted load.
Data goes to LOPIN_STATE_DIR (default: ./state).

Example: npm run load -- 31 81 --sales --roads midi-pyrenees-latest.osm.pbf`;

const wordsOf = (texts: string[]) =>
  texts.flatMap(text => text.split(/[\s,;]+/)).filter(Boolean);

const readParts = (texts: string[]): Part[] => {
  const names = wordsOf(texts).map(name => name.toLowerCase());
  const parts = PARTS.filter(part => names.includes(part));
  if (parts.length === 0 || parts.length < new Set(names).size) {
    throw new UsageError(
      `--parts takes some of ${PARTS.join(', ')}, not "${texts.join()}".`,
    );
  }
  return parts;
};

export const readArguments = () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      parts: {type: 'string', multiple: true, default: [...PARTS]},
      force: {type: 'boolean', default: false},
      sales: {type: 'boolean', default: false},
      roads: {type: 'string', multiple: true, default: []},
      help: {type: 'boolean', short: 'h', default: false},
    },
  });
  // So that `--roads *.osm.pbf` works as a shell expands it.
  const isRoadFile = (text: string) => /\.(osm|pbf)$/.test(text);
  const roads = [...values.roads, ...positionals.filter(isRoadFile)];
  const places = wordsOf(positionals.filter(text => !isRoadFile(text)));
  if (!values.help && !values.sales && roads.length + places.length === 0) {
    throw new UsageError(`Name something to load.\n\n${USAGE}`);
  }
  return {...values, parts: readParts(values.parts), roads, places};
};

const municipalitiesOf = (place: string, all: Municipality[]) => {
  // A spreadsheet drops the leading zero of 01 and 01053.
  const wanted = place.toUpperCase().replace(/^(\d|\d{4})$/, '0$1');
  const found = all.filter(({code, department}) =>
    ['FRANCE', code, department].includes(wanted),
  );
  if (found.length === 0) {
    throw new UsageError(
      `"${place}" is neither a department nor a municipality's INSEE code, which is not its postcode.`,
    );
  }
  return found;
};

/** The codes under which the registry files those places, each once. */
export const registryCodesIn = (places: string[], all: Municipality[]) => [
  ...new Set(
    places
      .flatMap(place => municipalitiesOf(place, all))
      .flatMap(({code}) => registryCodesOf(code)),
  ),
];
