import { useLinkProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '@/app/routes';
import { Text } from '@/components/common/Text';
import { toneGrounds } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import { usePlanStatus } from './usePlanStatus';

const URGENT_DAYS = 3;

/** Tells an admin that access will end, and leads to the plans. */
export function PlanNotice({ onlyUrgent = false, className = '' }) {
  const { t } = useTranslation();
  const link = useLinkProps<StackParams>({ screen: 'Plan' });
  const { status, days, mayChoose } = usePlanStatus();
  const urgent = status === 'past_due' || days <= URGENT_DAYS;
  if (!mayChoose || status === 'active' || status === 'expired') return null;
  if (onlyUrgent && !urgent) return null;

  const tone = urgent ? 'warning' : 'muted';
  return (
    <Touchable
      {...link}
      className={`min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-2xl px-3 py-2 ${toneGrounds[tone]} ${className}`}
    >
      <Text variant="small" tone={tone} className="shrink">
        {t(`plan.notice.${status}`, { count: days })}
      </Text>
      <Text variant="smallStrong" tone={urgent ? tone : 'ink'}>
        {t('plan.notice.open')}
      </Text>
    </Touchable>
  );
}
