import { newSite, type Site } from '@nightjar/domain/model/customer';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bound } from '@/components/common/fields/Bound';
import { TextField } from '@/components/common/fields/TextField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { useOperationId } from '@/hooks/useOperationId';
import { placeChanges } from './place-changes';
import { blankPlace, PlaceFields } from './PlaceFields';
import { useCreateSite, useUpdateSite } from './queries';

interface SiteSheetProps {
  customerId: string;
  site?: Site;
  onClose: () => void;
}

const blankSite = { label: '', ...blankPlace, accessNotes: '' };

export function SiteSheet({ customerId, site, onClose }: SiteSheetProps) {
  const { t } = useTranslation();
  const create = useCreateSite();
  const update = useUpdateSite();
  const { operationId } = useOperationId();

  const form = useZodForm(newSite, site ?? blankSite, async (values): Promise<void> => {
    const changes = placeChanges(form.formState.defaultValues, values);
    if (site) await update.mutateAsync({ ...changes, id: site.id });
    else await create.mutateAsync({ ...values, customerId, operationId });
    onClose();
  });

  return (
    <FormSheet
      title={t(site ? 'customers.site.edit' : 'customers.site.new')}
      form={form}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <Bound form={form} name="label">
          {(field) => (
            <TextField
              {...field}
              label={t('customers.site.label')}
              placeholder={t('customers.site.labelExample')}
            />
          )}
        </Bound>
        <PlaceFields submit={form.submit} />
        <Bound form={form} name="accessNotes">
          {(field) => (
            <TextField
              {...field}
              multiline
              label={t('customers.site.accessNotes')}
              placeholder={t('customers.site.accessExample')}
            />
          )}
        </Bound>
      </FormProvider>
    </FormSheet>
  );
}
