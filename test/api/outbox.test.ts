import { randomUUID } from 'node:crypto';
import { addDays } from '@nightjar/domain/time/dates';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '@nightjar/domain/api/errors';
import { UnreachableError } from '@/services/errors';
import { createPersistentMap } from '@/services/offline/persistent-map';
import { createOutbox } from '@/services/outbox/outbox';
import { at, createTeam, TODAY } from '../support/company';
import { startServer } from '../support/server';

let server, team, record;

beforeAll(async () => {
  server = await startServer({ now: at('18:00') });
});
afterAll(() => server.stop());
beforeEach(async () => {
  team = await createTeam(server);
  const gel = await team.api.createProduct({ name: 'Gel', unit: 'g' });
  const [technique] = (await team.api.listTechniques({})).items;
  record = {
    pests: [{ freeText: 'Silverfish' }],
    products: [{ productId: gel.id, quantity: 20, unit: 'g' }],
    techniques: [{ techniqueId: technique.id }],
    priceCents: 15_000,
    paymentStatus: 'paid',
  };
});

function createStorage() {
  const values = new Map();
  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
    async setItem(key, value) {
      if (storage.isFull) throw new Error('The disk is full');
      values.set(key, value);
    },
  };
  return storage;
}

const failWith = (error) => () => Promise.reject(error);
const networks = {
  good: (send) => send(),
  down: failWith(new UnreachableError()),
  losesReplies: (send) => send().finally(networks.down),
  lapsed: failWith(new ApiError('unauthenticated', 'Sign in')),
  expired: failWith(new ApiError('company_expired', 'Choose a plan')),
};

/** One run of Ana's app. Two on the same storage are two tabs, or before and after a restart. */
function launch(storage = createStorage(), network = networks.good) {
  const app = { network, isSignedIn: true };
  const api = new Proxy(team.ana.api, {
    get: (real, name) => (input) => app.network(() => real[name](input), input),
  });
  const storedSteps = createPersistentMap(
    storage,
    'outbox.',
    ({ unsaved }) => (app.unsaved = unsaved),
  );
  const outbox = createOutbox({
    api,
    storedSteps,
    isSignedIn: () => app.isSignedIn,
    onSent: async () => {},
  });
  const tap = (visit, clock, work) =>
    outbox.add(visit, { ...work, operationId: randomUUID(), tappedAt: at(clock) });

  return Object.assign(app, outbox, {
    tap,
    steps: storedSteps.load,
    async service(visit) {
      await tap(visit, '09:05', { kind: 'start' });
      await tap(visit, '09:50', { kind: 'complete', record, startedAt: at('09:05') });
    },
  });
}

const statusOf = async ({ id }) => (await team.api.getVisit({ id })).status;

test('whatever the network does to two tabs, each step takes effect once, as tapped', async () => {
  const network = fc.constantFrom(...Object.keys(networks));
  let day = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(network, { maxLength: 12 }), async (faults) => {
      const visit = await team.book('09:00', { startAt: at('09:00', addDays(TODAY, day++)) });
      const storage = createStorage();
      const left = [...faults];
      const flaky = (send) => networks[left.shift() ?? 'good'](send);
      await launch(storage).service(visit);

      for (let restart = 0; restart <= faults.length; restart++) {
        await Promise.all([launch(storage, flaky).flush(), launch(storage, flaky).flush()]);
      }

      expect(storage.values.size).toBe(0);
      expect(await team.api.getVisit({ id: visit.id })).toMatchObject({
        status: 'completed',
        version: 3,
        startedAt: at('09:05'),
        completedAt: at('09:50'),
        products: [{ quantity: 20 }],
      });
    }),
    { numRuns: 30 },
  );
});

