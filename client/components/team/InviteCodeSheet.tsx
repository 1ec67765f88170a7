import type { Invite } from '@nightjar/domain/model/member';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { toastError, toastOutcome } from '@/components/common/toast';
import { useFormat } from '@/i18n/useFormat';
import { useRevokeInvite } from './queries';

export function InviteCodeSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const revoke = useRevokeInvite();
  const [copied, setCopied] = useState(false);
  const { id, code, email, expiresAt } = invite;

  async function withdraw() {
    if (await toastOutcome(revoke.mutateAsync({ id }), t('team.invite.withdrawn'))) onClose();
  }

  return (
    <Sheet title={t('team.invite.codeTitle')} onClose={onClose}>
      <View className="items-center gap-3 rounded-2xl bg-page p-5">
        <Text selectable variant="title" className="tracking-[4px]">
          {code}
        </Text>
        <Button
          variant="outline"
          icon={copied ? 'check' : 'content-copy'}
          label={t(copied ? 'team.invite.copied' : 'team.invite.copy')}
          onPress={() => setStringAsync(code).then(setCopied, toastError)}
        />
      </View>
      <Text tone="muted">
        {t('team.invite.instructions', { email, date: format.dateLong(expiresAt) })}
      </Text>
      <View className="flex-row gap-2">
        <Button
          large
          variant="outline"
          className="flex-1"
          label={t('team.invite.withdraw')}
          busy={revoke.isPending}
          onPress={withdraw}
        />
        <Button large className="flex-1" label={t('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
