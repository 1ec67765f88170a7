/** A visit after each step of its service. Each throws the refusal that the server answers with. */
import type { ServiceRecord } from '../model/record';
import type { Visit } from '../model/visit';
import { spanOf, type Booked } from '../schedule/diary';
import { afterStep, assertVersion, wrongStatus } from '../schedule/status';
import { HOUR, toIso } from '../time/dates';

export const MISSED_AFTER = 12 * HOUR;

/** Whether the server may take it that nobody went. */
export const isOverdue = (visit: Booked, now: number) =>
  visit.status === 'scheduled' && spanOf(visit).end + MISSED_AFTER <= now;

export interface TappedTimes {
  startedAt?: string | null;
  completedAt?: string | null;
}

type Charge = Pick<ServiceRecord, 'priceCents' | 'paymentStatus'>;
type Versioned<Input> = Input & { version: number };

/** A phone's clock may run ahead, which is no reason to refuse its work. */
export const notAfter = (limit: number, tapped?: string | null) =>
  toIso(tapped ? Math.min(Date.parse(tapped), limit) : limit);

const charged = (visit: Visit, { priceCents, paymentStatus = visit.paymentStatus }: Charge) => ({
  ...visit,
  priceCents,
  paymentStatus,
});

export const startedVisit = (visit: Visit, input: Versioned<TappedTimes>, now: number): Visit => ({
  ...afterStep('start', visit, input.version),
  startedAt: notAfter(now, input.startedAt),
  missedReason: null,
});

/** Completed from any status, as when the office takes up a record that was handed to it. */
export function asCompleted(visit: Visit, input: Charge & TappedTimes, now: number): Visit {
  const completedAt = notAfter(now, input.completedAt);
  const startedAt = input.startedAt ?? visit.startedAt;
  return {
    ...charged(visit, input),
    status: 'completed',
    startedAt: startedAt && notAfter(Date.parse(completedAt), startedAt),
    completedAt,
    missedReason: null,
  };
}

export const completedVisit = (visit: Visit, input: Versioned<Charge & TappedTimes>, now: number) =>
  asCompleted(afterStep('complete', visit, input.version), input, now);

export const missedVisit = (visit: Visit, input: Versioned<{ reason: string }>): Visit => ({
  ...afterStep('miss', visit, input.version),
  missedReason: input.reason,
});

export function correctedVisit(visit: Visit, input: Versioned<Charge>): Visit {
  assertVersion(visit, input.version);
  if (visit.status !== 'completed') throw wrongStatus(visit, 'correct');
  return charged(visit, input);
}
