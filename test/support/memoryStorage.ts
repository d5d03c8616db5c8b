/** A phone's storage, whose `disk` a test can read and write. */
export const memoryStorage = (disk = new Map<string, string>()) => ({
  disk,
  get: async (key: string) => disk.get(key) ?? null,
  set: async (key: string, value: string) => {
    disk.set(key, value);
  },
  remove: async (key: string) => {
    disk.delete(key);
  },
  keys: async () => [...disk.keys()],
});
