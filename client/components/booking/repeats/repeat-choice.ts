import { describesDate, shiftPattern, type RepeatPattern } from '@nightjar/domain/planning/pattern';

/** A pattern as the user selected it, with the form's date at that moment. */
export interface RepeatChoice {
  pattern: RepeatPattern;
  startDate: string;
}

/**
 * Returns the pattern for a form whose date has changed to `newDate`. A pattern that described the
 * old date follows the new one; days that were selected independently of the date are kept.
 */
export const getPatternFor = ({ pattern, startDate }: RepeatChoice, newDate: string) =>
  describesDate(pattern, startDate) ? shiftPattern(pattern, startDate, newDate) : pattern;
