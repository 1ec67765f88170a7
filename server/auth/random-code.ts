import { randomInt } from 'node:crypto';

// No 0, O, 1 or I, which people mistake for one another.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** Eight characters, 40 bits: short enough to read out, so guesses must be rate-limited. */
export const randomCode = () =>
  Array.from({ length: 8 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
