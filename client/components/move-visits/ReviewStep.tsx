import { groupBy } from '@nightjar/domain/group-by';
import { limits } from '@nightjar/domain/limits';
import type { ProposalRequest, ProposedMove } from '@nightjar/domain/model/move-proposal';
import {
  getMoveOutcome,
  listMovedVisits,
  moveOutcomes,
} from '@nightjar/domain/planning/proposed-move';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { CardList } from '@/components/common/CardList';
import { confirmDiscard } from '@/components/common/confirm-discard';
import { FormScreen } from '@/components/common/FormScreen';
import { QueryView } from '@/components/common/QueryView';
import { useFormat } from '@/i18n/useFormat';
import { AdjustSheet } from './AdjustSheet';
import { MoveCard, outcomeTones } from './MoveCard';
import { NothingToMove } from './NothingToMove';
import type { MoveScope } from './queries';
import { ReviewFooter } from './ReviewFooter';
import { ScopeHeading } from './ScopeHeading';
import { useProposal, type Proposal } from './useProposal';
import type { MoveResult } from './useUndoMoves';

function OutcomeSummary({ moves }: { moves: ProposedMove[] }) {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const groups = groupBy(moves, (move) => getMoveOutcome(move, zone));
  if (groups.size === 1 && groups.has('sameTime')) {
    return <Banner tone="done" text={t('moves.allKeep', { count: moves.length })} />;
  }
  return (
    <View role="status" className="flex-row flex-wrap gap-1.5">
      {moveOutcomes.map((outcome) => {
        const count = groups.get(outcome)?.length;
        if (!count) return null;
        const label = t(`moves.count.${outcome}`, { count });
        return <Badge key={outcome} tone={outcomeTones[outcome]} label={label} />;
      })}
    </View>
  );
}

interface ProposalListProps {
  scope: MoveScope;
  proposal: Proposal;
  notice: ReactNode;
}

function ProposalList({ scope, proposal, notice }: ProposalListProps) {
  const { t } = useTranslation();
  const { moves } = proposal;
  const [editedMove, setEditedMove] = useState<ProposedMove>();

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <ScopeHeading scope={scope} visits={moves.map(({ visit }) => visit)} />
      <OutcomeSummary moves={moves} />
      {notice}
      {moves.length === limits.moves && (
        <Banner text={t('moves.firstBatch', { count: limits.moves })} />
      )}
    </View>
  );
  return (
    <>
      <CardList
        data={moves}
        keyExtractor={({ visit }) => visit.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <MoveCard move={item} applyError={proposal.error} onPress={() => setEditedMove(item)} />
        )}
      />
      {editedMove && (
        <AdjustSheet
          move={editedMove}
          otherVisits={listMovedVisits(moves).filter(({ id }) => id !== editedMove.visit.id)}
          onClose={() => setEditedMove(undefined)}
          onSelect={(slot) => {
            proposal.adjustMove(editedMove, slot);
            setEditedMove(undefined);
          }}
        />
      )}
    </>
  );
}

interface ReviewStepProps {
  scope: MoveScope;
  request: ProposalRequest;
  /** If true, the header's back button closes the screen instead of opening the selection step. */
  isFirstStep: boolean;
  /** Replaces `request`; null returns to the selection step. */
  onChangeRequest: (request: ProposalRequest | null) => void;
  onApplied: (result: MoveResult) => void;
}

export function ReviewStep({
  scope,
  request,
  isFirstStep,
  onChangeRequest,
  onApplied,
}: ReviewStepProps) {
  const { t } = useTranslation();
  const proposal = useProposal(request, onApplied);
  const { query, moves, isDirty, applyMoves } = proposal;

  function changeRequest(nextRequest: ProposalRequest | null) {
    if (proposal.isApplying) return;
    if (isDirty) void confirmDiscard(() => onChangeRequest(nextRequest));
    else onChangeRequest(nextRequest);
  }
  const editOptions = () => changeRequest(null);

  const overflowCount = query.data?.items.filter(({ to }) => !to).length ?? 0;
  const overflowBanner = request.dates && !request.allowLaterDates && overflowCount > 0 && (
    <Banner
      tone="warning"
      text={t('moves.overflow', { count: overflowCount })}
      action={{
        label: t('moves.useLaterDays'),
        onPress: () => changeRequest({ ...request, allowLaterDates: true }),
      }}
    />
  );

  return (
    <FormScreen
      title={t('screens.MoveVisits')}
      scroll={false}
      form={{ submit: applyMoves, dirty: isDirty }}
      onBack={isFirstStep ? undefined : editOptions}
      footer={moves.length > 0 && <ReviewFooter proposal={proposal} onEditOptions={editOptions} />}
    >
      <QueryView
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<NothingToMove />}
      >
        {() => <ProposalList scope={scope} proposal={proposal} notice={overflowBanner} />}
      </QueryView>
    </FormScreen>
  );
}
