import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { at, createTeam, TODAY } from '../support/company';
import { ref } from '../support/gel-record';
import { startServer } from '../support/server';

const TOMORROW = '2027-06-16';

let server, team, ana, ben;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

/** A new team, in which each member has a device whose token is their id. */
async function begin(now) {
  await server.setClock(now);
  team = await createTeam(server);
  ({ ana, ben } = team);
  for (const { api, id } of [team.admin, ana, ben])
    await api.registerDevice({ token: id, platform: 'web' });
}
beforeEach(() => begin(at('06:00')));

const pushes = async (person, kind, from = server) =>
  (await from.outbox()).pushes.filter(
    ({ token, data }) => token === person.id && data.kind === (kind ?? data.kind),
  );
const titles = async (person, kind) => (await pushes(person, kind)).map(({ title }) => title);
const mails = async (address, subject) =>
  (await server.outbox()).mails.filter((mail) => mail.to === address && subject.test(mail.subject));
const edit = (visit, fields) => team.api.updateVisit({ ...ref(visit), ...fields });
const weekly = (count, fields) =>
  team.api.createSeries({
    customerId: team.customer.id,
    technicianId: ana.id,
    durationMin: 60,
    serviceType: 'Rodents',
    startDate: TODAY,
    startTime: '09:00',
    rule: `FREQ=WEEKLY;COUNT=${count}`,
    ...fields,
  });

async function remindedBy(clock, person = ana) {
  await server.setClock(at(clock));
  return titles(person, 'reminder');
}

describe('a reminder', () => {
  test('check 11: comes ten minutes after a visit is booked 70 minutes ahead', async () => {
    const visit = await team.book('07:10');
    expect(await remindedBy('06:09')).toEqual([]);
    await server.setClock(at('06:10'));
    expect(await pushes(ana, 'reminder')).toEqual([
      {
        token: ana.id,
        title: 'Visit at 7:10 AM',
        body: 'Harbor Bakery · Cockroach · 12 Quay St',
        data: { kind: 'reminder', visitId: visit.id },
      },
    ]);
    expect(await remindedBy('06:30')).toHaveLength(1);
  });

  test('comes once for ten bookings that raced', async () => {
    const clocks = Array.from(
      { length: 10 },
      (_, index) => `09:${`${index * 5}`.padStart(2, '0')}`,
    );
    await Promise.allSettled(clocks.map((clock) => team.book(clock)));
    expect(await remindedBy('08:50')).toHaveLength(1);
    expect(await titles(ana, 'change')).toEqual(['New visit']);
  });

  test('follows a move', async () => {
    await edit(await team.book('09:00'), { startAt: at('14:00') });
    expect(await remindedBy('08:00')).toEqual([]);
    expect(await remindedBy('12:59')).toEqual([]);
    expect(await remindedBy('13:00')).toEqual(['Visit at 2:00 PM']);
  });

  test('goes with a cancellation or an early start, and returns with a restore', async () => {
    await team.api.cancelVisit(ref(await team.book('09:00')));
    await ana.api.startVisit(ref(await team.book('09:00')));
    await team.api.restoreVisit(ref(await team.api.cancelVisit(ref(await team.book('11:00')))));
    expect(await remindedBy('08:00')).toEqual([]);
    expect(await remindedBy('10:00')).toEqual(['Visit at 11:00 AM']);
  });

  test('reaches the whole crew, and is neither lost nor repeated by an edit', async () => {
    const noted = await edit(await team.book('09:00', { helperIds: [ben.id] }), { notes: 'Dog' });
    await server.setClock(at('08:00'));
    await edit(noted, { notes: 'Big dog', technicianId: ben.id, helperIds: [ana.id] });
    expect(await remindedBy('08:30', ana)).toHaveLength(1);
    expect(await remindedBy('08:30', ben)).toHaveLength(1);
  });

  test('goes to whoever takes the visit over, at once if its time has passed', async () => {
    const bens = await edit(await team.book('09:00'), { technicianId: ben.id });
    expect(await remindedBy('08:10', ana)).toEqual([]);
    expect(await titles(ben, 'reminder')).toHaveLength(1);
    await edit(bens, { technicianId: ana.id });
    expect(await titles(ana, 'reminder')).toHaveLength(1);
  });

  test('is the one message about a visit under an hour ahead; one in the past has none', async () => {
    await team.book('05:00');
    await team.book('06:30');
    expect(await titles(ana)).toEqual(['Visit at 6:30 AM']);
    expect(await remindedBy('06:15')).toHaveLength(1);
  });

  test('is still sent after downtime, unless its visit has begun', async () => {
    await team.book('09:00');
    await team.book('10:00');
    expect(await remindedBy('09:40')).toEqual(['Visit at 10:00 AM']);
  });

  test('comes once for each visit of a repeat that was split', async () => {
    const { occurrences } = await weekly(6);
    await team.api.updateFollowing({ id: occurrences[3].visitId, version: 1, startTime: '14:00' });
    for (const { date } of occurrences) {
      await server.setClock(at('08:00', date));
      await server.setClock(at('13:00', date));
      await ana.api.getMe();
    }
    expect(await titles(ana, 'reminder')).toEqual([
      ...Array(3).fill('Visit at 9:00 AM'),
      ...Array(3).fill('Visit at 2:00 PM'),
    ]);
  });
});

