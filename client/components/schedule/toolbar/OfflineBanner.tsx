import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Text } from '@/components/common/Text';
import { useOnline } from '@/hooks/useOnline';
import { useFormat } from '@/i18n/useFormat';

interface Props {
  forOffice: boolean;
  /** Dates in view whose visits are not cached, and which the board therefore shows as empty. */
  uncachedDates: readonly string[];
}

export function OfflineBanner({ forOffice, uncachedDates }: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  if (useOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      text={t(forOffice ? 'schedule.offline.office' : 'schedule.offline.own')}
    >
      {uncachedDates.length > 0 && (
        <Text variant="small" tone="warning">
          {t('schedule.offline.uncached', { days: uncachedDates.map(f.dayPill).join(', ') })}
        </Text>
      )}
    </Banner>
  );
}
