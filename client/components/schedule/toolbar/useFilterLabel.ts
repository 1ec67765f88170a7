import { useTranslation } from 'react-i18next';
import { useMemberLookup } from '@/components/team/queries';
import { useChosenIds } from '../useBoard';
import type { Period } from '../usePeriod';

export function useFilterLabel(period: Period) {
  const { t } = useTranslation();
  const ids = useChosenIds(period);
  const only = useMemberLookup()(ids.length === 1 ? ids[0] : undefined);
  const isFiltered = ids.length > 0;
  const several = isFiltered
    ? t('schedule.filter.some', { count: ids.length })
    : t('schedule.filter.all');
  return { isFiltered, label: only?.name ?? several };
}
