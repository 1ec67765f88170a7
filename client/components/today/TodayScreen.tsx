import { isBookable } from '@nightjar/domain/model/member';
import { isOffice } from '@nightjar/domain/rights';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabProps } from '@/app/routes';
import { AttentionPill } from '@/components/attention/AttentionPill';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { dotted } from '@/components/common/dotted';
import { Fab } from '@/components/common/Fab';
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
import { EmptyDay } from './EmptyDay';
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

  const allVisits = useMemo(
    () => query.data?.items.map((visit) => withSteps(visit, steps)) ?? [],
    [query.data, steps],
  );
  const isOfficeMember = isOffice(member.role);
  const team = (useMembers().data?.items ?? []).filter(
    (teammate) =>
      isBookable(teammate) ||
      teammate.id === technicianId ||
      visitsOf(allVisits, teammate.id).length > 0,
  );
  const filter = isOfficeMember &&
    team.length > 1 && { team, visits: allVisits, value: technicianId, onChange: setTechnicianId };
  const visibleVisits = technicianId ? visitsOf(allVisits, technicianId) : allVisits;
  const currentVisit = currentOf(visitsOf(allVisits, member.id));
  const progress = progressOf(visibleVisits);

  const addVisit = {
    label: t('today.addVisit'),
    onPress: () =>
      navigation.navigate('VisitForm', technicianId ? { date, technicianId } : { date }),
  };
  // The empty state has its own button.
  const hasAddButton = isOfficeMember && visibleVisits.length > 0;
  const dateLabel = isOfficeMember && !isWide ? f.dateShort(date) : f.dateLong(date);

  return (
    <TabScreen
      title={t('today.title')}
      subtitle={dotted(dateLabel, progress.total > 0 && t('today.progress', progress))}
      leading={!isWide && <Avatar name={member.name} colorIndex={member.colorIndex} size={48} />}
      actions={
        <>
          {isOfficeMember && <AttentionPill compact={!isWide} />}
          {hasAddButton && isWide && <Button icon="add" {...addVisit} />}
        </>
      }
      above={
        <>
          <TodayBanners currentId={currentVisit?.id} />
          {filter && !isWide && <TeamChips {...filter} />}
        </>
      }
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <QueryView
            query={query}
            isEmpty={() => visibleVisits.length === 0}
            empty={
              <EmptyDay
                addVisit={isOfficeMember ? addVisit : undefined}
                isFiltered={allVisits.length > 0}
              />
            }
          >
            {() => (
              <VisitList
                visits={visibleVisits}
                currentId={currentVisit?.id}
                onRefresh={query.refetch}
              />
            )}
          </QueryView>
          {hasAddButton && !isWide && <Fab {...addVisit} />}
        </View>
        {isWide && filter && <TeamPanel {...filter} />}
        {isWide && !filter && currentVisit && <CurrentPanel visit={currentVisit} />}
      </View>
    </TabScreen>
  );
}
