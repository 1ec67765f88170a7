import { findSwap } from '@nightjar/domain/planning/alternatives';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictSheet } from '@/components/booking/conflict/ConflictSheet';
import { OfferRow } from '@/components/booking/conflict/OfferRow';
import { usePlaceWords } from '@/components/booking/usePlaceWords';
import type { Moves, RefusedMove } from '../moves/useMoves';
import { KnownContext } from '../moves/useVerdict';

interface Props {
  refused: RefusedMove;
  moves: Moves;
  onChangeTime: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A move that clashes: the nearest free times, and a swap where both visits fit. */
export function RefusedSheet({ refused, moves, onChangeTime, onClose, children }: Props) {
  const { visit, placement, conflict } = refused;
  const { t } = useTranslation();
  const words = usePlaceWords();
  const known = use(KnownContext);
  const other = conflict.code === 'visit_conflict' && conflict.visit;
  const swapped = known && other && findSwap(known.diary, visit, other);

  return (
    <ConflictSheet
      {...{ conflict, placement, onChangeTime }}
      onCancel={onClose}
      onPick={(offer) => {
        onClose();
        moves.move(visit, { ...placement, ...offer });
      }}
    >
      {swapped && (
        <OfferRow
          label={t('schedule.move.swap', { customer: other.customerName })}
          note={t('schedule.move.swapNote', {
            place: words.place(swapped[1], dateOfVisit(other, known.zone)),
          })}
          onPress={() => {
            onClose();
            moves.swap({ before: [visit, other], items: swapped });
          }}
        />
      )}
      {children}
    </ConflictSheet>
  );
}
