import { problems } from '../problems';
import { type Reading, tidy } from './reading';

interface NumberContext {
  decimalMark: string;
}

const plain = /^(\d*)(?:[.,](\d*))?$/;
const grouped = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** The one mark in a text like `1,250`, which some read as thousands and others as decimals. */
const doubtfulMark = (text: string) => /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];

function digitsOf(text: string) {
  const [, groups, , groupedFraction = ''] = grouped.exec(text) ?? [];
  if (groups) return { whole: groups.replace(/\D/g, ''), fraction: groupedFraction };
  const [, whole = '', fraction = ''] = plain.exec(text) ?? [];
  return whole || fraction ? { whole, fraction } : undefined;
}

/** Reads `150,50`, `$19.99` or `1,250` as whole cents. */
export function readMoney(typed: string, { decimalMark }: NumberContext): Reading<number> {
  const text = tidy(typed).replace(/^[a-z]{0,2}[$€£¥₹] ?| ?[$€£¥₹]$/g, '');
  if (doubtfulMark(text) === decimalMark) return { problem: problems.typedCents };
  const digits = digitsOf(text);
  if (!digits) return { problem: problems.typedMoney };
  if (digits.fraction.length > 2) return { problem: problems.typedCents };
  return { value: Number(digits.whole + digits.fraction.padEnd(2, '0')) };
}

/** Reads `0,5` or `1 250.5`. A dose is never guessed: it could be a thousand times off. */
export function readQuantity(typed: string, { decimalMark }: NumberContext): Reading<number> {
  const text = tidy(typed);
  const mark = doubtfulMark(text);
  if (mark) return mark === decimalMark ? readNumber(text) : { problem: problems.typedThousands };
  const digits = digitsOf(text);
  if (!digits) return { problem: problems.typedNumber };
  return { value: Number(`${digits.whole}.${digits.fraction}`) };
}

/** Reads a signed number too small for thousands, such as a coordinate or a count. */
export function readNumber(typed: string): Reading<number> {
  const text = tidy(typed).replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(text)
    ? { value: Number(text) }
    : { problem: problems.typedNumber };
}
