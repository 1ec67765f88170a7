import * as z from 'zod';
import { problems } from '../problems';
import { clearable, code, line, shortText, stored } from './fields';

export const place = z.object({
  addressLine: stored.text,
  city: stored.text,
  postalCode: stored.text,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Place = z.infer<typeof place>;

const degrees = (max: number, problem: string) =>
  z.number(problem).min(-max, problem).max(max, problem).nullish();

export const placeFields = {
  addressLine: clearable(line),
  city: clearable(shortText),
  postalCode: clearable(code),
  lat: degrees(90, problems.latitude),
  lng: degrees(180, problems.longitude),
};

type Coordinates = Partial<Pick<Place, 'lat' | 'lng'>>;

/** On update, `lat` and `lng` are both numbers, both null or both omitted. */
export function checkChangedCoordinates({ lat, lng }: Coordinates, context: z.RefinementCtx) {
  if (typeof lat === typeof lng) return;
  const path = [typeof lat === 'number' || lng === undefined ? 'lng' : 'lat'];
  context.addIssue({ code: 'custom', path, message: problems.halfCoordinates });
}

/** On creation, an omitted coordinate equals null. */
export const checkNewCoordinates = (
  { lat = null, lng = null }: Coordinates,
  context: z.RefinementCtx,
) => checkChangedCoordinates({ lat, lng }, context);

export const addressText = ({ addressLine, city, postalCode }: Omit<Place, 'lat' | 'lng'>) =>
  [addressLine, [city, postalCode].filter(Boolean).join(' ')].filter(Boolean).join(', ');
