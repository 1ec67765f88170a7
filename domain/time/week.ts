import { Info } from 'luxon';

/** The day that a locale's week starts on: 1 for Monday to 7 for Sunday. */
export const firstWeekdayIn = (locale: string): number => Info.getStartOfWeek({ locale });
