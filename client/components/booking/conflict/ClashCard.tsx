import type { Clash } from '@nightjar/domain/model/series';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { dotted } from '@/components/common/dotted';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useClashWords } from './useClashWords';

/** The visit or the time off that is in the way. */
export function ClashCard({ clash }: { clash: Clash & { overlapMin?: number } }) {
  const { t } = useTranslation();
  const f = useFormat();
  const words = useClashWords();
  const { visit, timeOff, overlapMin } = clash;

  if (visit) {
    const time = f.visitTime(visit);
    return (
      <Lines
        when={overlapMin ? t('conflict.overlap', { time, length: f.duration(overlapMin) }) : time}
        what={visit.customerName}
        detail={dotted(visit.serviceType, visit.addressLine)}
      />
    );
  }
  if (!timeOff) return <Lines when={words.title(clash)} />;
  return (
    <Lines
      when={words.period(timeOff)}
      what={t(timeOff.memberId ? 'conflict.timeOff' : 'conflict.holiday')}
      detail={timeOff.reason}
    />
  );
}

function Lines({ when, what, detail }: { when: string; what?: string; detail?: string | null }) {
  return (
    <Card tone="conflict">
      <View className="flex-row items-center gap-1.5">
        <Icon name="warning" size={16} color="conflict" />
        <Text variant="smallStrong" tone="conflict" className="flex-1">
          {when}
        </Text>
      </View>
      {what ? <Text variant="strong">{what}</Text> : null}
      {detail ? <Text tone="muted">{detail}</Text> : null}
    </Card>
  );
}
