import { addressText, type Place } from '@nightjar/domain/model/place';

/** An extension is dialled after a pause. */
export function phoneLink(phone: string) {
  const [number = '', extension] = phone.split(/ext\.?|x/i);
  // "+44 (0)20 …" names a zero that is dialled only from inside the country.
  const digits = number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return `tel:${digits}${extension ? `,${extension.replace(/\D/g, '')}` : ''}`;
}

export const emailLink = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** Opens the device's own maps app at the coordinates, or else at the address as text. */
export function mapLink(place: Place, system: string) {
  const target =
    place.lat !== null && place.lng !== null ? `${place.lat},${place.lng}` : addressText(place);
  if (!target) return undefined;
  const query = encodeURIComponent(target);
  if (system === 'ios') return `maps:?q=${query}`;
  if (system === 'android') return `geo:0,0?q=${query}`;
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}
