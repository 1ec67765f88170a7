import type { Member, Role } from '@nightjar/domain/model/member';
import { addDays, startOfWeek, toIso, weekdayOf } from '@nightjar/domain/time/dates';
import { daysSpan } from '@nightjar/domain/time/zone';
import { addMember } from '@nightjar/server/auth/add-member';
import { hashPassword } from '@nightjar/server/auth/passwords';
import type { Generation } from './generation';
import { DEMO_PASSWORD, demoLogins } from './logins';

const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 7];

const profiles = [
  { name: 'Ana Ruiz', days: WEEKDAYS, shift: ['08:00', '12:00', '12:30', '17:00'] },
  { name: 'Ben Okafor', days: WEEKDAYS, shift: ['07:00', '11:30', '12:00', '15:30'] },
  { name: 'Chloé Martin', days: [2, 3, 4, 5, 6], shift: ['08:00', '12:00', '13:00', '17:00'] },
  { name: 'Dev Patel', days: WEEKDAYS, shift: ['09:30', '13:30', '14:00', '18:30'] },
  { name: 'Erin Walsh', days: [7, 1, 2, 3, 4], shift: ['08:00', '12:30', '13:00', '16:00'] },
] as const;
type Profile = Omit<(typeof profiles)[number], 'name'>;

/** Always includes the weekday of `today`, so that the schedule is full when the demo first opens. */
function buildWorkingHours({ days, shift }: Profile, today: string, onCallDays: number[]) {
  const fullDays = [...new Set([...days, weekdayOf(today)])];
  const fullShifts = fullDays.flatMap((weekday) => [
    { weekday, start: shift[0], end: shift[1] },
    { weekday, start: shift[2], end: shift[3] },
  ]);
  const onCallShifts = onCallDays
    .filter((weekday) => !fullDays.includes(weekday))
    .map((weekday) => ({ weekday, start: '09:00', end: '12:30' }));
  return [...fullShifts, ...onCallShifts].sort((a, b) => a.weekday - b.weekday);
}

/** Adds an admin and a scheduler, who take no visits, and `technicianCount` technicians. */
export async function addTeam(
  { db, company, faker, today }: Generation,
  technicianCount: number,
  mailDomain: string,
) {
  const logins = demoLogins(mailDomain);
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const insertMember = (role: Role, name: string, email = logins[role]) =>
    addMember(
      db,
      { companyId: company.id, name, email, role, takesVisits: role === 'technician' },
      passwordHash,
    );

  await insertMember('admin', 'Olivia Hart');
  const scheduler = await insertMember('scheduler', 'Sam Whitaker');
  const technicians: Member[] = [];
  for (let index = 0; index < technicianCount; index++) {
    const profile = profiles[index] ?? {
      ...faker.helpers.arrayElement(profiles),
      name: `${faker.person.firstName()} ${faker.person.lastName()}`,
    };
    const isTestLogin = index === 0;
    const email = isTestLogin ? logins.technician : `tech${index + 1}@${mailDomain}`;
    // The test login needs visits on every day, also after the day on which the demo was loaded.
    const workingHours = buildWorkingHours(profile, today, isTestLogin ? WEEKEND : []);
    const licenceNumber = `CA-${faker.string.numeric(5)}`;
    const member = await insertMember('technician', profile.name, email);
    await db
      .updateTable('members')
      .set({ licenceNumber, workingHours: JSON.stringify(workingHours) })
      .where('companyId', '=', company.id)
      .where('id', '=', member.id)
      .execute();
    technicians.push({ ...member, licenceNumber, workingHours });
  }
  return { scheduler, technicians };
}

export type Team = Awaited<ReturnType<typeof addTeam>>;

/** Leave in the weeks around today, and a day on which the company is closed. */
export function addTimeOff({ db, company, today }: Generation, { technicians }: Team) {
  const monday = startOfWeek(today, 1);
  const away = (memberId: string | null, reason: string, firstDay: number, days = 1) => {
    const first = addDays(monday, firstDay);
    const { start, end } = daysSpan(first, addDays(first, days - 1), company.timeZone);
    return { companyId: company.id, memberId, reason, startAt: toIso(start), endAt: toIso(end) };
  };
  const leave = technicians.flatMap(({ id }, index) => [
    away(id, 'Vacation', -7 * (3 + 2 * (index % 5)), 5),
    ...(index % 5 === 1 ? [away(id, 'Vacation', 10, 2)] : []),
    ...(index % 5 === 4 ? [away(id, 'Safety training', 15)] : []),
  ]);
  return db
    .insertInto('timeOff')
    .values([...leave, away(null, 'Company holiday', 21)])
    .returningAll()
    .execute();
}
