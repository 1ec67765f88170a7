import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, type TextInputKeyPressEvent, View } from 'react-native';
import { Button } from './Button';
import { FormError } from './FormError';
import { PickerRow } from './PickerRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { type PickerRowData, type PickerSource, usePickerRows } from './usePickerRows';

export type { PickerOption } from './PickerRow';

export interface PickerProps extends PickerSource {
  title: string;
  selected?: readonly string[];
  /** Stays open after a pick, which ticks or unticks its row. */
  multiple?: boolean;
  onPick: (value: string) => void;
  /** Also called after a single pick. */
  onClose: () => void;
  failure?: unknown;
  onEndReached?: () => void;
}

const arrowSteps: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export function Picker(props: PickerProps) {
  const { title, selected = [], multiple, onPick, onClose, failure, onEndReached } = props;
  const { t } = useTranslation();
  const { text, setText, search, rows, waiting } = usePickerRows(props);
  const [highlight, setHighlight] = useState(-1);
  const list = useRef<FlatList<PickerRowData>>(null);
  const role = multiple ? 'checkbox' : 'radio';

  function type(typed: string) {
    setText(typed);
    setHighlight(typed ? 0 : -1);
  }

  function pick(row?: PickerRowData) {
    if (!row || row.disabled) return;
    if (row.adds) props.add?.onPress(search);
    else onPick(row.value);
    if (!multiple) onClose();
    else if (text) type('');
  }

  function moveHighlight(event: TextInputKeyPressEvent) {
    const step = arrowSteps[event.nativeEvent.key];
    if (!step || rows.length === 0) return;
    event.preventDefault();
    const index = Math.max(0, Math.min(rows.length - 1, highlight + step));
    setHighlight(index);
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  const done = <Button large className="flex-1" label={t('common.done')} onPress={onClose} />;
  return (
    <Sheet title={title} onClose={onClose} scroll={false} footer={multiple && done}>
      <View className="h-[440px] shrink gap-2 pb-2">
        <View className="gap-2 px-5">
          <SearchField
            label={t('common.search')}
            value={text}
            onChange={type}
            // A browser's modal focuses it anyway, and then knows where to return the focus.
            autoFocus={Platform.OS !== 'web' && props.onSearch !== undefined}
            blurOnSubmit={false}
            onKeyPress={moveHighlight}
            onSubmitEditing={() => !waiting && pick(rows[highlight])}
          />
          <FormError error={failure} />
        </View>
        <FlatList
          ref={list}
          data={rows}
          keyExtractor={(row) => row.value}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={20}
          onEndReached={onEndReached}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            list.current?.scrollToOffset({ offset: index * averageItemLength })
          }
          renderItem={({ item, index }) => (
            <PickerRow
              option={item}
              role={item.adds ? 'button' : role}
              checked={selected.includes(item.value)}
              highlighted={index === highlight && !waiting}
              onPress={() => pick(item)}
            />
          )}
          ListFooterComponent={props.loading ? <Spinner className="p-4" /> : null}
          ListEmptyComponent={
            waiting || failure ? null : (
              <Text tone="muted" className="p-6 text-center">
                {search ? t('common.noMatches', { text: search }) : t('common.noOptions')}
              </Text>
            )
          }
        />
      </View>
    </Sheet>
  );
}
