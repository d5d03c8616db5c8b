import type {Suggestion} from '@lopin/domain/places';
import type {Atlas} from '../atlas/openAtlas';
import type {Gazetteer, TownMatch} from './gazetteer';

export type Directory = {atlas: Atlas; gazetteer: Gazetteer};

const MAX_TOWNS = 5;
// Completions beyond these are too minor to be worth placing.
const MAX_PLACED = 100;

export const describeTown = (
  {atlas, gazetteer}: Directory,
  {town: {code, name}, former}: TownMatch,
): Suggestion => ({
  kind: 'municipality',
  label: former?.name ? `${name} (${former.name})` : name,
  detail: gazetteer.departmentLabel(code),
  communeCode: code,
  point: atlas.municipality(code)?.centre ?? null,
});

/** Every namesake, however many; then the largest towns that the text may be the start of. */
export const suggestTowns = (
  directory: Directory,
  text: string,
): Suggestion[] => {
  const describe = (match: TownMatch) => describeTown(directory, match);
  const exact = directory.gazetteer.find(text);
  const completed = directory.gazetteer
    .complete(text)
    .slice(0, MAX_PLACED)
    .filter(({town}) => !exact.some(match => match.town === town))
    .map(describe)
    .sort((a, b) => Number(!a.point) - Number(!b.point));
  return [...exact.map(describe), ...completed].slice(
    0,
    Math.max(exact.length, MAX_TOWNS),
  );
};
