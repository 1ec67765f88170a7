import { randomUUID } from 'node:crypto';
import { ApiError, invalid } from '@nightjar/domain/api/errors';
import { limits } from '@nightjar/domain/limits';
import type { Member } from '@nightjar/domain/model/member';
import { defaultWorkingHours } from '@nightjar/domain/model/working-hours';
import { statusAt, TRIAL_DAYS } from '@nightjar/domain/plan';
import { problems } from '@nightjar/domain/problems';
import { starterCatalogs } from '@nightjar/domain/starter-catalogs';
import { DAY, toIso } from '@nightjar/domain/time/dates';
import { byName, type Caller, type Handlers, type Tenant } from './tenant';

export interface World {
  tenants: Tenant[];
  sessions: Map<string, Omit<Caller, 'now'>>;
  now: number;
}

export const identityOf = ({ tenant: { company }, member, now }: Caller) => ({
  member,
  company: { ...company, subStatus: statusAt(company, now) },
});

function openSession({ sessions, now }: World, tenant: Tenant, member: Member) {
  const token = randomUUID();
  sessions.set(token, { tenant, member });
  return { token, ...identityOf({ tenant, member, now }) };
}

const accountOf = ({ tenants }: World, email: string) =>
  tenants
    .flatMap((tenant) => tenant.members.map((member) => ({ tenant, member })))
    .find(({ member }) => member.email === email);

type Newcomer = Pick<Member, 'name' | 'email' | 'role' | 'takesVisits'> & { password: string };

function join(world: World, tenant: Tenant, newcomer: Newcomer) {
  if (accountOf(world, newcomer.email)) throw invalid({ email: problems.emailTaken });
  const member = {
    ...newcomer,
    id: randomUUID(),
    userId: randomUUID(),
    companyId: tenant.company.id,
    active: true,
    licenceNumber: null,
    colorIndex: tenant.members.length,
    workingHours: defaultWorkingHours,
    pushEnabled: true,
    remindersEnabled: true,
    digestEnabled: true,
    changesEnabled: true,
  };
  tenant.members.push(member);
  return openSession(world, tenant, member);
}

function newTenant(name: string, timeZone: string, now: number): Tenant {
  const companyId = randomUUID();
  const catalog = <Entry>(entries: Entry[]) =>
    entries.map((entry) => ({ ...entry, id: randomUUID(), companyId, retired: false }));
  return {
    company: {
      id: companyId,
      name,
      timeZone,
      currency: 'USD',
      createdAt: toIso(now),
      trialEndsAt: toIso(now + TRIAL_DAYS * DAY),
      planTerm: 'none',
      subStatus: 'trialing',
      pastDueSince: null,
      thirdPartyConsent: false,
      deletionRequestedAt: null,
    },
    members: [],
    invites: [],
    customers: [],
    visits: [],
    events: [],
    timeOff: [],
    products: [],
    pests: catalog(starterCatalogs.pests),
    techniques: catalog(starterCatalogs.techniques),
    serviceTypes: catalog(
      starterCatalogs.serviceTypes.map((type) => ({ ...type, priceCents: null })),
    ),
  };
}

export const publicHandlers: Handlers<World> = {
  signUp(world, { companyName, timeZone, ...founder }) {
    const tenant = newTenant(companyName, timeZone, world.now);
    const session = join(world, tenant, { ...founder, role: 'admin', takesVisits: true });
    world.tenants.push(tenant);
    return session;
  },
  signIn(world, { email, password }) {
    const account = accountOf(world, email);
    if (account?.member.password !== password)
      throw new ApiError('unauthenticated', 'Wrong email or password');
    return openSession(world, account.tenant, account.member);
  },
  acceptInvite(world, { code, ...person }) {
    for (const tenant of world.tenants) {
      const invite = tenant.invites.find(
        (open) => open.code === code && open.email === person.email,
      );
      if (!invite || invite.usedAt || invite.expiresAt <= toIso(world.now)) continue;
      const session = join(world, tenant, {
        ...person,
        role: invite.role,
        takesVisits: invite.role === 'technician',
      });
      invite.usedAt = toIso(world.now);
      return session;
    }
    throw invalid({ code: problems.inviteCode });
  },
};

export const teamHandlers: Handlers = {
  getMe: identityOf,
  listMembers: ({ tenant }) => byName(tenant.members),
  createInvite({ tenant, now }, input) {
    const id = randomUUID();
    const expiresAt = toIso(now + limits.inviteDays * DAY);
    const invite = {
      ...input,
      id,
      code: id.slice(0, 8).toUpperCase(),
      companyId: tenant.company.id,
      expiresAt,
      usedAt: null,
    };
    tenant.invites.push(invite);
    return invite;
  },
};
