import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { dotted } from '@/components/common/dotted';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { usePlaceWords } from '../usePlaceWords';
import type { Part } from './merge-edits';
import type { Review } from './useSavedVisit';

/** What a colleague changed on `visit` while the form was open. */
export function ReviewNotice({ review, visit }: { review: Review; visit: Visit }) {
  const { t } = useTranslation();
  const f = useFormat();
  const { name } = usePlaceWords();

  const theirs: Record<Part, string | null> = {
    customerId: dotted(visit.customerName, visit.siteLabel),
    serviceType: visit.serviceType,
    durationMin: f.duration(visit.durationMin),
    technicianId: name(visit.technicianId),
    startAt: f.dateTime(visit.startAt),
    helperIds: visit.helperIds.map(name).join(', '),
    priceCents: visit.priceCents === null ? null : f.money(visit.priceCents),
    notes: visit.notes,
  };
  const lines = review.changes.map(({ part, contested }) =>
    t(contested ? 'booking.elsewhere.contested' : 'booking.elsewhere.taken', {
      field: t(`booking.elsewhere.part.${part}`),
      value: theirs[part] || t('booking.elsewhere.blank'),
    }),
  );
  const outcome = review.statusChanged
    ? t('booking.elsewhere.status', { status: t(`terms.status.${visit.status}`) })
    : t('booking.elsewhere.kept');

  return (
    <Banner tone="warning" icon="sync-problem" text={t('booking.elsewhere.title')}>
      {[...lines, outcome].map((line) => (
        <Text key={line} variant="small" tone="warning" selectable>
          {line}
        </Text>
      ))}
    </Banner>
  );
}
