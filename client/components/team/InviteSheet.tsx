import { type Invite, newInvite } from '@nightjar/domain/model/member';
import { useTranslation } from 'react-i18next';
import { Bound } from '@/components/common/fields/Bound';
import { EmailField } from '@/components/common/fields/EmailField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { useCreateInvite } from './queries';
import { RoleField } from './RoleField';

interface InviteSheetProps {
  onInvited: (invite: Invite) => void;
  onClose: () => void;
}

export function InviteSheet({ onInvited, onClose }: InviteSheetProps) {
  const { t } = useTranslation();
  const create = useCreateInvite();
  const form = useZodForm(newInvite, { email: '', role: 'technician' }, async (values) =>
    onInvited(await create.mutateAsync(values)),
  );
  return (
    <FormSheet
      title={t('team.invite.action')}
      submitLabel={t('team.invite.submit')}
      form={form}
      onClose={onClose}
    >
      <Bound form={form} name="email">
        {(field) => <EmailField {...field} label={t('team.field.email')} />}
      </Bound>
      <Bound form={form} name="role">
        {(field) => <RoleField {...field} />}
      </Bound>
    </FormSheet>
  );
}
