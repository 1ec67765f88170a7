import type { CallName, Input } from '@nightjar/domain/api/calls';
import { buildWeeklySeries, type PopulatedCompany } from './populated-company';
import { at, PASSWORD, TODAY, ZONE } from './company';
import { ref } from './gel-record';

type Samples = { [Name in CallName]?: Input<Name> };

const pickId = ({ id }: { id: string }) => ({ id });

const buildAccountSamples = ({ admin, ana, ben, invite, timeOff }: PopulatedCompany): Samples => {
  const newUser = { name: 'Nia New', password: PASSWORD };
  return {
    signUp: { ...newUser, email: `own.${invite.email}`, companyName: 'Beta', timeZone: ZONE },
    signIn: { email: admin.member.email, password: PASSWORD },
    acceptInvite: { ...newUser, code: invite.code, email: invite.email },
    forgotPassword: { email: ben.member.email },
    resetPassword: { email: ben.member.email, code: 'ABCD2345', password: PASSWORD },
    updateMe: { digestEnabled: false },
    registerDevice: { token: 'a device', platform: 'ios' },
    updateMember: { id: ben.id, licenceNumber: 'C-1' },
    setWorkingHours: { id: ben.id, workingHours: [{ weekday: 3, start: '08:00', end: '16:00' }] },
    createInvite: { email: 'friend@example.com', role: 'scheduler' },
    revokeInvite: pickId(invite),
    listTimeOff: { memberId: ana.id },
    createTimeOff: { memberId: ben.id, startAt: timeOff.startAt, endAt: timeOff.endAt },
    deleteTimeOff: pickId(timeOff),
    updateCompany: { thirdPartyConsent: true },
    getReport: { from: TODAY, to: TODAY },
  };
};

const buildCustomerSamples = ({
  customer,
  site,
  unusedCustomer,
  unusedSite,
}: PopulatedCompany): Samples => ({
  createCustomer: { name: 'Corner Deli', lat: 40.7, lng: -74 },
  getCustomer: pickId(customer),
  updateCustomer: { id: customer.id, lat: 40.7, lng: -74 },
  deleteCustomer: pickId(unusedCustomer),
  listCustomerHistory: pickId(customer),
  createSite: { customerId: customer.id, label: 'Annex' },
  updateSite: { id: site.id, city: 'Alder' },
  deleteSite: pickId(unusedSite),
});

const buildCatalogSamples = ({
  pest,
  technique,
  product,
  serviceType,
}: PopulatedCompany): Samples => ({
  createPest: { name: 'Earwig' },
  updatePest: { id: pest.id, name: 'Black ant' },
  deletePest: pickId(pest),
  createTechnique: { name: 'Steam' },
  updateTechnique: { id: technique.id, name: 'Dust' },
  deleteTechnique: pickId(technique),
  createProduct: { name: 'Wasp foam', unit: 'ml' },
  updateProduct: { id: product.id, activeIngredient: 'Fipronil' },
  deleteProduct: pickId(product),
  createServiceType: { name: 'Wasp nest', durationMin: 30 },
  updateServiceType: { id: serviceType.id, priceCents: 5000 },
  deleteServiceType: pickId(serviceType),
});

function buildVisitSamples({
  ana,
  ben,
  customer,
  site,
  visits,
  record,
}: PopulatedCompany): Samples {
  const crew = { technicianId: ana.id, helperIds: [ben.id] };
  const location = { customerId: customer.id, siteId: site.id };
  const time = { startAt: at('19:00'), durationMin: 30 };
  return {
    listVisits: { technicianId: ana.id, customerId: customer.id },
    getVisit: pickId(visits.completed),
    listVisitEvents: pickId(visits.completed),
    createVisit: {
      ...crew,
      ...location,
      ...time,
      serviceType: 'Ants',
      rebookedFromId: visits.toRebook.id,
    },
    updateVisit: { ...ref(visits.toEdit), ...crew, ...location },
    cancelVisit: ref(visits.toCancel),
    restoreVisit: ref(visits.cancelled),
    moveVisits: { moves: [{ ...ref(visits.toMove), ...crew }] },
    startVisit: ref(visits.toStart),
    completeVisit: { ...ref(visits.started), ...record },
    missVisit: { ...ref(visits.toMiss), reason: 'Nobody home' },
    correctRecord: { ...ref(visits.completed), ...record },
    handOverRecord: { id: visits.shared.id, ...record },
  };
}

function buildPlanningSamples(company: PopulatedCompany): Samples {
  const { ana, ben, customer, site, visits, repeats, unplaced, handedRecord } = company;
  const crew = { technicianId: ben.id, helperIds: [ana.id] };
  const plan = { ...buildWeeklySeries(company, '13:00'), ...crew, siteId: site.id };
  const buildFixes = (clock: string) => [
    { date: '2027-06-30', startAt: at(clock, '2027-07-01'), ...crew },
  ];
  const following = {
    ...ref(repeats.toChange.visit),
    ...crew,
    siteId: site.id,
    fixes: buildFixes('09:00'),
  };
  return {
    listOpenings: {
      durationMin: 60,
      technicianId: ana.id,
      helperIds: ben.id,
      customerId: customer.id,
      siteId: site.id,
      visitId: visits.toEdit.id,
    },
    proposeMoves: {
      visitIds: [visits.toEdit.id],
      away: { memberId: ana.id },
      technicianIds: [ben.id],
    },
    undoMoves: { visits: [ref(visits.moved)] },
    previewSeries: { ...plan, fixes: buildFixes('13:00') },
    createSeries: { ...plan, fixes: buildFixes('13:00') },
    listSeries: { customerId: customer.id },
    getSeries: pickId(repeats.toEnd),
    endSeries: pickId(repeats.toEnd),
    previewFollowing: following,
    updateFollowing: following,
    cancelFollowing: ref(repeats.toCancel.visit),
    dismissAttention: { id: visits.toDismiss.id, kind: 'missed' },
    restoreAttention: { id: visits.dismissed.id, kind: 'missed' },
    placeRepeat: { id: unplaced.id, ...crew, startAt: at('16:00', '2027-06-16') },
    applyHandedRecord: { id: handedRecord.id, version: visits.shared.version },
  };
}

/** A valid input for the call `name`. Each sample stays valid after the others have been sent. */
export function getSampleInput(company: PopulatedCompany, name: CallName) {
  const samples: Samples = {
    ...buildAccountSamples(company),
    ...buildCustomerSamples(company),
    ...buildCatalogSamples(company),
    ...buildVisitSamples(company),
    ...buildPlanningSamples(company),
  };
  return samples[name] ?? {};
}
