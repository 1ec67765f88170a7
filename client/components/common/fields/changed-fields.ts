/** Only what was edited, so that a save does not undo a colleague's change to another field. */
export function changedFields<Values extends object>(
  before: Partial<Record<keyof Values, unknown>> | undefined,
  after: Values,
) {
  const changed = Object.entries(after).filter(
    ([name, value]) => value !== before?.[name as keyof Values],
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
