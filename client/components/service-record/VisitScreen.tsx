import { canTake } from '@nightjar/domain/schedule/status';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { DetailScreen } from '@/components/common/DetailScreen';
import { QueryView } from '@/components/common/QueryView';
import { useAppSelector } from '@/store/hooks';
import { selectIsUnsentRead } from '@/store/unsent';
import { CompletedRecord } from './CompletedRecord';
import { RecordingPage } from './form/RecordingPage';
import { useVisit } from './queries';
import { StartButtons } from './StartButtons';
import { VisitPage } from './VisitPage';

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const { t } = useTranslation();
  const { visit, ...rest } = useVisit(route.params.id);
  const isUnsentRead = useAppSelector(selectIsUnsentRead);
  const { query, current, steps, hasDraft } = rest;

  if (!visit || !isUnsentRead || (!current && steps.length === 0 && !hasDraft)) {
    return (
      <DetailScreen title={t('visit.title')}>
        <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
      </DetailScreen>
    );
  }

  const known = { ...rest, visit };
  const completed = visit.status === 'completed';
  if (visit.status === 'in_progress' || (completed && hasDraft && steps.length === 0)) {
    return <RecordingPage key={visit.id} known={known} />;
  }
  const mayStart = canTake('start', visit.status) && !steps[0]?.refusal;
  return (
    <VisitPage key={visit.id} known={known} footer={mayStart && <StartButtons visit={visit} />}>
      {completed && !steps[0]?.refusal && <CompletedRecord known={known} />}
    </VisitPage>
  );
}
