import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/useSession';
import { device } from './device';
import { createFormat, type Format } from './format';

// Intl formatters are slow to make, so every component shares one set.
const formats = new Map<string, Format>();

/** Writes times, dates and amounts in the company's zone and currency, the device's way. */
export function useFormat(otherCurrency?: string): Format {
  const { timeZone: zone, currency: ownCurrency } = useSession().company;
  const currency = otherCurrency ?? ownCurrency;
  const { language } = useTranslation().i18n;
  const thisYear = new Date().getFullYear();
  const key = `${language} ${zone} ${currency} ${thisYear}`;
  const format = formats.get(key) ?? createFormat(device, { language, zone, currency, thisYear });
  formats.set(key, format);
  return format;
}
