import type { AttentionItem } from '@nightjar/domain/model/attention';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/common/confirm';
import { toastOutcome } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';

/** Dismisses an item, with Undo. A `handed_record` needs confirmation: it has no other copy. */
export function useDismiss({ id, kind }: AttentionItem, customer: string) {
  const { t } = useTranslation();
  const dismissal = useApiMutation('dismissAttention');
  const restoration = useApiMutation('restoreAttention');

  const confirmDismissal = () =>
    confirm({
      title: t('attention.handed.dismissTitle'),
      message: t('attention.handed.dismissMessage', { customer }),
      confirmLabel: t('attention.dismiss'),
      danger: true,
    });

  async function dismiss() {
    if (kind === 'handed_record' && !(await confirmDismissal())) return;
    await toastOutcome(
      dismissal.mutateAsync({ id, kind }),
      t('attention.dismissed', { customer }),
      {
        label: t('common.undo'),
        onPress: () =>
          toastOutcome(
            restoration.mutateAsync({ id, kind }),
            t('attention.restored', { customer }),
          ),
      },
    );
  }
  return { dismiss, busy: dismissal.isPending };
}
