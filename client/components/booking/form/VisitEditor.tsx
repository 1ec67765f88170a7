import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/common/FormScreen';
import { Segmented } from '@/components/common/Segmented';
import { VisitCard } from '@/components/today/VisitCard';
import { ConflictSheet } from '../conflict/ConflictSheet';
import { hasFollowing, scopes } from '../repeats/scope';
import { UnresolvedDatesSheet } from '../repeats/UnresolvedDatesSheet';
import { useShareDraft } from './useShareDraft';
import { useVisitForm, type DraftProps, type Start } from './useVisitForm';
import { VisitFields } from './VisitFields';
import { VisitFooter } from './VisitFooter';

/** How much of a saved visit, or of its repeat, the form changes. */
function EditScope({ draft: { saved, values, setValues } }: DraftProps) {
  const { t } = useTranslation();
  if (saved && saved.status !== 'scheduled') {
    return (
      <>
        <VisitCard visit={saved} withDate withCrew />
        <Banner tone="muted" icon="lock-outline" text={t(`booking.locked.${saved.status}`)} />
      </>
    );
  }
  if (!saved || !hasFollowing(saved)) return null;
  const sameCustomer = values.customerId === saved.customerId;
  return (
    sameCustomer && (
      <Segmented
        label={t('booking.scope.label')}
        options={scopes.map((value) => ({ value, label: t(`booking.scope.${value}`) }))}
        value={values.scope}
        onChange={(scope) => setValues({ scope })}
      />
    )
  );
}

function Refusal({ draft: { form, refusal, dismissRefusal, place } }: DraftProps) {
  if (!refusal) return null;
  return (
    <ConflictSheet
      {...refusal}
      onCancel={dismissRefusal}
      onChangeTime={() => {
        dismissRefusal();
        // The sheet holds the focus until it has gone.
        requestAnimationFrame(() => form.setFocus('startTime'));
      }}
      onPick={(alternative) => {
        dismissRefusal();
        place(alternative);
        form.submit();
      }}
    />
  );
}

export function VisitEditor({ title, ...start }: Start & { title: string }) {
  const draft = useVisitForm(start);
  const { question } = draft.repeats;
  useShareDraft(draft);

  return (
    <FormScreen title={title} form={draft.form} footer={<VisitFooter draft={draft} />}>
      <EditScope draft={draft} />
      <VisitFields draft={draft} />
      <Refusal draft={draft} />
      {question && (
        <UnresolvedDatesSheet
          occurrences={question.subject}
          technicianId={draft.values.technicianId}
          onAnswer={question.answer}
        />
      )}
    </FormScreen>
  );
}
