import type {z} from 'zod';
import type {KeyValueStore} from '../device/Device';

type Migration = (stored: unknown) => unknown;

/**
 * Everything that the phone stores, with the steps that bring an older format up
 * to date. A record's version is the number of its steps: append, never edit.
 */
const MIGRATIONS = {
  preferences: [],
  consent: [],
  account: [],
  saved: [],
  recent: [],
  /** One for each cached plot. */
  sheet: [],
  /** In secure storage. */
  tokens: [],
} satisfies Record<string, Migration[]>;

type RecordName = keyof typeof MIGRATIONS;

export const recordKey = (name: RecordName, id = '') => `lopin/${name}/${id}`;

export const storedRecord = <Value>(
  store: KeyValueStore,
  name: RecordName,
  schema: z.ZodType<Value>,
  id?: string,
  steps: Migration[] = MIGRATIONS[name],
) => {
  const key = recordKey(name, id);

  const decode = (text: string): Value => {
    const {version, value} = JSON.parse(text);
    return schema.parse(
      steps.slice(version).reduce((older, step) => step(older), value),
    );
  };

  return {
    /** Null when there is none or the phone cannot read it. A corrupt record is dropped. */
    read: async (): Promise<Value | null> => {
      const text = await store.get(key).catch(() => null);
      try {
        return text === null ? null : decode(text);
      } catch {
        await store.remove(key).catch(console.warn);
        return null;
      }
    },
    write: (value: Value) =>
      store.set(key, JSON.stringify({version: steps.length, value})),
    remove: () => store.remove(key),
  };
};
