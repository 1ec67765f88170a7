import type { Member } from '@nightjar/domain/model/member';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { toastOutcome } from '@/components/common/toast';
import { useSaveMember } from './useSaveMember';

export function DeactivateButton({ member: { id, name } }: { member: Member }) {
  const { t } = useTranslation();
  const { saveMember, isPending } = useSaveMember();

  async function deactivate() {
    const isConfirmed = await confirm({
      title: t('team.access.title', { name }),
      message: t('team.access.message'),
      confirmLabel: t('team.access.deactivate'),
      icon: 'person-off',
      danger: true,
    });
    if (!isConfirmed) return;
    await toastOutcome(saveMember({ id, active: false }), t('team.access.deactivated', { name }));
  }

  return (
    <Button
      variant="danger"
      icon="person-off"
      className="mt-2 self-start"
      label={t('team.access.deactivate')}
      busy={isPending}
      onPress={deactivate}
    />
  );
}

export function DeactivatedBanner({
  member: { id, name },
  canEdit,
}: {
  member: Member;
  canEdit: boolean;
}) {
  const { t } = useTranslation();
  const { saveMember } = useSaveMember();
  const reactivate = {
    label: t('team.access.reactivate'),
    onPress: () =>
      toastOutcome(saveMember({ id, active: true }), t('team.access.reactivated', { name })),
  };
  return (
    <Banner
      tone="warning"
      icon="person-off"
      text={t('team.access.isDeactivated')}
      action={canEdit ? reactivate : undefined}
    />
  );
}
