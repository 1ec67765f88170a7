import type { CustomerDetail } from '@nightjar/domain/model/customer';
import { addressText } from '@nightjar/domain/model/place';
import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '@/components/common/dotted';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { usePlaceWords } from '../usePlaceWords';

interface Props {
  customer: CustomerDetail;
  onClear?: () => void;
}

function VisitLine({ label, visit }: { label: string; visit: Visit | null }) {
  const f = useFormat();
  const words = usePlaceWords();
  if (!visit) return null;
  return (
    <View className="flex-row gap-2">
      <Text variant="smallStrong" tone="muted" className="min-w-8">
        {label}
      </Text>
      <Text variant="small" className="flex-1">
        {dotted(f.dateShort(visit.startAt), visit.serviceType, words.name(visit.technicianId))}
      </Text>
    </View>
  );
}

/** The chosen customer, with what a scheduler is asked on the phone. */
export function CustomerCard({ customer, onClear }: Props) {
  const { t } = useTranslation();
  const { lastVisit, nextVisit } = customer;
  const contactDetails = [addressText(customer), customer.phone].filter(Boolean);

  return (
    <View className="rounded-3xl bg-field px-4 py-1">
      <View className="min-h-11 flex-row items-center">
        <View className="flex-1 py-2">
          <Text variant="strong">{customer.name}</Text>
          <View className="flex-row flex-wrap gap-x-3">
            {contactDetails.map((detail) => (
              <Text key={detail} variant="small" tone="muted" className="shrink">
                {detail}
              </Text>
            ))}
          </View>
        </View>
        {onClear && (
          <IconButton
            variant="quiet"
            icon="close"
            label={t('booking.customer.change')}
            onPress={onClear}
            className="-mr-3"
          />
        )}
      </View>
      {(lastVisit ?? nextVisit) && (
        <View className="gap-0.5 border-t border-line py-2">
          <VisitLine label={t('booking.customer.last')} visit={lastVisit} />
          <VisitLine label={t('booking.customer.next')} visit={nextVisit} />
        </View>
      )}
    </View>
  );
}
