import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProducts } from '@/components/catalogs/queries';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { useCustomers } from '@/components/customers/queries';
import { useInvites, useMembers } from '@/components/team/queries';
import { useApiQuery } from '@/hooks/useApiQuery';

/** Returns no tasks until every query has data, so that a finished task never shows as open. */
function useSetupTasks() {
  const navigation = useNavigation();
  const customers = useCustomers().data;
  const visits = useApiQuery('listVisits', {}, { meta: { stored: false } }).data?.items;
  const products = useProducts({ withRetired: true }).data?.items;
  const members = useMembers().data?.items;
  const invites = useInvites().data?.items;
  if (!customers || !visits || !products || !members || !invites) return [];

  return [
    {
      name: 'customer',
      icon: 'person-add',
      isDone: customers.length > 0,
      onPress: () => navigation.navigate('CustomerForm'),
    },
    {
      name: 'visit',
      icon: 'event',
      isDone: visits.length > 0,
      onPress: () => navigation.navigate('VisitForm'),
    },
    {
      name: 'products',
      icon: 'science',
      isDone: products.length > 0,
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Catalogs', params: { list: 'products' } }),
    },
    {
      name: 'team',
      icon: 'group-add',
      isDone: members.length > 1 || invites.length > 0,
      onPress: () => navigation.navigate('Tabs', { screen: 'Team' }),
    },
  ] as const;
}

/** The setup checklist of a new company. Renders nothing once every task is done. */
export function GettingStarted() {
  const { t } = useTranslation();
  const tasks = useSetupTasks();
  const doneCount = tasks.filter(({ isDone }) => isDone).length;
  if (doneCount === tasks.length) return null;

  return (
    <Card aria-label={t('today.setup.title')} className="w-full max-w-md self-center">
      <View className="flex-row items-center justify-between gap-2 pb-1">
        <Text role="heading" aria-level={2} variant="heading">
          {t('today.setup.title')}
        </Text>
        <Text variant="small" tone="muted">
          {t('today.progress', { done: doneCount, total: tasks.length })}
        </Text>
      </View>
      {tasks.map(({ name, icon, isDone, onPress }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`today.setup.${name}.title`)}
          subtitle={t(`today.setup.${name}.hint`)}
          trailing={isDone ? <Badge tone="done" label={t('today.setup.done')} /> : undefined}
          onPress={isDone ? undefined : onPress}
          className="-mx-3"
        />
      ))}
    </Card>
  );
}
