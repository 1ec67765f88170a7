import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Action } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useSession } from '@/hooks/useSession';
import { GettingStarted } from './GettingStarted';

interface EmptyDayProps {
  /** Undefined for a member who may not book. */
  addVisit?: Action;
  /** The day is empty only for the selected technician. */
  isFiltered: boolean;
}

export function EmptyDay({ addVisit, isFiltered }: EmptyDayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, company } = useSession();
  const isSettingUp = member.role === 'admin' && company.subStatus === 'trialing';
  const openSchedule = {
    label: t('today.openSchedule'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
  };

  return (
    <ScrollView contentContainerClassName="grow justify-center px-4 pb-4">
      <View>
        <EmptyState
          picture="calendar"
          title={t('today.empty')}
          message={t(addVisit ? 'today.emptyOffice' : 'today.emptyTechnician')}
          action={addVisit ?? openSchedule}
        />
      </View>
      {isSettingUp && !isFiltered && <GettingStarted />}
    </ScrollView>
  );
}
