import { MINUTE } from './dates';

/** The time from `start` up to, but not including, `end`, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export const overlaps = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

export const contains = (outer: Span, inner: Span) =>
  outer.start <= inner.start && inner.end <= outer.end;

export const minutesOf = (span: Span) => (span.end - span.start) / MINUTE;

export const overlapMinutes = (a: Span, b: Span) =>
  Math.max(0, minutesOf({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) }));

/** The shortest span that holds all of `spans`, of which there must be one or more. */
export const cover = (spans: readonly Span[]): Span => ({
  start: Math.min(...spans.map((span) => span.start)),
  end: Math.max(...spans.map((span) => span.end)),
});

/** The same time as `spans`, in order, with those that touch or overlap joined. */
export function merge(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) merged.push({ start, end });
  }
  return merged;
}

/** What is left of `spans` once `holes` are cut out. */
export function subtract(spans: readonly Span[], holes: readonly Span[]): Span[] {
  const left: Span[] = [];
  for (const span of spans) {
    let start = span.start;
    for (const hole of merge(holes.filter((candidate) => overlaps(candidate, span)))) {
      if (hole.start > start) left.push({ start, end: hole.start });
      start = hole.end;
    }
    if (start < span.end) left.push({ start, end: span.end });
  }
  return left;
}
