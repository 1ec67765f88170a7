import { dateOf } from '@nightjar/domain/time/zone';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScreen } from '@/components/common/FormScreen';
import { QueryView } from '@/components/common/QueryView';
import { instantsOf } from '@/components/schedule/queries';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/i18n/useToday';
import { useMovableVisits, type Scope } from './queries';
import { ReviewFooter } from './ReviewFooter';
import { ReviewList } from './ReviewList';
import { TickList } from './TickList';
import { useProposal } from './useProposal';
import { useWishes } from './useWishes';

/** A technician alone means all their visits to come; the team alone, one day. */
function useScope({ visitIds, technicianId, from, to }: Scope = {}): Scope {
  const { zone } = useFormat();
  const today = useToday();
  if (visitIds) return { visitIds };
  const date = from ? dateOf(Date.parse(from), zone) : today;
  const day = instantsOf(date, date, zone);
  return { technicianId, from: from ?? day.from, to: to ?? (technicianId ? undefined : day.to) };
}

/** Tick visits and say who or when, then review the proposal and apply it, all or none. */
export function MoveVisitsScreen({ route }: ScreenProps<'MoveVisits'>) {
  const { t } = useTranslation();
  const scope = useScope(route.params);
  const visits = useMovableVisits(scope);
  const wishes = useWishes(scope, visits.data ?? []);
  const proposal = useProposal(wishes.request);
  const title = t('screens.MoveVisits');

  if (proposal.rows) {
    return (
      <FormScreen
        title={title}
        scroll={false}
        form={proposal.applying}
        onBack={proposal.drop}
        footer={<ReviewFooter proposal={proposal} />}
      >
        <ReviewList rows={proposal.rows} proposal={proposal} />
      </FormScreen>
    );
  }

  const empty = (
    <EmptyState
      picture="calendar"
      title={t('moves.empty.title')}
      message={t('moves.empty.message')}
    />
  );
  return (
    <FormScreen
      title={title}
      scroll={false}
      form={visits.data?.length ? proposal.finding : undefined}
      submitLabel={t('moves.propose')}
    >
      <QueryView query={visits} isEmpty={(list) => list.length === 0} empty={empty}>
        {(list) => <TickList scope={scope} visits={list} wishes={wishes} />}
      </QueryView>
    </FormScreen>
  );
}
