import type { VisitDetail } from '@nightjar/domain/model/record';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { dotted } from '@/components/common/dotted';
import { FormError } from '@/components/common/FormError';
import { QueryView } from '@/components/common/QueryView';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { StatusChip } from '@/components/common/StatusChip';
import { Text } from '@/components/common/Text';
import { RecordSummary } from '@/components/service-record/RecordSummary';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { useCustomerVisits } from './queries';

function VisitCard({ visit }: { visit: VisitDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const technician = useMemberLookup()(visit.technicianId);
  return (
    <Card onPress={() => navigation.navigate('Visit', { id: visit.id })}>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="strong" className="shrink">
          {format.dateTime(visit.startAt)}
        </Text>
        <StatusChip status={visit.status} />
      </View>
      <Text tone="muted">{dotted(visit.serviceType, visit.siteLabel, technician?.name)}</Text>
      {visit.missedReason ? <Text tone="warning">{visit.missedReason}</Text> : null}
      {visit.status === 'completed' && (
        <View className="mt-2 gap-2 border-t border-grid pt-2.5">
          <RecordSummary record={visit} />
          <Text variant="smallStrong">
            {dotted(
              visit.priceCents !== null && format.money(visit.priceCents),
              t(`terms.payment.${visit.paymentStatus}`),
            )}
          </Text>
        </View>
      )}
    </Card>
  );
}

const STEP = 10;

interface CustomerVisitsProps {
  customerId: string;
  /** The visits still ahead, soonest first, instead of the history, newest first. */
  upcoming?: boolean;
  emptyText?: string;
}

export function CustomerVisits({ customerId, upcoming, emptyText }: CustomerVisitsProps) {
  const { t } = useTranslation();
  const query = useCustomerVisits(customerId, upcoming);
  // A repeat books a year ahead, which would push the history out of sight.
  const [shown, setShown] = useState(upcoming ? 3 : STEP);

  function showMore(loaded: number) {
    setShown(Math.min(shown, loaded) + STEP);
    if (shown + STEP > loaded) query.loadMore();
  }

  return (
    <Section title={t(upcoming ? 'customers.upcoming' : 'customers.history')}>
      <QueryView
        query={query}
        skeleton={<Skeleton rows={2} className="" />}
        isEmpty={(visits) => visits.length === 0}
        empty={<Text tone="muted">{emptyText}</Text>}
      >
        {(visits) => (
          <>
            {visits.slice(0, shown).map((visit) => (
              <VisitCard key={visit.id} visit={visit} />
            ))}
            <FormError error={query.isFetchNextPageError && query.error} />
            {(visits.length > shown || query.hasNextPage) && (
              <Button
                variant="quiet"
                className="self-center"
                label={t('common.showMore')}
                busy={query.isFetchingNextPage}
                onPress={() => showMore(visits.length)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
