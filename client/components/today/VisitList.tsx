import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTransition } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { CurrentActions } from './CurrentVisit';
import { VisitCard } from './VisitCard';

/** The window widths from which a card fits on one row, by itself or between rail and panel. */
const ROWS_FROM = { alone: 760, flanked: 1240 };

interface VisitListProps {
  visits: Visit[];
  currentId?: string;
  onRefresh: () => Promise<unknown>;
}

export function VisitList({ visits, currentId, onRefresh }: VisitListProps) {
  const navigation = useNavigation();
  const { member } = useSession();
  const asRow = useWindowDimensions().width >= ROWS_FROM[useIsWide() ? 'flanked' : 'alone'];
  const [refreshing, startRefresh] = useTransition();

  const renderItem = ({ item: visit }: { item: Visit }) => (
    <View className="pb-3">
      <VisitCard
        visit={visit}
        asRow={asRow}
        withCrew={crewOf(visit).some((id) => id !== member.id)}
        active={visit.id === currentId}
        onPress={() => navigation.navigate('Visit', { id: visit.id })}
        footer={visit.id === currentId && <CurrentActions visit={visit} />}
      />
    </View>
  );

  return (
    <FlashList
      data={visits}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 16 }}
      refreshing={refreshing}
      onRefresh={() => startRefresh(async () => void (await onRefresh()))}
    />
  );
}
