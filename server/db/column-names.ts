import { CamelCasePlugin, type PluginTransformResultArgs, type UnknownRow } from 'kysely';

/**
 * Converts column names once per result, where `CamelCasePlugin` converts them once per cell.
 * Rows cloned from one template also share an object shape, which `JSON.stringify` reads faster.
 * Keys inside JSON values stay unchanged.
 */
export class ColumnNamePlugin extends CamelCasePlugin {
  override transformResult({ result }: PluginTransformResultArgs) {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({
      name,
      field: this.camelCase(name),
    }));
    const template: UnknownRow = Object.fromEntries(columns.map(({ field }) => [field, null]));
    const rows = result.rows.map((row) => {
      const renamedRow = { ...template };
      for (const { name, field } of columns) renamedRow[field] = row[name];
      return renamedRow;
    });
    return Promise.resolve({ ...result, rows });
  }
}