test('a visit that hangs or awaits review holds up no other', async () => {
  const [hanging, edited, plain] = await Promise.all(
    ['09:00', '10:00', '11:00'].map((clock) => team.book(clock)),
  );
  const app = launch(undefined, (send, { id }) =>
    id === hanging.id ? new Promise(() => {}) : send(),
  );
  for (const visit of [hanging, edited, plain]) await app.service(visit);
  const current = await team.api.updateVisit({ id: edited.id, version: 1, notes: 'Side door' });

  void app.flush();
  await vi.waitFor(async () => {
    expect(await statusOf(plain)).toBe('completed');
    expect((await app.steps()).flatMap(({ refusal }) => refusal ?? [])).toMatchObject([
      { current },
    ]);
  }, 30_000);
});

test('a reviewed record goes on top of the newer version', async () => {
  const visit = await team.book('09:00');
  const app = launch();
  await app.service(visit);
  const current = await team.api.updateVisit({ id: visit.id, version: 1, notes: 'Side door' });
  await app.flush();
  await app.flush();
  expect(await statusOf(visit)).toBe('scheduled');

  await app.accept(current);
  await app.flush();
  expect(await team.api.getVisit({ id: visit.id })).toMatchObject({
    status: 'completed',
    notes: 'Side door',
  });
});

test('a crewmate who tapped Start first, or a move that was undone, asks for no review', async () => {
  const shared = await team.book('09:00', { helperIds: [team.ben.id] });
  const moved = await team.book('11:00');
  const app = launch();
  await app.service(shared);
  await app.service(moved);
  await team.ben.api.startVisit({ id: shared.id, version: 1 });
  await team.api.updateVisit({ id: moved.id, version: 1, startAt: at('14:00') });
  await team.api.updateVisit({ id: moved.id, version: 2, startAt: at('11:00') });

  await app.flush();
  expect([await statusOf(shared), await statusOf(moved)]).toEqual(['completed', 'completed']);
});

test('"Could not service" does not silently end a visit that a crewmate has started', async () => {
  const visit = await team.book('09:00', { helperIds: [team.ben.id] });
  const app = launch();
  await app.tap(visit, '09:05', { kind: 'miss', reason: 'Nobody home' });
  await team.ben.api.startVisit({ id: visit.id, version: 1 });

  await app.flush();
  expect(await statusOf(visit)).toBe('in_progress');
  expect(await app.steps()).toMatchObject([{ refusal: { current: { status: 'in_progress' } } }]);
});

test('repeated taps on Start queue one step', async () => {
  const visit = await team.book('09:00');
  const app = launch();

  await Promise.all([1, 2, 3].map(() => app.tap(visit, '09:05', { kind: 'start' })));

  expect(await app.steps()).toHaveLength(1);
});

test('nothing is sent once another member holds the device', async () => {
  const visit = await team.book('09:00');
  const app = launch(undefined, (send) => send().finally(() => (app.isSignedIn = false)));
  await app.service(visit);

  await app.flush();
  expect(await app.steps()).toMatchObject([{ kind: 'complete', visit: { version: 2 } }]);
});

test('a step that the device cannot store is reported, stored once it can be, and sent meanwhile', async () => {
  const [first, second] = [await team.book('09:00'), await team.book('10:00')];
  const storage = Object.assign(createStorage(), { isFull: true });
  const app = launch(storage);

  await app.service(first);
  expect(app.unsaved).toBe(true);
  await app.flush();
  expect([await statusOf(first), app.unsaved]).toEqual(['completed', false]);

  await app.service(second);
  Object.assign(storage, { isFull: false });
  app.network = networks.down;
  await app.flush();
  expect([storage.values.size, app.unsaved]).toEqual([2, false]);
});

test('a stored value that is damaged, or from a later release, is left alone', async () => {
  const storage = createStorage();
  storage.values
    .set('outbox.damaged', '{"format":1,"val')
    .set('outbox.later', '{"format":2,"value":{}}');
  const visit = await team.book('09:00');
  const app = launch(storage);
  await app.service(visit);

  await app.flush();
  expect(await statusOf(visit)).toBe('completed');
  expect([...storage.values.keys()]).toEqual(['outbox.damaged', 'outbox.later']);
});
