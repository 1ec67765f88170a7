import { expect, test } from 'vitest';
import { emailLink, mapLink, phoneLink } from './contact-links';

const nowhere = { addressLine: null, city: null, postalCode: null, lat: null, lng: null };

test.each([
  ['(555) 010-2030', 'tel:5550102030'],
  ['555 010 2030 ext. 12', 'tel:5550102030,12'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('%s dials %s', (phone, link) => expect(phoneLink(phone)).toBe(link));

test('typed text cannot add to a link', () => {
  expect(emailLink('a+b@example.com')).toBe('mailto:a%2Bb@example.com');
  expect(mapLink({ ...nowhere, addressLine: '5th & Peña #2' }, 'android')).toBe(
    'geo:0,0?q=5th%20%26%20Pe%C3%B1a%20%232',
  );
});

test('the map prefers coordinates, even on the equator, and needs one or the other', () => {
  expect(mapLink({ ...nowhere, city: 'Quito', lat: 0, lng: -78.5 }, 'ios')).toBe(
    'maps:?q=0%2C-78.5',
  );
  expect(mapLink(nowhere, 'web')).toBeUndefined();
});
