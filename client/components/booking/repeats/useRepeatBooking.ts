import type { Fix, Occurrence } from '@nightjar/domain/model/series';
import type { Visit } from '@nightjar/domain/model/visit';
import { skipToken } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useOperationId } from '@/hooks/useOperationId';
import { useSession } from '@/hooks/useSession';
import { mayHaveSaved } from '../form/useVisitWrites';
import { followingOf, placementOf, seriesOf, type VisitValues } from '../form/visit-values';
import { useQuestion } from '../useQuestion';

export const hasProblem = ({ clash, warning }: Occurrence) => Boolean(clash ?? warning);

const fixesFor = (occurrences: readonly Occurrence[]): Fix[] =>
  occurrences.flatMap(({ date, suggestion }) => (suggestion ? { date, ...suggestion } : []));

/** What was accepted is one particular suggestion: if that changes, the date is open again. */
const keyOf = ({ date, suggestion }: Occurrence) => JSON.stringify([date, suggestion]);

/** These move no date, so typing them asks for no new preview. */
const withoutDetails = { notes: undefined, priceCents: undefined };

function usePreview(values: VisitValues, saved: Visit | undefined, enabled: boolean) {
  const zone = useSession().company.timeZone;
  const { repeat, scope } = values;
  const ready = Boolean(values.customerId && values.technicianId && placementOf(values, zone));
  const options = { enabled, gcTime: 0, networkMode: 'always', retry: false } as const;
  const fresh = useApiQuery(
    'previewSeries',
    ready && !saved && repeat
      ? { ...seriesOf(values, repeat, zone), ...withoutDetails }
      : skipToken,
    options,
  );
  const changed = useApiQuery(
    'previewFollowing',
    ready && saved && scope === 'following'
      ? { ...followingOf(values, saved, zone), ...withoutDetails }
      : skipToken,
    options,
  );
  return { ready, preview: saved ? changed : fresh };
}

/** A new repeat, or a change to "this and following": its preview, its fixes and its saving. */
export function useRepeatBooking(values: VisitValues, saved?: Visit) {
  const zone = useSession().company.timeZone;
  const { operationId } = useOperationId();
  const createSeries = useApiMutation('createSeries');
  const updateFollowing = useApiMutation('updateFollowing');
  const question = useQuestion<Occurrence[], 'fix' | 'leave'>();
  const [accepted, setAccepted] = useState<string[]>([]);
  // Once the repeat may exist, a new preview would show it clashing with itself.
  const [sent, setSent] = useState(false);
  const { ready, preview } = usePreview(values, saved, !sent);

  const isFixed = (occurrence: Occurrence) => accepted.includes(keyOf(occurrence));
  const isUnresolved = (occurrence: Occurrence) => hasProblem(occurrence) && !isFixed(occurrence);
  const accept = (some: readonly Occurrence[]) =>
    setAccepted((keys) => [...keys, ...some.filter((one) => one.suggestion).map(keyOf)]);
  const undo = (one: Occurrence) => setAccepted((keys) => keys.filter((key) => key !== keyOf(one)));

  /** Asks about unresolved dates and returns the fixes to send, or null if the user cancels. */
  async function confirmFixes() {
    const { data } = sent ? preview : await preview.refetch({ throwOnError: true });
    const occurrences = data?.occurrences ?? [];
    const unresolved = occurrences.filter(isUnresolved);
    const answer = sent || unresolved.length === 0 ? 'leave' : await question.ask(unresolved);
    if (answer === 'fix') accept(unresolved);
    return answer && fixesFor(answer === 'fix' ? occurrences : occurrences.filter(isFixed));
  }

  function send(clean: VisitValues, fixes: Fix[]) {
    const rest = { fixes, operationId, notifyCustomer: clean.notifyCustomer };
    if (saved) return updateFollowing.mutateAsync({ ...followingOf(clean, saved, zone), ...rest });
    return (
      clean.repeat && createSeries.mutateAsync({ ...seriesOf(clean, clean.repeat, zone), ...rest })
    );
  }

  async function save(clean: VisitValues) {
    const fixes = await confirmFixes();
    if (!fixes) return null;
    setSent(true);
    try {
      return await send(clean, fixes);
    } catch (error) {
      setSent(sent || mayHaveSaved(error));
      throw error;
    }
  }

  const active = saved ? values.scope === 'following' : values.repeat !== null;
  return {
    active,
    technicianId: values.technicianId,
    ready,
    sent,
    preview,
    question: question.open,
    isFixed,
    isUnresolved,
    accept,
    undo,
    save,
  };
}
export type RepeatBooking = ReturnType<typeof useRepeatBooking>;
