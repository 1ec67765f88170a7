import { limits } from '@nightjar/domain/limits';
import { findOpenings } from '@nightjar/domain/planning/openings';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { daySpan } from '@nightjar/domain/time/zone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/fields/Field';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { FindTimeSheet } from '../find-time/FindTimeSheet';
import { usePlaceWords } from '../usePlaceWords';
import { DayBar } from './DayBar';
import type { DraftProps } from './useVisitForm';

const MAX_OPENING_COUNT = 3;

/** The crew's day, its openings while the start is blank or conflicts, and Find a time. */
export function Availability({ draft }: DraftProps) {
  const { team, values, day, placement, saved } = draft;
  const { t } = useTranslation();
  const f = useFormat();
  const words = usePlaceWords();
  const [finding, setFinding] = useState(false);

  const { technicianId, helperIds, customerId, siteId } = values;
  const durationMin = values.durationMin || limits.durationMin.min;
  const crew = crewOf(values).flatMap((id) => team.members.filter((member) => member.id === id));
  const isDayKnown = team.isLoaded && technicianId !== '';
  const needsStart = isDayKnown && (!placement || draft.conflict !== null);
  const openings = needsStart
    ? findOpenings(team, {
        technicianId,
        helperIds,
        durationMin,
        visitId: saved?.id,
        during: daySpan(day, team.zone),
        order: 'soonest',
        limit: MAX_OPENING_COUNT,
      })
    : [];

  return (
    <>
      {isDayKnown && <DayBar team={team} crew={crew} date={day} placement={placement} />}
      {needsStart && openings.length === 0 && (
        <Text variant="small" tone="muted" className="px-1">
          {helperIds.length > 0
            ? t('booking.when.noRoomForCrew')
            : t('booking.when.noRoom', { name: words.name(technicianId) })}
        </Text>
      )}
      <Field label={t('booking.when.free')} hideLabel={openings.length === 0}>
        <View className="flex-row flex-wrap gap-2">
          {openings.map((opening) => (
            <Chip
              key={opening.startAt}
              className="grow"
              label={f.time(opening.startAt)}
              aria-label={t('booking.when.freeAt', { time: f.time(opening.startAt) })}
              onPress={() => draft.place(opening)}
            />
          ))}
          <Button
            variant="outline"
            icon="event-available"
            label={t('booking.find.title')}
            onPress={() => setFinding(true)}
            className="grow"
          />
        </View>
      </Field>
      {finding && (
        <FindTimeSheet
          criteria={{ durationMin, customerId, siteId, helperIds, visitId: saved?.id }}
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
