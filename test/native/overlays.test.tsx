import '@/i18n/setup';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen, within } from '@testing-library/react-native';
import { confirm } from '@/components/common/confirm';
import { ModalWindow } from '@/components/common/ModalWindow';
import { Overlays } from '@/components/common/Overlays';
import { Sheet } from '@/components/common/Sheet';
import { toast } from '@/components/common/toast';

const Session = ({ id = 'first', isSheetOpen = true }) => [
  <Sheet key={`sheet-${id}`} visible={isSheetOpen} title="Invite" onClose={() => {}} />,
  <Overlays key={id} />,
];

beforeEach(async () => {
  jest.useFakeTimers();
  render(<Session isSheetOpen={false} />);
  await act(async () => screen.rerender(<Session />));
});

test('a toast renders inside the window of an open sheet', () => {
  act(() => toast('Code copied'));
  expect(within(screen.UNSAFE_getByType(ModalWindow)).getByText('Code copied')).toBeOnTheScreen();
});

test('a toast stays visible when its sheet closes', () => {
  act(() => toast('Invite sent'));
  screen.rerender(<Session isSheetOpen={false} />);
  expect(screen.getByText('Invite sent')).toBeOnTheScreen();
});

test('a toast does not carry over to the next session', () => {
  act(() => toast('Invite sent'));
  screen.rerender(<Session id="second" isSheetOpen={false} />);
  expect(screen.queryByText('Invite sent')).toBeNull();
});

test('a pending confirmation resolves to false when the session ends', async () => {
  let result;
  act(() => void (result = confirm({ title: 'Remove Ana?', confirmLabel: 'Remove' })));
  screen.rerender(<Session id="second" isSheetOpen={false} />);
  expect(await result).toBe(false);
});
