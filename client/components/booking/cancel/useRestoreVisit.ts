import type { Visit } from '@nightjar/domain/model/visit';
import type { Conflict } from '@nightjar/domain/schedule/conflicts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/common/confirm';
import { toast, toastError } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { conflictOf } from '../conflict/conflict-of';
import { useClashWords } from '../conflict/useClashWords';
import { stepOn } from './step-on';

/** Also runs from a toast's Undo, when the screen may be gone, so it draws no sheet of its own. */
export function useRestoreVisit() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useClashWords();
  const restoreVisit = useApiMutation('restoreVisit');

  async function offerAnotherTime(visit: Visit, conflict: Conflict<Visit>) {
    const wanted = await confirm({
      icon: 'event-busy',
      title: words.title(conflict),
      message: t('booking.cancel.refused', {
        clash: words.brief(conflict),
        customer: visit.customerName,
      }),
      confirmLabel: t('booking.cancel.rebook'),
      cancelLabel: t('booking.cancel.leave'),
    });
    if (wanted) navigation.navigate('VisitForm', { sourceId: visit.id, as: 'rebook' });
  }

  return async function restore(visit: Visit) {
    try {
      await restoreVisit.mutateAsync(stepOn(visit));
      toast(t('booking.cancel.restored', { customer: visit.customerName }));
      return true;
    } catch (error) {
      const conflict = conflictOf(error, visit);
      if (conflict) await offerAnotherTime(visit, conflict);
      else toastError(error);
      return false;
    }
  };
}
