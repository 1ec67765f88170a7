import { isBookable, type Member } from '@nightjar/domain/model/member';
import { findGaps } from '@nightjar/domain/planning/free-time';
import { findConflict } from '@nightjar/domain/schedule/conflicts';
import { crewOf, spanOf } from '@nightjar/domain/schedule/diary';
import { isWithinHours } from '@nightjar/domain/schedule/hours';
import { minutesOf } from '@nightjar/domain/time/spans';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { dotted } from '@/components/common/dotted';
import { useFormat } from '@/i18n/useFormat';
import type { Draft } from './useVisitForm';

const bestFirst = ['done', 'muted', 'warning', 'conflict'] as const;
type Standing = [tone: (typeof bestFirst)[number], text: string];

/** Everyone who could go, the free ones first, each with how they stand at the form's time. */
export function useCrewOptions({ team, placement, values, day, customer }: Draft) {
  const { t } = useTranslation();
  const f = useFormat();

  function thatDay({ id }: Member): Standing {
    const gaps = findGaps(team, { technicianId: id, durationMin: values.durationMin || 1 }, day);
    const minutes = gaps.reduce((sum, gap) => sum + minutesOf(gap), 0);
    if (minutes === 0) return ['warning', t('booking.crew.full')];
    return ['done', t('booking.crew.freeFor', { hours: f.hours(minutes) })];
  }

  function standing(member: Member): Standing {
    if (!isBookable(member)) return ['conflict', t('booking.crew.gone')];
    if (!team.isLoaded) return ['muted', ''];
    if (!placement) return thatDay(member);
    const found = findConflict(team.diary, {
      ...placement,
      technicianId: member.id,
      helperIds: [],
    });
    if (found?.code === 'time_off') return ['conflict', t('conflict.timeOff')];
    if (found) {
      const where = { customer: found.visit.customerName, time: f.visitTime(found.visit) };
      return ['conflict', t('booking.crew.busy', where)];
    }
    return isWithinHours(member.workingHours, spanOf(placement), team.zone)
      ? ['done', t('booking.crew.free')]
      : ['warning', t('booking.crew.offHours')];
  }

  return team.members
    .filter((member) => isBookable(member) || crewOf(values).includes(member.id))
    .map((member) => {
      const [hintTone, text] = standing(member);
      const usual = member.id === customer.data?.usualTechnicianId;
      return {
        value: member.id,
        label: member.name,
        hint: dotted(text, usual && t('booking.crew.usual')),
        hintTone,
        leading: <Avatar name={member.name} colorIndex={member.colorIndex} size={36} />,
        rank: 2 * bestFirst.indexOf(hintTone) - Number(usual),
      };
    })
    .sort((a, b) => a.rank - b.rank);
}
