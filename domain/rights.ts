import type { Role } from './model/member';

/** Who may do something: anyone, any signed-in member, admins and schedulers, or admins. */
export type Access = 'public' | 'member' | 'office' | 'admin';

export const isOffice = (role: Role) => role !== 'technician';

export function hasAccess(role: Role, access: Access): boolean {
  if (access === 'admin') return role === 'admin';
  return access !== 'office' || isOffice(role);
}
