import { isOffice } from '@nightjar/domain/rights';
import { holdsTime } from '@nightjar/domain/schedule/diary';
import { addDays } from '@nightjar/domain/time/dates';
import { useQuery } from '@tanstack/react-query';
import { loadDays, timeOffQuery } from '@/components/schedule/queries';
import { useMembers } from '@/components/team/queries';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/i18n/useToday';
import { DAYS_AHEAD } from '@/services/offline/fit-cache';
import { useCatalogs } from '../queries';
import { CUSTOMERS_GOOD_FOR, loadCustomers, loadOwnDays, ownVisitsFilter } from './fetch-ahead';

/** Keeps in the cache all that the member's coming visits need, before the signal goes. */
export function useFetchAhead() {
  const { api } = useServices();
  const { member, company } = useSession();
  const today = useToday();
  const days = { first: today, last: addDays(today, DAYS_AHEAD), zone: company.timeZone };

  useMembers();
  useCatalogs();
  useQuery(timeOffQuery(api, days.first, days.zone));
  useQuery(timeOffQuery(api, days.last, days.zone));

  // Keyed as a list of visits, so that a change within these days loads them again.
  const { data } = useQuery({
    queryKey: ['listVisits', ownVisitsFilter(days, member.id), 'ahead'],
    queryFn: async ({ client }) => ({
      items: await (isOffice(member.role)
        ? loadOwnDays(client, api, days, member.id)
        : loadDays(client, api, days)),
    }),
    meta: { stored: false },
  });

  const customerIds = [...new Set(data?.items.filter(holdsTime).map((visit) => visit.customerId))];
  useQuery({
    queryKey: ['customersAhead', customerIds],
    queryFn: ({ client, signal }) => loadCustomers(client, api, customerIds, signal),
    enabled: customerIds.length > 0,
    staleTime: CUSTOMERS_GOOD_FOR,
  });
}
