import { isBookable } from '@nightjar/domain/model/member';
import { isOffice } from '@nightjar/domain/rights';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabProps } from '@/app/routes';
import { Avatar } from '@/components/common/Avatar';
import { dotted } from '@/components/common/dotted';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { TabScreen } from '@/components/common/TabScreen';
import { useDayVisits } from '@/components/schedule/queries';
import { useMembers } from '@/components/team/queries';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { withSteps } from '@/services/outbox/steps';
import { useAppSelector } from '@/store/hooks';
import { selectSteps } from '@/store/unsent';
import { CurrentPanel } from './CurrentVisit';
import { currentOf, progressOf, visitsOf } from './day';
import { TeamChips, TeamPanel } from './TeamFilter';
import { TodayBanners } from './TodayBanners';
import { VisitList } from './VisitList';

export function TodayScreen({ navigation }: TabProps<'Today'>) {
  const { t } = useTranslation();
  const f = useFormat();
  const { member } = useSession();
  const isWide = useIsWide();
  const date = useToday();
  const query = useDayVisits(date);
  const steps = useAppSelector(selectSteps);
  const [technicianId, setTechnicianId] = useState<string>();

  const all = useMemo(
    () => query.data?.items.map((visit) => withSteps(visit, steps)) ?? [],
    [query.data, steps],
  );
  const office = isOffice(member.role);
  const team = (useMembers().data?.items ?? []).filter(
    (one) => isBookable(one) || one.id === technicianId || visitsOf(all, one.id).length > 0,
  );
  const filter = office &&
    team.length > 1 && { team, visits: all, value: technicianId, onChange: setTechnicianId };
  const shown = technicianId ? visitsOf(all, technicianId) : all;
  const current = currentOf(visitsOf(all, member.id));
  const progress = progressOf(shown);

  const addVisit = {
    label: t('today.addVisit'),
    onPress: () =>
      navigation.navigate('VisitForm', technicianId ? { date, technicianId } : { date }),
  };

  return (
    <TabScreen
      title={t('today.title')}
      subtitle={dotted(f.dateLong(date), progress.total > 0 && t('today.progress', progress))}
      leading={!isWide && <Avatar name={member.name} colorIndex={member.colorIndex} size={48} />}
      above={
        <>
          <TodayBanners />
          {filter && !isWide && <TeamChips {...filter} />}
        </>
      }
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <QueryView
            query={query}
            isEmpty={() => shown.length === 0}
            empty={
              <EmptyState
                picture="calendar"
                title={t('today.empty')}
                message={t(office ? 'today.emptyOffice' : 'today.emptyTechnician')}
                action={office ? addVisit : undefined}
              />
            }
          >
            {() => <VisitList visits={shown} currentId={current?.id} onRefresh={query.refetch} />}
          </QueryView>
        </View>
        {isWide && filter && <TeamPanel {...filter} />}
        {isWide && !filter && current && <CurrentPanel visit={current} />}
      </View>
    </TabScreen>
  );
}
