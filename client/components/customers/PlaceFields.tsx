import type { Place } from '@nightjar/domain/model/place';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bound } from '@/components/common/fields/Bound';
import { NumberField } from '@/components/common/fields/NumberField';
import { TextField } from '@/components/common/fields/TextField';
import { Text } from '@/components/common/Text';

export const blankPlace = { addressLine: '', city: '', postalCode: '', lat: null, lng: null };

/** The address part of the surrounding `FormProvider`'s form. */
export function PlaceFields({ submit }: { submit: () => void }) {
  const { t } = useTranslation();
  const form = { control: useFormContext<Place>().control, submit };

  const text = (name: 'addressLine' | 'city' | 'postalCode', className?: string) => (
    <Bound form={form} name={name}>
      {(field) => (
        <TextField
          {...field}
          label={t(`customers.field.${name}`)}
          autoCapitalize={name === 'postalCode' ? 'characters' : 'words'}
          autoComplete="off"
          className={className}
        />
      )}
    </Bound>
  );
  const degrees = (name: 'lat' | 'lng') => (
    <Bound form={form} name={name}>
      {(field) => (
        <NumberField
          {...field}
          label={t(`customers.field.${name}`)}
          placeholder={t('common.optional')}
          // The decimal keypad has no minus sign.
          inputMode="text"
          className="flex-1"
        />
      )}
    </Bound>
  );

  return (
    <>
      {text('addressLine')}
      <View className="flex-row gap-2">
        {text('city', 'flex-[3]')}
        {text('postalCode', 'flex-[2]')}
      </View>
      <View className="gap-1.5">
        <View className="flex-row gap-2">
          {degrees('lat')}
          {degrees('lng')}
        </View>
        <Text variant="small" tone="muted" className="px-1">
          {t('customers.field.coordinatesHint')}
        </Text>
      </View>
    </>
  );
}
