import type { TimeOff } from '@nightjar/domain/model/time-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { dotted } from '@/components/common/dotted';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { Skeleton } from '@/components/common/Skeleton';
import { toastOutcome } from '@/components/common/toast';
import { useFormat } from '@/i18n/useFormat';
import { useCreateTimeOff, useDeleteTimeOff, useMemberLookup, useUpcomingTimeOff } from './queries';
import { timeOffText } from './time-off-text';

function TimeOffRow({ timeOff }: { timeOff: TimeOff }) {
  const { t } = useTranslation();
  const create = useCreateTimeOff();
  const deleteTimeOff = useDeleteTimeOff();
  const { id, companyId, ...details } = timeOff;
  const member = useMemberLookup()(timeOff.memberId);
  const who = timeOff.memberId ? member?.name : t('team.timeOff.holiday');
  const when = timeOffText(timeOff, useFormat());

  const remove = () =>
    toastOutcome(deleteTimeOff.mutateAsync({ id }), t('team.timeOff.removed'), {
      label: t('common.undo'),
      onPress: () => toastOutcome(create.mutateAsync(details), t('team.timeOff.added')),
    });

  return (
    <ListRow
      className="border border-line"
      title={when}
      subtitle={dotted(who, timeOff.reason)}
      icon={member ? undefined : 'groups'}
      leading={member && <Avatar name={member.name} colorIndex={member.colorIndex} />}
      trailing={
        <IconButton
          icon="delete-outline"
          variant="quiet"
          color="muted"
          label={t('common.removeNamed', { name: dotted(who, when) })}
          disabled={deleteTimeOff.isPending}
          onPress={remove}
        />
      }
    />
  );
}

/** Time off from today on: one member's, or the whole team's. */
export function TimeOffList({ memberId, empty }: { memberId?: string; empty: ReactNode }) {
  return (
    <QueryView
      query={useUpcomingTimeOff(memberId)}
      skeleton={<Skeleton rows={2} className="" />}
      isEmpty={({ items }) => items.length === 0}
      empty={empty}
    >
      {({ items }) => (
        <View className="gap-2">
          {items.map((timeOff) => (
            <TimeOffRow key={timeOff.id} timeOff={timeOff} />
          ))}
        </View>
      )}
    </QueryView>
  );
}
