import { isBookable } from '@nightjar/domain/model/member';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { useMemberLookup } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';
import { instantsOf } from '../queries';
import type { Period } from '../usePeriod';
import { MenuRows, type MenuRow } from './MenuRows';

interface Props {
  memberId: string;
  period: Period;
  editable: boolean;
  onClose: () => void;
}

/** The menu behind a column's header. */
export function MemberSheet({ memberId, period, editable, onClose }: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  const navigation = useNavigation();
  const member = useMemberLookup()(memberId);
  if (!member) return null;
  const { date, view, first, last } = period;
  const technicianId = memberId;
  const canPlan = editable && isBookable(member);

  const rows: MenuRow[] = [
    {
      icon: 'view-week',
      title: t('schedule.member.week'),
      action: () => period.go({ view: 'week', technicianId }),
    },
    {
      icon: 'add',
      title: t('schedule.addVisit'),
      action: canPlan && (() => navigation.navigate('VisitForm', { technicianId, date })),
    },
    {
      icon: 'redo',
      title: t('schedule.member.moveVisits'),
      subtitle: view === 'day' ? f.dateLong(date) : f.dateRange(first, last),
      action:
        editable &&
        (() =>
          navigation.navigate('MoveVisits', { technicianId, ...instantsOf(first, last, f.zone) })),
    },
    {
      icon: 'beach-access',
      title: t('schedule.member.timeOff'),
      action: canPlan && (() => navigation.navigate('TimeOffForm', { memberId, date })),
    },
    {
      icon: 'schedule',
      title: t('schedule.member.hours'),
      action: canPlan && (() => navigation.navigate('WorkingHours', { memberId })),
    },
  ];
  return (
    <Sheet title={member.name} onClose={onClose}>
      <View className="-mx-3">
        <MenuRows rows={rows} onClose={onClose} />
      </View>
    </Sheet>
  );
}
