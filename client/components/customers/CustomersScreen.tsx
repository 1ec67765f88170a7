import { isOffice } from '@nightjar/domain/rights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabProps } from '@/app/routes';
import { Body } from '@/components/common/Body';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { ListDetail } from '@/components/common/ListDetail';
import { ListScreen } from '@/components/common/ListScreen';
import { SearchField } from '@/components/common/SearchField';
import { useDebounced } from '@/components/common/useDebounced';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { CustomerList } from './CustomerList';
import { CustomerProfile } from './CustomerProfile';
import { NoCustomers } from './NoCustomers';
import { useCustomers } from './queries';

export function CustomersScreen({ route, navigation }: TabProps<'Customers'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canAdd = isOffice(useSession().member.role);
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const q = useDebounced(search.trim());
  const query = useCustomers({ q, archived });
  const selectedId = isWide ? route.params?.id : undefined;

  const add = () => navigation.navigate('CustomerForm');
  const open = (id: string) =>
    isWide ? navigation.setParams({ id }) : navigation.navigate('Customer', { id });

  const profile = selectedId && (
    <Body key={selectedId}>
      <CustomerProfile id={selectedId} onDeleted={() => navigation.setParams({ id: undefined })} />
    </Body>
  );
  const prompt = query.data?.length !== 0 && (
    <EmptyState
      picture="people"
      title={t('customers.empty.unchosen')}
      message={t('customers.empty.unchosenHint')}
    />
  );

  return (
    <ListScreen
      title={t('customers.title')}
      add={canAdd && { label: t('customers.add'), onPress: add }}
      actions={
        canAdd && (
          <Chip
            icon="archive"
            label={t('customers.archived')}
            selected={archived}
            onPress={() => setArchived(!archived)}
          />
        )
      }
      above={
        <SearchField
          label={t('customers.search')}
          value={search}
          onChange={setSearch}
          className="wide:max-w-sm"
        />
      }
    >
      <ListDetail
        detail={profile || prompt}
        list={
          <CustomerList
            // A new search starts at the top.
            key={`${archived} ${q}`}
            query={query}
            selectedId={selectedId}
            onOpen={open}
            empty={<NoCustomers q={q} archived={archived} onAdd={canAdd ? add : undefined} />}
          />
        }
      />
    </ListScreen>
  );
}
