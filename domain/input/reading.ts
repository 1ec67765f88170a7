/** What typed text means, or why it cannot be told. */
export type Reading<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: string };

/** Folds case, full-width digits and the odd spaces that arrive by pasting. */
export const tidy = (text: string) =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
