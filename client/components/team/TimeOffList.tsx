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

function TimeOffRow({ timeOff, isRemovable }: { timeOff: TimeOff; isRemovable: boolean }) {
  const { t } = useTranslation();
  const createTimeOff = useCreateTimeOff();
  const deleteTimeOff = useDeleteTimeOff();
  const { id, companyId, ...details } = timeOff;
  const member = useMemberLookup()(timeOff.memberId);
  const subject = timeOff.memberId ? member?.name : t('team.timeOff.holiday');
  const period = timeOffText(timeOff, useFormat());

  const removeTimeOff = () =>
    toastOutcome(deleteTimeOff.mutateAsync({ id }), t('team.timeOff.removed'), {
      label: t('common.undo'),
      onPress: () => toastOutcome(createTimeOff.mutateAsync(details), t('team.timeOff.added')),
    });

  return (
    <ListRow
      className="border border-line"
      title={period}
      subtitle={dotted(subject, timeOff.reason !== subject && timeOff.reason)}
      icon={member ? undefined : 'groups'}
      leading={member && <Avatar name={member.name} colorIndex={member.colorIndex} />}
      trailing={
        isRemovable && (
          <IconButton
            icon="delete-outline"
            variant="quiet"
            color="muted"
            label={t('common.removeNamed', { name: dotted(subject, period) })}
            disabled={deleteTimeOff.isPending}
            onPress={removeTimeOff}
          />
        )
      }
    />
  );
}

/** Upcoming time off. With `memberId`, company holidays are listed but cannot be removed. */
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
            <TimeOffRow
              key={timeOff.id}
              timeOff={timeOff}
              isRemovable={!memberId || timeOff.memberId === memberId}
            />
          ))}
        </View>
      )}
    </QueryView>
  );
}
