import type { Visit } from '@nightjar/domain/model/visit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { dotted } from '@/components/common/dotted';
import { Text } from '@/components/common/Text';
import { Crew } from '@/components/service-record/Crew';
import { VisitStatus } from '@/components/service-record/VisitStatus';
import { useFormat } from '@/i18n/useFormat';

interface VisitLinesProps {
  visit: Visit;
  withDate?: boolean;
  withCrew?: boolean;
  /** Columns instead of lines, for a list that has the width. */
  asRow?: boolean;
}

function VisitLines({ visit, withDate, withCrew, asRow }: VisitLinesProps) {
  const f = useFormat();
  const isCancelled = visit.status === 'cancelled';
  const timeLabel = dotted(withDate && f.date(visit.startAt), f.visitTime(visit));
  const description = (
    <>
      <Text
        variant="heading"
        tone={isCancelled ? 'muted' : 'ink'}
        className={isCancelled ? 'line-through' : ''}
      >
        {visit.customerName}
      </Text>
      <Text tone="muted">{dotted(visit.serviceType, visit.siteLabel, visit.addressLine)}</Text>
    </>
  );
  const crew = withCrew && (
    <View className={asRow ? 'w-1/5' : 'pt-1.5'}>
      <Crew visit={visit} />
    </View>
  );

  return asRow ? (
    <View className="flex-row items-center gap-4">
      <Text variant="strong" className="w-40">
        {timeLabel}
      </Text>
      <View className="flex-1">{description}</View>
      {crew}
      <View className="w-28">
        <VisitStatus visit={visit} />
      </View>
    </View>
  ) : (
    <View className="gap-0.5">
      <View className="flex-row items-start justify-between gap-2">
        <Text variant="strong" className="shrink">
          {timeLabel}
        </Text>
        <VisitStatus visit={visit} />
      </View>
      {description}
      {crew}
    </View>
  );
}

interface VisitCardProps extends VisitLinesProps {
  onPress?: () => void;
  /** Outlines the visit at hand. */
  active?: boolean;
  /** Buttons, which stand outside the part that can be pressed. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function VisitCard({ onPress, active, footer, children, ...lines }: VisitCardProps) {
  return (
    <Card tone={active ? 'active' : 'plain'} onPress={onPress} footer={footer}>
      <View className="gap-2">
        <VisitLines {...lines} />
        {children}
      </View>
    </Card>
  );
}
