import { randomUUID } from 'node:crypto';
import { scheduledVisit } from '@nightjar/domain/schedule/edits';
import { wrongStatus } from '@nightjar/domain/schedule/status';
import type { Action } from '../http/router';
import { writeVisit } from '../schedule/write-schedule';
import { lockVisit } from './find-visits';

export const createVisit: Action<'createVisit'> = async (context, input) => {
  if (input.rebookedFromId) {
    const missed = await lockVisit(context, input.rebookedFromId);
    if (missed.status !== 'missed') throw wrongStatus(missed, 'rebook');
  }
  const after = scheduledVisit({ ...input, id: randomUUID(), companyId: context.company.id });
  return writeVisit(context, { before: null, after }, { notifyCustomer: input.notifyCustomer });
};
