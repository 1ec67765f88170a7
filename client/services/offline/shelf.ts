import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

/** Raise this only together with code that reads the older values: they are unsent work. */
const FORMAT = 1;

export type DeviceStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'
>;

export interface ShelfContents<Value> {
  values: Record<string, Value>;
  /** Some of it is only in memory, because the device refused the write. */
  unsaved: boolean;
}

/** New values by id; null removes one. */
export type ShelfChanges<Value> = [id: string, value: Value | null][];

/** What this release cannot read stays on the device for one that can. */
function unwrap<Value>(text: string | null) {
  try {
    const stored = JSON.parse(text ?? '{}') as { format?: number; value: Value };
    return stored.format === FORMAT ? stored.value : null;
  } catch {
    return null;
  }
}

/**
 * Values under one prefix, each in a storage key of its own, so that two browser tabs never write
 * over each other's. A change that the device refuses is held in memory and tried again.
 */
export function createShelf<Value>(
  storage: DeviceStorage,
  prefix: string,
  onChange: (contents: ShelfContents<Value>) => void,
) {
  const unwritten = new Map<string, Value | null>();
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function read() {
    const found = new Map<string, Value | null>();
    for (const key of await storage.getAllKeys()) {
      if (!key.startsWith(prefix)) continue;
      found.set(key.slice(prefix.length), unwrap<Value>(await storage.getItem(key)));
    }
    const values: Record<string, Value> = {};
    for (const [id, value] of new Map([...found, ...unwritten])) if (value) values[id] = value;
    return values;
  }

  async function write() {
    for (const [id, value] of [...unwritten]) {
      const written = value
        ? storage.setItem(prefix + id, JSON.stringify({ format: FORMAT, value }))
        : storage.removeItem(prefix + id);
      const [outcome] = await Promise.allSettled([written]);
      if (outcome.status === 'fulfilled') unwritten.delete(id);
    }
  }

  /** Makes the changes that `decide` asks for, in order, with no other update in between. */
  function update(decide: (values: Value[]) => ShelfChanges<Value>) {
    const turn = lastTurn.then(async () => {
      for (const [id, value] of decide(Object.values(await read()))) unwritten.set(id, value);
      await write();
      const values = await read();
      onChange({ values, unsaved: [...unwritten.values()].some(Boolean) });
      return Object.values(values);
    });
    lastTurn = Promise.allSettled([turn]);
    return turn;
  }

  return {
    update,
    load: () => update(() => []),
    set: (id: string, value: Value | null) => update(() => [[id, value]]),
  };
}

export type Shelf<Value> = ReturnType<typeof createShelf<Value>>;
