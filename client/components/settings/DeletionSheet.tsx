import { DELETION_DAYS } from '@nightjar/domain/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { useSession } from '@/hooks/useSession';
import { ExportSheet } from './ExportSheet';
import { useChangeCompany } from './queries';

export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const request = useChangeCompany('requestDeletion');
  const [exporting, setExporting] = useState(false);

  const footer = (
    <>
      <Button
        large
        variant="outline"
        className="flex-1"
        label={t('common.cancel')}
        onPress={onClose}
      />
      <Button
        large
        variant="danger"
        className="flex-1"
        label={t('settings.deletion.confirm')}
        busy={request.isPending}
        onPress={() => request.mutateAsync({}).then(onClose, toastError)}
      />
    </>
  );

  return (
    <Sheet title={t('settings.deletion.title')} footer={footer} onClose={onClose}>
      <Text>{t('settings.deletion.warning', { days: DELETION_DAYS, company: company.name })}</Text>
      <Button
        variant="outline"
        icon="download"
        label={t('settings.deletion.exportFirst')}
        onPress={() => setExporting(true)}
      />
      {exporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Sheet>
  );
}
