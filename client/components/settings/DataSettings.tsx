import { DELETION_DAYS, purgeAt } from '@nightjar/domain/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { toast, toastError } from '@/components/common/toast';
import { useSession } from '@/hooks/useSession';
import { useFormat } from '@/i18n/useFormat';
import { DeletionSheet } from './DeletionSheet';
import { ExportRow } from './ExportRow';
import { useChangeCompany } from './queries';

function PendingDeletion({ requestedAt }: { requestedAt: string }) {
  const { t } = useTranslation();
  const f = useFormat();
  const { mutateAsync: cancel } = useChangeCompany('cancelDeletion');
  const onPress = () =>
    void cancel({}).then(() => toast(t('settings.deletion.cancelled')), toastError);

  return (
    <Banner
      tone="warning"
      icon="auto-delete"
      text={t('settings.deletion.pending', { date: f.date(purgeAt(requestedAt)) })}
      action={{ label: t('settings.deletion.cancel'), onPress }}
    />
  );
}

export function DataSettings() {
  const { t } = useTranslation();
  const { company } = useSession();
  const [deleting, setDeleting] = useState(false);

  return (
    <Section title={t('settings.data.title')}>
      <ExportRow />
      {company.deletionRequestedAt ? (
        <PendingDeletion requestedAt={company.deletionRequestedAt} />
      ) : (
        <ListRow
          className="-mx-3"
          icon="delete-outline"
          title={t('settings.deletion.request')}
          subtitle={t('settings.deletion.hint', { days: DELETION_DAYS })}
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && <DeletionSheet onClose={() => setDeleting(false)} />}
    </Section>
  );
}
