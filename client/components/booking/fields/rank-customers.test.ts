import { expect, test } from 'vitest';
import { rankCustomers } from './rank-customers';

function rankNames(names, query) {
  const customers = names.map((name) => ({ name }));
  return rankCustomers(customers, query).map(({ name }) => name);
}

test('names with a word that starts with the query come first, in their original order', () => {
  expect(rankNames(['Ann Richards', 'Cali Feeney', 'Harbor Bakery', 'Jo Lee-Hart'], 'har')).toEqual(
    ['Harbor Bakery', 'Jo Lee-Hart', 'Ann Richards', 'Cali Feeney'],
  );
});

test('accents are ignored', () => {
  expect(rankNames(['Ann Richards', 'Émile Roy'], 'emi')[0]).toBe('Émile Roy');
});
