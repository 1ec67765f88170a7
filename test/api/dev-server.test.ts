import { startDevServer } from '@nightjar/dev/server/dev-server';
import { HOUR, toIso } from '@nightjar/domain/time/dates';
import { expect, onTestFinished, test } from 'vitest';
import { connectApi } from '../support/client';
import { at, createTeam } from '../support/company';
import { startServer } from '../support/server';

async function untilFinished(starting) {
  const server = await starting;
  onTestFinished(server.stop);
  return server;
}

const pollValue = (read) => expect.poll(read, { timeout: 30_000 });

test('a server catches up on its chores as it starts, and delivers unasked', async () => {
  const stopped = await untilFinished(startServer({ now: toIso(Date.now() - 48 * HOUR) }));
  const team = await createTeam(stopped);
  const inHours = (hours) => team.book('09:00', { startAt: toIso(Date.now() + hours * HOUR) });
  const [{ id }] = [await inHours(-24), await inHours(0.5)];

  const subjects = [];
  const onMail = ({ subject }) => subjects.push(subject);
  await untilFinished(startDevServer({ databaseUrl: stopped.databaseUrl, onMail }));
  await pollValue(() => team.api.getVisit({ id })).toMatchObject({ status: 'missed' });
  await pollValue(() => subjects).toContainEqual(expect.stringMatching(/^Visit at/));
});

test('/dev/clock runs what is due and lets the clock run on; /dev/outbox shows what was sent', async () => {
  const { databaseUrl } = await untilFinished(startServer());
  const { origin, clock } = await untilFinished(startDevServer({ databaseUrl }));
  const setClock = (now) =>
    fetch(`${origin}/dev/clock`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ now }),
    });
  const kinds = async () =>
    (await (await fetch(`${origin}/dev/outbox`)).json()).pushes.map(({ data }) => data.kind);

  await setClock(at('11:00'));
  const team = await createTeam({ api: (token) => connectApi(origin, token) });
  await team.ana.api.registerDevice({ token: 'tab', platform: 'web' });
  await team.book('15:00');
  expect(clock()).toBeGreaterThan(Date.parse(at('11:00')));
  expect(await kinds()).toEqual(['change']);
  await setClock(at('14:00'));
  await pollValue(kinds).toEqual(['change', 'reminder']);
  expect((await setClock('noon')).status).toBe(400);
});
