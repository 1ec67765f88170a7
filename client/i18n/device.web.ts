import { firstWeekdayIn } from '@nightjar/domain/time/week';
import { conventionsOf } from './conventions';

// In a browser expo-localization knows neither the clock nor the week, and passes on language
// tags that Intl refuses.
const { locale } = new Intl.DateTimeFormat().resolvedOptions();

export const device = conventionsOf(locale, firstWeekdayIn(locale));
