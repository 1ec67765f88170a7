import { addressText } from '@nightjar/domain/model/place';
import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/common/dotted';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { namesOf } from '../RecordSummary';

/** In words, how the visit as it now is differs from the one that the member saw. */
export function useChanges(seen: Visit, current: Visit) {
  const { t } = useTranslation();
  const f = useFormat();
  const findMember = useMemberLookup();

  const describe = (visit: Visit) => ({
    status: dotted(t(`terms.status.${visit.status}`), visit.missedReason),
    customer: visit.customerName,
    address: dotted(visit.siteLabel, addressText(visit)),
    time: dotted(f.dateShort(visit.startAt), f.visitTime(visit)),
    crew: namesOf(crewOf(visit).flatMap((id) => findMember(id) ?? [])),
    service: visit.serviceType,
    price: visit.priceCents === null ? '' : f.money(visit.priceCents),
    payment: t(`terms.payment.${visit.paymentStatus}`),
    notes: visit.notes,
  });
  const [before, after] = [describe(seen), describe(current)];

  return (Object.keys(before) as (keyof typeof before)[])
    .filter((field) => before[field] !== after[field])
    .map((field) => ({
      label: t(`review.fields.${field}`),
      was: before[field] || t('review.none'),
      now: after[field] || t('review.none'),
    }));
}
