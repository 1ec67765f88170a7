import axios from 'axios';
import type { BillingService, BillingStatus } from '@/services/billing/billing-service';
import type { Services } from '@/services/services';

/** Checkout succeeds at once: the dev server records the plan as an operator would. */
export function createLocalBilling({ api, apiUrl }: Pick<Services, 'api' | 'apiUrl'>) {
  const getStatus = async () => (await api.getMe({})).company;

  async function setStatus(status: BillingStatus) {
    const { id } = await getStatus();
    await axios.post(`${apiUrl}/dev/plan`, { companyId: id, ...status });
  }

  const billing: BillingService = {
    getStatus,
    restore: getStatus,
    startCheckout: (planTerm) => setStatus({ subStatus: 'active', planTerm }),
  };
  return { ...billing, setStatus };
}
