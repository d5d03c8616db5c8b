import {distanceM, type Point} from '@lopin/domain/geo';
import {z} from 'zod';
import type {Provider} from '../startSources';
import {
  openAddressBook,
  wordsOf,
  type AddressRow,
  type Street,
  type Town,
} from './addressBook';

const querySchema = z.object({
  q: z
    .string()
    .trim()
    .min(3)
    .max(200)
    .regex(/^[\p{Lu}\p{Ll}\d]/u),
  limit: z.coerce.number().min(1).max(50).default(10),
  autocomplete: z.stringbool().default(true),
  type: z.string().optional(),
  citycode: z.string().optional(),
  postcode: z.string().optional(),
  lat: z.coerce.number().optional(),
  lon: z.coerce.number().optional(),
});
type Query = z.infer<typeof querySchema> & {words: string[]};
type Hit = {
  type: 'housenumber' | 'street' | 'municipality';
  row: AddressRow;
  score: number;
};

const TOWNS_SEARCHED = 6;
const BEST_SCORE = 0.97;
// Low enough that poor input still gets answers, as it does from the provider.
const WORST_SCORE = 0.3;

const pointOf = (row: AddressRow): Point => ({lat: +row.lat, lon: +row.lon});
const lettersIn = (words: string[]) => words.join('').length;

const distanceFrom = ({lat, lon}: Query, row: AddressRow) =>
  lat === undefined || lon === undefined
    ? 0
    : distanceM({lat, lon}, pointOf(row));

/** The towns that the text names, then those nearest to where the user is looking. */
const likelyTowns = (towns: Town[], query: Query): Town[] =>
  towns
    .filter(({first}) => !query.citycode || first.code_insee === query.citycode)
    .map(town => ({
      town,
      distance: distanceFrom(query, town.first),
      named: lettersIn(
        [...town.words, town.first.code_postal].filter(
          word => query.words.includes(word) || word === query.postcode,
        ),
      ),
    }))
    .sort((a, b) => b.named - a.named || a.distance - b.distance)
    .slice(0, TOWNS_SEARCHED)
    .map(({town}) => town);

/** How much of the text a place explains, and how much of its name the text gives. */
const scoreOf = (query: Query, name: string[], context: string[]): number => {
  const unfinished = query.autocomplete ? query.words.at(-1) : undefined;
  const fits = (typed: string, word: string) =>
    typed === word || (typed === unfinished && word.startsWith(typed));
  const explained = query.words.filter(typed =>
    [...name, ...context].some(word => fits(typed, word)),
  );
  const given = name.filter(word =>
    query.words.some(typed => fits(typed, word)),
  );
  return (
    BEST_SCORE *
    (lettersIn(explained) / lettersIn(query.words)) *
    (0.25 + (0.75 * lettersIn(given)) / lettersIn(name))
  );
};

/** Paris files "134 bis" as "134 b", and the provider takes either for the other. */
const foldSuffix = (word = '') =>
  /^(?:bis|ter|quater)$/.test(word) ? word.charAt(0) : word;

const hitIn = ({words, numbers}: Street, town: Town, query: Query): Hit => {
  const place = query.words.findIndex(word => /^\d{1,4}$/.test(word));
  const [number, suffix] = place < 0 ? [] : query.words.slice(place);
  const sameNumber = numbers.filter(({numero}) => numero === number);
  const house =
    sameNumber.find(({rep}) => foldSuffix(rep) === foldSuffix(suffix)) ??
    sameNumber.find(({rep}) => !rep);
  const row = house ?? numbers[0];
  const context = [...town.words, row.code_postal];
  return house
    ? {
        type: 'housenumber',
        row,
        score: scoreOf(query, words, [...context, row.numero, row.rep]),
      }
    : {type: 'street', row, score: scoreOf(query, words, context)};
};

const toFeature = ({type, row, score}: Hit) => {
  const city = row.nom_commune.replace(/ \d+er? Arrondissement$/, '');
  const {
    id,
    code_postal: postcode,
    code_insee: citycode,
    nom_voie: street,
  } = row;
  const housenumber = `${row.numero} ${row.rep}`.trim();
  const own = {
    housenumber: {id, name: `${housenumber} ${street}`, housenumber, street},
    street: {id: id.split('_', 2).join('_'), name: street, street},
    municipality: {id: citycode, name: row.nom_commune},
  }[type];
  const label =
    type === 'municipality' ? own.name : `${own.name} ${postcode} ${city}`;
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [+row.lon, +row.lat]},
    properties: {...own, label, type, score, postcode, citycode, city},
  };
};

export const geocoderProvider =
  (dataDir: string): Provider =>
  routes => {
    const book = openAddressBook(dataDir);

    routes.get('/search', (request, reply) => {
      const {data, error} = querySchema.safeParse(request.query);
      if (!data) {
        const detail = error.issues.map(({message}) => message);
        return reply
          .code(400)
          .send({code: 400, message: 'Failed parsing query', detail});
      }
      const query = {...data, words: wordsOf(data.q)};
      const hits = likelyTowns(book.towns(), query)
        .flatMap((town): Hit[] => [
          {
            type: 'municipality',
            row: town.first,
            score:
              query.q === town.first.code_postal
                ? BEST_SCORE
                : scoreOf(query, town.words, [town.first.code_postal]),
          },
          ...book.streetsOf(town).map(street => hitIn(street, town, query)),
        ])
        .filter(
          ({type, row, score}) =>
            score >= WORST_SCORE &&
            type === (query.type ?? type) &&
            row.code_postal === (query.postcode ?? row.code_postal),
        )
        .sort(
          (a, b) =>
            b.score - a.score ||
            distanceFrom(query, a.row) - distanceFrom(query, b.row),
        );
      return {
        type: 'FeatureCollection',
        features: hits.slice(0, query.limit).map(toFeature),
      };
    });
  };
