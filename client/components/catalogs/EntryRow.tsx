import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { dotted } from '@/components/common/dotted';
import { ListRow } from '@/components/common/ListRow';
import { useFormat } from '@/i18n/useFormat';
import type { Catalog, Entry } from './queries';
import { useRetireEntry } from './useRetireEntry';

function useDescription(entry: Entry) {
  const { t } = useTranslation();
  const format = useFormat();
  if ('durationMin' in entry) {
    return dotted(
      format.duration(entry.durationMin),
      entry.priceCents !== null && format.money(entry.priceCents),
    );
  }
  if (!('unit' in entry)) return undefined;
  return dotted(
    entry.activeIngredient,
    entry.registrationNumber && t('catalogs.registration', { number: entry.registrationNumber }),
    t('catalogs.measuredIn', { unit: t(`terms.unit.${entry.unit}`) }),
  );
}

interface EntryRowProps {
  catalog: Catalog;
  entry: Entry;
  onEdit: () => void;
}

export function EntryRow({ catalog, entry, onEdit }: EntryRowProps) {
  const { t } = useTranslation();
  const { restoreEntry, isPending } = useRetireEntry(catalog);
  const description = useDescription(entry);

  const restoreButton = (
    <Button
      variant="outline"
      label={t('catalogs.bringBack')}
      aria-label={t('catalogs.bringBackNamed', { name: entry.name })}
      busy={isPending}
      onPress={() => restoreEntry(entry)}
    />
  );

  return (
    <View className="border-b border-grid">
      <ListRow
        className="-mx-3"
        title={entry.name}
        subtitle={description}
        trailing={entry.retired ? restoreButton : undefined}
        onPress={entry.retired ? undefined : onEdit}
      />
    </View>
  );
}
