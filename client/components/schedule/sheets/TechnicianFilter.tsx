import { isBookable } from '@nightjar/domain/model/member';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Picker } from '@/components/common/Picker';
import { toggled } from '@/components/common/toggled';
import { useMembers } from '@/components/team/queries';
import { useChosenIds } from '../useBoard';
import type { Period } from '../usePeriod';
import { usePreferences } from '../usePreferences';

const EVERYONE = 'everyone';

export function TechnicianFilter({ period, onClose }: { period: Period; onClose: () => void }) {
  const { t } = useTranslation();
  const { change } = usePreferences();
  const chosenIds = useChosenIds(period);
  const members = (useMembers().data?.items ?? [])
    .filter((member) => isBookable(member) || chosenIds.includes(member.id))
    .map(({ id, name, colorIndex }) => ({
      value: id,
      label: name,
      leading: <Avatar name={name} colorIndex={colorIndex} size={32} />,
    }));

  function pick(value: string) {
    change({ technicianIds: value === EVERYONE ? [] : toggled(chosenIds, value) });
    period.go({ technicianId: undefined });
  }

  return (
    <Picker
      multiple
      title={t('schedule.filter.title')}
      options={[{ value: EVERYONE, label: t('schedule.filter.all') }, ...members]}
      selected={chosenIds.length > 0 ? chosenIds : [EVERYONE]}
      onPick={pick}
      onClose={onClose}
    />
  );
}
