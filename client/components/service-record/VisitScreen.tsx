import { crewOf } from '@nightjar/domain/schedule/diary';
import { canTake } from '@nightjar/domain/schedule/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { DetailScreen } from '@/components/common/DetailScreen';
import { QueryView } from '@/components/common/QueryView';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/store/hooks';
import { selectIsUnsentRead } from '@/store/unsent';
import { CompletedRecord } from './CompletedRecord';
import { RecordingPage } from './form/RecordingPage';
import { PendingRecord } from './PendingRecord';
import { useVisit, type KnownVisit } from './queries';
import { StartButtons } from './StartButtons';
import { VisitPage } from './VisitPage';

function LoadedVisit({ known }: { known: KnownVisit }) {
  const { visit, steps, hasDraft } = known;
  const isOnCrew = crewOf(visit).includes(useSession().member.id);
  // An office member who is not on the crew gets the record form only on request.
  const [isFormRequested, setIsFormRequested] = useState(false);
  const requestForm = () => setIsFormRequested(true);

  const isInProgress = visit.status === 'in_progress';
  const isFormVisible = isInProgress
    ? isOnCrew || isFormRequested || hasDraft
    : hasDraft && steps.length === 0;
  if (isFormVisible) return <RecordingPage known={known} />;

  const needsReview = Boolean(steps[0]?.refusal);
  const canStart = canTake('start', visit.status) && !needsReview;
  return (
    <VisitPage
      known={known}
      footer={canStart && <StartButtons visit={visit} isOnCrew={isOnCrew} onStart={requestForm} />}
    >
      {isInProgress && <PendingRecord onFillIn={requestForm} />}
      {visit.status === 'completed' && !needsReview && <CompletedRecord known={known} />}
    </VisitPage>
  );
}

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const { t } = useTranslation();
  const { visit, ...visitState } = useVisit(route.params.id);
  const isUnsentRead = useAppSelector(selectIsUnsentRead);
  const { query, current, steps, hasDraft } = visitState;

  if (!visit || !isUnsentRead || (!current && steps.length === 0 && !hasDraft)) {
    return (
      <DetailScreen title={t('visit.title')} scroll={false}>
        <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
      </DetailScreen>
    );
  }
  return <LoadedVisit key={visit.id} known={{ ...visitState, visit }} />;
}
