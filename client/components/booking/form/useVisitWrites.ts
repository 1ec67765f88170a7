import { ApiError } from '@nightjar/domain/api/errors';
import type { Visit } from '@nightjar/domain/model/visit';
import { holdsTime } from '@nightjar/domain/schedule/diary';
import { changedFields } from '@nightjar/domain/schedule/edits';
import { useState } from 'react';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOperationId } from '@/hooks/useOperationId';
import { useServices } from '@/hooks/useServices';
import { isRefusal } from '@/services/errors';
import { editsTo, type VisitFields } from './visit-values';

type Booking = VisitFields & { notifyCustomer: boolean; rebookedFromId?: string };

const savedBefore = (error: unknown) =>
  isRefusal(error, 'invalid') && error.body.fields?.operationId !== undefined;

/** Only a refusal proves that a write had no effect. */
export const mayHaveSaved = (error: unknown) => !(error instanceof ApiError) || error.status >= 500;

/** Books or changes one visit, once, however many replies are lost and whatever is retyped. */
export function useVisitWrites() {
  const { api } = useServices();
  const { operationId } = useOperationId();
  const createVisit = useApiMutation('createVisit');
  const updateVisit = useApiMutation('updateVisit');
  const [unrefused, setUnrefused] = useState<Booking[]>([]);

  const send = (booking: Booking) => createVisit.mutateAsync({ ...booking, operationId });

  async function change(saved: Visit, booking: Booking): Promise<Visit> {
    const { id, version } = saved;
    const { notifyCustomer } = booking;
    const edits = editsTo(saved, booking);
    try {
      return await updateVisit.mutateAsync({ ...edits, id, version, notifyCustomer });
    } catch (error) {
      const current = isRefusal(error, 'version_mismatch') && error.body.visit;
      if (current && current.status === saved.status && matches(current, booking)) return current;
      throw error;
    }
  }

  /** The server repeats its answer to the one try that it saved, and refuses the others. */
  async function findEarlierTry() {
    for (const earlier of unrefused) {
      try {
        return await api.getVisit({ id: (await send(earlier)).id });
      } catch (error) {
        if (!savedBefore(error)) throw error;
      }
    }
    return null;
  }

  async function book(booking: Booking): Promise<Visit> {
    setUnrefused((tries) => [...tries, booking]);
    try {
      return await send(booking);
    } catch (error) {
      if (!mayHaveSaved(error)) setUnrefused((tries) => tries.filter((one) => one !== booking));
      const earlier = savedBefore(error) && (await findEarlierTry());
      if (earlier) return change(earlier, booking);
      throw error;
    }
  }

  /** The schedule can show a booking before its reply comes, and it must not clash with itself. */
  const findOwn = (visits: readonly Visit[]) =>
    visits.find((visit) => holdsTime(visit) && unrefused.some((one) => matches(visit, one)));

  return { book, change, findOwn };
}

const matches = (visit: Visit, booking: Booking) => changedFields(visit, booking).length === 0;
