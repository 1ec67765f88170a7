import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { findWarnings } from '@nightjar/domain/schedule/warnings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Text } from '@/components/common/Text';
import { useClashWords } from '../conflict/useClashWords';
import { usePlaceWords } from '../usePlaceWords';
import type { Draft, DraftProps } from './useVisitForm';

function useWarnings({ team, placement, values, day, customer, saved, booked }: Draft) {
  const { t } = useTranslation();
  const { warning } = useClashWords();
  const { place } = usePlaceWords();
  if (saved && saved.status !== 'scheduled') return [];

  const site = customer.data?.sites.find(({ id }) => id === values.siteId) ?? customer.data;
  const sameDay = team.visits
    .filter(
      ({ id, customerId }) => customerId === values.customerId && id !== (saved ?? booked)?.id,
    )
    .filter(({ status }) => status !== 'cancelled' && status !== 'missed')
    .filter((visit) => dateOfVisit(visit, team.zone) === day);
  return [
    ...sameDay.map((visit) => t('booking.customer.sameDay', { place: place(visit, day) })),
    ...(placement ? findWarnings(team, placement, site).map(warning) : []),
  ];
}

/** Red for what would refuse the visit, amber for what is only worth a second look. */
export function Checks({ draft }: DraftProps) {
  const { team, conflict } = draft;
  const { t } = useTranslation();
  const { brief } = useClashWords();
  const warnings = useWarnings(draft);
  if (!conflict && !team.error && warnings.length === 0) return null;

  return (
    <View className="gap-2">
      {conflict && (
        <Banner tone="conflict" text={t('booking.when.clash')}>
          <Text variant="small" tone="conflict">
            {brief(conflict)}
          </Text>
        </Banner>
      )}
      {[...new Set(warnings)].map((text) => (
        <Banner key={text} tone="warning" text={text} />
      ))}
      {team.error && (
        <Banner
          tone="info"
          text={t('booking.when.unchecked')}
          action={{ label: t('common.retry'), onPress: team.retry }}
        />
      )}
    </View>
  );
}
