import type { Member } from '@nightjar/domain/model/member';
import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Chip } from '@/components/common/Chip';
import { ListRow } from '@/components/common/ListRow';
import { progressOf, visitsOf } from './day';
import { SidePanel } from './SidePanel';

interface TeamFilterProps {
  team: Member[];
  visits: Visit[];
  value?: string;
  onChange: (memberId?: string) => void;
}

function useChoices({ team, visits, value, onChange }: TeamFilterProps) {
  const { t } = useTranslation();
  return [undefined, ...team].map((member) => ({
    key: member?.id ?? 'everyone',
    member,
    name: member?.name ?? t('today.everyone'),
    progress: progressOf(member ? visitsOf(visits, member.id) : visits),
    control: { selected: member?.id === value, onPress: () => onChange(member?.id) },
  }));
}

export function TeamChips(props: TeamFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {useChoices(props).map(({ key, name, progress, control }) => (
        <Chip key={key} label={name} count={progress.total} {...control} />
      ))}
    </ScrollView>
  );
}

export function TeamPanel(props: TeamFilterProps) {
  const { t } = useTranslation();
  return (
    <SidePanel title={t('today.filter')}>
      {useChoices(props).map(({ key, member, name, progress, control }) => (
        <ListRow
          key={key}
          title={name}
          subtitle={progress.total > 0 ? t('today.progress', progress) : t('today.noVisits')}
          icon={member ? undefined : 'groups'}
          trailing={false}
          className="mx-2"
          leading={member && <Avatar name={name} colorIndex={member.colorIndex} />}
          {...control}
        />
      ))}
    </SidePanel>
  );
}
