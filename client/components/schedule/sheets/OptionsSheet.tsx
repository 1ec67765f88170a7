import { isOffice } from '@nightjar/domain/rights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import type { Commands } from '../toolbar/commands';
import { useFilterLabel } from '../toolbar/useFilterLabel';
import type { Period } from '../usePeriod';
import { usePreferences } from '../usePreferences';
import { CustomerFinder } from './CustomerFinder';
import { KeysSheet } from './KeysSheet';
import { MenuRows, type MenuRow } from './MenuRows';
import { TechnicianFilter } from './TechnicianFilter';

interface Props {
  period: Period;
  commands: Commands;
  editable: boolean;
  onClose: () => void;
}

export function OptionsSheet({ period, commands, editable, onClose }: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  const forOffice = isOffice(useSession().member.role);
  const hasKeys = useIsWide() && Platform.OS === 'web';
  const filter = useFilterLabel(period);
  const { showCancelled, change, zoomIn, zoomOut } = usePreferences();
  const [inner, setInner] = useState<'filter' | 'customer' | 'keys'>();

  const rows: MenuRow[] = [
    { icon: 'event-available', title: t('schedule.findTime'), action: commands.findTime },
    {
      icon: 'redo',
      title: t('schedule.options.moveDay'),
      subtitle: f.dateLong(period.date),
      action: commands.moveDay,
    },
  ];
  return (
    <Sheet title={t('schedule.options.title')} onClose={onClose}>
      <View className="-mx-3">
        {forOffice && (
          <ListRow
            icon="filter-list"
            title={t('schedule.filter.title')}
            subtitle={filter.label}
            onPress={() => setInner('filter')}
          />
        )}
        <ListRow
          icon="search"
          title={t('schedule.find.title')}
          onPress={() => setInner('customer')}
        />
        <MenuRows rows={rows} onClose={onClose} />
        {hasKeys && (
          <ListRow
            icon="keyboard"
            title={t('schedule.keys.title')}
            onPress={() => setInner('keys')}
          />
        )}
      </View>
      <View className="gap-1 border-t border-line pt-3">
        <SwitchRow
          label={t('schedule.options.showCancelled')}
          value={showCancelled}
          onChange={(value) => change({ showCancelled: value })}
        />
        <View className="flex-row items-center gap-2">
          <Text className="flex-1">{t('schedule.options.zoom')}</Text>
          <IconButton
            icon="remove"
            label={t('schedule.options.zoomOut')}
            disabled={!zoomOut}
            onPress={zoomOut}
          />
          <IconButton
            icon="add"
            label={t('schedule.options.zoomIn')}
            disabled={!zoomIn}
            onPress={zoomIn}
          />
        </View>
      </View>
      {inner === 'filter' && <TechnicianFilter {...{ period, onClose }} />}
      {inner === 'customer' && <CustomerFinder {...{ period, editable, onClose }} />}
      {inner === 'keys' && <KeysSheet onClose={onClose} />}
    </Sheet>
  );
}
