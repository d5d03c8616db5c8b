import type {Street, StreetKind} from '../model';
import type {Random} from '../random';
import type {Bend} from './bend';
import {distance} from './plane';

const words = (article: string, list: string) =>
  list.split(/,\s+/).map(word => article + word);

const THEMES = [
  ...words(
    'des ',
    `Tilleuls, Platanes, Lilas, Acacias, Amandiers, Cerisiers, Chênes, Cyprès,
    Érables, Figuiers, Frênes, Genêts, Glycines, Lauriers, Lavandes, Mûriers,
    Noisetiers, Noyers, Oliviers, Ormes, Peupliers, Pins, Pommiers, Rosiers,
    Saules, Sorbiers, Tournesols, Violettes, Bleuets, Coquelicots, Iris,
    Jonquilles, Alouettes, Hirondelles, Mésanges, Fauvettes, Grives, Cigales,
    Vignes, Vergers, Jardins, Sources, Remparts, Tanneurs, Tisserands, Potiers,
    Charrons, Écoles, Carrières, Coteaux, Bruyères, Châtaigniers, Aubépines,
    Églantiers, Primevères, Roseaux, Vendanges, Moissons, Granges, Bergers,
    Capucines, Cèdres, Charmes, Fougères, Magnolias, Marronniers, Mimosas,
    Pervenches, Pinsons, Rossignols, Sablières, Terrasses, Tonneliers, Tuiliers,
    Abeilles, Ajoncs, Anémones, Arbousiers, Arcades, Aulnes, Azalées, Bouleaux,
    Bouvreuils, Buis, Camélias, Causses, Chardonnerets, Clématites, Colombes,
    Cordiers, Cormiers, Dahlias, Écureuils, Faisans, Fusains, Genévriers,
    Gentianes, Giroflées, Grillons, Hérons, Hêtres, Hortensias, Ifs, Jacinthes,
    Jasmins, Lavandières, Libellules, Loriots, Lucioles, Maraîchers, Marguerites,
    Merles, Meuniers, Micocouliers, Myosotis, Narcisses, Néfliers, Orchidées,
    Palombes, Pâquerettes, Pêchers, Perdrix, Pivoines, Poiriers, Pruniers,
    Pyrénées, Roitelets, Sureaux, Tamaris, Teinturiers, Tourterelles, Troènes,
    Tulipes, Vanneaux, Vanniers, Verriers, Vignerons`,
  ),
  ...words(
    'du ',
    `Moulin, Lavoir, Four, Puits, Château, Stade, Marché, Pigeonnier, Pressoir,
    Levant, Couchant, Midi, Prieuré, Foirail, Calvaire, Belvédère, Pastel,
    Romarin, Ruisseau, Plateau, Chai, Colombier, Presbytère, Vallon, Bac, Beffroi,
    Bosquet, Canal, Chèvrefeuille, Collège, Couvent, Gué, Houx, Languedoc, Lierre,
    Muguet, Pradel, Quercy, Relais, Rouergue, Safran, Serpolet, Soleil, Thym`,
  ),
  ...words(
    'de la ',
    `Fontaine, Forge, Halle, Mairie, Poste, Gare, Chapelle, Tuilerie, Garenne,
    République, Liberté, Paix, Plaine, Colline, Bergerie, Briqueterie, Bastide,
    Prairie, Roseraie, Tour, Treille, Filature, Barrière, Cascade, Citadelle,
    Clairière, Combe, Croix, Fraternité, Garrigue, Glacière, Métairie, Pépinière,
    Pinède, Résistance, Scierie, Vallée`,
  ),
  ...words(
    "de l'",
    'Église, Horloge, Abreuvoir, Étang, Autan, Oratoire, Aqueduc, Écluse, Octroi',
  ),
];
// A large town runs through the themes several times, with one of these each time.
const PLACES = [
  '',
  ...words(
    'du ',
    `Clos, Pré, Val, Bois, Champ, Parc, Hameau, Mas, Mont, Coteau, Jardin,
    Domaine, Faubourg, Square, Verger, Plan`,
  ).map(place => `${place} `),
];
const TYPES: Record<StreetKind, string[]> = {
  main: ['Avenue', 'Route'],
  lane: ['Route', 'Rue'],
  street: ['Rue', 'Rue', 'Rue', 'Allée'],
  alley: ['Rue', 'Rue', 'Ruelle'],
  track: ['Chemin'],
};

/** A municipality's streets, each named as it is laid. */
export const createStreetRegister = (random: Random) => {
  const themes = random.shuffled(THEMES);
  const streets: Street[] = [];
  const lay = (kind: StreetKind, line: Street['line'] = []) => {
    const count = streets.length;
    const place = PLACES[Math.floor(count / themes.length) % PLACES.length];
    const street = {
      code: String(10 + count).padStart(4, '0'),
      name: `${random.pick(TYPES[kind])} ${place}${themes[count % themes.length]}`,
      kind,
      line,
    };
    streets.push(street);
    return street;
  };
  return {streets, lay};
};

export type LayStreet = ReturnType<typeof createStreetRegister>['lay'];

/** Curves straight streets, each with a point wherever another ends on it, as routers need. */
export const joinStreets = (streets: Street[], bend: Bend) => {
  const junctions = streets
    .flatMap(({line}) => line)
    .filter(
      (end, index, ends) =>
        ends.findIndex(other => distance(end, other) < 1e-4) === index,
    );
  for (const street of streets) {
    const [from, to] = [street.line[0]!, street.line[1]!];
    const length = distance(from, to);
    street.line = bend.line(
      junctions
        .filter(at => distance(from, at) + distance(at, to) - length < 1e-6)
        .sort((a, b) => distance(from, a) - distance(from, b)),
    );
  }
};
