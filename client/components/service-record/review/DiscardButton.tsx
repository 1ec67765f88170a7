import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { useCloseWork } from './useCloseWork';

export function DiscardButton({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const closeWork = useCloseWork(visitId);

  async function discard() {
    const sure = await confirm({
      title: t('review.discardTitle'),
      message: t('review.discardMessage'),
      confirmLabel: t('review.discard'),
      danger: true,
    });
    if (sure) await closeWork();
  }

  return <Button large variant="outline" label={t('review.discard')} onPress={discard} />;
}
