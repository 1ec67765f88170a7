/**
 * Fills the seats that absent people leave on visits, so that nobody has two at once. Taking the
 * first free person for each can strand a later seat, so this searches.
 */
import { overlaps, type Span } from '../time/spans';

export interface Seat extends Span {
  /** Who is free for it, best first. */
  candidates: readonly string[];
}

export type Seating = Map<Seat, string>;

interface OpenSeat {
  seat: Seat;
  left: readonly string[];
}

/** The problem is NP-hard. Real days take a step a seat; this keeps a contrived one short. */
const SPARE_STEPS = 2000;

/** Whether seats that all overlap can each have another person, by augmenting paths. */
function canMatch(seats: readonly OpenSeat[]): boolean {
  const holders = new Map<string, OpenSeat>();
  const place = (seat: OpenSeat, asked: Set<string>): boolean => {
    const yields = (id: string) => {
      const holder = holders.get(id);
      return !asked.has(id) && holder !== undefined && place(holder, asked.add(id));
    };
    const taker = seat.left.find((id) => !holders.has(id)) ?? seat.left.find(yields);
    if (taker) holders.set(taker, seat);
    return taker !== undefined;
  };
  return seats.every((seat) => place(seat, new Set()));
}

const hasEnoughPeople = (open: readonly OpenSeat[]) =>
  [...new Set(open.map(({ seat }) => seat.start))].every((instant) =>
    canMatch(open.filter(({ seat }) => seat.start <= instant && instant < seat.end)),
  );

function search(open: readonly OpenSeat[], budget: { steps: number }): Seating | null {
  const [tightest, ...rest] = [...open].sort((a, b) => a.left.length - b.left.length);
  if (!tightest) return new Map();
  if (budget.steps-- <= 0 || !hasEnoughPeople(open)) return null;
  for (const taker of tightest.left) {
    const narrowed = rest.map(({ seat, left }) => ({
      seat,
      left: overlaps(seat, tightest.seat) ? left.filter((id) => id !== taker) : left,
    }));
    const seating = search(narrowed, budget);
    if (seating) return seating.set(tightest.seat, taker);
    if (budget.steps <= 0) break;
  }
  return null;
}

/** `seating` with the seats of one more visit, if that needs nobody to change places. */
function addTo(seating: Seating, seats: readonly Seat[]): Seating | null {
  const extended = new Map(seating);
  for (const seat of seats) {
    const busy = [...extended].filter(([other]) => overlaps(other, seat)).map(([, id]) => id);
    const taker = seat.candidates.find((id) => !busy.includes(id));
    if (!taker) return null;
    extended.set(seat, taker);
  }
  return extended;
}

/** Fills every visit's seats if that can be done, else as many visits' as it can, each whole. */
export function fillSeats(visits: readonly (readonly Seat[])[]): Seating {
  const fill = (seats: Seat[], budget: { steps: number }) =>
    search(
      seats.map((seat) => ({ seat, left: seat.candidates })),
      budget,
    );
  const all = visits.flat();
  const complete = addTo(new Map(), all) ?? fill(all, { steps: all.length + SPARE_STEPS });
  if (complete) return complete;

  const budget = { steps: SPARE_STEPS };
  return visits.reduce<Seating>(
    (seating, seats) =>
      addTo(seating, seats) ?? fill([...seating.keys(), ...seats], budget) ?? seating,
    new Map(),
  );
}
