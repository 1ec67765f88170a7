import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { toastError } from '@/components/common/toast';
import { useSession } from '@/hooks/useSession';
import { useChangeCompany } from './queries';

export function PrivacySettings() {
  const { t } = useTranslation();
  const update = useChangeCompany('updateCompany');
  const company = { ...useSession().company, ...(update.isPending && update.variables) };

  return (
    <Section title={t('settings.data.privacy')}>
      <SwitchRow
        label={t('settings.data.consent')}
        hint={t('settings.data.consentHint')}
        value={company.thirdPartyConsent}
        onChange={(thirdPartyConsent) =>
          update.mutateAsync({ thirdPartyConsent }).catch(toastError)
        }
      />
    </Section>
  );
}
