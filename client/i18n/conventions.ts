/** How the person at this device writes times, dates and numbers. */
export interface Conventions {
  locale: string;
  uses24Hours: boolean;
  /** 1 for Monday to 7 for Sunday. */
  firstWeekday: number;
  monthFirst: boolean;
  decimalMark: string;
}

/** The locale's own habits; the system may know better about the clock. */
export function conventionsOf(
  locale: string,
  firstWeekday: number,
  uses24Hours?: boolean | null,
): Conventions {
  const sample = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: 'UTC',
      calendar: 'gregory',
      numberingSystem: 'latn',
    }).format(Date.UTC(2000, 10, 25, 17));
  const date = sample({ month: 'numeric', day: 'numeric' });
  return {
    locale,
    firstWeekday,
    uses24Hours: uses24Hours ?? sample({ hour: 'numeric' }).includes('17'),
    monthFirst: date.indexOf('11') < date.indexOf('25'),
    decimalMark: new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
  };
}
