import { randomUUID } from 'node:crypto';
import { buildReport } from '@nightjar/domain/reports/build-report';
import { toIso } from '@nightjar/domain/time/dates';
import { dateOf } from '@nightjar/domain/time/zone';
import { stringify } from 'csv-stringify/sync';
import { identityOf } from './accounts';
import { byName, withId, type Handlers } from './tenant';

export const ownerHandlers: Handlers = {
  listPests: ({ tenant }) => byName(tenant.pests),
  listTechniques: ({ tenant }) => byName(tenant.techniques),
  listServiceTypes: ({ tenant }) => byName(tenant.serviceTypes),
  listProducts: ({ tenant }) => byName(tenant.products),
  createProduct({ tenant }, input) {
    const product = {
      activeIngredient: null,
      registrationNumber: null,
      ...input,
      id: randomUUID(),
      companyId: tenant.company.id,
      retired: false,
    };
    tenant.products.push(product);
    return product;
  },
  getReport({ tenant }, range) {
    const due = tenant.visits
      .filter(({ status }) => status === 'completed' || status === 'missed')
      .map((visit) => ({
        ...visit,
        count: 1,
        date: dateOf(Date.parse(visit.startAt), tenant.company.timeZone),
        name: withId(tenant.members, visit.technicianId, 'Member').name,
      }))
      .filter(({ date }) => range.from <= date && date <= range.to);
    return buildReport(range, {
      byDay: due,
      byTechnician: due,
      pests: due.flatMap(({ pests }) => pests).map(({ name }) => ({ name, count: 1 })),
      products: due
        .flatMap(({ products }) => products)
        .map((use) => ({
          ...use,
          catalogUnit: withId(tenant.products, use.productId, 'Product').unit,
        })),
    });
  },
  exportCustomers: ({ tenant }) =>
    stringify(tenant.customers, { header: true, escape_formulas: true }),
  requestDeletion(caller) {
    caller.tenant.company.deletionRequestedAt ??= toIso(caller.now);
    return identityOf(caller).company;
  },
  cancelDeletion(caller) {
    caller.tenant.company.deletionRequestedAt = null;
    return identityOf(caller).company;
  },
};
