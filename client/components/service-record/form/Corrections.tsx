import { serviceRecord, type VisitDetail } from '@nightjar/domain/model/record';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { toast, toastError } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOperationId } from '@/hooks/useOperationId';
import { isRefusal } from '@/services/errors';
import { withoutNames } from '@/services/outbox/named-record';
import { RecordFields } from './RecordFields';

function CorrectionSheet({ visit, onClose }: { visit: VisitDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { operationId } = useOperationId();
  // The admin is told of a change made since the form opened, and can then save over it.
  const [version, setVersion] = useState(visit.version);
  const correct = useApiMutation('correctRecord', {
    onError(error) {
      if (isRefusal(error, 'version_mismatch')) setVersion(error.body.visit?.version ?? version);
    },
  });
  const form = useZodForm(serviceRecord, withoutNames(visit), async (record) => {
    await correct.mutateAsync({ ...record, id: visit.id, version, operationId });
    toast(t('record.corrected'));
    onClose();
  });

  return (
    <FormSheet title={t('record.correct')} form={form} onClose={onClose}>
      <RecordFields control={form.control} />
    </FormSheet>
  );
}

/** What an admin can still do to a completed record. */
export function Corrections({ visit }: { visit: VisitDetail }) {
  const { t } = useTranslation();
  const [correcting, setCorrecting] = useState(false);
  const update = useApiMutation('updateVisit', {
    onSuccess: () => toast(t('record.markedPaid')),
    onError: (error) => toastError(error),
  });
  const markPaid = () =>
    update.mutate({ id: visit.id, version: visit.version, paymentStatus: 'paid' });

  return (
    <View className="flex-row flex-wrap gap-2">
      {visit.paymentStatus === 'unpaid' && (
        <Button
          icon="payments"
          label={t('record.markPaid')}
          busy={update.isPending}
          onPress={markPaid}
        />
      )}
      <Button
        variant="outline"
        icon="edit-note"
        label={t('record.correct')}
        onPress={() => setCorrecting(true)}
      />
      {correcting && <CorrectionSheet visit={visit} onClose={() => setCorrecting(false)} />}
    </View>
  );
}
