import {toNumber} from '../clues';
import {
  dig,
  parseJson,
  toList,
  toPin,
  toText,
  type PageReader,
} from './embedded';

const PROPERTY =
  /^(RealEstateListing|Product|Offer|Accommodation|Apartment|House|SingleFamilyResidence|Residence|Place)$/;
const SELLER = /Organi[sz]ation|Agent|Business|Corporation|Person/;
const TYPES: Record<string, string> = {
  Apartment: 'flat',
  House: 'house',
  SingleFamilyResidence: 'house',
};

/** The keys that lead from a page to its subject; lists of other homes hang elsewhere. */
const TO_SUBJECT = ['@graph', 'mainEntity', 'about', 'offers', 'itemOffered'];
const TO_SELLER = ['seller', 'offeredBy', 'provider', 'publisher', 'brand'];
const MAX_DEPTH = 5;

const descend = (value: unknown, keys: string[], depth = 0): unknown[] =>
  depth > MAX_DEPTH
    ? []
    : toList(value).flatMap(node => [
        node,
        ...keys.flatMap(key => descend(dig(node, key), keys, depth + 1)),
      ]);

const typesOf = (node: unknown) => toList(dig(node, '@type')).map(toText);

export const readJsonLd: PageReader = $ => {
  const roots = $('script[type="application/ld+json"]')
    .toArray()
    .flatMap(script => parseJson($(script).text()));
  const nodesOf = (kind: RegExp, keys: string[]) =>
    descend(roots, keys).filter(node => typesOf(node).some(t => kind.test(t)));
  const subjects = nodesOf(PROPERTY, TO_SUBJECT);
  const sellers = nodesOf(SELLER, [...TO_SUBJECT, ...TO_SELLER]);

  const field = (path: string) =>
    subjects.map(node => dig(node, path)).find(toText);
  // Some sites fill the property's place with the agency's.
  const ownField = (path: string) => {
    const value = field(path);
    return sellers.some(node => dig(node, path) === value) ? undefined : value;
  };
  const breadcrumb = nodesOf(/^BreadcrumbList$/, TO_SUBJECT)
    .flatMap(list => toList(dig(list, 'itemListElement')))
    .map(step => dig(step, 'name') ?? dig(step, 'item.name'));

  return {
    facts: {
      town: field('address.addressLocality'),
      postcode: toText(field('address.postalCode')),
      address: ownField('address.streetAddress') ?? ownField('address'),
      pin: toPin(ownField('geo.latitude'), field('geo.longitude'), null),
      propertyType: subjects
        .flatMap(typesOf)
        .map(type => TYPES[type])
        .find(Boolean),
      livingAreaM2: toNumber(
        field('floorSize.value') ??
          subjects
            .flatMap(node => toList(dig(node, 'additionalProperty')))
            .filter(property => dig(property, 'name') === 'Surface')
            .map(property => dig(property, 'value'))[0],
      ),
    },
    texts: [field('name'), field('description'), ...breadcrumb],
  };
};
