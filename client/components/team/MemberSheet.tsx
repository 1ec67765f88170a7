import { type Member, memberChanges } from '@nightjar/domain/model/member';
import { useTranslation } from 'react-i18next';
import { Bound } from '@/components/common/fields/Bound';
import { changedFields } from '@/components/common/fields/changed-fields';
import { TextField } from '@/components/common/fields/TextField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { SwitchRow } from '@/components/common/SwitchRow';
import { RoleField } from './RoleField';
import { useSaveMember } from './useSaveMember';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const { saveMember } = useSaveMember();
  const form = useZodForm(memberChanges, member, async (values): Promise<void> => {
    await saveMember({ ...changedFields(form.formState.defaultValues, values), id: member.id });
    onClose();
  });

  return (
    <FormSheet title={t('team.edit')} form={form} onClose={onClose}>
      <Bound form={form} name="name">
        {(field) => <TextField {...field} label={t('team.field.name')} autoCapitalize="words" />}
      </Bound>
      <Bound form={form} name="role">
        {(field) => <RoleField {...field} />}
      </Bound>
      <Bound form={form} name="licenceNumber">
        {(field) => (
          <TextField
            {...field}
            label={t('team.field.licenceNumber')}
            placeholder={t('common.optional')}
          />
        )}
      </Bound>
      <Bound form={form} name="takesVisits">
        {(field) => (
          <SwitchRow {...field} label={t('team.takesVisits')} hint={t('team.takesVisitsHint')} />
        )}
      </Bound>
    </FormSheet>
  );
}
