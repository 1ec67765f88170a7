import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn, signIn, signOut } from './support/actions';
import {
  addProduct,
  expectOnServer,
  loseSignal,
  press,
  service,
  shown,
  storedValues,
  tick,
  visitCard,
  waitForPrefetch,
} from './support/field';

const REVIEW = 'Updated elsewhere — review';

test('check 8: a record completed offline syncs on reconnect', async ({
  page,
  context,
  open,
  team,
}) => {
  const visit = await team.book('08:00');
  await open(team.ana);
  await waitForPrefetch(page);
  await press(page, 'Start');
  await expectOnServer(team, visit, { status: 'in_progress' });

  await context.setOffline(true);
  await tick(page, 'Pests', 'Cockroach');
  await tick(page, 'Techniques', 'Baiting');
  await fillIn(page, { Price: '150' });
  await press(page, 'Complete');
  await expect(shown(page, 'It goes to the office as soon as')).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, 'Offline · 1 record saved on this device')).toBeVisible();
  await expect(visitCard(page, 'Harbor Bakery')).toContainText(/Waiting.*Completed/);
  await expectOnServer(team, visit, { status: 'in_progress' });

  await context.setOffline(false);
  await expectOnServer(team, visit, { status: 'completed', priceCents: 15_000 });
  await expect(visitCard(page, 'Harbor Bakery')).not.toContainText('Waiting');
  expect(Object.keys(await storedValues(page)).join()).not.toContain('unsent');
});

test('a record whose request hung outlives a kill and 62 hours offline', async ({
  page,
  context,
  open,
  team,
  setClock,
}) => {
  const visit = await team.book('08:00');
  await team.book('09:00', { serviceType: 'Moths', startAt: at('09:00', '2027-06-17') });
  await page.route('**/complete', () => {});
  await open(team.ana);
  await waitForPrefetch(page);
  await service(page, 'Harbor Bakery');
  const regainSignal = await loseSignal(page);
  await page.close();

  await setClock(at('22:00', '2027-06-17'));
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(visitCard(reopened, 'Moths')).toBeVisible();
  await expect(shown(reopened, 'Offline · 1 record saved on this device')).toBeVisible();
  await expectOnServer(team, visit, { status: 'in_progress' });

  await regainSignal();
  await expectOnServer(team, visit, {
    status: 'completed',
    completedAt: expect.stringMatching(/^2027-06-15T12:/),
  });
});

