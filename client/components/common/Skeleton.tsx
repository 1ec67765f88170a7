import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { ContentLoader } from './content-loader';
import { colors } from './theme';

const GAP = 12;

interface SkeletonProps {
  rows?: number;
  rowHeight?: number;
  className?: string;
}

export function Skeleton({ rows = 5, rowHeight = 64, className = 'p-4' }: SkeletonProps) {
  const { t } = useTranslation();
  const step = rowHeight + GAP;
  return (
    <View role="progressbar" aria-label={t('common.loading')} className={className}>
      <ContentLoader
        width="100%"
        height={rows * step - GAP}
        backgroundColor={colors.field}
        foregroundColor={colors['muted-tint']}
      >
        {Array.from({ length: rows }, (_, row) => (
          <Rect key={row} y={row * step} width="100%" height={rowHeight} rx={16} />
        ))}
      </ContentLoader>
    </View>
  );
}
