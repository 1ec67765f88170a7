import { expect, test } from 'vitest';
import { invalid } from '../api/errors';
import { visit } from '../planning/sample-teams.test-data';
import { problems } from '../problems';
import { editedVisit } from './edits';

const clearPrice = (status) =>
  editedVisit('admin', visit('ana', '09:00', 60, { status, priceCents: 15_000, version: 1 }), {
    version: 1,
    priceCents: null,
  });

test('the price of a scheduled visit can be cleared', () => {
  expect(clearPrice('scheduled').priceCents).toBeNull();
});

test('the price of a completed visit cannot be cleared', () => {
  expect(() => clearPrice('completed')).toThrow(invalid({ priceCents: problems.required }));
});
