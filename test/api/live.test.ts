import { LIVE_SIGNED_OUT } from '@nightjar/domain/api/live';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { at, createTeam } from '../support/company';
import { watchLive } from '../support/live';
import { startServer } from '../support/server';

let writer, reader, team;
beforeAll(async () => {
  writer = await startServer();
  reader = await startServer({ databaseUrl: writer.databaseUrl });
});
afterAll(async () => {
  await reader.stop();
  await writer.stop();
});
beforeEach(async () => void (team = await createTeam(writer)));

const watch = ({ token }) => watchLive(reader.origin, token);
const soon = (read) => expect.poll(read, { timeout: 20_000 });
const visitHints = (watcher) =>
  watcher
    .heard('changed')
    .filter(({ from }) => from)
    .map(({ from, to }) => [from, to]);

test('a booking on one server reaches the office and its crew on another, and nobody else', async () => {
  const strangers = await createTeam(writer);
  const [office, ana, ben, stranger] = await Promise.all(
    [team.admin, team.ana, team.ben, strangers.admin].map(watch),
  );
  await team.book('09:00');
  await refusal(team.book('09:30'));
  // Hints arrive in order, so once these have come, no earlier one is still on its way.
  await team.book('15:00', { technicianId: team.ben.id });
  await strangers.book('18:00');

  await soon(() => visitHints(office)).toEqual([
    [at('09:00'), at('10:00')],
    [at('15:00'), at('16:00')],
  ]);
  await soon(() => visitHints(ben)).toEqual([[at('15:00'), at('16:00')]]);
  await soon(() => visitHints(stranger)).toEqual([[at('18:00'), at('19:00')]]);
  expect(visitHints(ana)).toEqual([[at('09:00'), at('10:00')]]);
});

test('a reassignment tells the technician who lost the visit, with its old time', async () => {
  const { id, version } = await team.book('09:00');
  const ana = await watch(team.ana);
  await team.api.updateVisit({ id, version, technicianId: team.ben.id, startAt: at('13:00') });
  await soon(() => visitHints(ana)).toContainEqual([at('09:00'), at('14:00')]);
});

test('other changes are announced by topic', async () => {
  const office = await watch(team.admin);
  await team.api.createTimeOff({ memberId: null, startAt: at('08:00'), endAt: at('12:00') });
  await soon(() => office.heard('changed')).toContainEqual({
    type: 'changed',
    topics: ['timeOff'],
  });
});

test('a connection needs a session and ends with it', async () => {
  const [unknown, ana, ben] = await Promise.all([{ token: 'nope' }, team.ana, team.ben].map(watch));
  await team.ana.api.signOut({});
  await team.api.updateMember({ id: team.ben.id, active: false });
  expect(await Promise.all([unknown.closed, ana.closed, ben.closed])).toEqual(
    Array(3).fill(LIVE_SIGNED_OUT),
  );
  expect(unknown.heard('ready')).toEqual([]);
});

test('after losing the database the server listens again and tells apps to catch up', async () => {
  const office = await watch(team.admin);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen changes'`.execute(writer.db);
  await soon(() => office.heard('ready')).toHaveLength(2);
  await team.book('09:00');
  await soon(() => visitHints(office)).toHaveLength(1);
});
