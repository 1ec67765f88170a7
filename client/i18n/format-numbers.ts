import type { Unit } from '@nightjar/domain/model/catalog';
import { t } from 'i18next';
import type { Conventions } from './conventions';

export function numberFormats({ locale }: Conventions, currency: string) {
  const exact = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  const rounded = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const wholeMoney = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });
  const money = new Intl.NumberFormat(locale, { style: 'currency', currency });

  function duration(total: number) {
    const [hours, minutes] = [Math.floor(Math.round(total) / 60), Math.round(total) % 60];
    if (hours === 0) return t('format.minutes', { minutes });
    return minutes ? t('format.hoursAndMinutes', { hours, minutes }) : t('format.hours', { hours });
  }

  return {
    duration: (minutes: number): string => duration(minutes),
    hours: (minutes: number): string => t('format.hours', { hours: rounded.format(minutes / 60) }),
    number: (value: number) => exact.format(value),
    percent: (share: number) => percent.format(share),
    wholeMoney: (cents: number) => wholeMoney.format(cents / 100),
    money: (cents: number) => money.format(cents / 100),
    quantity: (count: number, unit: Unit): string =>
      unit === 'unit'
        ? t('format.pieces', { count, amount: exact.format(count) })
        : `${exact.format(count)} ${t(`terms.unit.${unit}`)}`,
  };
}
