import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { watchReleases } from '@/services/releases';

export function NewReleaseNotice() {
  const { t } = useTranslation();
  const [release, setRelease] = useState<{ switchOver: () => void }>();
  useEffect(() => watchReleases((switchOver) => setRelease({ switchOver })), []);
  if (!release) return null;

  return (
    <View className="bg-white p-2">
      <Banner
        tone="info"
        icon="update"
        text={t('shell.newRelease.ready')}
        action={{ label: t('shell.newRelease.reload'), onPress: release.switchOver }}
      />
    </View>
  );
}
