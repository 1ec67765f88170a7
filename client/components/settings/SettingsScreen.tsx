import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SignOutButton } from '@/components/auth/SignOutButton';
import { DetailScreen } from '@/components/common/DetailScreen';
import { TabScreen } from '@/components/common/TabScreen';
import { Text } from '@/components/common/Text';
import { SignedInAs } from '@/components/more/SignedInAs';
import { appVersion } from '@/environment/settings';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { CompanySettings } from './CompanySettings';
import { DataSettings } from './DataSettings';
import { NotificationSettings } from './NotificationSettings';
import { PrivacySettings } from './PrivacySettings';

const column = 'max-w-3xl shrink grow basis-96 gap-6';

function Settings() {
  const { t } = useTranslation();
  const { role } = useSession().member;

  return (
    <View className="gap-6">
      <View className="flex-row flex-wrap gap-x-14 gap-y-6">
        <View className={column}>
          <View className="flex-row items-center justify-between gap-3">
            <SignedInAs />
            <SignOutButton />
          </View>
          <NotificationSettings />
          {role === 'admin' && <PrivacySettings />}
        </View>
        {role === 'admin' && (
          <View className={column}>
            <CompanySettings />
            <DataSettings />
          </View>
        )}
      </View>
      <Text variant="small" tone="muted">
        {t('settings.version', { version: appVersion })}
      </Text>
    </View>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <TabScreen title={t('screens.Settings')} back={!isWide}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-4 wide:p-8">
        <Settings />
      </ScrollView>
    </TabScreen>
  );
}

/** Behind the plan gate there are no tabs. */
export function GateSettingsScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('screens.Settings')}>
      <Settings />
    </DetailScreen>
  );
}
