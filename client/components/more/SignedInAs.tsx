import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { useSession } from '@/hooks/useSession';

export function SignedInAs({ compact = false }) {
  const { t } = useTranslation();
  const { member, company } = useSession();
  const role = t(`terms.role.${member.role}`);

  return (
    <View className="shrink flex-row items-center gap-3">
      <Avatar name={member.name} colorIndex={member.colorIndex} size={compact ? 32 : 40} />
      <View className="shrink">
        <Text variant={compact ? 'smallStrong' : 'strong'} numberOfLines={1}>
          {member.name}
        </Text>
        <Text variant={compact ? 'caption' : 'small'} tone="muted" numberOfLines={2}>
          {compact ? company.name : t('shell.roleAt', { role, company: company.name })}
        </Text>
      </View>
    </View>
  );
}
