import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body } from '@/components/common/Body';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { EntryRow } from './EntryRow';
import { type Catalog, type Entry, useWholeCatalog } from './queries';

interface EntryListProps {
  catalog: Catalog;
  /** Without an entry, for a new one. */
  onEdit: (entry?: Entry) => void;
}

export function EntryList({ catalog, onEdit }: EntryListProps) {
  const { t } = useTranslation();
  const rows = (entries: Entry[], retired: boolean) => (
    <View>
      {entries
        .filter((entry) => entry.retired === retired)
        .map((entry) => (
          <EntryRow key={entry.id} catalog={catalog} entry={entry} onEdit={() => onEdit(entry)} />
        ))}
    </View>
  );

  return (
    <QueryView
      query={useWholeCatalog(catalog)}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState
          picture={catalog === 'serviceTypes' ? 'calendar' : 'flask'}
          title={t(`catalogs.${catalog}.empty`)}
          message={t(`catalogs.${catalog}.purpose`)}
          action={{ label: t('catalogs.addFirst'), onPress: onEdit }}
        />
      }
    >
      {({ items }) => (
        <Body>
          <View className="gap-6 pb-16">
            {rows(items, false)}
            {items.some((entry) => entry.retired) && (
              <Section title={t('catalogs.retired')}>
                <Text variant="small" tone="muted" className="-mt-2">
                  {t('catalogs.retiredHint')}
                </Text>
                {rows(items, true)}
              </Section>
            )}
          </View>
        </Body>
      )}
    </QueryView>
  );
}
