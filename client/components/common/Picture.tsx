import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from './theme';

/** Each is a white shape, its inner lines, and one stroke in the brand's colour. */
const drawings = {
  calendar: {
    shape: 'M56 36h48a8 8 0 0 1 8 8v40a8 8 0 0 1-8 8H56a8 8 0 0 1-8-8V44a8 8 0 0 1 8-8z',
    lines: 'M48 52h64M64 29v13M96 29v13',
    accent: 'M65 69q9-4 15 7q6-11 15-7',
  },
  people: {
    shape: 'M48 58l32-27 32 27v28a6 6 0 0 1-6 6H54a6 6 0 0 1-6-6z',
    lines: 'M41 64l7-6M119 64l-7-6M100 47V35',
    accent: 'M80 54a7 7 0 1 0 .01 0zM67 84a13 11 0 0 1 26 0',
  },
  search: {
    shape: 'M75 31a25 25 0 1 0 .01 0z',
    lines: 'M93 74l19 19',
    accent: 'M61 56a14 14 0 0 1 14-14',
  },
  flask: {
    shape: 'M71 30v22L52 83a6 6 0 0 0 5 9h46a6 6 0 0 0 5-9L89 52V30z',
    lines: 'M65 30h30M82 41h7',
    accent: 'M66 77q7-6 14 0t14 0',
  },
  chart: {
    shape: 'M54 32h52a8 8 0 0 1 8 8v44a8 8 0 0 1-8 8H54a8 8 0 0 1-8-8V40a8 8 0 0 1 8-8z',
    lines: 'M62 79V68M74 79V58M86 79V64',
    accent: 'M98 79V46',
  },
  done: {
    shape: 'M80 31a30 30 0 1 0 .01 0z',
    lines: 'M113 35l5-5M118 46l7-2',
    accent: 'M67 62l9 9 18-19',
  },
  offline: {
    shape: 'M59 84a16 16 0 0 1-2-32a23 23 0 0 1 44-2a17 17 0 0 1 1 34z',
    lines: 'M70 94h20',
    accent: 'M72 55l16 16M88 55L72 71',
  },
};
export type PictureName = keyof typeof drawings;

export function Picture({ name }: { name: PictureName }) {
  const { shape, lines, accent } = drawings[name];
  return (
    <View aria-hidden>
      <Svg width={176} height={132} viewBox="0 0 160 120">
        <Circle cx={80} cy={61} r={54} fill={colors.page} />
        <Circle cx={122} cy={26} r={15} fill={colors['brand-tint']} />
        <Circle cx={24} cy={36} r={2.5} fill={colors.line} />
        <Circle cx={142} cy={78} r={2} fill={colors.line} />
        <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={shape} fill={colors.white} stroke={colors.muted} />
          <Path d={lines} stroke={colors.muted} />
          <Path d={accent} stroke={colors['brand-end']} />
        </G>
      </Svg>
    </View>
  );
}
