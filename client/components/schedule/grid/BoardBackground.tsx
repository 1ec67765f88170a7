import { isBookable } from '@nightjar/domain/model/member';
import { spanOf } from '@nightjar/domain/schedule/diary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View, type PointerEvent } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useFormat } from '@/i18n/useFormat';
import { TAP_SLOT_MIN, tappedStart } from '../drag/aim';
import { spotAt, type Surface } from '../drag/pointer-drag';
import { bottomOf, type Point } from '../layout/board';
import { boxOn } from '../layout/hour-board';
import { blockFrame, blockStyles as styles, oneLine } from './block-styles';

/** The slot that a click at `point` books, cut off at the next block. */
function findSlot({ board, laneWidth }: Surface, point: Point) {
  const spot = spotAt({ board, laneWidth }, point);
  if (board.kind !== 'hours' || !spot || !isBookable(spot.lane.member)) return undefined;
  const startAt = tappedStart(board, spot);
  const box = boxOn(board, spot.lane.date, spanOf({ startAt, durationMin: TAP_SLOT_MIN }));
  const nextTop = spot.lane.blocks.find(({ top }) => top > box.top)?.top ?? Infinity;
  const height = Math.min(bottomOf(box), nextTop) - box.top;
  return { board, startAt, top: box.top, height, left: spot.index * laneWidth };
}

interface Props extends Surface {
  editable: boolean;
  onPress: () => void;
}

/** Receives presses on empty time, and previews the slot under a hovering mouse. */
export function BoardBackground({ editable, onPress, ...surface }: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  const [slot, setSlot] = useState<ReturnType<typeof findSlot>>();

  function updateSlot({ nativeEvent: { pointerType, buttons, offsetX, offsetY } }: PointerEvent) {
    const isHovering = editable && pointerType === 'mouse' && buttons === 0;
    const nextSlot = isHovering ? findSlot(surface, { x: offsetX, y: offsetY }) : undefined;
    if (!shallowEqual(slot, nextSlot)) setSlot(nextSlot);
  }

  return (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        onPointerMove={updateSlot}
        onHoverOut={() => setSlot(undefined)}
        className={`absolute inset-0 web:outline-none ${editable ? 'web:cursor-cell' : 'web:cursor-default'}`}
      />
      {slot?.board === surface.board && (
        <View
          aria-hidden
          className="pointer-events-none absolute z-[1]"
          style={{ left: slot.left, width: surface.laneWidth }}
        >
          <View
            className="bg-white"
            style={[styles.block, styles.short, styles.gap, blockFrame(slot.top, slot.height)]}
          >
            <Text {...oneLine} style={styles.detail}>
              {t('schedule.slot', { time: f.time(slot.startAt) })}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}
