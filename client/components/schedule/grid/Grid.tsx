import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { SIDE_PANEL_WIDTH } from '@/components/common/FormScreen';
import { useIsWide } from '@/hooks/useIsWide';
import { useNow } from '@/hooks/useNow';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useFormat } from '@/i18n/useFormat';
import { useAppSelector } from '@/store/hooks';
import { useDrag, type DragStore } from '../drag/drag-store';
import { DragCaption } from '../drag/DragCaption';
import { Ghost } from '../drag/Ghost';
import type { Board } from '../layout/board';
import { locateNow } from '../layout/hour-board';
import type { Place } from '../layout/places';
import { offsetShowing, type RenderRange, type Viewport } from '../layout/viewport';
import { BoardBackground } from './BoardBackground';
import type { GridActions } from './grid-actions';
import { LaneBody } from './LaneBody';
import { LaneHeader } from './LaneHeader';
import { DayGutter, DayLines, HourGutter, HourLines, NowMarker } from './Rulers';
import { Scroller } from './Scroller';
import type { ScrollerHandle } from './scroller-props';
import { Spotlight, type SpotlightRequest } from './Spotlight';
import { useBoardInput } from './useBoardInput';
import { useRenderRange } from './useRenderRange';
import { useScrollPosition } from './useScrollPosition';

interface Props {
  board: Board;
  store: DragStore;
  date: string;
  today: string;
  isLoaded: boolean;
  editable: boolean;
  spotlight?: SpotlightRequest;
  actions: GridActions;
}

/** Lets the end of the board scroll clear of the floating buttons. */
const END_ROOM = 80;

export const Grid = memo(function Grid({
  board,
  store,
  date,
  today,
  isLoaded,
  editable,
  spotlight,
  actions,
}: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  const now = useNow();
  const scroller = useRef<ScrollerHandle>(null);
  const { laneWidth, headerRange, bodyRange, isMeasured, updateViewport } = useRenderRange(board);
  const recordScroll = useScrollPosition({
    scroller,
    board,
    laneWidth,
    date,
    isReady: isMeasured && isLoaded,
  });
  const input = useBoardInput({ board, laneWidth, store, scroller, enabled: editable, actions });
  const grip = useDrag(store, (drag) => drag?.grip);

  const onViewport = useStableCallback((viewport: Viewport) => {
    recordScroll(viewport);
    updateViewport(viewport);
  });

  // The visit form's side panel covers the last lanes. A margin of its width lets them scroll out.
  const hasDraft = useAppSelector((state) => state.visitDraft !== null);
  const coveredWidth = useIsWide() && hasDraft ? SIDE_PANEL_WIDTH : 0;

  function scrollIntoView(target: Place) {
    if (!scroller.current) return;
    const viewport = scroller.current.viewport();
    const visibleArea = { ...viewport, width: viewport.width - coveredWidth };
    scroller.current.scrollTo(offsetShowing(visibleArea, target, laneWidth));
  }

  const listed = board.kind === 'week';
  const byDate = !listed && board.lanesAre === 'dates';
  const nowPosition = listed ? undefined : locateNow(board, now);
  const width = board.lanes.length * laneWidth;
  const selectLanes = ({ firstLane, lastLane }: RenderRange) =>
    board.lanes
      .map((lane, index) => ({
        lane,
        index,
        frame: { left: index * laneWidth, width: laneWidth, f },
      }))
      .filter(
        ({ lane, index }) =>
          (isMeasured && index >= firstLane && index <= lastLane) || lane.key === grip?.lane.key,
      );

  const header = selectLanes(headerRange).map(({ lane, frame }) => (
    <LaneHeader
      key={lane.key}
      {...frame}
      {...lane.load}
      member={lane.member}
      date={byDate ? lane.date : undefined}
      isToday={byDate && lane.date === today}
      isLoaded={isLoaded}
      onPress={byDate ? actions.openDay : actions.openMember}
    />
  ));
  const gutter = listed ? (
    <DayGutter rows={board.rows} onPress={actions.openDay} />
  ) : (
    <>
      <HourGutter hourHeight={board.hourHeight} nowTop={nowPosition?.top} />
      {nowPosition && <NowMarker top={nowPosition.top} />}
    </>
  );
  const bodies = selectLanes(bodyRange).map(({ lane, frame }) => (
    <LaneBody
      key={lane.key}
      {...frame}
      {...{ lane, listed, editable }}
      label={byDate ? f.dateLong(lane.date) : lane.member.name}
      // A day's few blocks are all drawn, so that Tab and a screen reader reach each of them.
      from={listed ? bodyRange.top : 0}
      to={listed ? bodyRange.bottom : board.height}
      heldId={lane.key === grip?.lane.key ? grip.block?.id : undefined}
      nowTop={lane.date === nowPosition?.date ? nowPosition.top : undefined}
      onOpen={input.tapVisit}
      onBook={input.tapGap}
    />
  ));

  return (
    <GestureHandlerRootView>
      <Scroller
        ref={scroller}
        label={t('schedule.board')}
        height={board.height + END_ROOM}
        width={width + coveredWidth}
        {...{ header, gutter, onViewport }}
      >
        <GestureDetector gesture={input.gesture} touchAction="manipulation">
          <View
            collapsable={false}
            style={{ width, height: board.height, marginRight: coveredWidth }}
          >
            <BoardBackground {...{ board, laneWidth, editable }} onPress={input.tapEmpty} />
            {!listed && <HourLines hourHeight={board.hourHeight} />}
            {bodies}
            {listed && <DayLines rows={board.rows} />}
            {isMeasured && spotlight && (
              <Spotlight request={spotlight} reveal={scrollIntoView} {...{ board, laneWidth }} />
            )}
            {isMeasured && <Ghost reveal={scrollIntoView} {...{ board, laneWidth, store }} />}
          </View>
        </GestureDetector>
      </Scroller>
      <DragCaption store={store} />
    </GestureHandlerRootView>
  );
});
