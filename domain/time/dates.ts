/** Calendar arithmetic on `YYYY-MM-DD` dates and `HH:MM` clock times, free of any zone. */

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = DAY / MINUTE;

export const toIso = (instant: number) => new Date(instant).toISOString();

export const utcDate = (instant: number) => toIso(instant).slice(0, 10);

export const addDays = (date: string, days: number) => utcDate(Date.parse(date) + days * DAY);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Every date from `from` to `to`, both included. */
export const datesBetween = (from: string, to: string) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: string) => new Date(date).getUTCDay() || 7;

export const startOfWeek = (date: string, firstWeekday: number) =>
  addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));

export const clockToMinute = (clock: string) =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

export const minuteToClock = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
