import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';

/** A list, with its detail beside it where there is room and something to show. */
export function ListDetail({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const split = useIsWide() && Boolean(detail);
  return (
    <View className="flex-1 flex-row">
      <View className={split ? 'w-2/5 max-w-sm border-r border-grid' : 'flex-1'}>{list}</View>
      {split && <View className="flex-1 pt-4">{detail}</View>}
    </View>
  );
}
