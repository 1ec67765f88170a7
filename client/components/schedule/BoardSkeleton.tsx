import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER_WIDTH, HEADER_HEIGHT } from './layout/viewport';

const columns = [
  { paddingTop: 40, blockHeights: [78, 58, 118, 38] },
  { paddingTop: 80, blockHeights: [118, 38, 78] },
  { paddingTop: 40, blockHeights: [58, 98, 38, 78] },
  { paddingTop: 120, blockHeights: [78, 118, 58] },
  { paddingTop: 60, blockHeights: [38, 78, 98, 58] },
];
const MIN_COLUMN_WIDTH = 160;

/** The board's outline, shown until the first day has loaded. */
export function BoardSkeleton() {
  const { t } = useTranslation();
  const columnCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 flex-row"
      style={{ paddingLeft: GUTTER_WIDTH }}
    >
      {columns.slice(0, columnCount).map(({ paddingTop, blockHeights }, index) => (
        <View key={index} className="flex-1 border-l border-grid">
          <View
            className="flex-row items-center gap-2 border-b border-grid px-2"
            style={{ height: HEADER_HEIGHT }}
          >
            <View className="h-8 w-8 rounded-full bg-muted-tint" />
            <View className="h-3 w-20 rounded-full bg-muted-tint" />
          </View>
          <View className="gap-5 px-1" style={{ paddingTop }}>
            {blockHeights.map((height) => (
              <View key={height} className="rounded-lg bg-field" style={{ height }} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
