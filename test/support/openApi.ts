import fc from 'fast-check';
import type {TestStack} from './stack';

export type Route = {method: string; path: string; schema: any};
type Parts = {path: object; query: object; body?: unknown};

/** Every route of the product, with one JSON schema for its path, query and body. */
export const routesOf = async (stack: TestStack): Promise<Route[]> => {
  const {paths} = (await stack.get('/openapi.json')).body;
  return Object.keys(paths)
    .filter(path => !path.startsWith('/dev/'))
    .flatMap(path =>
      Object.entries<any>(paths[path]).map(
        ([method, {parameters = [], requestBody}]) => {
          const objectOf = (place: string) => {
            const own = parameters.filter((one: any) => one.in === place);
            return {
              properties: Object.fromEntries(
                own.map((one: any) => [one.name, one.schema]),
              ),
              required: own
                .filter((one: any) => one.required)
                .map((one: any) => one.name),
            };
          };
          const properties = {
            path: objectOf('path'),
            query: objectOf('query'),
            ...(requestBody && {
              body: requestBody.content['application/json'].schema,
            }),
          };
          const schema = {properties, required: Object.keys(properties)};
          return {method: method.toUpperCase(), path, schema};
        },
      ),
    );
};

/** Values that fit a schema. `known` gives real ones, by field name, so that requests get past look-ups. */
export const fitting = (
  schema: any,
  known: Record<string, unknown[]>,
  name = '',
): fc.Arbitrary<any> => {
  const choices = schema.enum ?? known[name];
  const variants = schema.anyOf ?? schema.oneOf;
  if (choices) {
    return fc.constantFrom(...choices);
  }
  if (variants) {
    return fc.oneof(...variants.map((one: any) => fitting(one, known)));
  }
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [
      key,
      fitting(field, known, key),
    ]);
    const requiredKeys = schema.required ?? [];
    return fc.record(Object.fromEntries(fields), {requiredKeys});
  }
  const {minimum: min, maximum: max, minLength, maxLength} = schema;
  switch (schema.type) {
    case 'array':
      return fc.array(fitting(schema.items, known), {maxLength: 3});
    case 'integer':
      return fc.integer({min, max});
    case 'number':
      return fc.double({min, max, noNaN: true});
    case 'boolean':
      return fc.boolean();
    case 'string':
      return fc.string({unit: 'binary', minLength, maxLength});
    default:
      return fc.constant(schema.type === 'object' ? {} : null);
  }
};

const junk = fc.oneof(
  fc.constantFrom<unknown>(
    ...[
      '',
      ' ',
      '\0',
      '\ud800',
      '%',
      "' OR 1=1 --",
      '__proto__',
      'constructor',
      'x'.repeat(3000),
    ],
    ...[
      'NaN',
      '0x10',
      '00000',
      '99999000ZZ9999',
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59Z',
    ],
    ...[0, -1, 0.5, 90, -90, 180, 1e308, 2 ** 53, null, undefined, [], {}],
  ),
  fc.jsonValue({maxDepth: 2}),
);

const placesIn = (node: any): [any, string][] =>
  Object.entries(node).flatMap(([key, value]): [any, string][] => [
    [node, key],
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);

/** The same requests, with up to two of their values replaced by junk. */
export const damaged = (requests: fc.Arbitrary<Parts>) =>
  fc
    .tuple(requests, fc.array(fc.tuple(fc.nat(), junk), {maxLength: 2}))
    .map(([request, damages]) => {
      const parts = structuredClone(request);
      for (const [index, value] of damages) {
        const places = placesIn(parts).filter(
          ([node, key]) => node !== parts || key === 'body',
        );
        const [node = {}, key = ''] = places[index % places.length] ?? [];
        node[key] = structuredClone(value);
      }
      return parts;
    });

const encode = (value: unknown) =>
  encodeURIComponent(
    Buffer.from(
      typeof value === 'string' ? value : `${JSON.stringify(value)}`,
    ).toString(),
  );

export const urlOf = (route: Route, {path, query}: Parts) => {
  const filled = route.path.replace(/\{(\w+)\}/g, (_, name) =>
    encode((path as any)[name]),
  );
  const pairs = Object.entries(query).map(
    ([key, value]) => `${key}=${encode(value)}`,
  );
  return `${filled}?${pairs.join('&')}`;
};
