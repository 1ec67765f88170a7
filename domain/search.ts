import { limits } from './limits';

// The end of a number is the same with a country code, with a trunk prefix and with neither.
const TELLING_DIGITS = 9;

/** What a customer's details must all contain, in any order, to match what was typed. */
export function searchTerms(typed: string): string[] {
  const digits = typed.replace(/\D/g, '');
  if (digits.length >= limits.phoneDigits.min && /^[\d\s().+/\u2010-\u2015-]+$/.test(typed)) {
    const prefixed = /^\W*[+0]/.test(typed) || digits.length > TELLING_DIGITS + 1;
    return [prefixed ? digits.slice(-TELLING_DIGITS) : digits];
  }
  return [...new Set(typed.split(/[\s,]+|[/-](?!\d)/).filter(Boolean))];
}
