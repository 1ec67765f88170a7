import type { RepeatPattern } from '@nightjar/domain/planning/pattern';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Bound } from '@/components/common/fields/Bound';
import { NumberField } from '@/components/common/fields/NumberField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { Segmented } from '@/components/common/Segmented';
import { SwitchRow } from '@/components/common/SwitchRow';
import { MonthChips, WeekdayChips } from '../fields/ToggleChips';
import { EndFields } from './EndFields';
import { MonthDayFields, type EditorProps } from './MonthDayFields';
import { hasMonths, repeatValues, toPattern, toValues, units } from './repeat-values';
import { useRuleWords } from './useRuleWords';

interface Props {
  pattern: RepeatPattern;
  startDate: string;
  onDone: (pattern: RepeatPattern) => void;
  onClose: () => void;
}

function HowOften({ form }: EditorProps) {
  const { t } = useTranslation();
  const unit = form.watch('unit');
  const options = units.map((value) => ({ value, label: t(`repeats.editor.units.${value}`) }));
  return (
    <>
      <Bound form={form} name="unit">
        {({ value, onChange }) => (
          <Segmented label={t('repeats.editor.unit')} {...{ options, value, onChange }} />
        )}
      </Bound>
      <Bound form={form} name="every">
        {(field) => (
          <NumberField
            {...field}
            inputMode="numeric"
            label={t('repeats.editor.every')}
            suffix={t(`repeats.editor.suffix.${unit}`, { count: field.value || 0 })}
          />
        )}
      </Bound>
      {unit === 'week' && (
        <Bound form={form} name="weekdays">
          {(field) => <WeekdayChips {...field} label={t('repeats.editor.on')} />}
        </Bound>
      )}
      {(unit === 'month' || unit === 'year') && <MonthDayFields form={form} />}
    </>
  );
}

function WhichMonths({ form }: EditorProps) {
  const { t } = useTranslation();
  const values = form.watch();
  return (
    <>
      {values.unit !== 'year' && (
        <Bound form={form} name="seasonal">
          {({ value, onChange }) => (
            <SwitchRow label={t('repeats.editor.someMonths')} {...{ value, onChange }} />
          )}
        </Bound>
      )}
      {hasMonths(values) && (
        <Bound form={form} name="months">
          {(field) => <MonthChips {...field} label={t('repeats.editor.months')} />}
        </Bound>
      )}
    </>
  );
}

export function RepeatEditor({ pattern, startDate, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const words = useRuleWords();
  const schema = useMemo(() => repeatValues(startDate), [startDate]);
  const form = useZodForm(schema, toValues(pattern, startDate), (clean) =>
    onDone(toPattern(clean)),
  );
  const whole = schema.safeParse(form.watch()).data;

  return (
    <FormSheet
      title={t('repeats.editor.title')}
      submitLabel={t('common.done')}
      form={form}
      onClose={onClose}
    >
      <Banner
        tone="muted"
        icon="repeat"
        text={whole ? words.pattern(toPattern(whole), startDate) : t('repeats.editor.unfinished')}
      />
      <HowOften form={form} />
      <WhichMonths form={form} />
      <EndFields form={form} startDate={startDate} />
    </FormSheet>
  );
}
