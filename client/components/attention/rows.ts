import { groupBy } from '@nightjar/domain/group-by';
import { attentionKind } from '@nightjar/domain/model/attention';
import type { AttentionItem, AttentionKind, AttentionOf } from '@nightjar/domain/model/attention';

/** A group with more items than this is collapsed, so that it does not hide the groups below. */
const COLLAPSE_THRESHOLD = 5;
const COLLAPSED_ITEM_COUNT = 3;

export type Row =
  | AttentionItem
  | { kind: 'heading'; id: AttentionKind }
  | { kind: 'absence'; id: string; firstItem: AttentionOf<'caught'>; itemCount: number }
  | { kind: 'expander'; id: string };

export const getRowKey = ({ kind, id }: Row) => `${kind} ${id}`;

function buildGroupRows(id: string, items: AttentionItem[], expandedIds: string[]): Row[] {
  if (items.length <= COLLAPSE_THRESHOLD || expandedIds.includes(id)) return items;
  return [...items.slice(0, COLLAPSED_ITEM_COUNT), { kind: 'expander', id }];
}

/** Groups `caught` items by their cause: one time-off entry or one deactivated member. */
function buildAbsenceRows(items: AttentionItem[], expandedIds: string[]): Row[] {
  const caught = items.filter((item) => item.kind === 'caught');
  const groups = groupBy(caught, ({ clash }) => clash.timeOff?.id ?? clash.memberId);
  return [...groups].flatMap(([id, group]): Row[] => [
    { kind: 'absence', id, firstItem: group[0], itemCount: group.length },
    ...buildGroupRows(id, group, expandedIds),
  ]);
}

/** `expandedIds` holds the `id` of each `expander` row that the user has pressed. */
export function buildRows(items: readonly AttentionItem[], expandedIds: string[]): Row[] {
  // Pages use offsets, so an item appears on two pages if another is inserted between requests.
  const uniqueItems = new Map(items.map((item) => [getRowKey(item), item]));
  const itemsByKind = groupBy([...uniqueItems.values()], ({ kind }) => kind);
  return attentionKind.options.flatMap((kind): Row[] => {
    const group = itemsByKind.get(kind);
    if (!group) return [];
    const rows =
      kind === 'caught'
        ? buildAbsenceRows(group, expandedIds)
        : buildGroupRows(kind, group, expandedIds);
    return [{ kind: 'heading', id: kind }, ...rows];
  });
}
