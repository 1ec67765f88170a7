import { openBrowserAsync } from 'expo-web-browser';
import { expect, test, vi } from 'vitest';
import { NoCheckoutError } from './billing-service';
import { createCheckoutBilling } from './checkout-billing';

vi.mock('expo-web-browser', () => ({ openBrowserAsync: vi.fn() }));

const ANNUAL_URL = 'https://example.com/pay?term=annual';
const offers = [
  { term: 'monthly', checkoutUrl: null },
  { term: 'annual', checkoutUrl: ANNUAL_URL },
];
const billing = createCheckoutBilling({ getPlan: async () => ({ offers }) });

test("startCheckout opens the term's checkoutUrl in a tab", async () => {
  await billing.startCheckout('annual');
  expect(openBrowserAsync).toHaveBeenCalledExactlyOnceWith(ANNUAL_URL, {
    windowFeatures: { popup: false, noopener: true },
  });
});

test('startCheckout rejects a term without a checkoutUrl', async () => {
  await expect(billing.startCheckout('monthly')).rejects.toThrow(NoCheckoutError);
});
