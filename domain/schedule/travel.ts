import type { Place } from '../model/place';

export type Whereabouts = Pick<Place, 'lat' | 'lng' | 'postalCode'>;

const EARTH_RADIUS_KM = 6371;
/** Slower than a van drives, to allow for roads being longer than the straight line. */
const STRAIGHT_LINE_KM_PER_HOUR = 35;
const MINUTES_WITHIN_POSTAL_CODE = 10;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** The straight-line distance, where both places have coordinates. */
export function distanceKm(a: Whereabouts, b: Whereabouts): number | null {
  if (a.lat === null || a.lng === null || b.lat === null || b.lng === null) return null;
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

const postalKey = ({ postalCode }: Whereabouts) => postalCode?.replace(/[\s-]/g, '').toUpperCase();

/** An estimate from coordinates, else from a shared postal code; null when neither tells. */
export function travelMinutes(a: Whereabouts, b: Whereabouts): number | null {
  const km = distanceKm(a, b);
  if (km !== null) return Math.round((km / STRAIGHT_LINE_KM_PER_HOUR) * 60);
  return a.postalCode && postalKey(a) === postalKey(b) ? MINUTES_WITHIN_POSTAL_CODE : null;
}
