import { LAST } from '@nightjar/domain/planning/pattern';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bound } from '@/components/common/fields/Bound';
import { Field } from '@/components/common/fields/Field';
import { SelectField } from '@/components/common/fields/SelectField';
import type { ZodForm } from '@/components/common/fields/useZodForm';
import { Segmented } from '@/components/common/Segmented';
import { useFormat } from '@/i18n/useFormat';
import { oneTo, weekFrom } from '../fields/ToggleChips';
import { MONTH_DAY_KINDS, type RepeatValues } from './repeat-values';
import { weeksOfMonth } from './rule-words';
import { useRuleWords } from './useRuleWords';

const SHORTEST_MONTH = 28;

export interface EditorProps {
  form: ZodForm<RepeatValues>;
}

function ByDate({ form }: EditorProps) {
  const { t } = useTranslation();
  const words = useRuleWords();
  const options = [...oneTo(31), LAST].map((day) => ({
    value: day,
    label: words.monthDay({ kind: 'date', day }),
  }));
  return (
    <Bound form={form} name="day">
      {({ value, onChange }) => (
        <SelectField
          hideLabel
          label={t('repeats.editor.dayOfMonth')}
          hint={value > SHORTEST_MONTH ? t('repeats.editor.shortMonths') : undefined}
          {...{ options, value, onChange }}
        />
      )}
    </Bound>
  );
}

function ByWeekday({ form }: EditorProps) {
  const { t } = useTranslation();
  const f = useFormat();
  const options = {
    nth: weeksOfMonth.map(({ nth, name }) => ({
      value: nth,
      label: t(`repeats.editor.weeks.${name}`),
    })),
    weekday: weekFrom(f.firstWeekday).map((value) => ({ value, label: f.weekday(value) })),
  };
  return (
    <View className="flex-row gap-3">
      {(['nth', 'weekday'] as const).map((name) => (
        <Bound key={name} form={form} name={name}>
          {({ value, onChange }) => (
            <SelectField
              hideLabel
              className="flex-1"
              label={t(`repeats.editor.${name}`)}
              options={options[name]}
              {...{ value, onChange }}
            />
          )}
        </Bound>
      ))}
    </View>
  );
}

/** Which day of the month: "the 12th" or "the second Tuesday". */
export function MonthDayFields({ form }: EditorProps) {
  const { t } = useTranslation();
  const label = t('repeats.editor.on');
  const options = MONTH_DAY_KINDS.map((value) => ({
    value,
    label: t(`repeats.editor.by.${value}`),
  }));
  return (
    <Bound form={form} name="by">
      {({ value, onChange }) => (
        <Field label={label}>
          <Segmented {...{ label, options, value, onChange }} />
          {value === 'date' ? <ByDate form={form} /> : <ByWeekday form={form} />}
        </Field>
      )}
    </Bound>
  );
}
