import type { CustomerDetail, Site } from '@nightjar/domain/model/customer';
import { addressText } from '@nightjar/domain/model/place';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { confirm } from '@/components/common/confirm';
import { ContactActions } from '@/components/common/ContactActions';
import { IconButton } from '@/components/common/IconButton';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { toastOutcome } from '@/components/common/toast';
import { useDeleteSite } from './queries';
import { SiteSheet } from './SiteSheet';

export function CustomerSites({
  customer,
  canEdit,
}: {
  customer: CustomerDetail;
  canEdit: boolean;
}) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ site?: Site }>();
  const deleteSite = useDeleteSite();

  async function remove({ id, label }: Site) {
    const sure = await confirm({
      title: t('customers.site.removeTitle', { name: label }),
      message: t('customers.site.removeMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (sure) await toastOutcome(deleteSite.mutateAsync({ id }), t('customers.site.removed'));
  }

  const editButtons = (site: Site) => (
    <>
      <IconButton
        icon="edit"
        label={t('common.editNamed', { name: site.label })}
        onPress={() => setEditing({ site })}
      />
      <IconButton
        icon="delete-outline"
        label={t('common.removeNamed', { name: site.label })}
        onPress={() => remove(site)}
      />
    </>
  );

  return (
    <Section
      title={t('customers.site.title')}
      action={
        canEdit && (
          <Button
            variant="quiet"
            icon="add"
            label={t('customers.site.add')}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      <Card>
        <Text variant="strong">{t('customers.site.main')}</Text>
        <Text selectable tone="muted">
          {addressText(customer) || t('customers.site.noAddress')}
        </Text>
      </Card>
      {customer.sites.map((site) => (
        <Card key={site.id} aria-label={site.label}>
          <Text variant="strong">{site.label}</Text>
          <Text selectable tone="muted">
            {addressText(site) || t('customers.site.noAddress')}
          </Text>
          {site.accessNotes ? <Text selectable>{site.accessNotes}</Text> : null}
          <ContactActions place={site} className="pt-2">
            {canEdit && editButtons(site)}
          </ContactActions>
        </Card>
      ))}
      {editing && (
        <SiteSheet
          customerId={customer.id}
          site={editing.site}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
