import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { Bound } from '@/components/common/fields/Bound';
import { DateField } from '@/components/common/fields/DateField';
import { MoneyField } from '@/components/common/fields/MoneyField';
import { TextField } from '@/components/common/fields/TextField';
import { TimeField } from '@/components/common/fields/TimeField';
import { CustomerField } from '../fields/CustomerField';
import { DurationField } from '../fields/DurationField';
import { ServiceField } from '../fields/ServiceField';
import { RepeatField } from '../repeats/RepeatField';
import { RepeatPreview } from '../repeats/RepeatPreview';
import { Availability } from './Availability';
import { Checks } from './Checks';
import { HelpersField, TechnicianField } from './CrewFields';
import type { DraftProps } from './useVisitForm';

function ServiceFields({ draft: { form, values, setValues, canEdit } }: DraftProps) {
  // Renaming the service of a visit under way must not touch its length or price.
  const canReschedule = canEdit('startAt');
  return (
    <View className="flex-row gap-3">
      {canEdit('serviceType') && (
        <ServiceField
          className="flex-1"
          value={values}
          error={form.formState.errors.serviceType?.message}
          onChange={(service) =>
            setValues(canReschedule ? service : { serviceType: service.serviceType })
          }
        />
      )}
      <Bound form={form} name="durationMin">
        {(field) => <DurationField {...field} />}
      </Bound>
    </View>
  );
}

function StartFields({ draft: { form, setValues } }: DraftProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <Bound form={form} name="startDate">
        {(field) => (
          <DateField
            {...field}
            className="flex-[5]"
            label={t('booking.when.date')}
            onChange={(startDate) => setValues({ startDate })}
          />
        )}
      </Bound>
      <Bound form={form} name="startTime">
        {(field) => (
          <TimeField
            {...field}
            className="flex-[4]"
            label={t('booking.when.start')}
            placeholder={t('booking.when.startHint')}
          />
        )}
      </Bound>
    </View>
  );
}

function Details({ draft: { form, saved, customer, canEdit } }: DraftProps) {
  const { t } = useTranslation();
  const email = customer.data?.email;
  return (
    <>
      {canEdit('priceCents') && (
        <Bound form={form} name="priceCents">
          {(field) => (
            <MoneyField
              {...field}
              label={t('booking.service.price')}
              placeholder={t('common.optional')}
            />
          )}
        </Bound>
      )}
      {canEdit('notes') && (
        <Bound form={form} name="notes">
          {({ onSubmitEditing, ...field }) => (
            <TextField
              {...field}
              multiline
              label={t('booking.notes')}
              placeholder={t('booking.notesHint')}
            />
          )}
        </Bound>
      )}
      {email && canEdit('startAt') ? (
        <Bound form={form} name="notifyCustomer">
          {({ value, onChange }) => (
            <CheckboxRow
              label={t(saved ? 'booking.notifyMove' : 'booking.notify')}
              hint={email}
              {...{ value, onChange }}
            />
          )}
        </Bound>
      ) : null}
    </>
  );
}

/** In the order of a phone call, and only what the visit's status still lets this member change. */
export function VisitFields({ draft }: DraftProps) {
  const { form, values, repeats, canEdit } = draft;
  return (
    <>
      {canEdit('customerId') && (
        <Bound form={form} name="customerId">
          {({ error }) => (
            <CustomerField
              value={values}
              error={error}
              siteError={form.formState.errors.siteId?.message}
              fixed={values.scope === 'following'}
              // A tick was meant for one customer's address, and not for the next one's.
              onChange={(whose) =>
                draft.setValues({
                  ...whose,
                  notifyCustomer: values.notifyCustomer && whose.customerId === values.customerId,
                })
              }
            />
          )}
        </Bound>
      )}
      {canEdit('durationMin') && <ServiceFields draft={draft} />}
      {canEdit('startAt') && (
        <>
          <TechnicianField draft={draft} />
          <StartFields draft={draft} />
        </>
      )}
      <Checks draft={draft} />
      {canEdit('startAt') && <Availability draft={draft} />}
      {draft.canRepeat && <RepeatField draft={draft} />}
      {repeats.active && <RepeatPreview repeats={repeats} />}
      {canEdit('helperIds') && <HelpersField draft={draft} />}
      <Details draft={draft} />
    </>
  );
}
