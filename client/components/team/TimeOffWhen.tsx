import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bound } from '@/components/common/fields/Bound';
import { DateField } from '@/components/common/fields/DateField';
import { TimeField } from '@/components/common/fields/TimeField';
import type { FormOf } from '@/components/common/fields/useZodForm';
import { Segmented } from '@/components/common/Segmented';
import type { timeOffForm } from './time-off-form';

export function TimeOffWhen({ form }: { form: FormOf<ReturnType<typeof timeOffForm>> }) {
  const { t } = useTranslation();
  const [wholeDays, firstDay] = form.watch(['wholeDays', 'firstDay']);
  // Most time off is one day, so the last day follows the first until it is set itself.
  const [oneDay, setOneDay] = useState(true);
  const lengths = [
    { value: true, label: t('team.timeOff.wholeDays') },
    { value: false, label: t('team.timeOff.someHours') },
  ];

  return (
    <>
      <Bound form={form} name="wholeDays">
        {(field) => <Segmented {...field} label={t('team.timeOff.length')} options={lengths} />}
      </Bound>
      <View className="flex-row gap-2">
        <Bound form={form} name="firstDay">
          {(field) => (
            <DateField
              {...field}
              className="flex-1"
              label={t(wholeDays ? 'team.timeOff.firstDay' : 'team.timeOff.date')}
              onChange={(date) => {
                if (oneDay) form.setValue('lastDay', date);
                field.onChange(date);
              }}
            />
          )}
        </Bound>
        {wholeDays && (
          <Bound form={form} name="lastDay">
            {(field) => (
              <DateField
                {...field}
                className="flex-1"
                min={firstDay}
                label={t('team.timeOff.lastDay')}
                onChange={(date) => {
                  setOneDay(false);
                  field.onChange(date);
                }}
              />
            )}
          </Bound>
        )}
      </View>
      {!wholeDays && (
        <View className="flex-row gap-2">
          {(['from', 'until'] as const).map((name) => (
            <Bound key={name} form={form} name={name}>
              {(field) => (
                <TimeField
                  {...field}
                  className="flex-1"
                  ends={name === 'until'}
                  label={t(`team.timeOff.${name}`)}
                />
              )}
            </Bound>
          ))}
        </View>
      )}
    </>
  );
}
