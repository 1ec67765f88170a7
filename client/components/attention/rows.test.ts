import type { AttentionItem } from '@nightjar/domain/model/attention';
import { expect, test } from 'vitest';
import { buildRows, getRowKey } from './rows';

const createCaughtItems = (memberId: string, length: number) =>
  Array.from(
    { length },
    (_, index) =>
      ({ kind: 'caught', id: `${memberId}${index}`, clash: { memberId } }) as AttentionItem,
  );

test('a long group is collapsed and the next group stays listed', () => {
  const items = [...createCaughtItems('ana', 40), ...createCaughtItems('ben', 1)];
  expect(buildRows(items, []).map(getRowKey)).toEqual([
    'heading caught',
    'absence ana',
    'caught ana0',
    'caught ana1',
    'caught ana2',
    'expander ana',
    'absence ben',
    'caught ben0',
  ]);
});

test('an expanded group lists every item', () => {
  const items = createCaughtItems('ana', 40);
  expect(buildRows(items, ['ana']).slice(2)).toEqual(items);
});

test('an item returned on two pages is listed once', () => {
  const items = createCaughtItems('ana', 1);
  expect(buildRows([...items, ...items], []).slice(2)).toEqual(items);
});
