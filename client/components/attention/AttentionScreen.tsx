import type { AttentionKind } from '@nightjar/domain/model/attention';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Badge } from '@/components/common/Badge';
import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScreen } from '@/components/common/FormScreen';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { HandedCard } from './HandedCard';
import { useAttention, useAttentionCount } from './queries';
import { keyOf, toRows, type Row } from './rows';
import { UnplacedCard } from './UnplacedCard';
import { Absence, CaughtCard, LeftInProgressCard, MissedCard } from './VisitCards';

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

// The keys keep a recycled cell from carrying an open sheet or a spinner over to another item.
function renderRow({ item: row }: { item: Row }) {
  switch (row.kind) {
    case 'heading':
      return <Heading kind={row.id} />;
    case 'absence':
      return <Absence first={row.first} isAlone={row.isAlone} />;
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
  const toSchedule = () => navigation.popTo('Tabs', { screen: 'Schedule' });
  const empty = (
    <EmptyState
      picture="done"
      title={t('attention.empty.title')}
      message={t('attention.empty.message')}
      action={{ label: t('attention.empty.action'), onPress: toSchedule }}
    />
  );
  return (
    <FormScreen title={t('screens.Attention')} scroll={false}>
      <QueryView query={query} isEmpty={(items) => items.length === 0} empty={empty}>
        {(items) => (
          <CardList
            data={toRows(items)}
            keyExtractor={keyOf}
            getItemType={({ kind }) => kind}
            renderItem={renderRow}
            onEndReached={query.loadMore}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}
