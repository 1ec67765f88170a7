import type { Api } from '@nightjar/domain/api/calls';
import type { Visit } from '@nightjar/domain/model/visit';

/**
 * Sends moves one after another. A visit dragged again before the answer to its last move is sent
 * with the version that this gave it, while a colleague's change in between is still refused.
 */
export function createMoveQueue(api: Pick<Api, 'moveVisits'>) {
  const successors = new Map<string, number>();
  let last: Promise<unknown> = Promise.resolve();

  function ownLatest(id: string, version: number): number {
    const next = successors.get(`${id}@${version}`) ?? version;
    return next === version ? version : ownLatest(id, next);
  }

  async function send(visits: readonly Visit[]) {
    const moves = visits.map(({ id, version, technicianId, helperIds, startAt, durationMin }) => ({
      id,
      version: ownLatest(id, version),
      technicianId,
      helperIds,
      startAt,
      durationMin,
    }));
    const { items } = await api.moveVisits({ moves });
    for (const { id, version } of moves) {
      const saved = items.find((visit) => visit.id === id);
      if (saved) successors.set(`${id}@${version}`, saved.version);
    }
    return items;
  }

  return (visits: readonly Visit[]) => {
    const turn = last.then(() => send(visits));
    last = turn.catch(() => undefined);
    return turn;
  };
}
