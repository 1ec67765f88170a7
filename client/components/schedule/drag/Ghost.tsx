import type { Visit } from '@nightjar/domain/model/visit';
import type { Placement } from '@nightjar/domain/schedule/diary';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useFormat } from '@/i18n/useFormat';
import { useAppSelector } from '@/store/hooks';
import { placesFor, placesOf, type Place } from '../layout/places';
import { useVerdict } from '../moves/useVerdict';
import { useDrag, type Drag, type DragStore } from './drag-store';
import { GhostBlock } from './GhostBlock';
import type { Surface } from './pointer-drag';

interface Props extends Surface {
  reveal: (place: Place) => void;
}

interface Proposal {
  placement: Placement;
  title: string;
  visit?: Visit;
  drag?: Drag;
}

function Proposed({ board, laneWidth, reveal, placement, title, visit, drag }: Props & Proposal) {
  const { t } = useTranslation();
  const f = useFormat();
  const { conflict, note, tone } = useVerdict(placement, visit);
  const hit = conflict?.code === 'visit_conflict' ? conflict.visit : undefined;
  const isTopCovered = hit && Date.parse(placement.startAt) <= Date.parse(hit.startAt);
  // DragCaption shows the note of a touch or keyboard drag.
  const canNoteOverflow = !drag || drag.by === 'mouse';
  const places = placesFor(board, placement).map((place) => ({
    ...place,
    top: drag?.top ?? place.top,
  }));

  const follow = useStableCallback(() => {
    const place = places.find(({ index }) => index === drag?.index) ?? places[0];
    if (place && (!drag || drag.by === 'keyboard')) reveal(place);
  });
  useEffect(follow, [
    follow,
    placement.startAt,
    placement.durationMin,
    placement.technicianId,
    drag?.index,
  ]);

  return (
    <>
      {placesOf(board, placement.id).map(({ index, top, height }) => (
        <View
          key={`${index} ${top}`}
          className="pointer-events-none absolute bg-white/70"
          style={{ top, height, left: index * laneWidth + 3, width: laneWidth - 5 }}
        />
      ))}
      {hit &&
        placesOf(board, hit.id).map((place, order) => (
          <GhostBlock
            key={hit.id + order}
            {...{ ...place, laneWidth, tone, isTopCovered }}
            title={hit.customerName}
            time={f.visitTime(hit)}
            note={t('schedule.drag.clashes', { customer: title })}
          />
        ))}
      {places.map((place, order) => (
        <GhostBlock
          key={order}
          lifted
          {...{ ...place, laneWidth, title, note, tone, isTopCovered, canNoteOverflow }}
          time={f.visitTime(placement)}
          colorIndex={board.lanes[place.index]?.member.colorIndex}
        />
      ))}
    </>
  );
}

/** Where the visit being dragged, or the one in the open form, would go, and what it would hit. */
export function Ghost({ store, ...props }: Props & { store: DragStore }) {
  const { t } = useTranslation();
  const drag = useDrag(store, (current) => current) ?? undefined;
  const draft = useAppSelector((state) => state.visitDraft);
  const placement = drag?.placement ?? draft;
  if (!placement) return null;
  const visit = drag?.grip.block?.visit;
  const title = (visit ?? draft)?.customerName ?? t('schedule.drag.newVisit');
  return <Proposed {...props} {...{ placement, title, visit, drag }} />;
}
