import type { VisitDetail } from '@nightjar/domain/model/record';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '@/components/common/dotted';
import { Fact } from '@/components/common/Fact';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import type { NamedRecord } from '@/services/outbox/named-record';
import { namesOf } from './RecordSummary';

function ProductUse({ use }: { use: NamedRecord['products'][number] }) {
  const { t } = useTranslation();
  const f = useFormat();
  const particulars = dotted(
    use.area,
    use.mixRate && t('record.mixedAt', { rate: use.mixRate }),
    use.activeIngredient,
    use.registrationNumber && t('record.registration', { number: use.registrationNumber }),
  );
  return (
    <View className="pb-1">
      <View className="flex-row gap-3">
        <Text className="flex-1">{use.name}</Text>
        <Text variant="strong">{f.quantity(use.quantity, use.unit)}</Text>
      </View>
      {particulars !== '' && (
        <Text variant="small" tone="muted">
          {particulars}
        </Text>
      )}
    </View>
  );
}

interface RecordDetailsProps {
  record: NamedRecord & Partial<Pick<VisitDetail, 'startedAt' | 'completedAt' | 'licenceNumber'>>;
}

/** A whole record, read-only. */
export function RecordDetails({ record }: RecordDetailsProps) {
  const { t } = useTranslation();
  const f = useFormat();
  const { products, priceCents, paymentStatus, startedAt, completedAt } = record;

  return (
    <View className="gap-3">
      <Fact label={t('record.pests')}>{namesOf(record.pests)}</Fact>
      <Fact label={t('record.products')}>
        {products.length === 0
          ? t('record.noProducts')
          : products.map((use, index) => <ProductUse key={index} use={use} />)}
      </Fact>
      <Fact label={t('record.techniques')}>{namesOf(record.techniques)}</Fact>
      <Fact label={t('record.price')}>
        {dotted(priceCents !== null && f.money(priceCents), t(`terms.payment.${paymentStatus}`))}
      </Fact>
      <Fact label={t('record.notes')}>{record.technicianNotes}</Fact>
      <View className="flex-row flex-wrap gap-x-8 gap-y-3">
        <Fact label={t('record.startedAt')}>{startedAt && f.dateTime(startedAt)}</Fact>
        <Fact label={t('record.completedAt')}>{completedAt && f.dateTime(completedAt)}</Fact>
        <Fact label={t('record.licence')}>{record.licenceNumber}</Fact>
      </View>
    </View>
  );
}
