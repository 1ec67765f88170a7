import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Inset } from '@/components/common/Inset';
import type { ScreenProps } from '@/app/routes';
import { Wordmark } from '@/components/auth/Wordmark';
import { Button } from '@/components/common/Button';
import { ExportRow } from '@/components/settings/ExportRow';
import { PlanDetails } from './PlanDetails';
import { usePlanStatus } from './usePlanStatus';

export function GateScreen({ navigation }: ScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const { mayChoose } = usePlanStatus();

  return (
    <Inset className="flex-1 bg-white">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-3xl gap-4 self-center p-4 wide:grow wide:justify-center"
      >
        <View className="flex-row items-center justify-between">
          <Wordmark size={36} />
          <Button
            variant="outline"
            icon="settings"
            label={t('screens.Settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <PlanDetails />
        {mayChoose && <ExportRow />}
      </ScrollView>
    </Inset>
  );
}
