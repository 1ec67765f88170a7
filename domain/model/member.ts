import * as z from 'zod';
import { clearable, code, email, name, orRequired, stored } from './fields';
import { workingPeriod } from './working-hours';

export const role = z.enum(['admin', 'scheduler', 'technician'], orRequired());
export type Role = z.infer<typeof role>;

/** `pushEnabled` switches all messages; each of the others switches one kind. */
const preferences = {
  pushEnabled: z.boolean(),
  remindersEnabled: z.boolean(),
  digestEnabled: z.boolean(),
  changesEnabled: z.boolean(),
};

export const member = z.object({
  id: stored.id,
  companyId: stored.id,
  userId: stored.id,
  name: z.string(),
  email: z.string(),
  role,
  active: z.boolean(),
  takesVisits: z.boolean(),
  licenceNumber: stored.text,
  colorIndex: z.int().describe('Order of joining, from 0; picks the colour on the schedule'),
  workingHours: z.array(workingPeriod),
  ...preferences,
});
export type Member = z.infer<typeof member>;

export const isBookable = ({ active, takesVisits }: Pick<Member, 'active' | 'takesVisits'>) =>
  active && takesVisits;

export const memberChanges = z
  .object({
    name,
    role,
    active: z.boolean(),
    takesVisits: z.boolean(),
    licenceNumber: clearable(code),
  })
  .partial();

export const ownChanges = z.object({ name, ...preferences }).partial();

export const invite = z.object({
  id: stored.id,
  code: z.string(),
  companyId: stored.id,
  email: z.string(),
  role,
  expiresAt: stored.instant,
  usedAt: stored.instant.nullable(),
});
export type Invite = z.infer<typeof invite>;

export const newInvite = z.object({ email, role });