test('two servers at the due minute send one reminder and one digest', async () => {
  const twin = await startServer({ databaseUrl: server.databaseUrl });
  onTestFinished(twin.stop);
  const clocks = ['07:00', '08:00', '09:00', '10:00', '11:00', '12:00'];
  for (const clock of clocks.slice(1)) await team.book(clock);
  for (const clock of clocks)
    await Promise.all([server.setClock(at(clock)), twin.setClock(at(clock))]);
  const fromBoth = async (kind) => [
    ...(await pushes(ana, kind)),
    ...(await pushes(ana, kind, twin)),
  ];
  expect(await fromBoth('reminder')).toHaveLength(5);
  expect(await fromBoth('digest')).toHaveLength(1);
});

describe('the digest', () => {
  test("is a technician's own day, the team's for the office, and none for an empty day", async () => {
    await team.book('21:30');
    await team.book('09:00', { technicianId: team.admin.id });
    await team.api.cancelVisit(ref(await team.book('09:00', { technicianId: ben.id })));
    await server.setClock(at('07:00'));
    expect(await pushes(ana, 'digest')).toMatchObject([
      { title: 'You have 1 visit today', body: 'Tue, Jun 15 starts at 9:30 PM with Harbor Bakery' },
    ]);
    expect(await titles(team.admin, 'digest')).toEqual(['The team has 2 visits today']);
    expect(await titles(ben, 'digest')).toEqual([]);
  });

  test.each([
    ['2027-03-13T12:00:00Z', '2027-03-14T11:00:00Z'],
    ['2027-11-06T11:00:00Z', '2027-11-07T12:00:00Z'],
  ])('comes once at %s and, after the clocks change, once at %s', async (...times) => {
    await begin(at('00:00', times[0].slice(0, 10)));
    for (const [sentBefore, time] of times.entries()) {
      await team.book('15:00', { startAt: at('15:00', time.slice(0, 10)) });
      for (const minutes of [-60, -1, 0, 1, 60]) {
        await server.setClock(new Date(Date.parse(time) + minutes * 60_000).toISOString());
        expect(await pushes(ana, 'digest')).toHaveLength(sentBefore + (minutes < 0 ? 0 : 1));
      }
    }
  });

  test('is not sent long after its hour', async () => {
    await team.book('15:00');
    await server.setClock(at('10:00'));
    expect(await pushes(ana, 'digest')).toEqual([]);
  });
});

