import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/common/confirm';
import { toast, toastError } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOperationId } from '@/hooks/useOperationId';
import { isRefusal } from '@/services/errors';

export interface MoveResult {
  /** The proposal as it was applied, including the visits that were not moved. */
  moves: ProposedMove[];
  savedVisits: Visit[];
  notifyCustomer: boolean;
}

/** `undoMoves` reports its outcome in a toast and resolves to whether it succeeded. */
export function useUndoMoves() {
  const { t } = useTranslation();
  const { operationId } = useOperationId();
  const mutation = useApiMutation('undoMoves');

  const confirmWithoutEmail = () =>
    confirm({
      title: t('moves.undoWithoutEmail.title'),
      message: t('moves.undoWithoutEmail.message'),
      confirmLabel: t('common.undo'),
    });

  async function undoMoves(result: MoveResult): Promise<boolean> {
    const { savedVisits, notifyCustomer } = result;
    const visits = savedVisits.map(({ id, version }) => ({ id, version }));
    try {
      await mutation.mutateAsync({ visits, notifyCustomer, operationId });
    } catch (error) {
      if (notifyCustomer && isRefusal(error, 'rate_limited')) {
        return (await confirmWithoutEmail()) && undoMoves({ ...result, notifyCustomer: false });
      }
      const isOutdated = isRefusal(error, 'visit_conflict', 'version_mismatch', 'wrong_status');
      toastError(isOutdated ? t('moves.undoRefused') : error);
      return false;
    }
    toast(t('moves.undone', { count: visits.length }));
    return true;
  }

  return { undoMoves, isPending: mutation.isPending };
}
