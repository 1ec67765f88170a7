import type { AttentionItem } from '@nightjar/domain/model/attention';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/common/confirm';
import { toastOutcome } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';

/** Dismisses with an Undo. A handed record is asked about first, being the only copy of its work. */
export function useDismiss({ id, kind }: AttentionItem, customer: string) {
  const { t } = useTranslation();
  const hide = useApiMutation('dismissAttention');
  const restore = useApiMutation('restoreAttention');

  const isSure = () =>
    confirm({
      title: t('attention.handed.dismissTitle'),
      message: t('attention.handed.dismissMessage', { customer }),
      confirmLabel: t('attention.dismiss'),
      danger: true,
    });

  async function dismiss() {
    if (kind === 'handed_record' && !(await isSure())) return;
    await toastOutcome(hide.mutateAsync({ id, kind }), t('attention.dismissed', { customer }), {
      label: t('common.undo'),
      onPress: () =>
        toastOutcome(restore.mutateAsync({ id, kind }), t('attention.restored', { customer })),
    });
  }
  return { dismiss, busy: hide.isPending };
}
