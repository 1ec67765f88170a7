import { View } from 'react-native';
import { colors } from '@/components/common/theme';
import type { Load } from '../layout/board';

interface Props extends Pick<Load, 'bookedMin' | 'workingMin'> {
  color: string;
  className?: string;
}

/** `bookedMin` as a fraction of `workingMin`; the warning colour replaces `color` above 100%. */
export function LoadBar({ bookedMin, workingMin, color, className = '' }: Props) {
  const utilization = bookedMin > 0 ? bookedMin / workingMin : 0;
  const backgroundColor = utilization > 1 ? colors.warning : color;
  return (
    <View className={`h-1 rounded-full bg-grid ${className}`}>
      <View
        className="h-1 rounded-full"
        style={{ width: `${Math.min(1, utilization) * 100}%`, backgroundColor }}
      />
    </View>
  );
}
