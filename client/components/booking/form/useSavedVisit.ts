import type { Visit } from '@nightjar/domain/model/visit';
import { editableFields } from '@nightjar/domain/schedule/edits';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSession } from '@/hooks/useSession';
import { mergeEdits, type TheirChange } from './merge-edits';
import { valuesOf, type VisitValues } from './visit-values';

export interface Review {
  changes: TheirChange[];
  statusChanged: boolean;
}

/**
 * The version of the visit that the form's edits apply to. An untouched form follows `latest`.
 * One with edits keeps its version until a save is refused, so the user always gets to review.
 */
export function useSavedVisit(form: UseFormReturn<VisitValues>, latest?: Visit) {
  const { member, company } = useSession();
  const [saved, setSaved] = useState(latest);
  const [review, setReview] = useState<Review | null>(null);

  function moveTo(current: Visit): Review | null {
    if (!saved) return null;
    const versions = {
      seen: saved,
      current,
      editable: editableFields(member.role, current.status),
    };
    const { values, changes } = mergeEdits(form.getValues(), versions, company.timeZone);
    form.reset({ ...valuesOf(current, company.timeZone), scope: values.scope });
    form.reset(values, { keepDefaultValues: true });
    setSaved(current);
    return { changes, statusChanged: current.status !== saved.status };
  }

  const follow = useEffectEvent((current: Visit) => {
    if (current !== saved && !form.formState.isDirty) moveTo(current);
  });
  useEffect(() => {
    if (latest) follow(latest);
  }, [latest]);

  return { saved, review, startReview: (current: Visit) => setReview(moveTo(current)) };
}
