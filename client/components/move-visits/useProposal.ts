import type { ProposalRequest, ProposedMove } from '@nightjar/domain/model/move-proposal';
import type { Visit } from '@nightjar/domain/model/visit';
import { slotOf } from '@nightjar/domain/planning/free-time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/components/common/confirm-discard';
import type { FormStatus } from '@/components/common/FormFooter';
import { toast, toastError, toastOutcome } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOperationId } from '@/hooks/useOperationId';
import { movedVisits } from './outcome';

const refOf = ({ id, version }: Visit) => ({ id, version });

/** A proposal from asking for it, through the office's adjustments, to applying and undoing it. */
export function useProposal(request: ProposalRequest) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operationId } = useOperationId();
  const [rows, setRows] = useState<ProposedMove[] | null>(null);
  const [notifyCustomer, setNotifyCustomer] = useState(false);

  const undo = useApiMutation('undoMoves');
  const move = useApiMutation('moveVisits', {
    onSuccess({ items }) {
      const count = items.length;
      const takeBack = () =>
        undo.mutateAsync({ visits: items.map(refOf), notifyCustomer, operationId });
      toast(t('moves.moved', { count }), {
        label: t('common.undo'),
        onPress: () => toastOutcome(takeBack(), t('moves.undone', { count })),
      });
    },
  });
  const propose = useApiMutation('proposeMoves', { onSuccess: ({ items }) => show(items) });

  function show(next: ProposedMove[] | null) {
    move.reset();
    setRows(next);
  }

  const moves = movedVisits(rows ?? []).map((visit) => ({ ...refOf(visit), ...slotOf(visit) }));
  const isAdjusted = rows !== propose.data?.items;
  const finding: FormStatus = {
    submit: () =>
      request.visitIds.length > 0 ? propose.mutate(request) : toastError(t('moves.noneTicked')),
    busy: propose.isPending,
    error: propose.error,
  };
  const applying: FormStatus = {
    submit: () =>
      move.mutate({ moves, notifyCustomer, operationId }, { onSuccess: () => navigation.goBack() }),
    busy: move.isPending || propose.isPending,
    dirty: isAdjusted && !move.isPending && !move.isSuccess,
    error: propose.error ?? move.error,
  };

  return {
    rows,
    finding,
    applying,
    moveCount: moves.length,
    notifyCustomer,
    setNotifyCustomer,
    adjust: (changed: ProposedMove) =>
      show(rows?.map((row) => (row.visit.id === changed.visit.id ? changed : row)) ?? null),
    drop: () => (isAdjusted ? void confirmDiscard(() => show(null)) : show(null)),
  };
}

export type Proposal = ReturnType<typeof useProposal>;
