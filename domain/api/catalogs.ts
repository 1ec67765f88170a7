import * as z from 'zod';
import {
  catalogEntry,
  newCatalogEntry,
  newProduct,
  newServiceType,
  product,
  serviceType,
} from '../model/catalog';
import { flag } from '../model/fields';
import { defineCalls, listOf } from './define';

function catalog<Path extends string, Entry extends z.ZodType, Fields extends z.ZodRawShape>(
  path: Path,
  entry: Entry,
  fields: z.ZodObject<Fields>,
) {
  const write = { access: 'admin', output: entry, topics: ['catalogs'] } as const;
  return {
    list: {
      summary: 'The catalog, by name',
      method: 'GET',
      path,
      access: 'member',
      input: z.object({ withRetired: flag.optional() }),
      output: listOf(entry),
      topics: ['catalogs'],
    },
    create: {
      summary: 'Add an entry',
      ...write,
      method: 'POST',
      path,
      input: fields,
      creates: true,
    },
    update: {
      summary: 'Change an entry, or bring back a retired one',
      ...write,
      method: 'PATCH',
      path: `${path}/:id`,
      input: fields.extend({ retired: z.boolean() }).partial(),
    },
    remove: {
      summary: 'Retire an entry; records that name it stay whole',
      ...write,
      method: 'DELETE',
      path: `${path}/:id`,
    },
  } as const;
}

const pests = catalog('/pests', catalogEntry, newCatalogEntry);
const techniques = catalog('/techniques', catalogEntry, newCatalogEntry);
const products = catalog('/products', product, newProduct);
const serviceTypes = catalog('/service-types', serviceType, newServiceType);

export const catalogCalls = defineCalls({
  listPests: pests.list,
  createPest: pests.create,
  updatePest: pests.update,
  deletePest: pests.remove,
  listTechniques: techniques.list,
  createTechnique: techniques.create,
  updateTechnique: techniques.update,
  deleteTechnique: techniques.remove,
  listProducts: products.list,
  createProduct: products.create,
  updateProduct: products.update,
  deleteProduct: products.remove,
  listServiceTypes: serviceTypes.list,
  createServiceType: serviceTypes.create,
  updateServiceType: serviceTypes.update,
  deleteServiceType: serviceTypes.remove,
});
