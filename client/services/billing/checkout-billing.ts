import type { Api } from '@nightjar/domain/api/calls';
import { openBrowserAsync } from 'expo-web-browser';
import { NoCheckoutError, type BillingService } from './billing-service';

/** Sends the buyer to the operator's checkout page. Only the server knows what came of it. */
export function createCheckoutBilling(api: Pick<Api, 'getPlan'>): BillingService {
  const getStatus = () => api.getPlan({});
  return {
    getStatus,
    restore: getStatus,
    async startCheckout(term) {
      const { offers } = await api.getPlan({});
      const url = offers.find((offer) => offer.term === term)?.checkoutUrl;
      if (!url) throw new NoCheckoutError();
      await openBrowserAsync(url);
    },
  };
}
