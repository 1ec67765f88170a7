import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Increment only together with a migration of the older values: they are unsent work. */
const FORMAT_VERSION = 1;

export type DeviceStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'
>;

export interface MapSnapshot<Value> {
  values: Record<string, Value>;
  /** At least one value exists only in memory, because its write to storage failed. */
  unsaved: boolean;
}

/** New values by id; null deletes the entry. */
export type MapChanges<Value> = [id: string, value: Value | null][];

/** Returns null for corrupt JSON or another format version. Such an entry is left in storage. */
function parseValue<Value>(json: string | null) {
  try {
    const stored = JSON.parse(json ?? '{}') as { format?: number; value: Value };
    return stored.format === FORMAT_VERSION ? stored.value : null;
  } catch {
    return null;
  }
}

/**
 * A map with one storage key per entry, so that two browser tabs never overwrite each other's
 * entries. A storage error never rejects an update: a failed write stays in memory and is retried
 * on the next update, and a failed read falls back to the last known value.
 */
export function createPersistentMap<Value>(
  storage: DeviceStorage,
  keyPrefix: string,
  onChange: (snapshot: MapSnapshot<Value>) => void,
) {
  let entries = new Map<string, Value | null>();
  const pendingWrites = new Map<string, Value | null>();
  let lastUpdate: Promise<unknown> = Promise.resolve();

  const readIds = () =>
    storage.getAllKeys().then(
      (keys) =>
        keys.flatMap((key) => (key.startsWith(keyPrefix) ? key.slice(keyPrefix.length) : [])),
      () => [...entries.keys()],
    );

  const readValue = (id: string) =>
    storage.getItem(keyPrefix + id).then(parseValue<Value>, () => entries.get(id) ?? null);

  async function reloadEntries() {
    const storedEntries = new Map<string, Value | null>();
    for (const id of await readIds()) storedEntries.set(id, await readValue(id));
    entries = new Map([...storedEntries, ...pendingWrites]);
  }

  async function flushPendingWrites() {
    for (const [id, value] of [...pendingWrites]) {
      const write = value
        ? storage.setItem(keyPrefix + id, JSON.stringify({ format: FORMAT_VERSION, value }))
        : storage.removeItem(keyPrefix + id);
      const [result] = await Promise.allSettled([write]);
      if (result.status === 'fulfilled') pendingWrites.delete(id);
    }
  }

  function getValues() {
    const values: Record<string, Value> = {};
    for (const [id, value] of entries) if (value) values[id] = value;
    return values;
  }

  /** Applies the result of `getChanges` in order. Updates run one at a time. */
  function update(getChanges: (values: Value[]) => MapChanges<Value>) {
    const result = lastUpdate.then(async () => {
      await reloadEntries();
      for (const [id, value] of getChanges(Object.values(getValues()))) {
        entries.set(id, value);
        pendingWrites.set(id, value);
      }
      await flushPendingWrites();
      const values = getValues();
      onChange({ values, unsaved: [...pendingWrites.values()].some(Boolean) });
      return Object.values(values);
    });
    lastUpdate = Promise.allSettled([result]);
    return result;
  }

  return {
    update,
    load: () => update(() => []),
    set: (id: string, value: Value | null) => update(() => [[id, value]]),
  };
}

export type PersistentMap<Value> = ReturnType<typeof createPersistentMap<Value>>;
