import { recordCalls } from '@nightjar/domain/api/records';
import type { Visit } from '@nightjar/domain/model/visit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Bound } from '@/components/common/fields/Bound';
import { TextField } from '@/components/common/fields/TextField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/unsent';
import { useFieldWork } from './offline/field-work';
import { useTakeStep } from './queries';

const schema = recordCalls.missVisit.input.pick({ reason: true });

function ReasonSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { t } = useTranslation();
  const takeStep = useTakeStep();
  const { drafts } = useFieldWork();
  const hasDraft = useAppSelector((state) => selectDraft(state, visit.id) !== undefined);
  const form = useZodForm(schema, { reason: '' }, async ({ reason }) => {
    await drafts.set(visit.id, null);
    await takeStep(visit, { kind: 'miss', reason });
    onClose();
  });
  const presetReasons = Object.values(t('visit.reasons', { returnObjects: true }));

  return (
    <FormSheet
      title={t('visit.couldNotService')}
      submitLabel={t('visit.markMissed')}
      form={form}
      onClose={onClose}
    >
      <Bound form={form} name="reason">
        {(field) => (
          <>
            <View className="flex-row flex-wrap gap-2">
              {presetReasons.map((reason) => (
                <Chip
                  key={reason}
                  label={reason}
                  selected={reason === field.value}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </View>
            <TextField {...field} label={t('visit.reason')} />
          </>
        )}
      </Bound>
      {hasDraft && <Banner tone="warning" text={t('visit.missDiscardsDraft')} />}
    </FormSheet>
  );
}

export function CouldNotService({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        large
        variant="outline"
        label={t('visit.couldNotService')}
        onPress={() => setOpen(true)}
      />
      {open && <ReasonSheet visit={visit} onClose={() => setOpen(false)} />}
    </>
  );
}
