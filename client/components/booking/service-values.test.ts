import { expect, test } from 'vitest';
import { serviceValues, switchService } from './service-values';

const catalog = [
  { name: 'Ants', durationMin: 45, priceCents: 9000 },
  { name: 'Termites', durationMin: 240, priceCents: 80000 },
];
const ants = serviceValues(catalog, 'Ants');

test.each([
  ['brings its length and price', {}, 'Termites', [240, 80000]],
  ['leaves a length that the user set', { durationMin: 120 }, 'Termites', [120, 80000]],
  ['leaves a price that the user set, zero too', { priceCents: 0 }, 'Termites', [240, 0]],
  ['changes only the name when it is free text', {}, 'Moles', [45, 9000]],
])('another service %s', (_name, own, serviceType, [durationMin, priceCents]) => {
  expect(switchService(catalog, { ...ants, ...own }, serviceType)).toEqual({
    serviceType,
    durationMin,
    priceCents,
  });
});
