import type { Clash } from '@nightjar/domain/model/series';
import type { TimeOff } from '@nightjar/domain/model/time-off';
import type { Visit } from '@nightjar/domain/model/visit';
import { timeOffSpan } from '@nightjar/domain/schedule/diary';
import type { Warning } from '@nightjar/domain/schedule/warnings';
import { dateOf, daysSpan } from '@nightjar/domain/time/zone';
import { contains } from '@nightjar/domain/time/spans';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';
import { usePlaceWords } from '../usePlaceWords';

export function useClashWords() {
  const { t } = useTranslation();
  const f = useFormat();
  const { name } = usePlaceWords();

  function period(timeOff: TimeOff) {
    const span = timeOffSpan(timeOff);
    const [first, last] = [dateOf(span.start, f.zone), dateOf(span.end - 1, f.zone)];
    if (contains(span, daysSpan(first, last, f.zone))) {
      return first === last ? f.dateShort(first) : f.dateRange(first, last);
    }
    if (first === last) return f.timeRange(span.start, span.end);
    return `${f.dateTime(timeOff.startAt)} – ${f.dateTime(timeOff.endAt)}`;
  }

  const title = ({ code, memberId, timeOff }: Clash) =>
    t(`conflict.title.${timeOff?.memberId === null ? 'holiday' : code}`, { name: name(memberId) });

  /** One line that names what is in the way. */
  function brief(clash: Clash) {
    const { memberId, visit, timeOff } = clash;
    const who = { name: name(memberId) };
    if (visit) {
      const where = { customer: visit.customerName, time: f.visitTime(visit) };
      return t('conflict.brief.visit_conflict', { ...who, ...where });
    }
    if (!timeOff) return title(clash);
    const kind = timeOff.memberId ? 'time_off' : 'holiday';
    return t(`conflict.brief.${kind}`, { ...who, time: period(timeOff) });
  }

  function warning(found: Warning<Visit>) {
    if (found.code === 'past') return t('conflict.warning.past');
    const who = { name: name(found.memberId) };
    if (found.code === 'outside_hours') return t('conflict.warning.outside_hours', who);
    return t(`conflict.warning.${found.gapMin > 0 ? 'tight_travel' : 'no_gap'}`, {
      ...who,
      customer: found.visit.customerName,
      travel: f.duration(found.travelMin),
      gap: f.duration(found.gapMin),
    });
  }

  return { period, title, brief, warning };
}
