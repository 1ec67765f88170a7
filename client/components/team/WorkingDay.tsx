import type { WorkingPeriod } from '@nightjar/domain/model/working-hours';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Bound } from '@/components/common/fields/Bound';
import { TimeField } from '@/components/common/fields/TimeField';
import type { ZodForm } from '@/components/common/fields/useZodForm';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useFormat } from '@/i18n/useFormat';
import { copiedFrom, withBreak, withDay, withoutBreak, withoutDay } from './week-edits';

interface WorkingDayProps {
  form: ZodForm<{ workingHours: WorkingPeriod[] }>;
  week: WorkingPeriod[];
  /** One for each period of the week, renewed whenever periods are added or removed. */
  keys: string[];
  weekday: number;
  onChange: (week: WorkingPeriod[]) => void;
}

function Period({
  form,
  index,
  day,
}: Pick<WorkingDayProps, 'form'> & { index: number; day: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {(['start', 'end'] as const).map((edge) => (
        <Bound key={edge} form={form} name={`workingHours.${index}.${edge}`}>
          {(field) => (
            <TimeField
              {...field}
              hideLabel
              className="flex-1"
              ends={edge === 'end'}
              label={t(`team.hours.${edge}`, { day })}
            />
          )}
        </Bound>
      ))}
    </View>
  );
}

function Break({ onRemove }: { onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pl-4">
      <Icon name="free-breakfast" size={18} color="muted" />
      <Text variant="small" tone="muted" className="flex-1">
        {t('team.hours.break')}
      </Text>
      <IconButton
        icon="close"
        variant="quiet"
        color="muted"
        label={t('team.hours.removeBreak')}
        onPress={onRemove}
      />
    </View>
  );
}

export function WorkingDay({ form, week, keys, weekday, onChange }: WorkingDayProps) {
  const { t } = useTranslation();
  const day = useFormat().weekday(weekday);
  const indexes = week.flatMap((period, index) => (period.weekday === weekday ? index : []));
  const broken = withBreak(week, weekday);

  function copy() {
    onChange(copiedFrom(week, weekday));
    toast(t('team.hours.copied', { day }));
  }

  return (
    <Card aria-label={day}>
      <SwitchRow
        className={indexes.length > 0 ? '-mt-2 px-1' : '-my-2 px-1'}
        label={day}
        value={indexes.length > 0}
        onChange={(works) => onChange((works ? withDay : withoutDay)(week, weekday))}
      />
      {indexes.map((index, number) => (
        <Fragment key={keys[index] ?? index}>
          {number > 0 && <Break onRemove={() => onChange(withoutBreak(week, index))} />}
          <Period
            form={form}
            index={index}
            day={number > 0 ? t('team.hours.afterBreak', { day, number }) : day}
          />
        </Fragment>
      ))}
      {indexes.length > 0 && (
        <View className="-mb-2 flex-row flex-wrap justify-between pt-1">
          <Button
            variant="quiet"
            label={t('team.hours.addBreak')}
            disabled={!broken}
            onPress={() => broken && onChange(broken)}
          />
          <Button variant="quiet" label={t('team.hours.copy')} onPress={copy} />
        </View>
      )}
    </Card>
  );
}
