import { at } from '../support/company';
import { expect, test } from './fixtures';
import { fillIn, signIn, signOut } from './support/actions';
import {
  addProduct,
  blockApi,
  completeVisit,
  expectServerVisit,
  getActiveText,
  getVisitCard,
  pickRequiredOptions,
  pressButton,
  readLocalStorage,
  waitForPrefetch,
} from './support/field';

const REVIEW_TITLE = 'Updated elsewhere — review';

test('check 8: a record completed offline syncs on reconnect', async ({
  page,
  context,
  open,
  team,
}) => {
  const visit = await team.book('08:00');
  await open(team.ana);
  await waitForPrefetch(page);
  await pressButton(page, 'Start');
  await expectServerVisit(team, visit, { status: 'in_progress' });

  await context.setOffline(true);
  await pickRequiredOptions(page);
  await fillIn(page, { Price: '150' });
  await pressButton(page, 'Complete');
  await expect(getActiveText(page, 'It goes to the office as soon as')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getActiveText(page, 'Offline · 1 record saved on this device')).toBeVisible();
  await expect(getVisitCard(page, 'Harbor Bakery')).toContainText(/Waiting.*Completed/);
  await expectServerVisit(team, visit, { status: 'in_progress' });

  await context.setOffline(false);
  await expectServerVisit(team, visit, { status: 'completed', priceCents: 15_000 });
  await expect(getVisitCard(page, 'Harbor Bakery')).not.toContainText('Waiting');
  expect(Object.keys(await readLocalStorage(page)).join()).not.toContain('unsent');
});

test('a record whose request hung is sent after an app restart and 62 hours offline', async ({
  page,
  open,
  team,
  setClock,
}) => {
  const visit = await team.book('08:00');
  await team.book('09:00', { serviceType: 'Moths', startAt: at('09:00', '2027-06-17') });
  await page.route('**/complete', () => {});
  await open(team.ana);
  await waitForPrefetch(page);
  await completeVisit(page, 'Harbor Bakery');
  await expectServerVisit(team, visit, { status: 'in_progress' });
  const unblockApi = await blockApi(page);
  // Not `page.close()`, which ends the interception and lets the pending request through.
  await page.goto('about:blank');
  await page.unroute('**/complete');

  await setClock(at('22:00', '2027-06-17'));
  await page.goto('/');
  await expect(getVisitCard(page, 'Moths')).toBeVisible();
  await expect(getActiveText(page, 'Offline · 1 record saved on this device')).toBeVisible();
  await expectServerVisit(team, visit, { status: 'in_progress' });

  await unblockApi();
  await expectServerVisit(team, visit, {
    status: 'completed',
    completedAt: expect.stringMatching(/^2027-06-15T12:/),
  });
});

