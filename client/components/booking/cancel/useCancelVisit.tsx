import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/common/confirm';
import { toast, toastError } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Scope } from '../repeats/scope';
import { usePlaceWords } from '../usePlaceWords';
import { useQuestion } from '../useQuestion';
import { CancelScopeSheet } from './CancelScopeSheet';
import { stepOn } from './step-on';
import { useRestoreVisit } from './useRestoreVisit';

/**
 * `cancel` and `restore` ask, save and report by themselves, and tell whether the visit changed.
 * The caller renders `sheets`.
 */
export function useCancelVisit() {
  const { t } = useTranslation();
  const words = usePlaceWords();
  const restore = useRestoreVisit();
  const cancelVisit = useApiMutation('cancelVisit');
  const cancelFollowing = useApiMutation('cancelFollowing');
  const { open, ask } = useQuestion<Visit, Scope>();

  async function askScope(visit: Visit): Promise<Scope | null> {
    if (visit.seriesId) return ask(visit);
    const confirmed = await confirm({
      icon: 'event-busy',
      danger: true,
      title: t('booking.cancel.title'),
      message: t('booking.cancel.message', {
        customer: visit.customerName,
        place: words.place(visit),
      }),
      confirmLabel: t('booking.cancel.confirm'),
      cancelLabel: t('booking.cancel.keep'),
    });
    return confirmed ? 'one' : null;
  }

  async function cancelOne(visit: Visit) {
    const cancelled = await cancelVisit.mutateAsync(stepOn(visit));
    toast(t('booking.cancel.done', { customer: visit.customerName }), {
      label: t('common.undo'),
      onPress: () => void restore(cancelled),
    });
  }

  async function cancelFrom(visit: Visit) {
    const { cancelledCount, leftAlone } = await cancelFollowing.mutateAsync(stepOn(visit));
    const ended = t('booking.cancel.following', { count: cancelledCount });
    const kept = t('repeats.preview.leftAlone', { count: leftAlone.length });
    toast(leftAlone.length > 0 ? `${ended}. ${kept}` : ended);
  }

  async function cancel(visit: Visit) {
    const scope = await askScope(visit);
    if (!scope) return false;
    try {
      await (scope === 'one' ? cancelOne(visit) : cancelFrom(visit));
      return true;
    } catch (error) {
      toastError(error);
      return false;
    }
  }

  const sheets = open && <CancelScopeSheet visit={open.subject} onAnswer={open.answer} />;
  return { cancel, restore, sheets };
}
