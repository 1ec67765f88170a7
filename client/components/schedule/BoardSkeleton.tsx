import { useWindowDimensions, View } from 'react-native';
import { Skeleton } from '@/components/common/Skeleton';
import { GUTTER_WIDTH, HEADER_HEIGHT } from './layout/viewport';

const columns = [
  { rows: 5, rowHeight: 72, className: 'px-1 pt-10' },
  { rows: 3, rowHeight: 112, className: 'px-1 pt-20' },
  { rows: 6, rowHeight: 56, className: 'px-1 pt-10' },
  { rows: 4, rowHeight: 92, className: 'px-1 pt-28' },
  { rows: 4, rowHeight: 72, className: 'px-1 pt-16' },
];
const MIN_COLUMN_WIDTH = 160;

/** The board's outline, shown until the first day has loaded. */
export function BoardSkeleton() {
  const columnCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);
  return (
    <View className="flex-1 flex-row" style={{ paddingLeft: GUTTER_WIDTH }}>
      {columns.slice(0, columnCount).map((column, index) => (
        <View key={index} aria-hidden={index > 0} className="flex-1 border-l border-grid">
          <View
            className="flex-row items-center gap-2 border-b border-grid px-2"
            style={{ height: HEADER_HEIGHT }}
          >
            <View className="h-8 w-8 rounded-full bg-field" />
            <View className="h-3 w-20 rounded-full bg-field" />
          </View>
          <Skeleton {...column} />
        </View>
      ))}
    </View>
  );
}
