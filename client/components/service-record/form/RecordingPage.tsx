import { serviceRecord } from '@nightjar/domain/model/record';
import type { Visit } from '@nightjar/domain/model/visit';
import { recordLines } from '@nightjar/domain/records/lines';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { getBlockingReason } from '../review/get-blocking-reason';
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

/** Explains why the draft's visit is no longer in progress; undefined while it is. */
function useDraftWarning({ visit, current, steps: [nextStep] }: KnownVisit) {
  const { t } = useTranslation();
  const isAwaitingResponse = nextStep && !nextStep.refusal;
  const blockingReason = isAwaitingResponse ? null : getBlockingReason(current);
  if (blockingReason) return `${t(`review.why.${blockingReason}`)} ${t('record.leftDraft')}`;
  return visit.status === 'missed' ? t('record.missedDraft') : undefined;
}

/** A visit whose record is being filled in. Each change is saved on the device as a draft. */
export function RecordingPage({ known }: { known: KnownVisit }) {
  const { t } = useTranslation();
  const { visit } = known;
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

  const warning = useDraftWarning(known);
  const footer = (
    <>
      {warning ? <DiscardButton visitId={visit.id} /> : <CouldNotService visit={visit} />}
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
    <VisitPage known={known} warning={warning} footer={footer}>
      <Section title={t('record.title')}>
        <RecordFields control={form.control} />
      </Section>
      <FormError error={form.error} />
    </VisitPage>
  );
}
