import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import type { NamedRecord } from '@/services/outbox/named-record';

export const namesOf = (entries: readonly { name: string }[]) =>
  entries.map(({ name }) => name).join(', ');

function Line({ icon, label, text }: { icon: IconName; label: string; text: string }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <View accessible role="img" aria-label={label} className="pt-px">
        <Icon name={icon} size={16} color="muted" />
      </View>
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** What was found, used and done, in three short lines. */
export function RecordSummary({ record }: { record: NamedRecord }) {
  const { t } = useTranslation();
  const f = useFormat();
  if (record.pests.length === 0) return null;
  const products = record.products.map(({ name, quantity, unit }) => ({
    name: `${name} ${f.quantity(quantity, unit)}`,
  }));

  return (
    <View className="gap-1">
      <Line icon="pest-control" label={t('record.pests')} text={namesOf(record.pests)} />
      <Line icon="science" label={t('record.products')} text={namesOf(products)} />
      <Line icon="handyman" label={t('record.techniques')} text={namesOf(record.techniques)} />
    </View>
  );
}
