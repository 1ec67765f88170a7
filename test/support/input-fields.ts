import { pathIds, type Call } from '@nightjar/domain/api/define';
import * as z from 'zod';

type Path = (string | number)[];
type Schema = z.core.JSONSchema.JSONSchema;

interface Field {
  path: Path;
  /** The JSON Schema format, such as `uuid`, or else the JSON type. */
  type: string;
}

function listNestedFields(parent: Schema, parentPath: Path): Field[] {
  const children = parent.items
    ? [[0, parent.items] as const]
    : Object.entries(parent.properties ?? {});
  return children.flatMap(([key, child]) => {
    // A union, such as a nullable value, is represented by its first member.
    const schema = (child as Schema).anyOf?.[0] ?? (child as Schema);
    const type = schema.format ?? String([schema.type].flat()[0]);
    const path = [...parentPath, key];
    return [{ path, type }, ...listNestedFields(schema, path)];
  });
}

/** Every field of the input of `call`, including nested ones and index 0 of each array. */
export const listInputFields = (call: Call): Field[] => [
  ...pathIds(call).map((name) => ({ path: [name], type: 'uuid' })),
  ...(call.input ? listNestedFields(z.toJSONSchema(call.input, { io: 'input' }), []) : []),
];

type Tree = Record<string | number, unknown> | undefined;

export const getValue = (input: unknown, path: Path) =>
  path.reduce((parent, key) => (parent as Tree)?.[key], input);

/** Returns a copy of `input` with `value` at the given path. */
export function replaceValue(input: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const changed = { [key]: replaceValue((input as Tree)?.[key], rest, value) };
  return Object.assign(typeof key === 'number' ? [] : {}, input, changed);
}
