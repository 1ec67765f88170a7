import type { CatalogEntry, Product, ServiceType } from '@nightjar/domain/model/catalog';
import { selectCatalog, type CatalogTable } from '../catalogs/catalog-actions';
import type { Context } from '../context';
import { fields, price } from './columns';
import { streamCsv, type Columns } from './stream-csv';

const exportCatalog = <Entry extends CatalogEntry>(
  context: Context,
  table: CatalogTable,
  own: Columns<Entry> = {},
) =>
  streamCsv<Entry>(context.db, selectCatalog(context, table).$castTo<Entry>(), {
    ...fields('id', 'name'),
    ...own,
    ...fields('retired'),
  });

export const exportPests = (context: Context) => exportCatalog(context, 'pests');

export const exportTechniques = (context: Context) => exportCatalog(context, 'techniques');

export const exportProducts = (context: Context) =>
  exportCatalog<Product>(
    context,
    'products',
    fields('activeIngredient', 'registrationNumber', 'unit'),
  );

export const exportServiceTypes = (context: Context) =>
  exportCatalog<ServiceType>(context, 'serviceTypes', {
    ...fields('durationMin'),
    ...price(context),
  });
