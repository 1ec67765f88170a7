import { useNavigation } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { dotted } from '@/components/common/dotted';
import { Text } from '@/components/common/Text';
import { useFieldWork } from '@/components/service-record/offline/field-work';
import { useHasLasted } from '@/components/service-record/useHasLasted';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import type { QueuedStep } from '@/services/outbox/steps';
import { useAppSelector } from '@/store/hooks';
import { selectHasUnsaved, selectSteps } from '@/store/unsent';
import { usePushPermission } from './usePush';

function ConnectionNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  const { outbox } = useFieldWork();
  const online = useOnline();
  const isHeldUp = useHasLasted(count > 0);

  if (!online) {
    const text = count > 0 ? t('today.offlineRecords', { count }) : t('today.offline');
    return <Banner tone="warning" icon="cloud-off" text={text} />;
  }
  if (!isHeldUp) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload"
      text={t('today.waitingRecords', { count })}
      action={{ label: t('today.sendNow'), onPress: () => void outbox.flush() }}
    />
  );
}

/** One at a time, so that many cannot push the day's visits off the screen. */
function ReviewNotice({ refused: [first, ...others] }: { refused: QueuedStep[] }) {
  const { t } = useTranslation();
  const f = useFormat();
  const navigation = useNavigation();
  if (!first) return null;
  const { id, customerName, startAt } = first.visit;
  const more = others.length > 0 && t('review.more', { count: others.length });

  return (
    <Banner
      tone="warning"
      icon="sync-problem"
      text={t('review.title')}
      action={{ label: t('review.open'), onPress: () => navigation.navigate('Visit', { id }) }}
    >
      <Text variant="small" tone="warning">
        {dotted(customerName, f.dayMonth(startAt), more)}
      </Text>
    </Banner>
  );
}

function PushNotice() {
  const { t } = useTranslation();
  const { pushEnabled } = useSession().member;
  if (usePushPermission() !== 'denied' || !pushEnabled) return null;
  const settings = { label: t('today.openSettings'), onPress: () => void openSettings() };

  return (
    <Banner
      tone="info"
      icon="notifications-off"
      text={t('today.pushDenied')}
      action={Platform.select({ native: settings })}
    />
  );
}

export function TodayBanners() {
  const { t } = useTranslation();
  const steps = useAppSelector(selectSteps);
  const hasUnsaved = useAppSelector(selectHasUnsaved);
  const refused = steps.filter(({ refusal }) => refusal);
  const unsentVisits = new Set(steps.map(({ visit }) => visit.id)).size;

  return (
    <>
      {hasUnsaved && <Banner tone="conflict" text={t('record.unsaved')} />}
      <ReviewNotice refused={refused} />
      {!hasUnsaved && <ConnectionNotice count={unsentVisits - refused.length} />}
      <PushNotice />
    </>
  );
}
