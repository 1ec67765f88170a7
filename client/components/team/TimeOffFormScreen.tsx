import { date } from '@nightjar/domain/model/fields';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/components/common/Banner';
import { Bound } from '@/components/common/fields/Bound';
import { PickerField } from '@/components/common/fields/PickerField';
import { TextField } from '@/components/common/fields/TextField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormScreen } from '@/components/common/FormScreen';
import { Icon } from '@/components/common/Icon';
import { toast } from '@/components/common/toast';
import { useOperationId } from '@/hooks/useOperationId';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { toMemberOption } from './member-option';
import { getMoveVisitsParams } from './move-visits-params';
import { useCreateTimeOff, useHasScheduledVisits, useMembers } from './queries';
import { EVERYONE, timeOffForm } from './time-off-form';
import { TimeOffWhen } from './TimeOffWhen';

export function TimeOffFormScreen({ route: { params }, navigation }: ScreenProps<'TimeOffForm'>) {
  const { t } = useTranslation();
  const members = useMembers();
  const create = useCreateTimeOff();
  const hasScheduledVisits = useHasScheduledVisits();
  const { operationId } = useOperationId();
  const day = date.catch(useToday()).parse(params?.date);
  const defaultValues = {
    memberId: params?.memberId ?? '',
    wholeDays: true,
    firstDay: day,
    lastDay: day,
    from: '09:00',
    until: '12:00',
    reason: '',
  };

  const form = useZodForm(timeOffForm(useFormat().zone), defaultValues, async (timeOff) => {
    const saved = await create.mutateAsync({ ...timeOff, operationId });
    const { step, ...scope } = getMoveVisitsParams(saved);
    if (await hasScheduledVisits(scope)) navigation.replace('MoveVisits', { ...scope, step });
    else navigation.goBack();
    toast(t('team.timeOff.added'));
  });

  const options = [
    {
      value: EVERYONE,
      label: t('team.timeOff.everyone'),
      leading: <Icon name="groups" size={36} color="muted" />,
    },
    ...(members.data?.items ?? []).filter(({ active }) => active).map(toMemberOption),
  ];

  return (
    <FormScreen title={t('team.timeOff.add')} form={form}>
      <Bound form={form} name="memberId">
        {(field) => (
          <PickerField
            {...field}
            label={t('team.timeOff.who')}
            options={options}
            loading={members.isLoading}
            failure={members.error}
          />
        )}
      </Bound>
      <TimeOffWhen form={form} />
      <Bound form={form} name="reason">
        {(field) => (
          <TextField
            {...field}
            label={t('team.timeOff.reason')}
            placeholder={t('common.optional')}
          />
        )}
      </Bound>
      <Banner tone="muted" text={t('team.timeOff.hint')} />
    </FormScreen>
  );
}