describe('a change', () => {
  test("is told for today's and tomorrow's work only", async () => {
    const later = await team.book('09:00', { startAt: at('00:00', '2027-06-17') });
    expect(await titles(ana)).toEqual([]);
    const sooner = await edit(later, { startAt: at('23:00', TOMORROW) });
    await edit(sooner, { startAt: later.startAt });
    expect(await pushes(ana)).toMatchObject([
      { title: 'Visit moved', body: 'Harbor Bakery, now Wed, Jun 16 at 11:00 PM' },
      {
        body: 'Harbor Bakery, now Thu, Jun 17 at 12:00 AM',
        data: { kind: 'change', visitId: later.id },
      },
    ]);
  });

  test('is told once per action to each technician concerned', async () => {
    const visits = [await team.book('09:00'), await team.book('10:00'), await team.book('11:00')];
    await team.api.moveVisits({
      moves: visits.map((visit) => ({ ...ref(visit), technicianId: ben.id })),
    });
    expect((await titles(ana)).slice(3)).toEqual(['3 changes to your schedule']);
    expect(await titles(ben)).toEqual(['3 changes to your schedule']);
  });

  test('tells someone who is taken off a visit nothing of what became of it', async () => {
    const other = await team.addCustomer('Quarry Inn');
    await edit(await team.book('09:00'), {
      technicianId: ben.id,
      customerId: other.id,
      startAt: at('12:00'),
    });
    expect((await pushes(ana))[1]).toEqual({
      token: ana.id,
      title: 'Visit reassigned',
      body: 'Harbor Bakery, Tue, Jun 15 at 9:00 AM',
      data: { kind: 'change' },
    });
  });

  test('is no news when it is of the price, the work itself or your own making', async () => {
    const priced = await edit(await team.book('09:00', { helperIds: [team.admin.id] }), {
      priceCents: 100,
    });
    await team.api.startVisit(ref(priced));
    expect(await titles(ana)).toEqual(['New visit']);
    expect(await titles(team.admin)).toEqual([]);
  });
});

test.each([
  [{}, ['change', 'digest', 'reminder', 'reminder']],
  [{ remindersEnabled: false }, ['change', 'change', 'digest']],
  [{ digestEnabled: false }, ['change', 'reminder', 'reminder']],
  [{ changesEnabled: false }, ['digest', 'reminder', 'reminder']],
  [{ pushEnabled: false }, []],
])('preferences %o let through %o', async (preferences, kinds) => {
  await ana.api.updateMe(preferences);
  await team.book('06:30');
  await team.book('09:00');
  await server.setClock(at('08:00'));
  expect((await pushes(ana)).map(({ data }) => data.kind).sort()).toEqual(kinds);
  expect(await mails(ana.member.email, /visit/i)).toEqual([]);
});

test('without a device, reminders and digests go by mail; a deactivated member gets nothing', async () => {
  await ana.api.signOut();
  await team.book('09:00', { helperIds: [ben.id] });
  await team.api.updateMember({ id: ben.id, active: false });
  await server.setClock(at('07:00'));
  await server.setClock(at('08:00'));
  expect(await mails(ana.member.email, /visit/i)).toMatchObject([
    {
      subject: 'You have 1 visit today',
      text: expect.stringContaining('9:00 AM · Harbor Bakery · Cockroach · 12 Quay St'),
    },
    { subject: 'Visit at 9:00 AM' },
  ]);
  expect(await mails(ben.member.email, /visit/i)).toEqual([]);
  expect([...(await pushes(ana)), ...(await pushes(ben))]).toEqual([]);
});

describe('the customer', () => {
  const confirmations = () => mails(`${team.customer.id}@example.com`, /./);
  beforeEach(async () => {
    await team.api.updateCustomer({
      id: team.customer.id,
      email: `${team.customer.id}@example.com`,
    });
  });

  test("gets a mail only when the box is ticked, without the office's notes", async () => {
    const visit = await team.book('09:00', { notes: 'Slow payer' });
    expect(await confirmations()).toEqual([]);
    await edit(visit, { startAt: at('14:30'), notifyCustomer: true });
    const [mail, ...more] = await confirmations();
    expect(more).toEqual([]);
    expect(mail.subject).toBe('Alpha Pests: Your visit has been rescheduled');
    expect(mail.text).toContain('Tuesday, June 15, 2027 at 2:30 PM');
    expect(mail.text).not.toContain('Slow payer');
  });

  test('gets one mail for a whole repeat', async () => {
    await weekly(20, { notifyCustomer: true });
    expect(await confirmations()).toMatchObject([
      {
        subject: 'Alpha Pests: Your visits have been booked',
        text: expect.stringContaining('and 8 more'),
      },
    ]);
  });
});
