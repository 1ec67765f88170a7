import type { Visit } from '@nightjar/domain/model/visit';
import { changesStart } from '@nightjar/domain/planning/proposed-move';
import { dateOf } from '@nightjar/domain/time/zone';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { FormLoader } from '@/components/common/FormLoader';
import { FormScreen } from '@/components/common/FormScreen';
import { toast } from '@/components/common/toast';
import { instantsOf } from '@/components/schedule/queries';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { NothingToMove } from './NothingToMove';
import { useMovableVisits, type MoveScope } from './queries';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { SelectionStep } from './SelectionStep';
import { useMoveOptions } from './useMoveOptions';
import { useUndoMoves, type MoveResult } from './useUndoMoves';

/** `from` defaults to today. `to` defaults to the end of that day, unless `technicianId` is set. */
function useScope({ visitIds, technicianId, from, to }: MoveScope = {}): MoveScope {
  const { zone } = useFormat();
  const today = useToday();
  if (visitIds) return { visitIds };
  const date = from ? dateOf(Date.parse(from), zone) : today;
  const day = instantsOf(date, date, zone);
  return { technicianId, from: from ?? day.from, to: to ?? (technicianId ? undefined : day.to) };
}

interface MoveStepsProps {
  scope: MoveScope;
  visits: Visit[];
  startsAtReview: boolean;
}

function MoveSteps({ scope, visits, startsAtReview }: MoveStepsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = useMoveOptions(scope, visits);
  const { undoMoves } = useUndoMoves();
  const [request, setRequest] = useState(
    startsAtReview && visits.length > 0 ? options.request : null,
  );
  const [result, setResult] = useState<MoveResult>();

  /** Skips the result step if no start time changed, since there is no customer to contact. */
  function showResult(applied: MoveResult) {
    if (applied.moves.some(changesStart)) return setResult(applied);
    navigation.goBack();
    toast(t('moves.moved', { count: applied.savedVisits.length }), {
      label: t('common.undo'),
      onPress: () => undoMoves(applied),
    });
  }

  if (result) return <ResultStep result={result} />;
  if (request) {
    return (
      <ReviewStep
        key={JSON.stringify(request)}
        scope={scope}
        request={request}
        isFirstStep={startsAtReview}
        onChangeRequest={setRequest}
        onApplied={showResult}
      />
    );
  }
  if (visits.length === 0) {
    return (
      <FormScreen title={t('screens.MoveVisits')} scroll={false}>
        <NothingToMove />
      </FormScreen>
    );
  }
  return (
    <SelectionStep
      scope={scope}
      visits={visits}
      options={options}
      onSubmit={() => setRequest(options.request)}
    />
  );
}

export function MoveVisitsScreen({ route: { params } }: ScreenProps<'MoveVisits'>) {
  const { t } = useTranslation();
  const scope = useScope(params);
  return (
    <FormLoader title={t('screens.MoveVisits')} query={useMovableVisits(scope)}>
      {({ items }) => (
        <MoveSteps scope={scope} visits={items} startsAtReview={params?.step === 'review'} />
      )}
    </FormLoader>
  );
}
