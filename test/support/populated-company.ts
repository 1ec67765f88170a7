import assert from 'node:assert/strict';
import type { AttentionKind } from '@nightjar/domain/model/attention';
import { at, createTeam, type Reachable, type Team } from './company';
import { startAndCompleteVisit, findByName } from './service-record';
import { createRecord, ref } from './gel-record';

/** The `createSeries` input for three Wednesdays at `startTime`, assigned to Ben. */
export const buildWeeklySeries = ({ customer, ben }: Team, startTime: string) => ({
  customerId: customer.id,
  technicianId: ben.id,
  durationMin: 30,
  serviceType: 'Rodent control',
  startDate: '2027-06-16',
  startTime,
  rule: 'FREQ=WEEKLY;COUNT=3',
});

async function addRepeat(team: Team, startTime: string) {
  const { id, occurrences } = await team.api.createSeries(buildWeeklySeries(team, startTime));
  return { id, visit: await team.api.getVisit({ id: occurrences[1]?.visitId ?? assert.fail() }) };
}

async function findAttentionItem({ api }: Team, kind: AttentionKind) {
  const { items } = await api.listAttention({});
  return (
    items.find((item) => item.kind === kind) ?? assert.fail(`No attention item has kind ${kind}`)
  );
}

async function addUnplacedDate(team: Team) {
  const startAt = at('15:00', '2027-06-16');
  await team.book('15:00', { technicianId: team.ben.id, startAt });
  await team.api.createSeries(buildWeeklySeries(team, '15:00'));
  return findAttentionItem(team, 'unplaced');
}

/** Books Ana one visit for each call that changes a visit, in the status that the call requires. */
async function addVisits({ api, book }: Team, record: Parameters<typeof startAndCompleteVisit>[2]) {
  const addMissedVisit = async (clock: string) =>
    api.missVisit({ ...(await book(clock)), reason: 'Locked' });
  const visits = {
    toEdit: await book('07:00'),
    toMove: await book('08:00'),
    toCancel: await book('09:00'),
    toStart: await book('10:00'),
    toMiss: await book('11:00'),
    moved: await api.updateVisit({ ...ref(await book('20:00')), startAt: at('21:00') }),
    cancelled: await api.cancelVisit(await book('12:00')),
    started: await api.startVisit(ref(await book('13:00'))),
    completed: await startAndCompleteVisit(api, await book('14:00'), record),
    toRebook: await addMissedVisit('15:00'),
    toDismiss: await addMissedVisit('16:00'),
    dismissed: await addMissedVisit('17:00'),
  };
  await api.dismissAttention({ id: visits.dismissed.id, kind: 'missed' });
  return visits;
}

/** Creates a company with at least one of every entity that the API can create. */
export async function createPopulatedCompany(server: Reachable) {
  const team = await createTeam(server);
  const { api, ana, customer } = team;
  const record = await createRecord(team);
  const scheduler = await team.addMember('Sam Desk', 'scheduler');
  await api.updateMember({ id: scheduler.id, takesVisits: true });
  const shared = await team.book('18:00', { helperIds: [team.admin.id, scheduler.id] });
  const visits = { ...(await addVisits(team, record)), shared: await api.cancelVisit(shared) };
  await ana.api.handOverRecord({ id: shared.id, ...record });
  await ana.api.registerDevice({ token: `phone of ${ana.id}`, platform: 'android' });
  const timeOffRange = { startAt: at('00:00', '2027-08-02'), endAt: at('00:00', '2027-08-03') };
  return {
    ...team,
    scheduler,
    handedRecord: await findAttentionItem(team, 'handed_record'),
    invite: await api.createInvite({ email: `new.${ana.member.email}`, role: 'technician' }),
    site: await api.createSite({ customerId: customer.id, label: 'Mill', operationId: 'mill' }),
    unusedSite: await api.createSite({ customerId: customer.id, label: 'Shed' }),
    unusedCustomer: await team.addCustomer('Maria Test'),
    timeOff: await api.createTimeOff({ memberId: ana.id, reason: 'Dentist', ...timeOffRange }),
    pest: findByName(await api.listPests({}), 'Ant'),
    technique: findByName(await api.listTechniques({}), 'Dusting'),
    serviceType: findByName(await api.listServiceTypes({}), 'Follow-up'),
    product: findByName(await api.listProducts({}), 'Roach gel'),
    record,
    visits,
    repeats: {
      toChange: await addRepeat(team, '09:00'),
      toCancel: await addRepeat(team, '10:00'),
      toEnd: await addRepeat(team, '11:00'),
    },
    unplaced: await addUnplacedDate(team),
  };
}

export type PopulatedCompany = Awaited<ReturnType<typeof createPopulatedCompany>>;
