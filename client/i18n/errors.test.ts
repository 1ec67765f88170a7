import { ApiError, invalid } from '@nightjar/domain/api/errors';
import { problems } from '@nightjar/domain/problems';
import { expect, test } from 'vitest';
import { UnreachableError } from '@/services/errors';
import { errorText } from './errors';
import './setup';

test.each([
  [invalid({ phone: problems.phone }), /^Enter a phone number of 7 to 20 digits$/],
  [new ApiError('forbidden', 'role technician'), /Your role does not allow this/],
  [new UnreachableError(), /Check your connection/],
  [new UnreachableError({ timedOut: true }), /taking too long/],
  [new TypeError('x is undefined'), /^Something went wrong/],
])('%s is put in plain words', (error, words) => {
  expect(errorText(error)).toMatch(words);
});
