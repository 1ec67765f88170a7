import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { menuIcons, useMenu } from '@/app/navigation/menu';
import type { TabProps } from '@/app/routes';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { ListRow } from '@/components/common/ListRow';
import { TabScreen } from '@/components/common/TabScreen';
import { PlanRow } from '@/components/plan/PlanRow';
import { SignedInAs } from './SignedInAs';

export function MoreScreen({ navigation }: TabProps<'More'>) {
  const { t } = useTranslation();
  const { more } = useMenu();

  return (
    <TabScreen title={t('screens.More')}>
      <ScrollView contentContainerClassName="gap-4 p-4">
        <SignedInAs />
        <View>
          {more.map((name) => (
            <ListRow
              key={name}
              className="-mx-3"
              icon={menuIcons[name]}
              title={t(`screens.${name}`)}
              onPress={() => navigation.navigate(name)}
            />
          ))}
          <PlanRow />
        </View>
        <SignOutButton />
      </ScrollView>
    </TabScreen>
  );
}
