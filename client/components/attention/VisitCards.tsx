import type { AttentionOf } from '@nightjar/domain/model/attention';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClashWords } from '@/components/booking/conflict/useClashWords';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { getMoveVisitsParams } from '@/components/team/move-visits-params';
import { useFormat } from '@/i18n/useFormat';
import { ItemCard } from './ItemCard';

interface AbsenceBannerProps {
  firstItem: AttentionOf<'caught'>;
  itemCount: number;
}

export function AbsenceBanner({ firstItem: { clash, visit }, itemCount }: AbsenceBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { brief } = useClashWords();
  const { timeOff, memberId } = clash;
  const params = timeOff
    ? getMoveVisitsParams(timeOff)
    : ({ technicianId: memberId, from: visit.startAt, step: 'review' } as const);
  return (
    <View className="flex-row items-center gap-2">
      <Banner tone="conflict" className="flex-1" text={brief(clash)} />
      {itemCount > 1 && (
        <Button
          label={t('attention.moveAll')}
          onPress={() => navigation.navigate('MoveVisits', params)}
        />
      )}
    </View>
  );
}

export function CaughtCard({ item }: { item: AttentionOf<'caught'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('MoveVisits', { visitIds: [item.id], step: 'review' });
  return <ItemCard item={item} fix={{ label: t('attention.move'), icon: 'swap-horiz', onPress }} />;
}

export function MissedCard({ item }: { item: AttentionOf<'missed'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('VisitForm', { sourceId: item.id, as: 'rebook' });
  return (
    <ItemCard
      item={item}
      phone={item.visit.customerPhone}
      note={item.visit.missedReason ?? t('attention.neverStarted')}
      fix={{ label: t('attention.rebook'), icon: 'event-repeat', onPress }}
    />
  );
}

export function LeftInProgressCard({ item }: { item: AttentionOf<'left_in_progress'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useFormat().dateTime(item.visit.startedAt ?? item.visit.startAt);
  const onPress = () => navigation.navigate('Visit', { id: item.id });
  return (
    <ItemCard
      item={item}
      note={t('attention.startedAt', { when })}
      fix={{ label: t('attention.open'), icon: 'assignment', onPress }}
    />
  );
}
