import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';

interface NoCustomersProps {
  q: string;
  archived: boolean;
  /** Left out for those who may not add customers. */
  onAdd?: () => void;
}

export function NoCustomers({ q, archived, onAdd }: NoCustomersProps) {
  const { t } = useTranslation();
  if (q) {
    return (
      <EmptyState
        picture="search"
        title={t('common.noMatches', { text: q })}
        message={t('customers.empty.noMatch')}
      />
    );
  }
  if (archived) {
    return (
      <EmptyState
        picture="done"
        title={t('customers.empty.noArchived')}
        message={t('customers.empty.archivedHint')}
      />
    );
  }
  return (
    <EmptyState
      picture="people"
      title={t('customers.empty.title')}
      message={t(onAdd ? 'customers.empty.office' : 'customers.empty.technician')}
      action={onAdd && { label: t('customers.empty.action'), onPress: onAdd }}
    />
  );
}
