import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

const Gap = () => <View className="h-2.5" />;

/** A long list of cards in a screen or sheet that does not scroll by itself. */
export function CardList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 20 }}
      {...props}
    />
  );
}
