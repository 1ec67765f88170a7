import { ApiError } from '@nightjar/domain/api/errors';
import type { Visit } from '@nightjar/domain/model/visit';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Fact } from '@/components/common/Fact';
import { Text } from '@/components/common/Text';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/useFormat';
import type { QueuedStep, Refusal } from '@/services/outbox/steps';
import { RecordDetails } from '../RecordDetails';
import { getBlockingReason } from './get-blocking-reason';
import { useChanges } from './useChanges';

function Side({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card aria-label={title} className="grow basis-64">
      <View className="gap-3">
        <Text variant="strong">{title}</Text>
        {children}
      </View>
    </Card>
  );
}

function StepDetails({ step }: { step: QueuedStep }) {
  const { t } = useTranslation();
  const f = useFormat();
  if (step.kind === 'complete') return <RecordDetails record={step.record} />;
  return step.kind === 'start' ? (
    <Fact label={t('record.startedAt')}>{f.dateTime(step.tappedAt)}</Fact>
  ) : (
    <Fact label={t('visit.couldNotService')}>{step.reason}</Fact>
  );
}

interface ReviewProps {
  /** The version that the queued steps were based on. */
  base: Visit;
  current: Visit | null;
  refusal: Refusal;
  steps: QueuedStep[];
}

/** Shows the refused `steps` beside the differences between `base` and `current`. */
export function Review({ base, current, refusal: { error }, steps }: ReviewProps) {
  const { t } = useTranslation();
  const changes = useChanges(base, current ?? base);
  const blockingReason = getBlockingReason(current);
  const explanation =
    blockingReason || current?.version !== base.version
      ? t(`review.why.${blockingReason ?? 'changed'}`)
      : errorText(new ApiError(error.code, error.message, error));

  return (
    <View className="gap-3">
      <Banner tone="warning" icon="sync-problem" text={t('review.title')}>
        <Text variant="small" tone="warning">
          {explanation}
        </Text>
      </Banner>
      <View className="flex-row flex-wrap items-start gap-3">
        {changes.length > 0 && (
          <Side title={t('review.whatChanged')}>
            {changes.map(({ label, was, now }) => (
              <Fact key={label} label={label}>
                <Text>{now}</Text>
                <Text variant="small" tone="muted">
                  {t('review.was', { value: was })}
                </Text>
              </Fact>
            ))}
          </Side>
        )}
        <Side title={t('review.yourRecord')}>
          {steps.map((step) => (
            <StepDetails key={step.operationId} step={step} />
          ))}
        </Side>
      </View>
    </View>
  );
}
