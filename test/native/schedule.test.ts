import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { at } from '../support/company';
import { findByRole, pressElement, setUpPhone } from './support/app';

const phone = setUpPhone();

const HOUR_HEIGHT = 80;
const ANA_X = 75;
const BEN_X = 225;
const NINE_OCLOCK_BLOCK = /^Harbor Bakery, 9:00/;

async function openSchedule() {
  await phone.launchApp(phone.team.admin);
  await pressElement('Schedule', 'link');
  // Jest has no layout engine, and the grid renders no lane until it has a size.
  const hourLabel = await screen.findByText('9 am', { includeHiddenElements: true });
  fireEvent(hourLabel, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  return findByRole('button', NINE_OCLOCK_BLOCK);
}

/** Long-presses Ana's lane at 09:15 and drags to `x`, `hours` later. */
async function dragBlock({ x, hours }, endState = State.END) {
  const startY = 9.25 * HOUR_HEIGHT;
  const start = { x: ANA_X, y: startY, absoluteX: ANA_X, absoluteY: 300 };
  const end = { x, y: startY, absoluteX: x, absoluteY: 300 + hours * HOUR_HEIGHT };
  const events = [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: endState, ...end },
  ].map((event) => ({ ...event, pointerType: PointerType.TOUCH }));
  await act(async () => fireGestureHandler(getByGestureTestId('board-touch-pan'), events));
}

const getSavedVisit = ({ id }) => phone.team.api.getVisit({ id });

test('a block is positioned at its start time', async () => {
  await phone.team.book('09:00');
  expect(await openSchedule()).toHaveStyle({
    position: 'absolute',
    top: 9 * HOUR_HEIGHT + 1,
    height: HOUR_HEIGHT - 2,
  });
});

test('dragging a block saves its new technician and time', async () => {
  const visit = await phone.team.book('09:00');
  await openSchedule();
  await dragBlock({ x: BEN_X, hours: 2 });
  await waitFor(async () =>
    expect(await getSavedVisit(visit)).toMatchObject({
      technicianId: phone.team.ben.id,
      startAt: at('11:00'),
    }),
  );
});

test('dropping a block on another visit shows the conflict', async () => {
  const visit = await phone.team.book('09:00');
  await phone.team.book('11:00');
  await openSchedule();
  await dragBlock({ x: ANA_X, hours: 2 });
  expect(await findByRole('heading', 'Ana is already booked then')).toBeOnTheScreen();
  expect(await getSavedVisit(visit)).toMatchObject({ startAt: at('09:00') });
});

test('a drag cancelled by the system saves nothing', async () => {
  const visit = await phone.team.book('09:00');
  await openSchedule();
  await dragBlock({ x: BEN_X, hours: 2 }, State.CANCELLED);
  expect(await getSavedVisit(visit)).toMatchObject({ version: visit.version });
});

test('pressing a block opens its sheet', async () => {
  await phone.team.book('09:00');
  await openSchedule();
  await pressElement(NINE_OCLOCK_BLOCK);
  expect(await findByRole('heading', 'Harbor Bakery')).toBeOnTheScreen();
});
