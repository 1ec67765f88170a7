import { useTranslation } from 'react-i18next';
import { toastOutcome } from '@/components/common/toast';
import { type Catalog, type Entry, useUpdateEntry } from './queries';

/** Both functions show a toast, and resolve to whether the request succeeded. */
export function useRetireEntry(catalog: Catalog) {
  const { t } = useTranslation();
  const { mutateAsync: updateEntry, isPending } = useUpdateEntry(catalog);

  const restoreEntry = ({ id, name }: Entry) =>
    toastOutcome(updateEntry({ id, retired: false }), t('catalogs.broughtBack', { name }));

  const retireEntry = (entry: Entry) =>
    toastOutcome(
      updateEntry({ id: entry.id, retired: true }),
      t('catalogs.retiredNamed', { name: entry.name }),
      { label: t('common.undo'), onPress: () => restoreEntry(entry) },
    );

  return { retireEntry, restoreEntry, isPending };
}
