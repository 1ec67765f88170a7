import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import type { Choice } from '../Segmented';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { colors } from '../theme';
import { Field, type FieldProps, pill, pillBorder } from './Field';
import { FieldButton } from './FieldButton';

interface SelectFieldProps<Value> extends FieldProps<Value> {
  options: readonly Choice<Value>[];
  disabled?: boolean;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', left: 0, width: '100%', height: '100%', opacity: 0 },
  wheel: { color: colors.ink },
});

/** One of a few fixed choices, in the system's own menu or, on iOS, its wheel. */
export function SelectField<Value extends string | number>(props: SelectFieldProps<Value>) {
  const { options, value, onChange, disabled, ...frame } = props;
  const { t } = useTranslation();
  const [active, setActive] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const isWheel = Platform.OS === 'ios';
  const close = () => setActive(false);

  const picker = (
    <Picker
      // The native Picker ignores `aria-label`.
      accessibilityLabel={frame.label}
      mode="dropdown"
      enabled={!disabled}
      style={!isWheel && styles.unseen}
      itemStyle={styles.wheel}
      selectedValue={String(chosen?.value ?? '')}
      onFocus={() => setActive(true)}
      onBlur={close}
      onValueChange={(picked) => {
        const option = options.find((each) => String(each.value) === picked);
        if (option) onChange(option.value);
      }}
    >
      {[...(chosen ? [] : [{ value: '', label: t('common.choose') }]), ...options].map((option) => (
        <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  if (isWheel) {
    const done = <Button large className="flex-1" label={t('common.done')} onPress={close} />;
    return (
      <>
        <FieldButton
          {...frame}
          text={chosen?.label}
          disabled={disabled}
          onPress={() => setActive(true)}
        />
        <Sheet visible={active} title={frame.label} onClose={close} footer={done}>
          {picker}
        </Sheet>
      </>
    );
  }
  return (
    <Field {...frame}>
      <View className={`${pill} ${active ? 'border-ink' : pillBorder(frame.error)}`}>
        <View aria-hidden className="flex-1 flex-row items-center pl-4 pr-3">
          <Text tone={chosen && !disabled ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {chosen?.label ?? t('common.choose')}
          </Text>
          <Icon name="expand-more" size={22} color="muted" />
        </View>
        {picker}
      </View>
    </Field>
  );
}
