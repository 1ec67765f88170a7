import { isBookable } from '@nightjar/domain/model/member';
import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '@/components/catalogs/queries';
import { useMembers } from '@/components/team/queries';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/i18n/useToday';
import type { Defaults } from './form/initial-values';
import { findService } from './service-values';

/** What a booking starts from, once all of `queries` have data. */
export function useDefaults() {
  const { t } = useTranslation();
  const members = useMembers();
  const services = useServiceTypes();
  const catalog = services.data?.items ?? [];
  const general = t('booking.service.general');

  const defaults: Defaults = {
    zone: useSession().company.timeZone,
    today: useToday(),
    bookableIds: members.data?.items.filter(isBookable).map(({ id }) => id) ?? [],
    catalog,
    usualService: (findService(catalog, general) ?? catalog[0])?.name ?? general,
    followUpService: findService(catalog, t('booking.service.followUp'))?.name,
  };
  return { defaults, queries: [members, services] };
}
