import { clock, date } from '@nightjar/domain/model/fields';
import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import type { Opening } from '@nightjar/domain/model/opening';
import type { Slot } from '@nightjar/domain/model/series';
import { visitFields, type Visit } from '@nightjar/domain/model/visit';
import { findAlternatives } from '@nightjar/domain/planning/alternatives';
import { idsOf } from '@nightjar/domain/planning/free-time';
import { findClash } from '@nightjar/domain/planning/occurrences';
import { createDiary } from '@nightjar/domain/schedule/diary';
import { findWarnings } from '@nightjar/domain/schedule/warnings';
import { clockToMinute, minuteToClock, toIso } from '@nightjar/domain/time/dates';
import { toInstant, toWall } from '@nightjar/domain/time/zone';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { useTeamDays } from '@/components/booking/queries';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { useFormat } from '@/i18n/useFormat';

const adjustmentSchema = visitFields
  .pick({ technicianId: true, helperIds: true })
  .extend({ date, time: clock });

const toSlot = (values: z.infer<typeof adjustmentSchema>, zone: string): Slot => ({
  technicianId: values.technicianId,
  helperIds: values.helperIds?.filter((id) => id !== values.technicianId) ?? [],
  startAt: toIso(toInstant(values.date, clockToMinute(values.time), zone)),
});

function toDateAndTime(startAt: string, zone: string) {
  const wallTime = toWall(Date.parse(startAt), zone);
  return { date: wallTime.date, time: minuteToClock(wallTime.minute) };
}

/** The form of one move, validated against the schedule with `otherVisits` already moved. */
export function useAdjustment(
  { visit, to }: ProposedMove,
  otherVisits: Visit[],
  onSelect: (slot: Slot) => void,
) {
  const { zone } = useFormat();
  const { technicianId, helperIds, startAt } = to ?? visit;
  const form = useZodForm(
    adjustmentSchema,
    { technicianId, helperIds, ...toDateAndTime(startAt, zone) },
    (submitted): void => {
      if (!clash) onSelect(toSlot(submitted, zone));
    },
  );

  const values = adjustmentSchema.safeParse(useWatch({ control: form.control })).data;
  const placement = values && { ...visit, ...toSlot(values, zone) };
  const day = useTeamDays(values?.date);
  const movedIds = new Set(idsOf([visit, ...otherVisits]));
  const unmovedVisits = day.visits.filter(({ id }) => !movedIds.has(id));
  const team = { ...day, diary: createDiary([...unmovedVisits, ...otherVisits], day.timeOff) };
  const clash = placement && findClash(team, placement);
  const alternatives = placement && day.isLoaded ? findAlternatives(team, placement) : [];
  const replacedLeadId = placement?.technicianId === visit.technicianId ? null : visit.technicianId;

  /** Only fills the form: the server computes openings without `otherVisits`, so it may conflict. */
  function setOpening(opening: Opening) {
    form.reset({
      ...form.getValues(),
      technicianId: opening.technicianId,
      ...toDateAndTime(opening.startAt, zone),
    });
  }

  return {
    form,
    setOpening,
    placement,
    clash,
    date: values?.date,
    members: day.members,
    alternatives: alternatives.filter((alternative) => alternative.technicianId !== replacedLeadId),
    warnings: placement && !clash ? findWarnings(team, placement, visit) : [],
  };
}

export type Adjustment = ReturnType<typeof useAdjustment>;
