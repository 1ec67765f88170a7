import type { Member } from '@nightjar/domain/model/member';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Badge } from '@/components/common/Badge';
import { dotted } from '@/components/common/dotted';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { useSession } from '@/hooks/useSession';
import { useMembers } from './queries';

interface MemberListProps {
  selectedId?: string;
  onOpen: (id: string) => void;
  /** Follows the members. */
  children: ReactNode;
}

const activeFirst = (members: Member[]) =>
  [...members].sort((a, b) => Number(b.active) - Number(a.active));

export function MemberList({ selectedId, onOpen, children }: MemberListProps) {
  const { t } = useTranslation();
  const myId = useSession().member.id;
  return (
    <QueryView query={useMembers()}>
      {({ items }) => (
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="p-2 pb-24">
            {activeFirst(items).map(({ id, name, role, active, colorIndex }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={dotted(t(`terms.role.${role}`), id === myId && t('team.you'))}
                leading={<Avatar name={name} colorIndex={active ? colorIndex : undefined} />}
                trailing={active ? undefined : <Badge label={t('team.deactivated')} />}
                selected={id === selectedId}
                onPress={() => onOpen(id)}
              />
            ))}
            {children}
          </View>
        </ScrollView>
      )}
    </QueryView>
  );
}
