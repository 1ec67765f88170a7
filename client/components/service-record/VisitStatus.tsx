import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { StatusChip } from '@/components/common/StatusChip';
import { stepsOf, withSteps } from '@/services/outbox/steps';
import { useAppSelector } from '@/store/hooks';
import { selectSteps } from '@/store/unsent';

/** A visit's status, and whether the office has yet to hear of it. */
export function VisitStatus({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const steps = stepsOf(useAppSelector(selectSteps), visit.id);
  const [next] = steps;

  return (
    <View className="shrink flex-row flex-wrap justify-end gap-1">
      {next && <Badge tone="warning" label={t(next.refusal ? 'review.badge' : 'record.waiting')} />}
      {!next?.refusal && <StatusChip status={withSteps(visit, steps).status} />}
    </View>
  );
}
