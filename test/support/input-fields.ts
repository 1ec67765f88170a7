import { pathIds, type Call } from '@nightjar/domain/api/define';
import * as z from 'zod';

type Path = (string | number)[];
type Schema = z.core.JSONSchema.JSONSchema;

interface Field {
  path: Path;
  schema: Schema;
}

function fieldsBelow(parent: Schema, path: Path): Field[] {
  const children = parent.items ? [[0, parent.items] as const] : Object.entries(parent.properties ?? {});
  return children.flatMap(([key, child]) => {
    // Of a value that may also be null, the first choice is the value.
    const schema = (child as Schema).anyOf?.[0] ?? (child as Schema);
    return [{ path: [...path, key], schema }, ...fieldsBelow(schema, [...path, key])];
  });
}

/** Every field of a call's input, nested ones too. A list stands for its first entry as well. */
export const inputFields = (call: Call): Field[] => [
  ...pathIds(call).map((id) => ({ path: [id], schema: z.toJSONSchema(z.guid()) })),
  ...(call.input ? fieldsBelow(z.toJSONSchema(call.input, { io: 'input' }), []) : []),
];

type Tree = Record<string | number, unknown> | undefined;

export const valueAt = (input: unknown, path: Path) =>
  path.reduce((parent, key) => (parent as Tree)?.[key], input);

export function withValue(input: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const changed = { [key]: withValue((input as Tree)?.[key], rest, value) };
  return Object.assign(typeof key === 'number' ? [] : {}, input, changed);
}
