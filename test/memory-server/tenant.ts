import type { CallName, CleanInput, Output } from '@nightjar/domain/api/calls';
import { notFound } from '@nightjar/domain/api/errors';
import type { CatalogEntry, Product, ServiceType } from '@nightjar/domain/model/catalog';
import type { Company } from '@nightjar/domain/model/company';
import type { Customer } from '@nightjar/domain/model/customer';
import type { Invite, Member } from '@nightjar/domain/model/member';
import type { VisitDetail } from '@nightjar/domain/model/record';
import type { TimeOff } from '@nightjar/domain/model/time-off';
import type { VisitEvent } from '@nightjar/domain/model/visit-event';

/** Everything that one company has stored. */
export interface Tenant {
  company: Company;
  members: (Member & { password: string })[];
  invites: Invite[];
  customers: Customer[];
  visits: VisitDetail[];
  events: (VisitEvent & { visitId: string })[];
  timeOff: TimeOff[];
  pests: CatalogEntry[];
  techniques: CatalogEntry[];
  products: Product[];
  serviceTypes: ServiceType[];
}

export interface Caller {
  tenant: Tenant;
  member: Member;
  now: number;
}

export type Handlers<Context = Caller> = {
  [Name in CallName]?: (context: Context, input: CleanInput<Name>) => Output<Name>;
};

export function withId<Row extends { id: string }>(rows: Row[], id: string, what: string) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw notFound(what);
  return row;
}

export const byName = <Row extends { name: string }>(rows: Row[]) => ({
  items: rows.toSorted((a, b) => a.name.localeCompare(b.name)),
});
