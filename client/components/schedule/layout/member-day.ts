import { isBookable, type Member } from '@nightjar/domain/model/member';
import type { Visit } from '@nightjar/domain/model/visit';
import { findCatch } from '@nightjar/domain/schedule/conflicts';
import {
  crewOf,
  holdsTime,
  spanOf,
  type AbsentTime,
  type Diary,
} from '@nightjar/domain/schedule/diary';
import { workingSpans } from '@nightjar/domain/schedule/hours';
import { contains, minutesOf, overlaps, subtract, type Span } from '@nightjar/domain/time/spans';
import { daySpan } from '@nightjar/domain/time/zone';
import type { Entry, Load } from './board';

export interface Source {
  diary: Diary<Visit>;
  /** Those to draw beside the diary's, which leaves them out. */
  cancelled: readonly Visit[];
  members: readonly Member[];
  zone: string;
}

const clip = <S extends Span>(span: S, to: Span): S => ({
  ...span,
  start: Math.max(span.start, to.start),
  end: Math.min(span.end, to.end),
});

const totalMinutes = (spans: readonly Span[]) =>
  spans.reduce((sum, span) => sum + minutesOf(span), 0);

function visitsOf({ diary, cancelled }: Source, memberId: string, during: Span) {
  const freed = cancelled
    .filter((visit) => crewOf(visit).includes(memberId))
    .map((visit) => ({ ...spanOf(visit), visit }))
    .filter((time) => overlaps(time, during));
  return [...diary.visitsOf(memberId, during), ...freed].sort((a, b) => a.start - b.start);
}

/** Those who take visits, and anyone else who still has some in view. */
export const membersInView = (source: Source, during: Span) =>
  source.members.filter(
    (member) => isBookable(member) || visitsOf(source, member.id, during).length > 0,
  );

export function memberDay(source: Source, member: Member, date: string) {
  const { diary, members, zone } = source;
  const day = daySpan(date, zone);
  const isActive = (id: string) =>
    (id === member.id ? member : members.find((other) => other.id === id))?.active ?? true;
  const entries = visitsOf(source, member.id, day).map((time): Entry => ({
    ...clip(time, day),
    id: `${time.visit.id}_${member.id}_${date}`,
    date,
    caughtBy: findCatch(diary, time.visit, isActive)?.code,
  }));
  const absences = diary
    .timeOffOf(member.id, day)
    .map((absence) => ({ ...clip(absence, day), allDay: contains(absence, day) }));
  const hours = isBookable(member) ? workingSpans(member.workingHours, date, zone) : [];
  return { date, day, entries, absences, hours, working: subtract(hours, absences) };
}
export type MemberDay = ReturnType<typeof memberDay>;

export const getAbsenceKind = ({ timeOff }: AbsentTime) =>
  timeOff.memberId ? 'timeOff' : 'holiday';

export function computeLoad(days: readonly MemberDay[]): Load {
  const booked = days.flatMap(({ entries }) => entries).filter(({ visit }) => holdsTime(visit));
  const workingMin = totalMinutes(days.flatMap(({ working }) => working));
  const [absence] = days.flatMap(({ absences }) => absences);
  return {
    count: new Set(booked.map(({ visit }) => visit)).size,
    bookedMin: totalMinutes(booked),
    workingMin,
    absenceKind: absence && workingMin === 0 ? getAbsenceKind(absence) : undefined,
  };
}
