import type { Visit } from '@nightjar/domain/model/visit';
import { findAlternatives, type Alternative } from '@nightjar/domain/planning/alternatives';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import type { Conflict } from '@nightjar/domain/schedule/conflicts';
import { createDiary, spanOf, timeOffSpan, type Placement } from '@nightjar/domain/schedule/diary';
import { addDays } from '@nightjar/domain/time/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useSession } from '@/hooks/useSession';
import { errorText } from '@/i18n/errors';
import { useTeamDays, type TeamDays } from '../queries';
import { usePlaceWords } from '../usePlaceWords';
import { ClashCard } from './ClashCard';
import { OfferRow } from './OfferRow';
import { useClashWords } from './useClashWords';

/** Covers three working days after a Friday. */
const DAYS_AHEAD = 5;

interface Props {
  conflict: Conflict<Visit>;
  placement: Placement;
  onPick: (alternative: Alternative) => void;
  onCancel: () => void;
  onChangeTime?: () => void;
  /** Further offers. */
  children?: ReactNode;
}

/** The server may have told of a clash that the cached days do not hold yet. */
function diaryWith({ visits, timeOff }: TeamDays, conflict: Conflict<Visit>) {
  if (conflict.code === 'time_off') return createDiary(visits, [...timeOff, conflict.timeOff]);
  const others = visits.filter(({ id }) => id !== conflict.visit.id);
  return createDiary([...others, conflict.visit], timeOff);
}

/** "Right after" is said only of a time that touches the clash. */
function noteFor(offer: Alternative, { conflict, placement }: Props) {
  const taken =
    conflict.code === 'time_off' ? timeOffSpan(conflict.timeOff) : spanOf(conflict.visit);
  const { start, end } = spanOf({ ...placement, ...offer });
  if (offer.kind === 'after' && start !== taken.end) return 'later';
  return offer.kind === 'before' && end !== taken.start ? 'earlier' : offer.kind;
}

function Offers(props: Props) {
  const { conflict, placement, onPick } = props;
  const { t } = useTranslation();
  const words = usePlaceWords();
  const date = dateOfVisit(placement, useSession().company.timeZone);
  const lastDate = addDays(date, DAYS_AHEAD);
  const team = useTeamDays(date, lastDate);
  const day = useTeamDays(date);

  if (day.error) return <Text tone="muted">{errorText(day.error)}</Text>;
  if (!day.isLoaded) return <Skeleton rows={3} rowHeight={44} className="" />;
  const known = { ...team, diary: diaryWith(team, conflict) };
  const offers = findAlternatives(known, placement, team.isLoaded ? lastDate : date);
  if (offers.length === 0 && team.isLoaded) {
    return <Text tone="muted">{t('conflict.nothingNear')}</Text>;
  }
  return offers.map((offer) => (
    <OfferRow
      key={offer.technicianId + offer.startAt}
      label={words.place(offer, date)}
      note={t(`conflict.kind.${noteFor(offer, props)}`)}
      onPress={() => onPick(offer)}
    />
  ));
}

/** Shown in place of saving: what is in the way, and what is free instead. */
export function ConflictSheet(props: Props) {
  const { conflict, onCancel, onChangeTime, children } = props;
  const { t } = useTranslation();
  const words = useClashWords();

  const footer = (
    <>
      <Button
        large
        className="flex-1"
        variant="outline"
        label={t('common.cancel')}
        onPress={onCancel}
      />
      {onChangeTime && (
        <Button large className="flex-1" label={t('conflict.changeTime')} onPress={onChangeTime} />
      )}
    </>
  );
  return (
    <Sheet title={words.title(conflict)} onClose={onCancel} footer={footer}>
      <View className="gap-2">
        <ClashCard clash={conflict} />
        <Text variant="smallStrong" tone="muted" className="mt-1">
          {t('conflict.freeInstead')}
        </Text>
        <Offers {...props} />
        {children}
      </View>
    </Sheet>
  );
}
