import { useTranslation } from 'react-i18next';
import { Bound } from '@/components/common/fields/Bound';
import { DateField } from '@/components/common/fields/DateField';
import { Field } from '@/components/common/fields/Field';
import { NumberField } from '@/components/common/fields/NumberField';
import { Segmented } from '@/components/common/Segmented';
import type { EditorProps } from './MonthDayFields';
import { endings } from './repeat-values';

export function EndFields({ form, startDate }: EditorProps & { startDate: string }) {
  const { t } = useTranslation();
  const label = t('repeats.editor.ends');
  const options = endings.map((value) => ({ value, label: t(`repeats.editor.end.${value}`) }));
  const ends = form.watch('ends');

  return (
    <Field label={label}>
      <Bound form={form} name="ends">
        {({ value, onChange }) => <Segmented {...{ label, options, value, onChange }} />}
      </Bound>
      {ends === 'on' && (
        <Bound form={form} name="lastDate">
          {(field) => (
            <DateField
              {...field}
              hideLabel
              label={t('repeats.editor.lastDate')}
              placeholder={t('repeats.editor.lastDate')}
              min={startDate}
            />
          )}
        </Bound>
      )}
      {ends === 'after' && (
        <Bound form={form} name="count">
          {(field) => (
            <NumberField
              {...field}
              hideLabel
              inputMode="numeric"
              label={t('repeats.editor.count')}
              suffix={t('repeats.editor.suffix.visit', { count: field.value || 0 })}
            />
          )}
        </Bound>
      )}
    </Field>
  );
}
