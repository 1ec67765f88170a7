import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { useInvites, useMembers } from './queries';

/** Shown while the company has one member and no open invite. */
export function InvitePrompt({ onInvite }: { onInvite: () => void }) {
  const { t } = useTranslation();
  const memberCount = useMembers().data?.items.length;
  const inviteCount = useInvites().data?.items.length;
  if (memberCount !== 1 || inviteCount !== 0) return null;
  return (
    <EmptyState
      picture="people"
      title={t('team.solo.title')}
      message={t('team.solo.message')}
      action={{ label: t('team.solo.action'), onPress: onInvite }}
    />
  );
}
