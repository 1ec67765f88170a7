import type { Invite } from '@nightjar/domain/model/member';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabProps } from '@/app/routes';
import { Body } from '@/components/common/Body';
import { EmptyState } from '@/components/common/EmptyState';
import { ListDetail } from '@/components/common/ListDetail';
import { ListScreen } from '@/components/common/ListScreen';
import { Segmented } from '@/components/common/Segmented';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { InviteCodeSheet } from './InviteCodeSheet';
import { InvitePrompt } from './InvitePrompt';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';
import { MemberProfile } from './MemberProfile';
import { OpenInvites } from './OpenInvites';
import { TimeOffList } from './TimeOffList';

function TeamTimeOff() {
  const { t } = useTranslation();
  const empty = (
    <EmptyState
      picture="calendar"
      title={t('team.timeOff.none')}
      message={t('team.timeOff.noneHint')}
    />
  );
  return (
    <Body>
      <View className="pb-16 pt-4">
        <TimeOffList empty={empty} />
      </View>
    </Body>
  );
}

export function TeamScreen({ route: { params }, navigation }: TabProps<'Team'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const me = useSession().member;
  const isAdmin = me.role === 'admin';
  const [invite, setInvite] = useState<Invite | 'new'>();
  const view = params?.list === 'time-off' ? 'time-off' : 'members';
  const selectedId = params?.id ?? me.id;

  const views = [
    { value: 'members', label: t('team.members') },
    { value: 'time-off', label: t('team.timeOff.title') },
  ] as const;
  const additions = {
    members: isAdmin && { label: t('team.invite.action'), onPress: () => setInvite('new') },
    'time-off': { label: t('team.timeOff.add'), onPress: () => navigation.navigate('TimeOffForm') },
  };
  const open = (id: string) =>
    isWide ? navigation.setParams({ id }) : navigation.navigate('Member', { id });
  const closeInvite = () => setInvite(undefined);

  return (
    <ListScreen
      title={t('team.title')}
      back={!isWide}
      add={additions[view]}
      above={
        <Segmented
          className="wide:self-start"
          label={t('team.title')}
          options={views}
          value={view}
          onChange={(next) => navigation.setParams({ list: next })}
        />
      }
    >
      {view === 'time-off' ? (
        <TeamTimeOff />
      ) : (
        <ListDetail
          list={
            <MemberList selectedId={isWide ? selectedId : undefined} onOpen={open}>
              {isAdmin && <OpenInvites onOpen={setInvite} />}
              {isAdmin && <InvitePrompt onInvite={() => setInvite('new')} />}
            </MemberList>
          }
          detail={
            <Body key={selectedId}>
              <MemberProfile id={selectedId} />
            </Body>
          }
        />
      )}
      {invite === 'new' && <InviteSheet onInvited={setInvite} onClose={closeInvite} />}
      {typeof invite === 'object' && <InviteCodeSheet invite={invite} onClose={closeInvite} />}
    </ListScreen>
  );
}
