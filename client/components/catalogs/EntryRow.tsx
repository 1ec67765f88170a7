import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { dotted } from '@/components/common/dotted';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { toastOutcome } from '@/components/common/toast';
import { useFormat } from '@/i18n/useFormat';
import { type Catalog, type Entry, useUpdateEntry } from './queries';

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
  const update = useUpdateEntry(catalog);
  const { id, name } = entry;

  const bringBack = () =>
    toastOutcome(update.mutateAsync({ id, retired: false }), t('catalogs.broughtBack', { name }));
  const retire = () =>
    toastOutcome(update.mutateAsync({ id, retired: true }), t('catalogs.retiredNamed', { name }), {
      label: t('common.undo'),
      onPress: bringBack,
    });

  const verb = entry.retired ? 'bringBack' : 'retire';
  return (
    <View className="border-b border-grid">
      <ListRow
        className="-mx-3"
        title={name}
        subtitle={useDescription(entry)}
        trailing={
          <View className="flex-row gap-2">
            {!entry.retired && (
              <IconButton icon="edit" label={t('common.editNamed', { name })} onPress={onEdit} />
            )}
            <Button
              variant="outline"
              label={t(`catalogs.${verb}`)}
              aria-label={t(`catalogs.${verb}Named`, { name })}
              busy={update.isPending}
              onPress={entry.retired ? bringBack : retire}
            />
          </View>
        }
      />
    </View>
  );
}
