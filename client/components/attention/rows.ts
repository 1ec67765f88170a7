import { groupBy } from '@nightjar/domain/group-by';
import { attentionKind } from '@nightjar/domain/model/attention';
import type { AttentionItem, AttentionKind, AttentionOf } from '@nightjar/domain/model/attention';

export type Row =
  | AttentionItem
  | { kind: 'heading'; id: AttentionKind }
  | { kind: 'absence'; id: string; first: AttentionOf<'caught'>; isAlone: boolean };

/** Caught visits stand under the absence that caught them, from where all can be moved at once. */
function underAbsences(items: readonly AttentionItem[]): Row[] {
  const caught = items.filter((item) => item.kind === 'caught');
  return [...groupBy(caught, ({ clash }) => clash.timeOff?.id ?? clash.memberId)].flatMap(
    ([id, group]): Row[] => [
      { kind: 'absence', id, first: group[0], isAlone: group.length === 1 },
      ...group,
    ],
  );
}

export function toRows(items: readonly AttentionItem[]): Row[] {
  // An item can slip from one page to the next while they load.
  const distinct = new Map(items.map((item) => [keyOf(item), item]));
  const byKind = groupBy([...distinct.values()], ({ kind }) => kind);
  return attentionKind.options.flatMap((kind): Row[] => {
    const group = byKind.get(kind);
    if (!group) return [];
    return [{ kind: 'heading', id: kind }, ...(kind === 'caught' ? underAbsences(group) : group)];
  });
}

export const keyOf = ({ kind, id }: Row) => `${kind} ${id}`;
