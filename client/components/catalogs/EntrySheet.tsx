import { newCatalogEntry, newProduct, newServiceType, unit } from '@nightjar/domain/model/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type * as z from 'zod';
import { Button } from '@/components/common/Button';
import { Bound } from '@/components/common/fields/Bound';
import { MoneyField } from '@/components/common/fields/MoneyField';
import { NumberField } from '@/components/common/fields/NumberField';
import { SelectField } from '@/components/common/fields/SelectField';
import { TextField } from '@/components/common/fields/TextField';
import { useZodForm, type ZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import {
  type Catalog,
  type Entry,
  type EntryDraft,
  type EntryValues,
  useCreateEntry,
  useUpdateEntry,
} from './queries';
import { useRetireEntry } from './useRetireEntry';

const plain = { schema: newCatalogEntry, blank: { name: '' } };
const kinds: Record<Catalog, { schema: z.ZodType<EntryValues, EntryDraft>; blank: EntryDraft }> = {
  pests: plain,
  techniques: plain,
  products: {
    schema: newProduct,
    blank: { name: '', activeIngredient: '', registrationNumber: '', unit: 'ml' },
  },
  serviceTypes: { schema: newServiceType, blank: { name: '', durationMin: 60, priceCents: null } },
};

interface FieldsProps {
  form: ZodForm<EntryDraft, EntryValues>;
}

function ProductFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  const units = unit.options.map((value) => ({ value, label: t(`terms.unit.${value}`) }));
  return (
    <>
      {(['activeIngredient', 'registrationNumber'] as const).map((name) => (
        <Bound key={name} form={form} name={name}>
          {(field) => (
            <TextField
              {...field}
              label={t(`catalogs.field.${name}`)}
              placeholder={t('common.optional')}
            />
          )}
        </Bound>
      ))}
      <Bound form={form} name="unit">
        {(field) => <SelectField {...field} label={t('catalogs.field.unit')} options={units} />}
      </Bound>
    </>
  );
}

function ServiceFields({ form }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Bound form={form} name="durationMin">
        {(field) => (
          <NumberField
            {...field}
            className="flex-1"
            inputMode="numeric"
            label={t('catalogs.field.durationMin')}
            suffix={t('catalogs.field.minutes')}
          />
        )}
      </Bound>
      <Bound form={form} name="priceCents">
        {(field) => (
          <MoneyField
            {...field}
            className="flex-1"
            label={t('catalogs.field.priceCents')}
            placeholder={t('common.optional')}
          />
        )}
      </Bound>
    </View>
  );
}

interface EntrySheetProps {
  catalog: Catalog;
  entry?: Entry;
  onClose: () => void;
}

function RetireRow({ catalog, entry, onClose }: Required<EntrySheetProps>) {
  const { t } = useTranslation();
  const { retireEntry, isPending } = useRetireEntry(catalog);

  async function handlePress() {
    if (await retireEntry(entry)) onClose();
  }

  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-page p-3">
      <Text variant="small" tone="muted" className="flex-1">
        {t('catalogs.retireHint')}
      </Text>
      <Button
        variant="outline"
        icon="archive"
        label={t('catalogs.retire')}
        busy={isPending}
        onPress={handlePress}
      />
    </View>
  );
}

export function EntrySheet({ catalog, entry, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const create = useCreateEntry(catalog);
  const update = useUpdateEntry(catalog);
  const { schema, blank } = kinds[catalog];

  const form = useZodForm(schema, entry ?? blank, async (values) => {
    await (entry ? update.mutateAsync({ ...values, id: entry.id }) : create.mutateAsync(values));
    toast(t('common.savedNamed', { name: values.name }));
    onClose();
  });

  return (
    <FormSheet
      title={t(`catalogs.${catalog}.${entry ? 'edit' : 'add'}`)}
      form={form}
      onClose={onClose}
    >
      <Bound form={form} name="name">
        {(field) => <TextField {...field} label={t('catalogs.field.name')} autoComplete="off" />}
      </Bound>
      {catalog === 'products' && <ProductFields form={form} />}
      {catalog === 'serviceTypes' && <ServiceFields form={form} />}
      {entry && <RetireRow catalog={catalog} entry={entry} onClose={onClose} />}
    </FormSheet>
  );
}
