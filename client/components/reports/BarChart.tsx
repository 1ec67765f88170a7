import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { colors } from '@/components/common/theme';

const HEIGHT = 190;
const LABEL_WIDTH = 64;
const WIDEST_BAR = 56;

export interface Bar {
  label: string;
  value: number;
}

interface BarChartProps {
  bars: Bar[];
  ticks: Bar[];
  xTitle: string;
  yTitle: string;
  /** The chart in words, for a screen reader. */
  description: string;
}

const caption = { variant: 'caption', tone: 'muted', allowFontScaling: false } as const;

/** The labels are ordinary text, since SVG text loses its font when a browser captures it. */
export function BarChart({ bars, ticks, xTitle, yTitle, description }: BarChartProps) {
  const [width, setWidth] = useState(0);
  const top = ticks.at(-1)?.value ?? 1;
  const heightOf = (value: number) => (value / top) * (HEIGHT - 1);
  const slot = width / bars.length;
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR);
  const labelRoom = Math.max(...bars.map(({ label }) => label.length)) * 7 + 10;
  const labelEvery = Math.ceil(labelRoom / slot);

  return (
    <View accessible role="img" aria-label={description}>
      <Text {...caption} variant="captionStrong" className="mb-4">
        {yTitle}
      </Text>
      <View className="flex-row gap-2 pr-2">
        <View
          className="-mt-2 flex-col-reverse items-end justify-between"
          style={{ height: HEIGHT + 16 }}
        >
          {ticks.map(({ label, value }) => (
            <Text key={value} {...caption}>
              {label}
            </Text>
          ))}
        </View>
        <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT}>
            {ticks.map(({ value }) => {
              const y = HEIGHT - 0.5 - heightOf(value);
              return <Line key={value} x2={width} y1={y} y2={y} stroke={colors.line} />;
            })}
            {bars.map(({ value }, index) => (
              <Rect
                key={index}
                x={slot * (index + 0.5) - barWidth / 2}
                y={HEIGHT - 1 - heightOf(value)}
                width={barWidth}
                height={heightOf(value)}
                rx={Math.min(4, barWidth / 3)}
                fill={colors.brand}
              />
            ))}
          </Svg>
          <View className="mt-1.5 h-6">
            {bars.map(
              ({ label }, index) =>
                index % labelEvery === 0 && (
                  <Text
                    key={index}
                    {...caption}
                    className="absolute text-center"
                    style={{ width: LABEL_WIDTH, left: slot * (index + 0.5) - LABEL_WIDTH / 2 }}
                  >
                    {label}
                  </Text>
                ),
            )}
          </View>
          <Text {...caption} variant="captionStrong" className="text-center">
            {xTitle}
          </Text>
        </View>
      </View>
    </View>
  );
}
