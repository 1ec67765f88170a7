import type { CatalogEntry, Product, ServiceType } from '@nightjar/domain/model/catalog';
import type { Routes } from '../http/router';
import { catalogActions } from './catalog-actions';

const pests = catalogActions<CatalogEntry>('pests');
const techniques = catalogActions<CatalogEntry>('techniques');
const products = catalogActions<Product>('products');
const serviceTypes = catalogActions<ServiceType>('serviceTypes');

export const catalogRoutes = {
  listPests: pests.list,
  createPest: pests.create,
  updatePest: pests.update,
  deletePest: pests.retire,
  listTechniques: techniques.list,
  createTechnique: techniques.create,
  updateTechnique: techniques.update,
  deleteTechnique: techniques.retire,
  listProducts: products.list,
  createProduct: products.create,
  updateProduct: products.update,
  deleteProduct: products.retire,
  listServiceTypes: serviceTypes.list,
  createServiceType: serviceTypes.create,
  updateServiceType: serviceTypes.update,
  deleteServiceType: serviceTypes.retire,
} satisfies Routes;
