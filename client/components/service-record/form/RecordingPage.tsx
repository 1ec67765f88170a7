import { serviceRecord } from '@nightjar/domain/model/record';
import type { Visit } from '@nightjar/domain/model/visit';
import { recordLines } from '@nightjar/domain/records/lines';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormError } from '@/components/common/FormError';
import { Section } from '@/components/common/Section';
import { useAppStore } from '@/store/hooks';
import { selectDraft, type RecordValues } from '@/store/unsent';
import { CouldNotService } from '../CouldNotService';
import { useFieldWork } from '../offline/field-work';
import { useCatalogs, useTakeStep, type KnownVisit } from '../queries';
import { DiscardButton } from '../review/DiscardButton';
import { obstacleOf } from '../review/obstacle';
import { VisitPage } from '../VisitPage';
import { RecordFields } from './RecordFields';

const createEmptyRecord = ({ priceCents, paymentStatus }: Visit): RecordValues => ({
  pests: [],
  products: [],
  techniqueIds: [],
  priceCents: priceCents ?? undefined,
  paymentStatus,
  technicianNotes: '',
});

/** A visit whose record is being filled in. Each change is saved on the device as a draft. */
export function RecordingPage({ known }: { known: KnownVisit }) {
  const { t } = useTranslation();
  const { visit, current, steps } = known;
  const { drafts } = useFieldWork();
  const store = useAppStore();
  const catalogs = useCatalogs();
  const takeStep = useTakeStep();

  const [initialValues] = useState(
    () => selectDraft(store.getState(), visit.id)?.values ?? createEmptyRecord(visit),
  );
  const form = useZodForm(serviceRecord, initialValues, (values) => {
    const { priceCents, paymentStatus = visit.paymentStatus, technicianNotes = null } = values;
    const lines = recordLines(values, catalogs, randomUUID);
    const record = { ...lines, priceCents, paymentStatus, technicianNotes };
    return takeStep(visit, { kind: 'complete', record, startedAt: visit.startedAt });
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void drafts.set(visit.id, { visit, values: structuredClone(values) }),
      }),
    [subscribe, drafts, visit],
  );

  const obstacle = steps.length === 0 && obstacleOf(current);
  const isMissed = visit.status === 'missed';
  const footer = (
    <>
      {obstacle || isMissed ? (
        <DiscardButton visitId={visit.id} />
      ) : (
        <CouldNotService visit={visit} />
      )}
      <Button
        large
        className="grow"
        label={t('record.complete')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );

  return (
    <VisitPage known={known} footer={footer}>
      {obstacle && (
        <Banner tone="warning" text={`${t(`review.why.${obstacle}`)} ${t('record.leftDraft')}`} />
      )}
      {!obstacle && isMissed && <Banner tone="warning" text={t('record.missedDraft')} />}
      <Section title={t('record.title')}>
        <RecordFields control={form.control} />
      </Section>
      <FormError error={form.error} />
    </VisitPage>
  );
}
