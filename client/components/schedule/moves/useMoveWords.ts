import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { useTranslation } from 'react-i18next';
import { conflictOf } from '@/components/booking/conflict/conflict-of';
import { useClashWords } from '@/components/booking/conflict/useClashWords';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/useFormat';
import type { Moving } from './pending-moves';
import { isSamePlace, type Verdict } from './verdict';

export function useMoveWords() {
  const { t } = useTranslation();
  const f = useFormat();
  const clashWords = useClashWords();
  const { name, place } = usePlaceWords();

  function verdict({ unbookable, conflict, warning }: Verdict) {
    if (unbookable) return t('schedule.drag.unbookable', { name: name(unbookable.id) });
    if (conflict?.code === 'time_off') return clashWords.title(conflict);
    if (conflict) return t('schedule.drag.clashes', { customer: conflict.visit.customerName });
    return warning && clashWords.warning(warning);
  }

  function done({ before: [before], items: [after, other] }: Moving) {
    if (!before || !after) return '';
    const customer = after.customerName;
    if (other) return t('schedule.move.swapped', { customer, other: other.customerName });
    if (isSamePlace(before, { ...after, durationMin: before.durationMin })) {
      return t('schedule.move.resized', { customer, time: f.visitTime(after) });
    }
    const newHelper = after.helperIds.find((id) => !before.helperIds.includes(id));
    const where = { customer, place: place(after, dateOfVisit(before, f.zone)) };
    if (!newHelper) return t('schedule.move.moved', where);
    return t('schedule.move.movedWithHelper', { ...where, helper: name(newHelper) });
  }

  function reason(error: unknown, { items }: Moving) {
    const conflict = items.map((visit) => conflictOf(error, visit)).find(Boolean);
    return conflict ? clashWords.brief(conflict) : errorText(error);
  }

  return { name, verdict, done, reason };
}
