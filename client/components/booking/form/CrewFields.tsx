import { isBookable } from '@nightjar/domain/model/member';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Bound } from '@/components/common/fields/Bound';
import { MultiPickerField } from '@/components/common/fields/MultiPickerField';
import { PickerField } from '@/components/common/fields/PickerField';
import { useCrewOptions } from './useCrewOptions';
import type { DraftProps } from './useVisitForm';

/** Left blank, it takes whoever usually serves the chosen customer. */
export function TechnicianField({ draft }: DraftProps) {
  const { t } = useTranslation();
  const options = useCrewOptions(draft);
  const isNobodyBookable = draft.team.isLoaded && options.length === 0;
  const usualId = draft.team.members
    .filter(isBookable)
    .find(({ id }) => id === draft.customer.data?.usualTechnicianId)?.id;

  const suggestTechnician = useEffectEvent((technicianId: string) => {
    if (!draft.values.technicianId) draft.setValues({ technicianId });
  });
  useEffect(() => {
    if (usualId) suggestTechnician(usualId);
  }, [usualId]);

  return (
    <Bound form={draft.form} name="technicianId">
      {(field) => (
        <PickerField
          {...field}
          label={t('booking.crew.technician')}
          placeholder={t('booking.crew.choose')}
          hint={isNobodyBookable ? t('schedule.nobody.message') : undefined}
          options={options}
          onChange={(technicianId) => draft.setValues({ technicianId })}
        />
      )}
    </Bound>
  );
}

export function HelpersField({ draft }: DraftProps) {
  const { t } = useTranslation();
  const options = useCrewOptions(draft).filter(({ value }) => value !== draft.values.technicianId);
  if (options.length === 0) return null;

  return (
    <Bound form={draft.form} name="helperIds">
      {(field) => (
        <MultiPickerField
          {...field}
          label={t('booking.crew.helpers')}
          placeholder={t('booking.crew.addHelper')}
          options={options}
        />
      )}
    </Bound>
  );
}
