import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { problems } from '../problems';
import { readMoney, readNumber, readQuantity } from './number';

const point = { decimalMark: '.' };
const comma = { decimalMark: ',' };

describe.each([point, comma])('where the decimal mark is $decimalMark', (locale) => {
  test.each([
    ['150,50', 15050],
    ['19.99', 1999],
    ['150', 15000],
    ['0', 0],
    ['.5', 50],
    ['$ 1,250.00', 125000],
    ['1.250,00 €', 125000],
    ['1\u00a0250', 125000],
    ['1,250,000', 125000000],
  ])('the price %s is %i cents', (typed, value) => {
    expect(readMoney(typed, locale)).toEqual({ value });
  });

  test.each([
    ['0,5', 0.5],
    ['0.250', 0.25],
    ['20', 20],
    ['1,250.5', 1250.5],
  ])('the quantity %s is %d', (typed, value) => {
    expect(readQuantity(typed, locale)).toEqual({ value });
  });

  test.each(['', '.', '-5', '1e3', '1,25,0', '1.250.50', '12 5', '20 kg'])(
    '"%s" is refused',
    (typed) => {
      expect(readMoney(typed, locale)).toEqual({ problem: problems.typedMoney });
      expect(readQuantity(typed, locale)).toEqual({ problem: problems.typedNumber });
    },
  );

  test('any price reads back from the way that any country prints it', () => {
    const printers = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'pt-BR');
    fc.assert(
      fc.property(fc.nat(1e9), printers, (cents, printer) => {
        const printed = (cents / 100).toLocaleString(printer, { minimumFractionDigits: 2 });
        expect(readMoney(printed, locale)).toEqual({ value: cents });
      }),
    );
  });
});

test('a price of 1,250 is never 125 cents', () => {
  expect(readMoney('1,250', point)).toEqual({ value: 125000 });
  expect(readMoney('1,250', comma)).toEqual({ problem: problems.typedCents });
  expect(readMoney('19.999', point)).toEqual({ problem: problems.typedCents });
});

test('a quantity that could be a thousand times off is not guessed', () => {
  expect(readQuantity('1,250', comma)).toEqual({ value: 1.25 });
  expect(readQuantity('1,250', point)).toEqual({ problem: problems.typedThousands });
});

test('a coordinate keeps its sign and all its decimals', () => {
  expect(readNumber('-73.985')).toEqual({ value: -73.985 });
  expect(readNumber('−73,985')).toEqual({ value: -73.985 });
  expect(readNumber('40.7, -73.9')).toEqual({ problem: problems.typedNumber });
});
