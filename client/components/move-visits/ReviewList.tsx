import { groupBy } from '@nightjar/domain/group-by';
import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { CardList } from '@/components/common/CardList';
import { dotted } from '@/components/common/dotted';
import { useFormat } from '@/i18n/useFormat';
import { AdjustSheet } from './AdjustSheet';
import { MoveCard } from './MoveCard';
import { movedVisits, outcomeOf, outcomes } from './outcome';
import type { Proposal } from './useProposal';

function Summary({ rows }: { rows: ProposedMove[] }) {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const groups = groupBy(rows, (row) => outcomeOf(row, zone));
  const tallies = outcomes.map((outcome) => {
    const count = groups.get(outcome)?.length;
    return count !== undefined && t(`moves.tally.${outcome}`, { count });
  });
  return groups.size === 1 && groups.has('sameTime') ? (
    <Banner className="mb-3" tone="done" text={t('moves.allKeep', { count: rows.length })} />
  ) : (
    <Banner
      className="mb-3"
      tone={groups.has('stays') ? 'warning' : 'info'}
      text={dotted(...tallies) || t('moves.empty.message')}
    />
  );
}

export function ReviewList({ rows, proposal }: { rows: ProposedMove[]; proposal: Proposal }) {
  const [adjusting, setAdjusting] = useState<ProposedMove>();
  const close = () => setAdjusting(undefined);
  return (
    <>
      <CardList
        data={rows}
        keyExtractor={({ visit }) => visit.id}
        ListHeaderComponent={<Summary rows={rows} />}
        renderItem={({ item }) => (
          <MoveCard
            row={item}
            refusal={proposal.applying.error}
            onPress={() => setAdjusting(item)}
          />
        )}
      />
      {adjusting && (
        <AdjustSheet
          row={adjusting}
          others={movedVisits(rows.filter((row) => row !== adjusting))}
          onClose={close}
          onDone={(to) => {
            proposal.adjust({ ...adjusting, to });
            close();
          }}
        />
      )}
    </>
  );
}
