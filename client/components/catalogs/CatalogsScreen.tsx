import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabProps } from '@/app/routes';
import type { IconName } from '@/components/common/Icon';
import { ListDetail } from '@/components/common/ListDetail';
import { ListRow } from '@/components/common/ListRow';
import { ListScreen } from '@/components/common/ListScreen';
import { Segmented } from '@/components/common/Segmented';
import { useIsWide } from '@/hooks/useIsWide';
import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { type Catalog, catalogs, type Entry } from './queries';

const icons: Record<Catalog, IconName> = {
  pests: 'pest-control',
  products: 'science',
  techniques: 'handyman',
  serviceTypes: 'event-note',
};

export function CatalogsScreen({ route, navigation }: TabProps<'Catalogs'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [editing, setEditing] = useState<{ entry?: Entry }>();
  const catalog = catalogs.find((each) => each === route.params?.list) ?? 'pests';
  const options = catalogs.map((value) => ({ value, label: t(`catalogs.${value}.title`) }));
  const show = (list: Catalog) => navigation.setParams({ list });

  const entries = (
    <EntryList key={catalog} catalog={catalog} onEdit={(entry) => setEditing({ entry })} />
  );
  const menu = (
    <View className="p-2">
      {options.map(({ value, label }) => (
        <ListRow
          key={value}
          icon={icons[value]}
          title={label}
          subtitle={t(`catalogs.${value}.purpose`)}
          selected={value === catalog}
          onPress={() => show(value)}
        />
      ))}
    </View>
  );

  return (
    <ListScreen
      title={t('catalogs.title')}
      back={!isWide}
      add={{ label: t(`catalogs.${catalog}.add`), onPress: () => setEditing({}) }}
      above={
        !isWide && (
          <Segmented
            label={t('catalogs.title')}
            options={options}
            value={catalog}
            onChange={show}
          />
        )
      }
    >
      <ListDetail list={isWide ? menu : entries} detail={entries} />
      {editing && (
        <EntrySheet catalog={catalog} entry={editing.entry} onClose={() => setEditing(undefined)} />
      )}
    </ListScreen>
  );
}
