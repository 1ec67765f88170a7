import { calls } from '@nightjar/domain/api/calls';
import type { Member } from '@nightjar/domain/model/member';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormLoader } from '@/components/common/FormLoader';
import { FormScreen } from '@/components/common/FormScreen';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useFormat } from '@/i18n/useFormat';
import { useMember, useSetWorkingHours } from './queries';
import { inOrder, weekdaysFrom } from './week-edits';
import { WorkingDay } from './WorkingDay';

function HoursForm({ member, onSaved }: { member: Member; onSaved: () => void }) {
  const { t } = useTranslation();
  const { firstWeekday } = useFormat();
  const setHours = useSetWorkingHours();
  const saved = { workingHours: inOrder(member.workingHours) };
  const form = useZodForm(calls.setWorkingHours.input, saved, async ({ workingHours }) => {
    await setHours.mutateAsync({ id: member.id, workingHours: inOrder(workingHours) });
    toast(t('team.hours.saved'));
    onSaved();
  });
  const { fields, replace } = useFieldArray({ control: form.control, name: 'workingHours' });
  const week = form.watch('workingHours');
  const keys = fields.map(({ id }) => id);

  return (
    <FormScreen title={t('team.hours.title')} form={form}>
      <Text tone="muted">{t('team.hours.intro', { name: member.name })}</Text>
      <View className="gap-2">
        {weekdaysFrom(firstWeekday).map((weekday) => (
          <WorkingDay
            key={weekday}
            {...{ form, week, keys, weekday }}
            onChange={(changed) => {
              // Errors are kept by position, and the positions are about to shift.
              form.clearErrors();
              replace(changed);
            }}
          />
        ))}
      </View>
    </FormScreen>
  );
}

export function WorkingHoursScreen({ route, navigation }: ScreenProps<'WorkingHours'>) {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('team.hours.title')} query={useMember(route.params.memberId)}>
      {(member) => <HoursForm member={member} onSaved={() => navigation.goBack()} />}
    </FormLoader>
  );
}
