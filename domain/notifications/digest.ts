import { toWall } from '../time/zone';

/** Sent at 07:00, or after downtime until 10:00. By then the day is under way. */
const DIGEST_MINUTES = { from: 7 * 60, until: 10 * 60 };

export function isDigestTime(now: number, zone: string) {
  const { minute } = toWall(now, zone);
  return minute >= DIGEST_MINUTES.from && minute < DIGEST_MINUTES.until;
}
