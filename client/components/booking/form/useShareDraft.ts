import { useEffect } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { visitDrafted, type VisitDraft } from '@/store/visit-draft';
import type { Draft } from './useVisitForm';

/** Lets the schedule beneath the form draw the visit where it would go. */
export function useShareDraft({ placement, customer }: Draft) {
  const dispatch = useAppDispatch();
  // As text, so that a draft that has not changed does not redraw the schedule.
  const shared = JSON.stringify(
    placement?.technicianId ? { ...placement, customerName: customer.data?.name } : null,
  );

  useEffect(() => {
    dispatch(visitDrafted(JSON.parse(shared) as VisitDraft | null));
    return () => void dispatch(visitDrafted(null));
  }, [dispatch, shared]);
}
