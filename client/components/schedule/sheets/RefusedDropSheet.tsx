import { useState } from 'react';
import type { Moves, RefusedMove } from '../moves/useMoves';
import { MoveSheet } from './MoveSheet';
import { RefusedSheet } from './RefusedSheet';

interface Props {
  refused: RefusedMove;
  moves: Moves;
  onClose: () => void;
}

/** A drop has no form to go back to, so "Change time" opens one. */
export function RefusedDropSheet({ refused, moves, onClose }: Props) {
  const [isTyping, setTyping] = useState(false);
  return (
    <RefusedSheet {...{ refused, moves, onClose }} onChangeTime={() => setTyping(true)}>
      {isTyping && (
        <MoveSheet
          visit={refused.visit}
          from={refused.placement}
          moves={moves}
          onDone={onClose}
          onCancel={onClose}
        />
      )}
    </RefusedSheet>
  );
}
