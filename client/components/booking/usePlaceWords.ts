import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import type { Placement } from '@nightjar/domain/schedule/diary';
import { useTranslation } from 'react-i18next';
import { useMembers } from '@/components/team/queries';
import { useFormat } from '@/i18n/useFormat';

export type Spot = Pick<Placement, 'technicianId' | 'startAt'>;

const firstName = (name: string) => name.split(' ')[0] ?? name;

/** Who goes and when, as the office would say it on the phone. */
export function usePlaceWords() {
  const { t } = useTranslation();
  const f = useFormat();
  const members = useMembers().data?.items ?? [];

  /** The first name, unless a colleague shares it. */
  function name(memberId: string) {
    const member = members.find(({ id }) => id === memberId);
    if (!member) return t('conflict.someone');
    const short = firstName(member.name);
    const shared = members.some((other) => other !== member && firstName(other.name) === short);
    return shared ? member.name : short;
  }

  /** "Wed 13 Jan, 10:00", without the day if it is `knownDate`. */
  const formatStart = (spot: Spot, knownDate?: string) =>
    (dateOfVisit(spot, f.zone) === knownDate ? f.time : f.dateTime)(spot.startAt);

  /** "Wed 13 Jan, 10:00 with Ana", without the day if it is `knownDate`. */
  const place = (spot: Spot, knownDate?: string) =>
    t('conflict.offer', { when: formatStart(spot, knownDate), name: name(spot.technicianId) });

  return { name, place, formatStart };
}
