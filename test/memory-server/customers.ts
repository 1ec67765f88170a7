import { randomUUID } from 'node:crypto';
import type { Customer } from '@nightjar/domain/model/customer';
import { addressText } from '@nightjar/domain/model/place';
import { isOffice } from '@nightjar/domain/rights';
import { searchTerms } from '@nightjar/domain/search';
import { toIso } from '@nightjar/domain/time/dates';
import { byName, withId, type Caller, type Handlers } from './tenant';
import { visibleVisits } from './visits';

const visitsAt = (caller: Caller, id: string) =>
  visibleVisits(caller).filter(({ customerId }) => customerId === id);

const visibleCustomers = (caller: Caller) =>
  caller.tenant.customers.filter(
    ({ id }) => isOffice(caller.member.role) || visitsAt(caller, id).length > 0,
  );

const plain = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

function matches(customer: Customer, typed: string) {
  const details = plain(
    [customer.name, customer.phone?.replace(/\D/g, ''), addressText(customer)].join(' '),
  );
  return searchTerms(plain(typed)).every((term) => details.includes(term));
}

export const customerHandlers: Handlers = {
  listCustomers: (caller, { q = '', archived = false }) =>
    byName(
      visibleCustomers(caller).filter(
        (customer) => customer.archived === archived && matches(customer, q),
      ),
    ),
  createCustomer({ tenant, now }, input) {
    const customer = {
      phone: null,
      email: null,
      addressLine: null,
      city: null,
      postalCode: null,
      lat: null,
      lng: null,
      notes: null,
      ...input,
      id: randomUUID(),
      companyId: tenant.company.id,
      archived: false,
      createdAt: toIso(now),
      updatedAt: toIso(now),
    };
    tenant.customers.push(customer);
    return customer;
  },
  updateCustomer: ({ tenant, now }, changes) =>
    Object.assign(withId(tenant.customers, changes.id, 'Customer'), changes, {
      updatedAt: toIso(now),
    }),
  getCustomer(caller, { id }) {
    const visits = visitsAt(caller, id);
    const future = visits.filter(
      ({ status, startAt }) => status === 'scheduled' && startAt >= toIso(caller.now),
    );
    const lastVisit = visits.findLast(({ status }) => status === 'completed') ?? null;
    return {
      ...withId(visibleCustomers(caller), id, 'Customer'),
      sites: [],
      visitCount: visits.length,
      futureVisitCount: future.length,
      lastVisit,
      nextVisit: future[0] ?? null,
      usualTechnicianId: lastVisit?.technicianId ?? null,
    };
  },
};
