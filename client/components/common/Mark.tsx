import Svg, { Path } from 'react-native-svg';
import { Gradient } from './Gradient';
import { colors } from './theme';

const bird = 'M8 44 24 34 14 10 36 28 48 28 40 36 44 56 30 40z';

/** A nightjar, with its long barred wings, closing on a moth in the evening sky. */
export function Mark({ size = 32 }: { size?: number }) {
  return (
    <Gradient aria-hidden style={{ width: size, height: size, borderRadius: size / 2 }}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={bird} fill={colors.white} fillRule="evenodd" />
      </Svg>
    </Gradient>
  );
}
