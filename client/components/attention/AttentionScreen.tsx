import type { AttentionKind } from '@nightjar/domain/model/attention';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScreen } from '@/components/common/FormScreen';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { HandedCard } from './HandedCard';
import { useAttention, useAttentionCount } from './queries';
import { buildRows, getRowKey, type Row } from './rows';
import { UnplacedCard } from './UnplacedCard';
import { AbsenceBanner, CaughtCard, LeftInProgressCard, MissedCard } from './VisitCards';

function Heading({ kind }: { kind: AttentionKind }) {
  const { t } = useTranslation();
  const count = useAttentionCount()?.byKind[kind];
  return (
    <View className="flex-row items-center gap-2 pt-3">
      <Text role="heading" aria-level={2} variant="heading" className="shrink">
        {t(`attention.kind.${kind}`)}
      </Text>
      {count !== undefined && <Badge tone="muted" label={String(count)} />}
    </View>
  );
}

// Each `key` resets a card's local state when FlashList recycles its cell for another item.
function AttentionRow({ row, onExpand }: { row: Row; onExpand: () => void }) {
  const { t } = useTranslation();
  switch (row.kind) {
    case 'heading':
      return <Heading kind={row.id} />;
    case 'absence':
      return <AbsenceBanner firstItem={row.firstItem} itemCount={row.itemCount} />;
    case 'expander':
      return (
        <Button
          variant="quiet"
          trailingIcon="expand-more"
          label={t('attention.showAll')}
          onPress={onExpand}
        />
      );
    case 'caught':
      return <CaughtCard key={row.id} item={row} />;
    case 'unplaced':
      return <UnplacedCard key={row.id} item={row} />;
    case 'handed_record':
      return <HandedCard key={row.id} item={row} />;
    case 'missed':
      return <MissedCard key={row.id} item={row} />;
    case 'left_in_progress':
      return <LeftInProgressCard key={row.id} item={row} />;
  }
}

export function AttentionScreen({ navigation }: ScreenProps<'Attention'>) {
  const { t } = useTranslation();
  const query = useAttention();
  const refreshProps = usePullToRefresh(query.refetch);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const openSchedule = () => navigation.popTo('Tabs', { screen: 'Schedule' });
  const empty = (
    <EmptyState
      picture="done"
      title={t('attention.empty.title')}
      message={t('attention.empty.message')}
      action={{ label: t('attention.empty.action'), onPress: openSchedule }}
    />
  );
  return (
    <FormScreen title={t('screens.Attention')} scroll={false}>
      <QueryView query={query} isEmpty={(items) => items.length === 0} empty={empty}>
        {(items) => (
          <CardList
            data={buildRows(items, expandedIds)}
            keyExtractor={getRowKey}
            getItemType={({ kind }) => kind}
            renderItem={({ item }) => (
              <AttentionRow row={item} onExpand={() => setExpandedIds([...expandedIds, item.id])} />
            )}
            onEndReached={query.loadMore}
            {...refreshProps}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}
