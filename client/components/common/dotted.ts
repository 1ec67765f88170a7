/** Joins the parts that are there, as in "Quarterly · 408 Elm Ave". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
