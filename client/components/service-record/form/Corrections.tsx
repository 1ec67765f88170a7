import { serviceRecord, type VisitDetail } from '@nightjar/domain/model/record';
import { useQueryClient } from '@tanstack/react-query';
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
import { cacheSavedVisit } from '../visit-cache';
import { RecordFields } from './RecordFields';

function CorrectionSheet({ visit, onClose }: { visit: VisitDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { operationId } = useOperationId();
  // A `version_mismatch` is shown once; the next submit then overwrites the newer version.
  const [version, setVersion] = useState(visit.version);
  const correction = useApiMutation('correctRecord', {
    onSuccess: (saved) => cacheSavedVisit(queryClient, saved),
    onError(error) {
      if (isRefusal(error, 'version_mismatch')) setVersion(error.body.visit?.version ?? version);
    },
  });
  const form = useZodForm(serviceRecord, withoutNames(visit), async (record) => {
    await correction.mutateAsync({ ...record, id: visit.id, version, operationId });
    toast(t('record.corrected'));
    onClose();
  });

  return (
    <FormSheet title={t('record.correct')} form={form} onClose={onClose}>
      <RecordFields control={form.control} />
    </FormSheet>
  );
}

/** The admin's actions on a completed record. */
export function Corrections({ visit }: { visit: VisitDetail }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const update = useApiMutation('updateVisit', {
    onSuccess(saved) {
      cacheSavedVisit(queryClient, { ...visit, ...saved });
      toast(t('record.markedPaid'));
    },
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
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && <CorrectionSheet visit={visit} onClose={() => setIsCorrecting(false)} />}
    </View>
  );
}
