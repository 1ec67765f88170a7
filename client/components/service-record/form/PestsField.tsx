import type { CatalogEntry } from '@nightjar/domain/model/catalog';
import { serviceRecord, type ServiceRecord } from '@nightjar/domain/model/record';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/common/fields/Field';
import { MultiPickerField } from '@/components/common/fields/MultiPickerField';
import { optionsOf } from './record-form';

type Pest = ServiceRecord['pests'][number];

/** Tells a typed name from a catalog id among the picker's values. */
const TYPED = 'typed:';

const toValue = ({ pestId, freeText }: Pest) => pestId ?? `${TYPED}${freeText}`;

const toPest = (value: string): Pest =>
  value.startsWith(TYPED) ? { freeText: value.slice(TYPED.length) } : { pestId: value };

/** Pests from the catalog, and others by name. */
export function PestsField({
  catalog,
  ...field
}: FieldProps<Pest[]> & { catalog: CatalogEntry[] }) {
  const { t } = useTranslation();
  const pests = field.value ?? [];
  const values = pests.map(toValue);
  const typed = pests.flatMap((pest) =>
    pest.freeText ? { value: toValue(pest), label: pest.freeText } : [],
  );
  // The form files a problem with one name under that entry, where no field would show it.
  const issue = serviceRecord.shape.pests
    .safeParse(pests)
    .error?.issues.find(({ path }) => path.length > 0);

  return (
    <MultiPickerField
      {...field}
      options={[...typed, ...optionsOf(catalog, values)]}
      value={values}
      onChange={(chosen) => field.onChange(chosen.map(toPest))}
      error={field.error ?? issue?.message}
      placeholder={t('record.choosePests')}
      add={{
        label: (text) => t('record.addPest', { text }),
        onPress: (freeText) => field.onChange([...pests, { freeText }]),
      }}
    />
  );
}
