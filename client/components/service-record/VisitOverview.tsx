import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ContactActions } from '@/components/common/ContactActions';
import { dotted } from '@/components/common/dotted';
import { Fact } from '@/components/common/Fact';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { Crew } from './Crew';
import { VisitBriefing } from './VisitBriefing';
import { VisitStatus } from './VisitStatus';

/** Renders `children` between the heading and the visit's details. */
export function VisitOverview({ visit, children }: PropsWithChildren<{ visit: Visit }>) {
  const { t } = useTranslation();
  const f = useFormat();
  const navigation = useNavigation();
  const { priceCents, status } = visit;

  return (
    <View className="gap-4">
      <View className="gap-0.5">
        <View className="flex-row items-start justify-between gap-2">
          <Text variant="strong">{f.dateShort(visit.startAt)}</Text>
          <VisitStatus visit={visit} />
        </View>
        <Text role="heading" aria-level={2} variant="title">
          {visit.customerName}
        </Text>
        <Text tone="muted">
          {dotted(
            f.visitTime(visit),
            visit.serviceType,
            status === 'scheduled' && priceCents !== null && f.money(priceCents),
          )}
        </Text>
      </View>
      {children}
      <ContactActions phone={visit.customerPhone} place={visit}>
        <Button
          variant="outline"
          icon="person"
          label={t('visit.customer')}
          onPress={() => navigation.navigate('Customer', { id: visit.customerId })}
        />
      </ContactActions>
      <Card>
        <View className="gap-3">
          <Fact label={t('visit.missedReason')}>{status === 'missed' && visit.missedReason}</Fact>
          <VisitBriefing visit={visit} />
          <Fact label={t('visit.crew', { count: crewOf(visit).length })}>
            <View className="pt-1">
              <Crew visit={visit} />
            </View>
          </Fact>
        </View>
      </Card>
    </View>
  );
}
