import type { CatalogEntry } from '@nightjar/domain/model/catalog';
import type { serviceRecord } from '@nightjar/domain/model/record';
import type { FormOf } from '@/components/common/fields/useZodForm';

/** The fields get no `submit`: a stray Enter would complete the visit and lock its record. */
export type RecordForm = Pick<FormOf<typeof serviceRecord>, 'control'>;

/** A retired entry is offered only while the record names it. */
export const optionsOf = (catalog: readonly CatalogEntry[], chosen: readonly string[]) =>
  catalog
    .filter(({ id, retired }) => !retired || chosen.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
