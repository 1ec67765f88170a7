import { DELETION_DAYS, purgeAt } from '@nightjar/domain/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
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
  const update = useChangeCompany('updateCompany');
  const company = { ...useSession().company, ...(update.isPending && update.variables) };
  const [deleting, setDeleting] = useState(false);

  return (
    <Section title={t('settings.data.title')}>
      <SwitchRow
        label={t('settings.data.consent')}
        hint={t('settings.data.consentHint')}
        value={company.thirdPartyConsent}
        onChange={(thirdPartyConsent) =>
          update.mutateAsync({ thirdPartyConsent }).catch(toastError)
        }
      />
      <ExportRow />
      {company.deletionRequestedAt ? (
        <PendingDeletion requestedAt={company.deletionRequestedAt} />
      ) : (
        <ListRow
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
