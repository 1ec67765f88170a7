import { memo } from 'react';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { colors, memberColor } from '@/components/common/theme';
import { linesIn, oneLine } from '../grid/block-styles';
import type { Place } from '../layout/places';

interface Props extends Place {
  laneWidth: number;
  title: string;
  time: string;
  /** What speaks against it, in the colour of `tone`. */
  note?: string;
  tone?: 'conflict' | 'warning';
  colorIndex?: number;
  /** It is being carried, a little to the side so that what lies under it shows. */
  lifted?: boolean;
  /** The lifted block covers the top of the conflicting one, whose title then goes to the bottom. */
  isTopCovered?: boolean;
  /** Renders `note` next to a block that is too short to contain it. */
  canNoteOverflow?: boolean;
}

const frame = {
  position: 'absolute',
  top: 0,
  left: 0,
  pointerEvents: 'none',
  ...Platform.select({ web: { willChange: 'transform' } }),
} as const;

/** Runs off the JavaScript thread on every platform. */
const transition = { transitionProperty: 'transform', transitionDuration: '70ms' } as const;

export const GhostBlock = memo(function GhostBlock({
  index,
  top,
  height,
  laneWidth,
  title,
  time,
  note,
  tone,
  colorIndex,
  lifted,
  isTopCovered,
  canNoteOverflow,
}: Props) {
  // Only the lifted block moves, and a plain View is cheaper to mount.
  const Container = lifted ? Animated.View : View;
  const transform = [{ translateX: index * laneWidth }, { translateY: top }];
  const { strong, tint } = tone
    ? { strong: colors[tone], tint: colors[`${tone}-tint`] }
    : memberColor(colorIndex);
  const colorStyle = { borderColor: strong, backgroundColor: tint };
  const lineCount = linesIn(height);
  const direction = isTopCovered && !lifted ? 'flex-col-reverse' : 'flex-col';
  const notePosition = isTopCovered ? 'absolute inset-x-0 bottom-full mb-0.5' : 'mt-0.5';
  const leftMargin = lifted && tone === 'conflict' ? 'ml-4' : 'ml-1';

  const noteRow = note && (
    <View className="flex-row gap-1">
      <Icon name="warning" size={14} color={tone} />
      <Text
        {...oneLine}
        numberOfLines={lineCount > 2 ? lineCount - 2 : 3}
        variant="captionStrong"
        tone={tone}
        className="flex-1"
      >
        {note}
      </Text>
    </View>
  );
  return (
    <Container
      aria-hidden
      testID={lifted ? 'ghost' : 'in-the-way'}
      style={[frame, lifted && transition, { width: laneWidth, transform }]}
    >
      <View
        className={`mr-0.5 overflow-hidden rounded-lg border-2 px-2 ${leftMargin} ${lineCount > 2 ? `py-[3px] ${direction}` : 'justify-center'} ${lifted ? 'shadow-lg' : ''}`}
        style={{ height, ...colorStyle }}
      >
        <Text {...oneLine} variant="captionStrong" tone={tone}>
          {lineCount > 1 ? title : `${time} ${title}`}
        </Text>
        {lineCount > 1 && (
          <Text {...oneLine} variant="caption" tone={tone}>
            {time}
          </Text>
        )}
        {lineCount > 2 && noteRow}
      </View>
      {canNoteOverflow && lineCount <= 2 && noteRow && (
        <View
          className={`mr-0.5 rounded-lg border px-2 py-1 shadow-lg ${leftMargin} ${notePosition}`}
          style={colorStyle}
        >
          {noteRow}
        </View>
      )}
    </Container>
  );
});
