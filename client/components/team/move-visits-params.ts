import type { TimeOff } from '@nightjar/domain/model/time-off';

/** A company holiday (`memberId` null) opens at the selection step, where the user picks dates. */
export const getMoveVisitsParams = ({ memberId, startAt, endAt }: TimeOff) => ({
  technicianId: memberId ?? undefined,
  from: startAt,
  to: endAt,
  step: memberId ? ('review' as const) : undefined,
});
