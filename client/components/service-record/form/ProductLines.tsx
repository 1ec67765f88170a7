import { limits } from '@nightjar/domain/limits';
import { unit, type Product } from '@nightjar/domain/model/catalog';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Bound } from '@/components/common/fields/Bound';
import { Field } from '@/components/common/fields/Field';
import { QuantityField } from '@/components/common/fields/QuantityField';
import { SelectField } from '@/components/common/fields/SelectField';
import { TextField } from '@/components/common/fields/TextField';
import { IconButton } from '@/components/common/IconButton';
import { Picker } from '@/components/common/Picker';
import { Text } from '@/components/common/Text';
import type { RecordForm } from './record-form';

interface ProductLineProps {
  form: RecordForm;
  index: number;
  name: string;
  onRemove: () => void;
}

function ProductLine({ form, index, name, onRemove }: ProductLineProps) {
  const { t } = useTranslation();
  const unitOptions = unit.options.map((value) => ({ value, label: t(`terms.unit.${value}`) }));
  const renderOptionalField = (fieldName: 'area' | 'mixRate') => (
    <Bound form={form} name={`products.${index}.${fieldName}`}>
      {(field) => (
        <TextField
          {...field}
          label={t(`record.${fieldName}`)}
          placeholder={t('common.optional')}
          className="flex-1"
        />
      )}
    </Bound>
  );

  return (
    <Card aria-label={name}>
      <View className="-mr-2 -mt-2 flex-row items-center gap-2">
        <Text variant="strong" className="flex-1 py-2">
          {name}
        </Text>
        <IconButton
          variant="quiet"
          icon="close"
          label={t('common.removeNamed', { name })}
          onPress={onRemove}
        />
      </View>
      <View className="flex-row gap-2 pb-2.5">
        <Bound form={form} name={`products.${index}.quantity`}>
          {(field) => <QuantityField {...field} label={t('record.quantity')} className="flex-1" />}
        </Bound>
        <Bound form={form} name={`products.${index}.unit`}>
          {(field) => (
            <SelectField
              {...field}
              label={t('record.unit')}
              options={unitOptions}
              className="flex-1"
            />
          )}
        </Bound>
      </View>
      <View className="flex-row gap-2">
        {renderOptionalField('area')}
        {renderOptionalField('mixRate')}
      </View>
    </Card>
  );
}

export function ProductLines({ form, catalog }: { form: RecordForm; catalog: Product[] }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'products' });
  const [picking, setPicking] = useState(false);
  const offered = catalog.filter(({ retired }) => !retired);

  function add(productId: string) {
    const product = offered.find(({ id }) => id === productId);
    if (product) append({ productId, quantity: NaN, unit: product.unit, area: '', mixRate: '' });
  }

  return (
    <Field
      label={t('record.products')}
      hint={offered.length === 0 ? t('record.emptyCatalog') : undefined}
    >
      <View className="gap-2">
        {fields.map(({ id, productId }, index) => (
          <ProductLine
            key={id}
            form={form}
            index={index}
            name={catalog.find((product) => product.id === productId)?.name ?? ''}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          variant="outline"
          icon="add"
          label={t('record.addProduct')}
          disabled={offered.length === 0 || fields.length >= limits.recordLines}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && (
        <Picker
          title={t('record.addProduct')}
          options={offered.map(({ id, name, activeIngredient }) => ({
            value: id,
            label: name,
            hint: activeIngredient,
          }))}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
