import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { toast, toastError } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { withoutNames } from '@/services/outbox/named-record';
import { isRecord, timedRecord, type QueuedRecord } from '@/services/outbox/steps';
import { useFieldWork } from '../offline/field-work';
import type { KnownVisit } from '../queries';
import { DiscardButton } from './DiscardButton';
import { getBlockingReason } from './get-blocking-reason';
import { useCloseWork } from './useCloseWork';

function ResendButtons({ current, queued }: { current: Visit; queued?: QueuedRecord }) {
  const { t } = useTranslation();
  const { drafts, outbox } = useFieldWork();

  async function editRecord({ record, operationId }: QueuedRecord) {
    await drafts.set(current.id, { visit: current, values: withoutNames(record) });
    await outbox.remove(current.id, (step) => step.operationId === operationId);
    await outbox.accept(current);
  }

  return (
    <>
      {queued ? (
        <Button
          large
          variant="outline"
          label={t('review.edit')}
          onPress={() => editRecord(queued)}
        />
      ) : (
        <DiscardButton visitId={current.id} />
      )}
      <Button
        large
        className="grow"
        label={t('review.resend')}
        onPress={() => outbox.accept(current)}
      />
    </>
  );
}

function HandOverButtons({ visitId, queued }: { visitId: string; queued?: QueuedRecord }) {
  const { t } = useTranslation();
  const closeWork = useCloseWork(visitId);
  const handOver = useApiMutation('handOverRecord', {
    async onSuccess() {
      await closeWork();
      toast(t('review.handedOver'));
    },
    onError: (error) => toastError(error),
  });

  return (
    <>
      <DiscardButton visitId={visitId} />
      {queued && (
        <Button
          large
          className="grow"
          label={t('review.handOver')}
          busy={handOver.isPending}
          onPress={() => handOver.mutate(timedRecord(queued))}
        />
      )}
    </>
  );
}

/** The buttons that resolve a refused step. */
export function ReviewActions({ known: { visit, current, steps } }: { known: KnownVisit }) {
  const queued = steps.find(isRecord);
  return current && !getBlockingReason(current) ? (
    <ResendButtons current={current} queued={queued} />
  ) : (
    <HandOverButtons visitId={visit.id} queued={queued} />
  );
}
