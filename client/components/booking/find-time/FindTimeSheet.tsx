import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { OpeningsFinder, type FinderProps } from './OpeningsFinder';

export function FindTimeSheet({ onClose, ...finder }: FinderProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('booking.find.title')} onClose={onClose}>
      <OpeningsFinder {...finder} />
    </Sheet>
  );
}
