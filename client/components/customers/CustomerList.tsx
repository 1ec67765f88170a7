import { addressText } from '@nightjar/domain/model/place';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Spinner } from '@/components/common/Spinner';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { errorText } from '@/i18n/errors';
import type { useCustomers } from './queries';

interface CustomerListProps {
  query: ReturnType<typeof useCustomers>;
  selectedId?: string;
  empty: ReactNode;
  onOpen: (id: string) => void;
}

const padding = { padding: 8 };

export function CustomerList({ query, selectedId, empty, onOpen }: CustomerListProps) {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const footer = (
    <View className="pb-20 pt-2">
      {query.isFetchingNextPage && <Spinner />}
      {query.isFetchNextPageError && !query.isFetching && (
        <Banner
          tone="warning"
          text={errorText(query.error)}
          action={{ label: t('common.retry'), onPress: query.loadMore }}
        />
      )}
    </View>
  );

  return (
    <QueryView query={query} isEmpty={(customers) => customers.length === 0} empty={empty}>
      {(customers) => (
        <FlashList
          {...pullToRefresh}
          data={customers}
          extraData={selectedId}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
          onEndReached={query.loadMore}
          ListFooterComponent={footer}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={addressText(item) || item.phone}
              leading={<Avatar name={item.name} />}
              selected={item.id === selectedId}
              onPress={() => onOpen(item.id)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
