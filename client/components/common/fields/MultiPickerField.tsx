import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { Picker } from '../Picker';
import { toggled } from '../toggled';
import { FieldButton } from './FieldButton';
import type { PickerFieldProps } from './PickerField';

/** What is chosen shows below the field, as chips that a tap removes. */
export function MultiPickerField({ className = '', ...props }: PickerFieldProps<string[]>) {
  const { label, title = label, options, onChange } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const values = props.value ?? [];
  const chosen = values.flatMap((value) => options.find((option) => option.value === value) ?? []);
  const toggle = (value: string) => onChange(toggled(values, value));

  return (
    <View className={`gap-2 ${className}`}>
      <FieldButton {...props} onPress={() => setOpen(true)} />
      {chosen.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {chosen.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              aria-label={t('common.removeNamed', { name: option.label })}
              trailingIcon="close"
              disabled={props.disabled}
              onPress={() => toggle(option.value)}
            />
          ))}
        </View>
      )}
      {open && (
        <Picker
          {...props}
          multiple
          title={title}
          selected={values}
          onPick={toggle}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
