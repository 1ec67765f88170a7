import {
  completedVisit,
  correctedVisit,
  missedVisit,
  startedVisit,
} from '@nightjar/domain/records/steps';
import type { Action } from '../http/router';
import { writeVisit } from '../schedule/write-schedule';
import { lockVisit } from '../visits/find-visits';
import { getVisit } from '../visits/select-visit-details';
import { storeRecord } from './store-record';

export const startVisit: Action<'startVisit'> = async (context, input) => {
  const before = await lockVisit(context, input.id);
  await writeVisit(context, { before, after: startedVisit(before, input, context.now) });
  return getVisit(context, input);
};

export const missVisit: Action<'missVisit'> = async (context, input) => {
  const before = await lockVisit(context, input.id);
  await writeVisit(context, { before, after: missedVisit(before, input) });
  return getVisit(context, input);
};

export const completeVisit: Action<'completeVisit'> = async (context, input) => {
  const before = await lockVisit(context, input.id);
  const after = completedVisit(before, input, context.now);
  // The record names the lead, so it carries the lead's licence, whoever fills it in.
  return storeRecord(context, { before, after }, input, before.technicianId);
};

export const correctRecord: Action<'correctRecord'> = async (context, input) => {
  const before = await lockVisit(context, input.id);
  return storeRecord(context, { before, after: correctedVisit(before, input) }, input);
};