test('a lost reply is resent and takes effect once, with no review', async ({
  page,
  open,
  team,
}) => {
  await team.api.createProduct({ name: 'Roach gel', unit: 'g' });
  const visit = await team.book('08:00', { priceCents: 0 });
  await page.route('**/complete', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await open(team.ana);
  await press(page, 'Start');
  await tick(page, 'Pests', 'Cockroach');
  await tick(page, 'Techniques', 'Baiting');
  await addProduct(page, 'Roach gel', { Quantity: '20' });
  await press(page, 'Complete');

  await expect(shown(page, 'This record is locked')).toBeVisible();
  await expect(shown(page, REVIEW)).toBeHidden();
  await expectOnServer(team, visit, { version: 3, priceCents: 0, products: [{ quantity: 20 }] });
});

test('of two queued records across a lapsed session, one syncs and the edited one awaits review', async ({
  page,
  open,
  team,
}) => {
  const plain = await team.book('08:00', { serviceType: 'Ants' });
  const edited = await team.book('10:00', { serviceType: 'Wasps' });
  await open(team.ana);
  await waitForPrefetch(page);
  const regainSignal = await loseSignal(page);
  await service(page, 'Wasps', '275.50');
  await service(page, 'Ants');
  await team.api.updateVisit({ id: edited.id, version: 1, notes: 'Use the side door' });
  await team.ana.api.signOut({});
  await regainSignal();

  await signIn(page, team.ana);
  await expectOnServer(team, plain, { status: 'completed' });
  await expect(shown(page, REVIEW)).toBeVisible();
  await expectOnServer(team, edited, { status: 'scheduled' });
  await press(page, 'Review');
  await expect(page.getByRole('group', { name: 'What changed' })).toContainText(
    'Use the side door',
  );
  await expect(page.getByRole('group', { name: 'Your record' })).toContainText(
    /Cockroach.*Baiting.*\$275\.50/,
  );

  await press(page, 'Send again');
  await expectOnServer(team, edited, { status: 'completed', priceCents: 27_550 });
});

test('a visit completed offline and swept as missed ends up completed, with no review', async ({
  page,
  open,
  team,
  setClock,
}) => {
  const visit = await team.book('08:00');
  await open(team.ana);
  await waitForPrefetch(page);
  const regainSignal = await loseSignal(page);
  await service(page, 'Harbor Bakery');
  await setClock(at('22:30'));
  await expectOnServer(team, visit, { status: 'missed' });

  await regainSignal();
  await expectOnServer(team, visit, { status: 'completed' });
  await expect(visitCard(page, 'Completed')).not.toContainText('Waiting');
  await expect(shown(page, REVIEW)).toBeHidden();
});

const meanwhile = {
  'was cancelled': (team, visit) => team.api.cancelVisit(visit),
  'was given to someone else': (team, visit) =>
    team.api.updateVisit({ ...visit, technicianId: team.ben.id }),
  async 'Someone else completed'({ api }, { id }) {
    const [technique] = (await api.listTechniques({})).items;
    await api.startVisit({ id, version: 1 });
    await api.completeVisit({
      id,
      version: 2,
      pests: [{ freeText: 'Moths' }],
      techniqueIds: [technique.id],
      priceCents: 0,
    });
  },
};

for (const [why, happen] of Object.entries(meanwhile)) {
  test(`a record is handed to the office the next day, on "${why}"`, async ({
    page,
    open,
    team,
    setClock,
  }) => {
    const { id, version } = await team.book('08:00');
    await open(team.ana);
    await waitForPrefetch(page);
    const regainSignal = await loseSignal(page);
    await service(page, 'Harbor Bakery');
    await happen(team, { id, version });
    await setClock(at('08:00', '2027-06-16'));
    await regainSignal();
    await page.reload();

    await press(page, 'Review');
    await expect(shown(page, why)).toBeVisible();
    await press(page, 'Hand to office');
    await expect(shown(page, 'The office has your record')).toBeVisible();
    await expect(shown(page, REVIEW)).toBeHidden();
    const { items } = await team.api.listAttention({});
    expect(items.filter(({ kind }) => kind === 'handed_record')).toMatchObject([
      { memberId: team.ana.id, record: { pests: [{ name: 'Cockroach' }], priceCents: 15_000 } },
    ]);
  });
}

test('two tabs share one outbox, which outlives a sign-out and is not the next member’s to send', async ({
  page,
  context,
  open,
  team,
}) => {
  const visits = [
    await team.book('08:00', { serviceType: 'Ants' }),
    await team.book('10:00', { serviceType: 'Wasps' }),
  ];
  await open(team.ana);
  await waitForPrefetch(page);
  const regainSignal = await loseSignal(page);
  const second = await context.newPage();
  await second.goto('/');
  await service(second, 'Wasps');
  await service(page, 'Ants');
  await expect(shown(second, '2 records')).toBeVisible();
  await second.close();
  await signOut(page, '2 records have not reached the office');
  await regainSignal();

  await signIn(page, team.admin);
  await expect(visitCard(page, 'Scheduled')).toHaveCount(2);
  await signOut(page);
  await signIn(page, team.ana);
  for (const visit of visits)
    await expectOnServer(team, visit, { status: 'completed', version: 3 });
});

test('a helper who is taken off a visit can still hand their draft to the office', async ({
  page,
  open,
  team,
}) => {
  const { id } = await team.book('08:00', {
    technicianId: team.ben.id,
    helperIds: [team.ana.id],
    priceCents: 9900,
  });
  await team.ben.api.startVisit({ id, version: 1 });
  await open(team.ana, `/visits/${id}`);
  await tick(page, 'Pests', 'Cockroach');
  await tick(page, 'Techniques', 'Baiting');
  await press(page, 'Back');
  await team.api.updateVisit({ id, version: 2, helperIds: [] });
  await expect(shown(page, 'No visits today')).toBeVisible();
  await page.addInitScript(() => localStorage.removeItem('nightjar.cache'));
  await page.reload();

  await expect(shown(page, 'Unfinished record')).toBeVisible();
  await press(page, 'Open');
  await press(page, 'Complete');
  await press(page, 'Hand to office');

  await expect(shown(page, 'The office has your record')).toBeVisible();
  await expect(shown(page, 'Unfinished record')).toBeHidden();
});
