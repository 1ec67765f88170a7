import fc from 'fast-check';
import { editableFields } from '@nightjar/domain/schedule/edits';
import { describe, expect, test } from 'vitest';
import { mergeEdits } from './merge-edits';
import { editsTo, fieldsOf, followingOf, placementOf, valuesOf } from './visit-values';

const zone = 'America/New_York';
const visit = {
  id: 'visit',
  version: 1,
  status: 'scheduled',
  seriesId: null,
  customerId: 'bakery',
  siteId: null,
  technicianId: 'ana',
  helperIds: [],
  startAt: '2027-06-15T13:00:00.000Z',
  durationMin: 60,
  serviceType: 'Cockroach',
  notes: null,
  priceCents: null,
};
const typed = (changes, from = visit) => ({ ...valuesOf(from, zone), ...changes });

describe('what the form sends', () => {
  test('is nothing while untouched, even in a doubled hour or off the minute', () => {
    const [min, max] = [new Date('2027-11-07T04:00Z'), new Date('2027-11-07T08:00Z')];
    fc.assert(
      fc.property(fc.date({ min, max, noInvalidDate: true }), (start) => {
        const saved = { ...visit, startAt: start.toISOString() };
        expect(editsTo(saved, fieldsOf(valuesOf(saved, zone), zone, saved))).toEqual({});
      }),
    );
  });

  test('gives following visits a new time without a new date', () => {
    const changes = followingOf(typed({ startTime: '14:00' }), visit, zone);
    expect(changes).toEqual({ id: 'visit', version: 1, startTime: '14:00' });
  });

  test.each([{ startDate: '' }, { startTime: '' }, { durationMin: NaN }, { durationMin: 5 }])(
    'has no place on the schedule with %o',
    (unfinished) => expect(placementOf(typed(unfinished), zone)).toBeNull(),
  );
});

describe('after a colleague’s change', () => {
  function merged(mine, theirs, seen = visit) {
    const current = { ...seen, ...theirs, version: 2 };
    const editable = editableFields('scheduler', current.status);
    const { values, changes } = mergeEdits(typed(mine, seen), { seen, current, editable }, zone);
    return { sent: editsTo(current, fieldsOf(values, zone, current)), changes };
  }

  test('the next save sends the user’s own edits and no others', () => {
    const edits = fc.record(
      {
        technicianId: fc.constantFrom('ben', 'chen'),
        durationMin: fc.constantFrom(30, 90),
        serviceType: fc.constantFrom('Ants', 'Mice'),
        priceCents: fc.constantFrom(0, 9900),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(edits, edits, (mine, theirs) => {
        const needed = Object.entries(mine).filter(([field, value]) => theirs[field] !== value);
        expect(merged(mine, theirs).sent).toEqual(Object.fromEntries(needed));
      }),
    );
  });

  test('a start that both changed is the user’s whole, and is pointed out', () => {
    expect(merged({ startTime: '11:00' }, { startAt: '2027-06-16T13:00:00.000Z' })).toEqual({
      sent: { startAt: '2027-06-15T15:00:00.000Z' },
      changes: [{ part: 'startAt', contested: true }],
    });
  });

  test('notes keep both people’s lines', () => {
    const seen = { ...visit, notes: 'Code 1234\nSide door' };
    const { sent } = merged(
      { notes: 'Code 9999\nSide door' },
      { notes: `${seen.notes}\nDog` },
      seen,
    );
    expect(sent).toEqual({ notes: 'Side door\nDog\nCode 9999' });
  });

  test('a helper who has become the lead is not sent as both', () => {
    const { sent } = merged({ helperIds: ['ben', 'chen'] }, { technicianId: 'ben' });
    expect(sent).toEqual({ helperIds: ['chen'] });
  });

  test('a visit that has started takes only what can still change', () => {
    const { sent } = merged({ startTime: '11:00', notes: 'Dog' }, { status: 'in_progress' });
    expect(sent).toEqual({ notes: 'Dog' });
  });
});
