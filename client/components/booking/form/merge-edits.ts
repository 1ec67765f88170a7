/** Keeps both people's work when a visit changes while someone has it open. */
import type { Visit } from '@nightjar/domain/model/visit';
import type { EditableField } from '@nightjar/domain/schedule/edits';
import { hasFollowing } from '../repeats/scope';
import { valuesOf, type VisitValues } from './visit-values';

/** Values that only make sense together are taken together from one side. */
const parts = {
  customerId: ['customerId', 'siteId'],
  serviceType: ['serviceType'],
  durationMin: ['durationMin'],
  technicianId: ['technicianId'],
  startAt: ['startDate', 'startTime'],
  helperIds: ['helperIds'],
  priceCents: ['priceCents'],
  notes: ['notes'],
} satisfies Partial<Record<EditableField, (keyof VisitValues)[]>>;
export type Part = keyof typeof parts;

export interface TheirChange {
  part: Part;
  /** The user changed it too, to something else, and the user's value stands in the form. */
  contested: boolean;
}

const pick = (values: VisitValues, part: Part): Partial<VisitValues> =>
  Object.fromEntries(parts[part].map((key) => [key, values[key]]));

const differ = (a: VisitValues, b: VisitValues, part: Part) =>
  JSON.stringify(pick(a, part)) !== JSON.stringify(pick(b, part));

/** Line by line: theirs, less those that the user removed, and then those that the user added. */
function mergeNotes(...texts: [original: string, mine: string, theirs: string]) {
  const [original = [], mine = [], theirs = []] = texts.map((text) =>
    text ? text.split('\n') : [],
  );
  const added = mine.filter((line) => !original.includes(line) && !theirs.includes(line));
  const left = theirs.filter((line) => mine.includes(line) || !original.includes(line));
  return [...left, ...added].join('\n');
}

interface Versions {
  /** The visit that the form was filled from. */
  seen: Visit;
  current: Visit;
  /** What may still be changed on `current`. */
  editable: readonly EditableField[];
}

export function mergeEdits(mine: VisitValues, { seen, current, editable }: Versions, zone: string) {
  const [original, theirs] = [valuesOf(seen, zone), valuesOf(current, zone)];
  let values: VisitValues = hasFollowing(current) ? mine : { ...mine, scope: 'one', repeat: null };
  const changes: TheirChange[] = [];
  for (const part of Object.keys(parts) as Part[]) {
    const kept = editable.includes(part) && differ(original, mine, part);
    if (!kept) values = { ...values, ...pick(theirs, part) };
    if (!differ(original, theirs, part) || !differ(mine, theirs, part)) continue;
    changes.push({ part, contested: kept && part !== 'notes' });
    if (kept && part === 'notes') {
      values = { ...values, notes: mergeNotes(original.notes, mine.notes, theirs.notes) };
    }
  }
  const helperIds = values.helperIds.filter((id) => id !== values.technicianId);
  return { values: { ...values, helperIds }, changes };
}
