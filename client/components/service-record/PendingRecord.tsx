import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';

/** The record section of a visit that another member has in progress. */
export function PendingRecord({ onFillIn }: { onFillIn: () => void }) {
  const { t } = useTranslation();
  return (
    <Section title={t('record.title')}>
      <Text tone="muted">{t('record.pending')}</Text>
      <Button
        variant="outline"
        icon="edit-note"
        label={t('record.fillIn')}
        className="self-start"
        onPress={onFillIn}
      />
    </Section>
  );
}
