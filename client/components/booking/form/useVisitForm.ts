import { date } from '@nightjar/domain/model/fields';
import type { Visit } from '@nightjar/domain/model/visit';
import { findConflict, type Conflict } from '@nightjar/domain/schedule/conflicts';
import type { Placement } from '@nightjar/domain/schedule/diary';
import { editableFields, type EditableField } from '@nightjar/domain/schedule/edits';
import { addDays } from '@nightjar/domain/time/dates';
import { useRef, useState } from 'react';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { useCustomer } from '@/components/customers/queries';
import { useSession } from '@/hooks/useSession';
import { isRefusal } from '@/services/errors';
import { conflictOf } from '../conflict/conflict-of';
import { useTeamDays } from '../queries';
import { getPatternFor, type RepeatChoice } from '../repeats/repeat-choice';
import { useRepeatBooking } from '../repeats/useRepeatBooking';
import type { Spot } from '../usePlaceWords';
import { useLanding } from './useLanding';
import { useSavedVisit } from './useSavedVisit';
import { useVisitWrites } from './useVisitWrites';
import { fieldsOf, placementOf, visitValues, wallStart, type VisitValues } from './visit-values';

export interface Start {
  initial: VisitValues;
  /** The visit being edited, as last loaded. */
  visit?: Visit;
  rebookedFromId?: string;
}

interface Refusal {
  conflict: Conflict<Visit>;
  placement: Placement;
}

const isDate = (text: string) => date.safeParse(text).success;

/** The state that the parts of the visit form share, and what Save does. */
export function useVisitForm({ initial, visit, rebookedFromId }: Start) {
  const { member, company } = useSession();
  const zone = company.timeZone;
  const form = useZodForm(visitValues, initial, submit);
  const values = form.watch();
  /** The last whole date: the day on show while another is being typed. */
  const [day, setDay] = useState(initial.startDate);
  if (values.startDate !== day && isDate(values.startDate)) setDay(values.startDate);
  const repeatChoice = useRef<RepeatChoice>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  const { saved, review, startReview } = useSavedVisit(form, visit);
  const customer = useCustomer(values.customerId);
  const team = useTeamDays(day, addDays(day, 1));
  const repeats = useRepeatBooking(values, saved);
  const writes = useVisitWrites();
  const landing = useLanding();
  const self = saved ?? writes.findOwn(team.visits);
  const placement = placementOf(values, zone, self);

  /** Applies `changes`, and updates the values that depend on them: `helperIds` and `repeat`. */
  function setValues(changes: Partial<VisitValues>) {
    const { technicianId, helperIds, startDate, repeat } = { ...form.getValues(), ...changes };
    const updates = { ...changes, helperIds: helperIds.filter((id) => id !== technicianId) };
    if (changes.repeat) repeatChoice.current = { pattern: changes.repeat, startDate: day };
    if (repeat && repeatChoice.current && startDate !== day && isDate(startDate)) {
      updates.repeat = getPatternFor(repeatChoice.current, startDate);
    }
    for (const [name, value] of Object.entries(updates)) {
      const options = { shouldDirty: true, shouldValidate: name in form.formState.errors };
      form.setValue(name as keyof VisitValues, value, options);
    }
  }

  async function saveOne(clean: VisitValues) {
    const booking = { ...fieldsOf(clean, zone, saved), notifyCustomer: clean.notifyCustomer };
    const wanted = { ...booking, id: self?.id };
    const known = findConflict(team.diary, wanted);
    if (known) return setRefusal({ conflict: known, placement: wanted });
    try {
      const write = saved
        ? writes.change(saved, booking)
        : writes.book({ ...booking, rebookedFromId });
      landing.visit(await write, saved);
    } catch (error) {
      const conflict = conflictOf(error, wanted);
      if (!conflict) throw error;
      setRefusal({ conflict, placement: wanted });
    }
  }

  async function saveRepeat(clean: VisitValues) {
    const booked = await repeats.save(clean);
    if (booked) landing.series(booked.occurrences, saved ? 'following' : 'plan');
  }

  async function submit(clean: VisitValues): Promise<void> {
    try {
      await (repeats.active ? saveRepeat(clean) : saveOne(clean));
    } catch (error) {
      const current = isRefusal(error, 'version_mismatch', 'wrong_status') && error.body.visit;
      if (!saved || !current) throw error;
      startReview(current);
    }
  }

  return {
    form,
    values,
    day,
    saved,
    review,
    customer,
    team,
    repeats,
    refusal,
    /** The visit that an earlier try of this form booked, though its reply never came. */
    booked: saved ? undefined : self,
    placement,
    // A repeat's clashes, its first date's too, are the preview's to tell.
    conflict:
      placement && !(repeats.active && repeats.ready) ? findConflict(team.diary, placement) : null,
    setValues,
    /** A repeat cannot be linked to a missed visit, which would stay in Needs attention. */
    canRepeat: saved ? repeats.active : !rebookedFromId,
    place: ({ technicianId, startAt }: Spot) =>
      setValues({ technicianId, ...wallStart(startAt, zone) }),
    dismissRefusal: () => setRefusal(null),
    canEdit: (field: EditableField) =>
      !saved || editableFields(member.role, saved.status).includes(field),
  };
}

export type Draft = ReturnType<typeof useVisitForm>;

/** The props of each part of the visit form. */
export interface DraftProps {
  draft: Draft;
}
