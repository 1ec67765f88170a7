import type { AttentionOf } from '@nightjar/domain/model/attention';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClashWords } from '@/components/booking/conflict/useClashWords';
import { Banner } from '@/components/common/Banner';
import { useFormat } from '@/i18n/useFormat';
import { ItemCard } from './ItemCard';

export function Absence({ first, isAlone }: { first: AttentionOf<'caught'>; isAlone: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { brief } = useClashWords();
  const { timeOff, memberId } = first.clash;
  const scope = timeOff
    ? { technicianId: timeOff.memberId ?? undefined, from: timeOff.startAt, to: timeOff.endAt }
    : { technicianId: memberId, from: first.visit.startAt };
  const moveAll = {
    label: t('attention.moveAll'),
    onPress: () => navigation.navigate('MoveVisits', scope),
  };
  return (
    <Banner tone="conflict" text={brief(first.clash)} action={isAlone ? undefined : moveAll} />
  );
}

export function CaughtCard({ item }: { item: AttentionOf<'caught'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('MoveVisits', { visitIds: [item.id] });
  return <ItemCard item={item} fix={{ label: t('attention.move'), icon: 'swap-horiz', onPress }} />;
}

export function MissedCard({ item }: { item: AttentionOf<'missed'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('VisitForm', { sourceId: item.id, as: 'rebook' });
  return (
    <ItemCard
      item={item}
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
