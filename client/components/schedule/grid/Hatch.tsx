import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors } from '@/components/common/theme';

export function Hatch() {
  return (
    <Svg style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id="hatch" width={12} height={12} patternUnits="userSpaceOnUse">
          <Rect width={12} height={12} fill={colors.page} />
          <Path d="M0 12 12 0" stroke={colors.line} strokeWidth={0.7} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#hatch)" />
    </Svg>
  );
}
