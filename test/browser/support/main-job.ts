import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { PASSWORD } from '../../support/company';
import { fillIn, openTab } from './actions';
import { createPointer, getBlock, getBlockMinuteRange, getBoard, getPointAtTime } from './board';
import { chooseCustomer } from './booking';
import { button, dialog, heading, shown } from './locators';

interface MainJobOptions {
  /** A signed-out page, for the new user. */
  page: Page;
  /** Opens a page that shares no storage with `page`, for the invited technician. */
  newDevice: () => Promise<Page>;
  isMobile: boolean;
}

const createEmail = () => `${randomUUID()}@example.com`;

async function signUp(page: Page) {
  await page.goto('/');
  await button(page, 'Create a company').click();
  await fillIn(page, {
    'Company name': 'Alpha Pests',
    'Your name': 'Olive Owner',
    Email: createEmail(),
    Password: PASSWORD,
  });
  await button(page, 'Start free trial').click();
  await expect(shown(page, 'No visits today')).toBeVisible();
}

async function addCustomer({ page, isMobile }: MainJobOptions) {
  await openTab(page, 'Customers');
  await button(page, 'Add your first customer').click();
  await fillIn(page, { Name: 'Maria Test', Phone: '555 010 4477' });
  await button(page, 'Save').click();
  await expect(heading(page, 'Maria Test')).toBeVisible();
  if (isMobile) await button(page, 'Back').click();
}

/** Returns the invite code that the screen shows. */
async function inviteTechnician(page: Page, email: string) {
  await openTab(page, 'Team');
  await button(page, 'Invite member').click();
  await fillIn(page, { Email: email });
  await button(page, 'Send invite').click();
  const code = await shown(page.getByRole('dialog'), /^[A-Z\d]{8}$/).innerText();
  await button(page, 'Done').click();
  return code;
}

async function joinTeam(page: Page, email: string, code: string) {
  await page.goto('/');
  await button(page, 'Join with a code').click();
  await fillIn(page, {
    'Invite code': code,
    'Your name': 'Ana Ruiz',
    Email: email,
    Password: PASSWORD,
  });
  await button(page, 'Join team').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

/** Taps Ana's column at `time` and selects the customer in the form that opens. */
async function startBooking({ page, isMobile }: MainJobOptions, time: string) {
  const pointer = await createPointer(page, isMobile);
  await pointer.tap(await getPointAtTime(page, 'Ana', time));
  const form = dialog(page, 'New visit');
  await chooseCustomer(form, 'Maria');
  return form;
}

async function bookVisit(options: MainJobOptions) {
  const { page } = options;
  await openTab(page, 'Schedule');
  await scrollToTime(page, '10:00');
  const form = await startBooking(options, '10:05');
  await button(form, 'Book visit').click();
  await expect(form).toBeHidden();
  await expect(getBlock(page, 'Ana', 'Maria Test')).toBeInViewport();
  expect(await getBlockMinuteRange(page, 'Ana', 'Maria Test')).toEqual([10 * 60, 11 * 60]);
}

/** Centres `time` on the board, whose initial scroll position depends on the time of day. */
async function scrollToTime(page: Page, time: string) {
  const { y } = await getPointAtTime(page, 'Ana', time);
  await getBoard(page).evaluate((element, targetY) => {
    const { top, height } = element.getBoundingClientRect();
    element.scrollBy(0, targetY - (top + height / 2));
  }, y);
}

async function expectOverlapRejected(options: MainJobOptions) {
  const { page } = options;
  await scrollToTime(page, '10:00');
  const form = await startBooking(options, '09:35');
  await button(form, 'Book visit').click();
  const conflictSheet = dialog(page, 'Ana is already booked then');
  await expect(conflictSheet).toContainText(/10:00.*11:00.* overlaps by 30\smin.*Maria Test/);

  await button(conflictSheet, 'Cancel').click();
  await button(form, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(form).toBeHidden();
  await page.reload();
  await expect(getBlock(page, 'Ana', 'Maria Test')).toHaveCount(1);
}

/**
 * Goes from sign-up to a rejected double booking through the UI alone. It calls no `/dev` route and
 * assumes no date, so it also runs against a production build.
 */
export async function runMainJob(options: MainJobOptions) {
  const { page, newDevice } = options;
  const email = createEmail();
  await test.step('create a company', () => signUp(page));
  await test.step('add a customer', () => addCustomer(options));
  const code = await test.step('invite a technician', () => inviteTechnician(page, email));
  await test.step('join the team', async () => joinTeam(await newDevice(), email, code));
  await test.step('book a visit from an empty slot', () => bookVisit(options));
  await test.step('book over that visit', () => expectOverlapRejected(options));
}
