import { randomUUID } from 'node:crypto';
import type { Api, Input } from '@nightjar/domain/api/calls';
import type { Session } from '@nightjar/domain/model/account';
import type { Role } from '@nightjar/domain/model/member';
import { clockToMinute, toIso } from '@nightjar/domain/time/dates';
import { toInstant } from '@nightjar/domain/time/zone';

export const ZONE = 'America/New_York';
/** A Tuesday. */
export const TODAY = '2027-06-15';
export const PASSWORD = 'moths at dusk';

/** The instant at which the test company's clocks read `clock`. */
export const at = (clock: string, date = TODAY) =>
  toIso(toInstant(date, clockToMinute(clock), ZONE));

export interface Person extends Session {
  id: string;
  api: Api;
}

/** Any server that speaks the API. */
export interface Reachable {
  api(token?: string): Api;
}

const freshEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** Signs a company up, with shortcuts for filling it. */
export async function createCompany(server: Reachable, details: Partial<Input<'signUp'>> = {}) {
  const toPerson = (session: Session): Person => ({
    ...session,
    id: session.member.id,
    api: server.api(session.token),
  });
  const admin = toPerson(
    await server.api().signUp({
      name: 'Olive Owner',
      email: freshEmail(),
      password: PASSWORD,
      companyName: 'Alpha Pests',
      timeZone: ZONE,
      ...details,
    }),
  );
  return {
    id: admin.company.id,
    admin,
    async addMember(name: string, role: Role = 'technician') {
      const { code, email } = await admin.api.createInvite({ email: freshEmail(), role });
      return toPerson(await server.api().acceptInvite({ code, email, name, password: PASSWORD }));
    },
    addCustomer: (name: string, fields: Partial<Input<'createCustomer'>> = {}) =>
      admin.api.createCustomer({ name, ...fields }),
  };
}

/** A company with technicians Ana and Ben and one customer. `book` gives Ana an hour there. */
export async function createTeam(server: Reachable, details?: Partial<Input<'signUp'>>) {
  const company = await createCompany(server, details);
  const ana = await company.addMember('Ana Ruiz');
  const ben = await company.addMember('Ben Okafor');
  const customer = await company.addCustomer('Harbor Bakery', {
    type: 'commercial',
    phone: '(555) 010-2030',
    addressLine: '12 Quay St',
  });
  const book = (clock: string, fields: Partial<Input<'createVisit'>> = {}) =>
    company.admin.api.createVisit({
      customerId: customer.id,
      technicianId: ana.id,
      startAt: at(clock),
      durationMin: 60,
      serviceType: 'Cockroach',
      ...fields,
    });
  return { ...company, api: company.admin.api, ana, ben, customer, book };
}

export type Team = Awaited<ReturnType<typeof createTeam>>;
