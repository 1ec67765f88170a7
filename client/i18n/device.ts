import { getCalendars, getLocales } from 'expo-localization';
import { conventionsOf } from './conventions';

const [{ languageTag }] = getLocales();
const [{ firstWeekday, uses24hourClock }] = getCalendars();

// The system counts weekdays from Sunday.
const countedFromMonday = firstWeekday ? firstWeekday - 1 || 7 : 1;

export const device = conventionsOf(languageTag, countedFromMonday, uses24hourClock);
