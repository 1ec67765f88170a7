import Svg, { Path } from 'react-native-svg';
import { Gradient } from './Gradient';
import { colors } from './theme';

const body =
  'M32 16.5C34.6 18 36.2 20.2 36.4 23.5C39.5 21.3 43 20.6 46.2 21.6L48.3 22.6L45.6 31.6C42.4 31.6 39.2 32.8 36.2 35.2C35.6 38 35.2 40 35.2 42L37.6 55Q34.4 55.6 32 53.4Q29.6 55.6 26.4 55L28.8 42C28.8 40 28.4 38 27.8 35.2C24.8 32.8 21.6 31.6 18.4 31.6L15.7 22.6L17.8 21.6C21 20.6 24.5 21.3 27.6 23.5C27.8 20.2 29.4 18 32 16.5Z';
const wingTips =
  'M50.2 23.8C54.4 27 57.4 32.4 58.6 39.5C55.4 35.2 51.8 32.6 47.7 31.8ZM13.8 23.8C9.6 27 6.6 32.4 5.4 39.5C8.6 35.2 12.2 32.6 16.3 31.8Z';
const moth =
  'M32 9.4C33.4 6.4 36.6 6.4 36 9C35.6 11.4 33.6 12.6 32 10.8C30.4 12.6 28.4 11.4 28 9C27.4 6.4 30.6 6.4 32 9.4Z';

/** A nightjar, with its long barred wings, closing on a moth in the evening sky. */
export function Mark({ size = 32 }: { size?: number }) {
  return (
    <Gradient aria-hidden style={{ width: size, height: size, borderRadius: size / 2 }}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={body + wingTips + moth} fill={colors.white} transform="rotate(45 32 32)" />
      </Svg>
    </Gradient>
  );
}