test('a request whose response was lost is retried and applied once, with no review', async ({
  page,
  open,
  team,
}) => {
  await team.api.createProduct({ name: 'Roach gel', unit: 'g' });
  const visit = await team.book('08:00', { priceCents: 0 });
  await page.route('**/complete', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await open(team.ana);
  await pressButton(page, 'Start');
  await pickRequiredOptions(page);
  await addProduct(page, 'Roach gel', { Quantity: '20' });
  await pressButton(page, 'Complete');

  await expect(getActiveText(page, 'This record is locked')).toBeVisible();
  await expect(getActiveText(page, REVIEW_TITLE)).toBeHidden();
  await expectServerVisit(team, visit, { version: 3, priceCents: 0, products: [{ quantity: 20 }] });
});

test('of two queued records across an expired session, one syncs and the edited one awaits review', async ({
  page,
  open,
  team,
}) => {
  const unchangedVisit = await team.book('08:00', { serviceType: 'Ants' });
  const editedVisit = await team.book('10:00', { serviceType: 'Wasps' });
  await open(team.ana);
  await waitForPrefetch(page);
  const unblockApi = await blockApi(page);
  await completeVisit(page, 'Wasps', '275.50');
  await completeVisit(page, 'Ants');
  await team.api.updateVisit({ id: editedVisit.id, version: 1, notes: 'Use the side door' });
  await team.ana.api.signOut({});
  await unblockApi();

  await signIn(page, team.ana);
  await expectServerVisit(team, unchangedVisit, { status: 'completed' });
  await expect(getActiveText(page, REVIEW_TITLE)).toBeVisible();
  await expectServerVisit(team, editedVisit, { status: 'scheduled' });
  await pressButton(page, 'Review');
  await expect(page.getByRole('group', { name: 'What changed' })).toContainText(
    'Use the side door',
  );
  await expect(page.getByRole('group', { name: 'Your record' })).toContainText(
    /Cockroach.*Baiting.*\$275\.50/,
  );

  await pressButton(page, 'Send again');
  await expectServerVisit(team, editedVisit, { status: 'completed', priceCents: 27_550 });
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
  const unblockApi = await blockApi(page);
  await completeVisit(page, 'Harbor Bakery');
  await setClock(at('22:30'));
  await expectServerVisit(team, visit, { status: 'missed' });

  await unblockApi();
  await expectServerVisit(team, visit, { status: 'completed' });
  await expect(getVisitCard(page, 'Completed')).not.toContainText('Waiting');
  await expect(getActiveText(page, REVIEW_TITLE)).toBeHidden();
});

/** Concurrent updates that invalidate a queued record, keyed by the expected review message. */
const conflictingUpdates = {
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

for (const [expectedMessage, applyUpdate] of Object.entries(conflictingUpdates)) {
  test(`a record is handed to the office the next day, on "${expectedMessage}"`, async ({
    page,
    open,
    team,
    setClock,
  }) => {
    const { id, version } = await team.book('08:00');
    await open(team.ana);
    await waitForPrefetch(page);
    const unblockApi = await blockApi(page);
    await completeVisit(page, 'Harbor Bakery');
    await applyUpdate(team, { id, version });
    await setClock(at('08:00', '2027-06-16'));
    await unblockApi();
    await page.reload();

    await pressButton(page, 'Review');
    await expect(getActiveText(page, expectedMessage)).toBeVisible();
    await pressButton(page, 'Hand to office');
    await expect(getActiveText(page, 'The office has your record')).toBeVisible();
    await expect(getActiveText(page, REVIEW_TITLE)).toBeHidden();
    const { items } = await team.api.listAttention({});
    expect(items.filter(({ kind }) => kind === 'handed_record')).toMatchObject([
      { memberId: team.ana.id, record: { pests: [{ name: 'Cockroach' }], priceCents: 15_000 } },
    ]);
  });
}

test('two tabs share one outbox and apply each queued record once', async ({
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
  const unblockApi = await blockApi(page);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await completeVisit(otherTab, 'Wasps');
  await completeVisit(page, 'Ants');
  await expect(getActiveText(otherTab, '2 records')).toBeVisible();

  await unblockApi();
  for (const visit of visits) {
    await expectServerVisit(team, visit, { status: 'completed', version: 3 });
  }
});

test('a record queued before a sign-out is sent only when its author signs in again', async ({
  page,
  open,
  team,
}) => {
  const visit = await team.book('08:00');
  await open(team.ana);
  await waitForPrefetch(page);
  const unblockApi = await blockApi(page);
  await completeVisit(page, 'Harbor Bakery');
  await signOut(page, '1 record has not reached the office');
  await unblockApi();

  await signIn(page, team.admin);
  await expect(getVisitCard(page, 'Harbor Bakery')).toContainText('Scheduled');
  await signOut(page);
  await expectServerVisit(team, visit, { status: 'scheduled' });

  await signIn(page, team.ana);
  await expectServerVisit(team, visit, { status: 'completed', version: 3 });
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
  await pickRequiredOptions(page);
  await pressButton(page, 'Back');
  await team.api.updateVisit({ id, version: 2, helperIds: [] });
  await expect(getActiveText(page, 'No visits today')).toBeVisible();
  await page.addInitScript(() => localStorage.removeItem('nightjar.cache'));
  await page.reload();

  await expect(getActiveText(page, 'Unfinished record')).toBeVisible();
  await pressButton(page, 'Open');
  await pressButton(page, 'Complete');
  await pressButton(page, 'Hand to office');

  await expect(getActiveText(page, 'The office has your record')).toBeVisible();
  await expect(getActiveText(page, 'Unfinished record')).toBeHidden();
});
