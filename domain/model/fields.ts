/** The kinds of value that inputs are made of, each cleaned and checked in one place. */
import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import { toIso } from '../time/dates';

/** Says `problem` about a wrong value, and "required" about a missing one. */
export const orRequired = (problem?: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input == null || input === '' ? problems.required : problem,
});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/u;

const text = (maxLength: number, tooLong: string) =>
  z
    .string(orRequired())
    .trim()
    .max(maxLength, { error: tooLong, abort: true })
    .refine((value) => !unstorable.test(value), problems.unstorableText);

export const shortText = text(limits.nameLength, problems.nameTooLong);
export const name = shortText.min(1, problems.required);
export const line = text(limits.lineLength, problems.lineTooLong);
export const code = text(limits.codeLength, problems.codeTooLong);
export const notes = text(limits.notesLength, problems.notesTooLong);

/** Text that may be left out (no change) or blank (cleared, stored as null). */
export const clearable = <Schema extends z.ZodType<string, string>>(schema: Schema) =>
  z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(z.nullable<z.ZodType<string, string>>(schema))
    .optional();

/** An optional field for which null, as many serializers write an unset value, means omitted. */
export const allowOmitted = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value: z.input<Schema>) => value ?? undefined, schema.optional()).optional();

export const email = text(limits.emailLength, problems.email)
  .toLowerCase()
  .pipe(z.email(orRequired(problems.email)));

export const phone = code.refine((value) => {
  const digits = value.replace(/\D/g, '').length;
  const dialable = !/[a-z]/i.test(value.replace(/(x|ext\.?)\s*\d+$/i, ''));
  return dialable && digits >= limits.phoneDigits.min && digits <= limits.phoneDigits.max;
}, problems.phone);

export const id = z.guid(orRequired(problems.id)).toLowerCase();

export const isDistinct = (values: readonly unknown[]) => new Set(values).size === values.length;

export const ids = (max: number) =>
  z.array(id, orRequired()).max(max).refine(isDistinct, problems.listedTwice);

function inYearRange(value: string) {
  const year = Number(value.slice(0, 4));
  return year >= limits.year.min && year <= limits.year.max;
}

const ISO_INSTANT = /^(\d{4}-\d\d-\d\dT\d\d:\d\d)(:[\d.]+)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/;

/** Expands the ISO 8601 forms that zod rejects: no seconds, and offsets such as -0400 or -04. */
function toRfc3339(value: string) {
  const match = typeof value === 'string' && ISO_INSTANT.exec(value);
  if (!match) return value;
  const [, dateTime, seconds = ':00', offsetHours = '+00', offsetMinutes = '00'] = match;
  return `${dateTime}${seconds}${offsetHours}:${offsetMinutes}`;
}

/** The output is UTC with milliseconds, so equal instants are equal strings and sort as text. */
export const instant = z.preprocess(
  toRfc3339,
  z.iso
    .datetime({ offset: true, ...orRequired(problems.instant) })
    .refine(inYearRange, problems.year)
    .transform((value) => toIso(Date.parse(value))),
);

export const date = z.iso.date(orRequired(problems.date)).refine(inYearRange, problems.year);

export const dateOrInstant = z.union([date, instant], problems.dateOrInstant);

export const clock = z.iso.time({ precision: -1, ...orRequired(problems.clock) });

export const durationMin = z
  .int(orRequired(problems.duration))
  .min(limits.durationMin.min, problems.duration)
  .max(limits.durationMin.max, problems.duration);

export const priceCents = z
  .int(orRequired(problems.price))
  .min(0, problems.price)
  .max(limits.priceCents, problems.price);

export const version = z.int32(orRequired()).nonnegative();

/** Chosen by the caller; a write sent again with the same one takes effect once. */
export const operationId = allowOmitted(name);

export const cursor = z.string().max(1000, problems.cursor).optional();

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** Values in answers, which need describing but not cleaning. */
export const stored = {
  id: z.guid(),
  instant: z.iso.datetime(),
  date: z.iso.date(),
  text: z.string().nullable(),
};
