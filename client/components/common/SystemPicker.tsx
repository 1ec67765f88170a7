import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { device } from '@/i18n/device';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { colors } from './theme';

interface SystemPickerProps {
  title: string;
  mode: 'date' | 'time';
  initial: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (picked: Date) => void;
  onClose: () => void;
}

/** The phone's own picker. It runs in UTC, so that the device's zone cannot shift what is picked. */
export function SystemPicker({ title, initial, onPick, onClose, ...props }: SystemPickerProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initial);
  const shared = { ...props, value, timeZoneName: 'UTC' };

  function finish(picked: Date) {
    onClose();
    onPick(picked);
  }

  // Android's dialog starts over whenever a handler changes, so it keeps those it opened with.
  const [dialog] = useState(() => ({
    is24Hour: device.uses24Hours,
    onValueChange: (_: unknown, picked: Date) => finish(picked),
    onDismiss: onClose,
  }));
  if (Platform.OS === 'android') return <DateTimePicker {...shared} {...dialog} />;

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button large className="flex-1" label={t('common.done')} onPress={() => finish(value)} />
      }
    >
      <View className="items-center">
        <DateTimePicker
          {...shared}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="light"
          accentColor={colors['brand-end']}
          onValueChange={(_, picked) => setValue(picked)}
        />
      </View>
    </Sheet>
  );
}
