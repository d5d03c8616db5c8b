import {
  appendFileSync,
  createReadStream,
  createWriteStream,
  rmSync,
} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import type {Position} from '@lopin/domain/geo';
import type {Street, StreetKind} from '../model';
import type {Earth} from './earth';
import type {Folder} from './folder';

const HIGHWAYS: Record<StreetKind, string> = {
  main: 'secondary',
  lane: 'unclassified',
  street: 'residential',
  alley: 'living_street',
  track: 'track',
};

/** OpenStreetMap XML. Its nodes come before its ways, which wait in a second file. */
export const createRoadWriter = (folder: Folder, earth: Earth) => {
  const file = folder.pathOf('roads/roads.osm');
  const waysFile = `${file}.ways`;
  // Roads out of town end where the neighbour's begin.
  const roadEnds = new Map<string, number>();
  let lastId = 0;
  appendFileSync(
    file,
    '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n',
  );

  const append = (streets: Street[]) => {
    const ids = new Map<string, number>();
    let nodes = '';
    const nodeAt = (at: Position, isRoadEnd: boolean) => {
      const [lon, lat] = earth.position(at);
      const place = `lat="${lat}" lon="${lon}"`;
      let id = ids.get(place) ?? roadEnds.get(place);
      if (!id) {
        id = ++lastId;
        nodes += `<node id="${id}" ${place}/>\n`;
      }
      (isRoadEnd ? roadEnds : ids).set(place, id);
      return `<nd ref="${id}"/>`;
    };
    const ways = streets.map(({name, kind, line}) => {
      const leavesTown = kind === 'main' || kind === 'lane';
      const refs = line.map(at => nodeAt(at, leavesTown && at === line.at(-1)));
      return `<way id="${++lastId}">${refs.join('')}<tag k="highway" v="${HIGHWAYS[kind]}"/><tag k="name" v="${name}"/></way>\n`;
    });
    appendFileSync(file, nodes);
    appendFileSync(waysFile, ways.join(''));
  };

  const close = async () => {
    appendFileSync(waysFile, '</osm>\n');
    await pipeline(
      createReadStream(waysFile),
      createWriteStream(file, {flags: 'a'}),
    );
    rmSync(waysFile);
  };
  return {append, close};
};
