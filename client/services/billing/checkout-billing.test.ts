import { openBrowserAsync } from 'expo-web-browser';
import { expect, test, vi } from 'vitest';
import { NoCheckoutError } from './billing-service';
import { createCheckoutBilling } from './checkout-billing';

vi.mock('expo-web-browser', () => ({ openBrowserAsync: vi.fn() }));

test("checkout opens the chosen term's page, and is refused where there is none", async () => {
  const offers = [
    { term: 'monthly', checkoutUrl: null },
    { term: 'annual', checkoutUrl: 'https://example.com/pay?term=annual' },
  ];
  const billing = createCheckoutBilling({ getPlan: async () => ({ offers }) });

  await expect(billing.startCheckout('monthly')).rejects.toThrow(NoCheckoutError);
  await billing.startCheckout('annual');
  expect(openBrowserAsync).toHaveBeenCalledExactlyOnceWith(offers[1].checkoutUrl);
});
