import { clock, date, durationMin, id } from '@nightjar/domain/model/fields';
import { isBookable } from '@nightjar/domain/model/member';
import type { Visit } from '@nightjar/domain/model/visit';
import type { Placement } from '@nightjar/domain/schedule/diary';
import { addDays, clockToMinute, minuteToClock, toIso } from '@nightjar/domain/time/dates';
import { toInstant, toWall } from '@nightjar/domain/time/zone';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { useTeamDays } from '@/components/booking/queries';
import { Banner } from '@/components/common/Banner';
import { Bound } from '@/components/common/fields/Bound';
import { DateField } from '@/components/common/fields/DateField';
import { NumberField } from '@/components/common/fields/NumberField';
import { PickerField } from '@/components/common/fields/PickerField';
import { TimeField } from '@/components/common/fields/TimeField';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { useFormat } from '@/i18n/useFormat';
import type { Moves, RefusedMove } from '../moves/useMoves';
import { useMoveWords } from '../moves/useMoveWords';
import { judge, placed } from '../moves/verdict';
import { RefusedSheet } from './RefusedSheet';

const destination = z.object({ technicianId: id, date, time: clock, durationMin });

interface Props {
  visit: Visit;
  /** What the fields start with. */
  from?: Placement;
  moves: Moves;
  onDone: () => void;
  onCancel: () => void;
}

/** A drag in words, for a screen reader and for a day that is far away. */
export function MoveSheet({ visit, from = visit, moves, onDone, onCancel }: Props) {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const [refused, setRefused] = useState<RefusedMove>();
  const wall = toWall(Date.parse(from.startAt), zone);
  const initial = {
    technicianId: from.technicianId,
    date: wall.date,
    time: minuteToClock(wall.minute),
    durationMin: from.durationMin,
  };

  function toPlacement(values: z.infer<typeof destination>) {
    const stays = values.date === initial.date && values.time === initial.time;
    const startAt = stays
      ? from.startAt
      : toIso(toInstant(values.date, clockToMinute(values.time), zone));
    return placed(placed(visit, from), { ...values, startAt });
  }

  const form = useZodForm(destination, initial, (values) => submit(toPlacement(values)));
  const typed = destination.safeParse(useWatch({ control: form.control })).data;
  const known = useTeamDays(typed?.date, typed && addDays(typed.date, 1));
  const verdict = typed ? judge(known, toPlacement(typed), visit) : {};
  const note = useMoveWords().verdict(verdict);

  function submit(placement: Placement): void {
    const { conflict } = judge(known, placement, visit);
    if (conflict) return setRefused({ visit, placement, conflict });
    onDone();
    moves.move(visit, placement);
  }

  const options = known.members
    .filter((member) => isBookable(member) || member.id === visit.technicianId)
    .map((member) => ({ value: member.id, label: member.name }));
  return (
    <FormSheet
      title={t('schedule.move.title', { customer: visit.customerName })}
      form={form}
      submitLabel={t('schedule.move.submit')}
      onClose={onCancel}
    >
      <Bound form={form} name="technicianId">
        {(field) => (
          <PickerField {...field} label={t('schedule.move.technician')} options={options} />
        )}
      </Bound>
      <Bound form={form} name="date">
        {(field) => <DateField {...field} label={t('schedule.move.date')} />}
      </Bound>
      <View className="flex-row gap-3">
        <Bound form={form} name="time">
          {(field) => <TimeField {...field} className="flex-1" label={t('schedule.move.start')} />}
        </Bound>
        <Bound form={form} name="durationMin">
          {(field) => (
            <NumberField
              {...field}
              className="flex-1"
              label={t('schedule.move.duration')}
              suffix={t('schedule.move.minutes')}
            />
          )}
        </Bound>
      </View>
      {note && <Banner tone={verdict.warning ? 'warning' : 'conflict'} text={note} />}
      {refused && (
        <RefusedSheet
          {...{ refused, moves }}
          onChangeTime={() => setRefused(undefined)}
          onClose={onDone}
        />
      )}
    </FormSheet>
  );
}
