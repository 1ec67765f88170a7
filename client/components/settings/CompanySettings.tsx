import { companyChanges } from '@nightjar/domain/model/company';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bound } from '@/components/common/fields/Bound';
import { TextField } from '@/components/common/fields/TextField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { PlanRow } from '@/components/plan/PlanRow';
import { useSession } from '@/hooks/useSession';
import { zoneCity } from '@/i18n/zone-city';
import { useChangeCompany } from './queries';

const details = companyChanges.pick({ name: true, currency: true }).required();

function CompanySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { name, currency } = useSession().company;
  const update = useChangeCompany('updateCompany');
  const form = useZodForm(details, { name, currency }, async (changes) => {
    await update.mutateAsync(changes);
    onClose();
  });

  return (
    <FormSheet title={t('settings.company.form')} form={form} onClose={onClose}>
      <Bound form={form} name="name">
        {(field) => (
          <TextField {...field} label={t('settings.company.name')} autoCapitalize="words" />
        )}
      </Bound>
      <Bound form={form} name="currency">
        {(field) => (
          <TextField
            {...field}
            label={t('settings.company.currency')}
            hint={t('settings.company.currencyHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </Bound>
    </FormSheet>
  );
}

export function CompanySettings() {
  const { t } = useTranslation();
  const { name, currency, timeZone, subStatus } = useSession().company;
  const [editing, setEditing] = useState(false);

  return (
    <Section title={t('settings.company.title')}>
      <ListRow
        className="-mx-3"
        icon="storefront"
        title={name}
        subtitle={t('settings.company.summary', { currency, zone: zoneCity(timeZone) })}
        onPress={subStatus === 'expired' ? undefined : () => setEditing(true)}
      />
      <PlanRow />
      {editing && <CompanySheet onClose={() => setEditing(false)} />}
    </Section>
  );
}
