import { generateCompany } from '@nightjar/dev/server/demo/generate-company';
import { loadDemo } from '@nightjar/dev/server/demo/load-demo';
import { DEMO_PASSWORD, demoLogins } from '@nightjar/dev/server/demo/logins';
import { startDevServer } from '@nightjar/dev/server/dev-server';
import { HOUR, toIso } from '@nightjar/domain/time/dates';
import { dateOf, daySpan } from '@nightjar/domain/time/zone';
import { expect, onTestFinished, test } from 'vitest';
import { connectApi } from '../support/client';
import { at, createTeam } from '../support/company';
import { startServer } from '../support/server';

async function untilFinished(starting) {
  const server = await starting;
  onTestFinished(server.stop);
  return server;
}

const eventually = (read) => expect.poll(read, { timeout: 30_000 });

test('a server catches up on its chores as it starts, and delivers unasked', async () => {
  const stopped = await untilFinished(startServer({ now: toIso(Date.now() - 48 * HOUR) }));
  const team = await createTeam(stopped);
  const inHours = (hours) => team.book('09:00', { startAt: toIso(Date.now() + hours * HOUR) });
  const [{ id }] = [await inHours(-24), await inHours(0.5)];

  const subjects = [];
  const onMail = ({ subject }) => subjects.push(subject);
  await untilFinished(startDevServer({ databaseUrl: stopped.databaseUrl, onMail }));
  await eventually(() => team.api.getVisit({ id })).toMatchObject({ status: 'missed' });
  await eventually(() => subjects).toContainEqual(expect.stringMatching(/^Visit at/));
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
  await eventually(kinds).toEqual(['change', 'reminder']);
  expect((await setClock('noon')).status).toBe(400);
});

test.each(['2027-03-14T15:00:00Z', '2027-06-14T04:30:00Z'])(
  'the demo loads once at %s, with work for every login',
  async (now) => {
    const server = await untilFinished(startServer({ now }));
    const context = { db: server.db, now: server.clock() };
    await Promise.all([loadDemo(context), loadDemo(context)]);
    expect(await server.outbox()).toEqual({ pushes: [], mails: [] });

    for (const [role, email] of Object.entries(demoLogins())) {
      const { token, member, company } = await server
        .api()
        .signIn({ email, password: DEMO_PASSWORD });
      expect([member.role, company.subStatus]).toEqual([role, 'active']);
      const api = server.api(token);
      const { start, end } = daySpan(dateOf(context.now, company.timeZone), company.timeZone);
      const { items } = await api.listVisits({ from: toIso(start), to: toIso(end) });
      expect(items).not.toEqual([]);
      for (const { id, status } of items) {
        expect((await api.getVisit({ id })).pests.length > 0).toBe(status === 'completed');
      }
      if (role === 'scheduler') {
        expect((await api.listAttention({})).counts).toMatchObject({
          missed: 2,
          left_in_progress: 1,
        });
      }
    }
  },
);

test('a generated company follows from its seed, and has about as many visits as asked', async () => {
  const { db, clock } = await untilFinished(startServer());
  async function generate(seed, mailDomain) {
    const shape = {
      seed,
      mailDomain,
      technicians: 7,
      customers: 60,
      visits: 500,
      daysBack: 14,
      daysAhead: 7,
    };
    const { company } = await generateCompany({ db, now: clock() }, shape);
    const visits = await db
      .selectFrom('visits')
      .selectAll()
      .where('companyId', '=', company.id)
      .execute();
    return visits
      .map(({ startAt, serviceType, addressLine }) => startAt + serviceType + addressLine)
      .sort();
  }
  const first = await generate(7, 'a.example.com');
  expect(Math.abs(first.length - 500)).toBeLessThan(40);
  expect(await generate(7, 'b.example.com')).toEqual(first);
  expect(await generate(8, 'c.example.com')).not.toEqual(first);
});
