import { t } from 'i18next';
import { confirm } from './confirm';

export async function confirmDiscard(leave: () => void) {
  const sure = await confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    danger: true,
  });
  if (sure) leave();
}
