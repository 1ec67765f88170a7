import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Gradient } from '@/components/common/Gradient';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { colors } from '@/components/common/theme';

const points = [
  { icon: 'calendar-month', text: 'auth.pitch.schedule' },
  { icon: 'cloud-off', text: 'auth.pitch.records' },
  { icon: 'bar-chart', text: 'auth.pitch.reports' },
] as const;

const FAR_ROOFS =
  'M0 260V150h50v-30h60v50h40l40-36 40 36h30v-70h56v56h44v24h70l36-32 36 32h28v-54h70v134z';
const NEAR_ROOFS =
  'M0 260v-52h24l50-44 22 19v-15h14v28l14 12h36v-24h84v36h30l56-50 56 50h34v-18h56v18h18l46-42 46 42h14v40z';
const WINDOWS =
  'M66 204h16v18H66zm114-2h14v14h-14zm30 0h14v14h-14zm111 6h18v20h-18zm211 6h16v18h-16z';

/** A street at dusk, when the nightjar hunts. */
function Skyline() {
  return (
    <View aria-hidden className="aspect-[600/260] w-full">
      <Svg viewBox="0 0 600 260" width="100%" height="100%">
        <Circle cx={410} cy={120} r={84} fill={colors.white} opacity={0.22} />
        <Path d={FAR_ROOFS} fill={colors.ink} opacity={0.3} />
        <Path d={NEAR_ROOFS} fill={colors.ink} />
        <Path d={WINDOWS} fill={colors['warning-tint']} />
      </Svg>
    </View>
  );
}

export function Pitch() {
  const { t } = useTranslation();
  return (
    <Gradient className="m-4 w-5/12 max-w-2xl overflow-hidden rounded-3xl">
      <View className="grow justify-center gap-4 px-12 pt-10">
        <Text
          variant="strong"
          tone="white"
          className="mb-4"
          style={{ fontSize: 34, lineHeight: 42 }}
        >
          {t('auth.pitch.title')}
        </Text>
        {points.map(({ icon, text }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <Icon name={icon} size={22} color="white" />
            <Text tone="white" className="flex-1">
              {t(text)}
            </Text>
          </View>
        ))}
      </View>
      <Skyline />
    </Gradient>
  );
}
