import type { Visit } from '@nightjar/domain/model/visit';
import { useNavigation } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { dotted } from '@/components/common/dotted';
import type { IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useFieldWork } from '@/components/service-record/offline/field-work';
import { useHasLasted } from '@/components/service-record/useHasLasted';
import { useOnline } from '@/hooks/useOnline';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import { stepsOf } from '@/services/outbox/steps';
import { useAppSelector } from '@/store/hooks';
import { selectDrafts, selectHasUnsaved, selectSteps } from '@/store/unsent';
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

interface VisitNoticeProps {
  visits: Visit[];
  icon: IconName;
  title: string;
  actionLabel: string;
}

/** Names only the first of `visits`, so that banners cannot push the list off the screen. */
function VisitNotice({ visits: [first, ...others], icon, title, actionLabel }: VisitNoticeProps) {
  const { t } = useTranslation();
  const f = useFormat();
  const navigation = useNavigation();
  if (!first) return null;
  const { id, customerName, startAt } = first;
  const more = others.length > 0 && t('review.more', { count: others.length });

  return (
    <Banner
      tone="warning"
      icon={icon}
      text={title}
      action={{ label: actionLabel, onPress: () => navigation.navigate('Visit', { id }) }}
    >
      <Text variant="small" tone="warning">
        {dotted(customerName, f.dayMonth(startAt), more)}
      </Text>
    </Banner>
  );
}

/** Links to a draft that neither the current visit's card nor the outbox accounts for. */
function DraftNotice({ currentId }: { currentId?: string }) {
  const { t } = useTranslation();
  const steps = useAppSelector(selectSteps);
  const isInOutbox = (visitId: string) =>
    stepsOf(steps, visitId).some(({ kind, refusal }) => kind === 'complete' || refusal);
  const visits = useAppSelector(selectDrafts)
    .map(({ visit }) => visit)
    .filter(({ id }) => id !== currentId && !isInOutbox(id));

  return (
    <VisitNotice
      visits={visits}
      icon="edit-note"
      title={t('today.unfinishedRecord')}
      actionLabel={t('today.openRecord')}
    />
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

export function TodayBanners({ currentId }: { currentId?: string }) {
  const { t } = useTranslation();
  const steps = useAppSelector(selectSteps);
  const hasUnsaved = useAppSelector(selectHasUnsaved);
  const refusedVisits = steps.flatMap(({ visit, refusal }) => (refusal ? visit : []));
  const queuedVisitCount = new Set(steps.map(({ visit }) => visit.id)).size;

  return (
    <>
      {hasUnsaved && <Banner tone="conflict" text={t('record.unsaved')} />}
      <VisitNotice
        visits={refusedVisits}
        icon="sync-problem"
        title={t('review.title')}
        actionLabel={t('review.open')}
      />
      <DraftNotice currentId={currentId} />
      {!hasUnsaved && <ConnectionNotice count={queuedVisitCount - refusedVisits.length} />}
      <PushNotice />
    </>
  );
}
