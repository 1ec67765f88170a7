import type { Invite } from '@nightjar/domain/model/member';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/common/dotted';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useInvites } from './queries';

export function OpenInvites({ onOpen }: { onOpen: (invite: Invite) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const invites = useInvites().data?.items ?? [];
  if (invites.length === 0) return null;
  return (
    <>
      <Text
        role="heading"
        aria-level={2}
        variant="smallStrong"
        tone="muted"
        className="px-3 pb-1 pt-5"
      >
        {t('team.invite.open')}
      </Text>
      {invites.map((invite) => (
        <ListRow
          key={invite.id}
          icon="mail-outline"
          title={invite.email}
          subtitle={dotted(
            t(`terms.role.${invite.role}`),
            t('team.invite.expires', { date: format.dayMonth(invite.expiresAt) }),
          )}
          onPress={() => onOpen(invite)}
        />
      ))}
    </>
  );
}
