import type { Identity } from '../model/account';
import { hasAccess } from '../rights';
import { isRead, type Call } from './define';
import { ApiError } from './errors';

export const companyExpired = () =>
  new ApiError('company_expired', 'Choose a plan to make changes again');

/** Throws unless the member's role, and their company's plan, allow the call. */
export function assertMayCall({ member, company }: Identity, call: Call) {
  if (!hasAccess(member.role, call.access)) {
    throw new ApiError('forbidden', 'Your role does not allow this');
  }
  if (company.subStatus === 'expired' && !isRead(call) && !call.whenExpired) {
    throw companyExpired();
  }
}
