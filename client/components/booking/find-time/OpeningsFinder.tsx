import type { Opening } from '@nightjar/domain/model/opening';
import { addDays } from '@nightjar/domain/time/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Segmented } from '@/components/common/Segmented';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useToday } from '@/i18n/useToday';
import { useOpenings } from '../queries';
import { OpeningFilters } from './OpeningFilters';
import { OpeningList } from './OpeningList';
import { fortnightFrom, toSearch, type Filters, type OpeningCriteria } from './openings-search';

export interface FinderProps {
  criteria: OpeningCriteria;
  technicianId?: string;
  /** The first date to search, if later than today. */
  from?: string;
  onPick: (opening: Opening) => void;
}

const orders = ['soonest', 'travel'] as const;

export function OpeningsFinder({ criteria, technicianId, from = '', onPick }: FinderProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [filters, setFilters] = useState<Filters>({
    ...fortnightFrom(from > today ? from : today),
    technicianId,
    weekdays: [],
    order: 'soonest',
  });
  const change = (changes: Partial<Filters>) => setFilters((now) => ({ ...now, ...changes }));
  const search = toSearch(criteria, filters);
  const openings = useOpenings(search);
  const estimated = openings.data?.items.some(({ travelMin }) => travelMin !== null);

  const empty = (
    <EmptyState
      picture="calendar"
      title={t('booking.find.none')}
      message={t('booking.find.noneHint')}
      action={{
        label: t('booking.find.later'),
        onPress: () => change(fortnightFrom(addDays(filters.to, 1))),
      }}
    />
  );
  return (
    <View className="gap-3">
      <OpeningFilters value={filters} onChange={change} />
      <Segmented
        label={t('booking.find.order')}
        options={orders.map((value) => ({ value, label: t(`booking.find.${value}`) }))}
        value={filters.order}
        onChange={(order) => change({ order })}
      />
      {filters.order === 'travel' && estimated === false && (
        <Banner tone="info" text={t('booking.find.needsAddress')} />
      )}
      {search ? (
        <QueryView
          query={openings}
          isEmpty={({ items }) => items.length === 0}
          empty={empty}
          skeleton={<Skeleton className="" />}
        >
          {({ items }) => (
            <View className={openings.isPlaceholderData ? 'pointer-events-none opacity-50' : ''}>
              <OpeningList openings={items} criteria={criteria} onPick={onPick} />
            </View>
          )}
        </QueryView>
      ) : (
        <Text tone="muted" className="px-1">
          {t('booking.find.unfinished')}
        </Text>
      )}
      {estimated && (
        <Text variant="small" tone="muted" className="px-1">
          {t('booking.find.estimate')}
        </Text>
      )}
    </View>
  );
}
