import type { Visit } from '@nightjar/domain/model/visit';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSession } from '@/hooks/useSession';
import { CurrentActions } from './CurrentVisit';
import { VisitCard } from './VisitCard';

/** The window widths from which a card fits on one row, by itself or between rail and panel. */
const ROWS_FROM = { alone: 760, flanked: 1240 };

/** Cards that fit on a small phone. If the current visit is further down, the list opens there. */
const VISIBLE_CARD_COUNT = 3;

interface VisitListProps {
  visits: Visit[];
  currentId?: string;
  onRefresh: () => Promise<unknown>;
}

export function VisitList({ visits, currentId, onRefresh }: VisitListProps) {
  const navigation = useNavigation();
  const { member } = useSession();
  const asRow = useWindowDimensions().width >= ROWS_FROM[useIsWide() ? 'flanked' : 'alone'];
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [initialIndex] = useState(() => visits.findIndex(({ id }) => id === currentId));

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
      initialScrollIndex={initialIndex >= VISIBLE_CARD_COUNT ? initialIndex - 1 : undefined}
      contentContainerStyle={{ padding: 16, paddingBottom: 80 }}
      {...pullToRefresh}
    />
  );
}
