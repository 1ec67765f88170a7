import { limits } from '@nightjar/domain/limits';
import { gapsFor } from '@nightjar/domain/planning/free-time';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { toIso } from '@nightjar/domain/time/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { useFormat } from '@/i18n/useFormat';
import { FindTimeSheet } from '../find-time/FindTimeSheet';
import { DayBar } from './DayBar';
import type { DraftProps } from './useVisitForm';

const MOST_GAPS = 3;

/** The crew's day, its free stretches while no good time is set, and the way to other days. */
export function Availability({ draft }: DraftProps) {
  const { team, values, day, placement, saved } = draft;
  const { t } = useTranslation();
  const f = useFormat();
  const [finding, setFinding] = useState(false);

  const { technicianId, helperIds, customerId, siteId } = values;
  const durationMin = values.durationMin || limits.durationMin.min;
  const crew = crewOf(values).flatMap((id) => team.members.filter((member) => member.id === id));
  const known = team.isLoaded && technicianId !== '';
  const gaps =
    known && (!placement || draft.conflict)
      ? gapsFor(team, { id: saved?.id, technicianId, helperIds, durationMin }, day)
      : [];

  return (
    <>
      {known && <DayBar team={team} crew={crew} date={day} placement={placement} />}
      <View className="flex-row flex-wrap gap-2">
        {gaps.slice(0, MOST_GAPS).map(({ start }) => (
          <Chip
            key={start}
            label={f.time(start)}
            aria-label={t('booking.when.freeAt', { time: f.time(start) })}
            onPress={() => draft.place({ technicianId, startAt: toIso(start) })}
          />
        ))}
        <Button
          variant="outline"
          icon="manage-search"
          label={t('booking.find.title')}
          onPress={() => setFinding(true)}
          className="grow"
        />
      </View>
      {finding && (
        <FindTimeSheet
          wanted={{ durationMin, customerId, siteId, helperIds, visitId: saved?.id }}
          from={day}
          onClose={() => setFinding(false)}
          onPick={(opening) => {
            draft.place(opening);
            setFinding(false);
          }}
        />
      )}
    </>
  );
}
