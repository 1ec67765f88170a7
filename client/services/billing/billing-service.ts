import type { Company, PaidTerm } from '@nightjar/domain/model/company';

export type BillingStatus = Pick<Company, 'subStatus' | 'planTerm'>;

export interface BillingService {
  getStatus: () => Promise<BillingStatus>;
  /** A refusal or a failure rejects, and leaves the status as it was. */
  startCheckout: (term: PaidTerm) => Promise<void>;
  /** Looks for a payment that was made elsewhere. */
  restore: () => Promise<BillingStatus>;
}

/** Plans are not sold online here; the operator starts them on request. */
export class NoCheckoutError extends Error {
  override readonly name = 'NoCheckoutError';
}
