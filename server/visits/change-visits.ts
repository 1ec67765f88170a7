import { editedVisit } from '@nightjar/domain/schedule/edits';
import { afterStep } from '@nightjar/domain/schedule/status';
import type { Action } from '../http/router';
import { writeSchedule, writeVisit } from '../schedule/write-schedule';
import { byId, lockVisit, lockVisits } from './find-visits';

export const updateVisit: Action<'updateVisit'> = async (context, { notifyCustomer, ...edits }) => {
  const before = await lockVisit(context, edits.id);
  const after = editedVisit(context.member.role, before, edits);
  return writeVisit(context, { before, after }, { notifyCustomer });
};

export const moveVisits: Action<'moveVisits'> = async (context, { moves, notifyCustomer }) => {
  const ids = moves.map(({ id }) => id);
  const current = byId(await lockVisits(context, ids));
  const changes = moves.map((move) => {
    const before = current(move.id);
    return { before, after: editedVisit(context.member.role, before, move) };
  });
  return { items: await writeSchedule(context, changes, { notifyCustomer }) };
};

const takeStep =
  (step: 'cancel' | 'restore'): Action<'cancelVisit' | 'restoreVisit'> =>
  async (context, { id, version }) => {
    const before = await lockVisit(context, id);
    return writeVisit(context, { before, after: afterStep(step, before, version) });
  };

export const cancelVisit = takeStep('cancel');
export const restoreVisit = takeStep('restore');
