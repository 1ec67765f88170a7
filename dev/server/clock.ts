/** A clock that can be set, forward or back. It runs on from there, unless it began frozen. */
export function createClock(frozenAt?: number) {
  const underlying = () => frozenAt ?? Date.now();
  let offset = 0;
  return {
    now: () => underlying() + offset,
    set(instant: number) {
      offset = instant - underlying();
    },
  };
}
