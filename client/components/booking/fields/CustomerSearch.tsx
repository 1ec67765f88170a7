import { limits } from '@nightjar/domain/limits';
import type { Customer } from '@nightjar/domain/model/customer';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { dotted } from '@/components/common/dotted';
import { ErrorState } from '@/components/common/ErrorState';
import { TextField } from '@/components/common/fields/TextField';
import { ListRow } from '@/components/common/ListRow';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useDebounced } from '@/components/common/useDebounced';
import { useCustomers } from '@/components/customers/queries';
import { NewCustomerSheet } from './NewCustomerSheet';
import { rankCustomers } from './rank-customers';

const MAX_MATCH_COUNT = 6;

interface Props {
  error?: string;
  onPick: (customerId: string) => void;
}

const describe = ({ addressLine, city, phone }: Customer) => dotted(addressLine ?? city, phone);

/** Matches appear under the field as it is typed in. Enter picks the highlighted match. */
export function CustomerSearch({ error, onPick }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [adding, setAdding] = useState(false);
  const typed = text.trim();
  const q = useDebounced(typed);
  const search = useCustomers({ q });
  const matches = q ? search.data : undefined;
  const hasNoCustomers = q === '' && !search.isPlaceholderData && search.data?.length === 0;
  const visibleMatches = rankCustomers(matches ?? [], q).slice(0, MAX_MATCH_COUNT);
  const [highlightIndex, setHighlightIndex] = useState(-1);
  const isStale = q !== typed || search.isPlaceholderData;
  const highlighted = isStale
    ? undefined
    : visibleMatches[visibleMatches.length === 1 ? 0 : highlightIndex];

  // Ready for typing at once, and back in view when a save finds it blank.
  const input = useRef<TextInput>(null);
  useEffect(() => input.current?.focus(), [error]);

  function changeText(newText: string) {
    setText(newText);
    setHighlightIndex(-1);
  }

  function moveHighlight(event: TextInputKeyPressEvent) {
    const { key } = event.nativeEvent;
    if (key !== 'ArrowDown' && key !== 'ArrowUp') return;
    event.preventDefault();
    const nextIndex = highlightIndex + (key === 'ArrowDown' ? 1 : -1);
    if (visibleMatches[nextIndex]) setHighlightIndex(nextIndex);
  }

  function renderResults() {
    if (search.error) return <ErrorState error={search.error} onRetry={search.refetch} />;
    if (!matches) return <Skeleton rows={2} rowHeight={44} />;
    return (
      <>
        {visibleMatches.map((customer) => (
          <ListRow
            key={customer.id}
            icon={customer.type === 'commercial' ? 'storefront' : 'home'}
            title={customer.name}
            subtitle={describe(customer)}
            selected={customer === highlighted}
            onPress={() => onPick(customer.id)}
          />
        ))}
        {(matches.length === 0 || matches.length > MAX_MATCH_COUNT) && (
          <Text variant="small" tone="muted" className="px-3 py-2">
            {t(matches.length === 0 ? 'booking.customer.noMatch' : 'booking.customer.more')}
          </Text>
        )}
      </>
    );
  }

  return (
    <View className="gap-2">
      <TextField
        label={t('booking.customer.label')}
        placeholder={t('booking.customer.search')}
        icon="search"
        ref={input}
        maxLength={limits.lineLength}
        blurOnSubmit={false}
        autoCorrect={false}
        autoComplete="off"
        value={text}
        onChange={changeText}
        onKeyPress={moveHighlight}
        onSubmitEditing={() => highlighted && onPick(highlighted.id)}
        error={error && typed ? t('booking.customer.notPicked') : error}
      />
      {(typed !== '' || hasNoCustomers) && (
        <View className="rounded-2xl border border-line p-1">
          {typed !== '' && renderResults()}
          <ListRow
            icon="person-add"
            title={t('booking.customer.add')}
            onPress={() => setAdding(true)}
          />
        </View>
      )}
      {adding && (
        <NewCustomerSheet typed={typed} onAdded={onPick} onClose={() => setAdding(false)} />
      )}
    </View>
  );
}
