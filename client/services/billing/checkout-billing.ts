import type { Api } from '@nightjar/domain/api/calls';
import { openBrowserAsync } from 'expo-web-browser';
import { NoCheckoutError, type BillingService } from './billing-service';

/** Opens the operator's checkout page. The payment's result is read from the server. */
export function createCheckoutBilling(api: Pick<Api, 'getPlan'>): BillingService {
  const getStatus = () => api.getPlan({});
  return {
    getStatus,
    restore: getStatus,
    async startCheckout(term) {
      const { offers } = await api.getPlan({});
      const url = offers.find((offer) => offer.term === term)?.checkoutUrl;
      if (!url) throw new NoCheckoutError();
      // On the web the default is a popup, and closing one fires no `visibilitychange` to refetch on.
      await openBrowserAsync(url, { windowFeatures: { popup: false, noopener: true } });
    },
  };
}
