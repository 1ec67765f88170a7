import type { CallName, Input } from '@nightjar/domain/api/calls';
import { weeklyPlan, type BusyCompany } from './busy-company';
import { at, PASSWORD, TODAY, ZONE } from './company';
import { ref } from './gel-record';

type Samples = { [Name in CallName]?: Input<Name> };

const idOf = ({ id }: { id: string }) => ({ id });

const accountSamples = ({ admin, ana, ben, invite, timeOff }: BusyCompany): Samples => {
  const newcomer = { name: 'Nia New', password: PASSWORD };
  return {
    signUp: { ...newcomer, email: `own.${invite.email}`, companyName: 'Beta', timeZone: ZONE },
    signIn: { email: admin.member.email, password: PASSWORD },
    acceptInvite: { ...newcomer, code: invite.code, email: invite.email },
    forgotPassword: { email: ben.member.email },
    resetPassword: { email: ben.member.email, code: 'ABCD2345', password: PASSWORD },
    updateMe: { digestEnabled: false },
    registerDevice: { token: 'a device', platform: 'ios' },
    updateMember: { id: ben.id, licenceNumber: 'C-1' },
    setWorkingHours: { id: ben.id, workingHours: [{ weekday: 3, start: '08:00', end: '16:00' }] },
    createInvite: { email: 'friend@example.com', role: 'scheduler' },
    revokeInvite: idOf(invite),
    listTimeOff: { memberId: ana.id },
    createTimeOff: { memberId: ben.id, startAt: timeOff.startAt, endAt: timeOff.endAt },
    deleteTimeOff: idOf(timeOff),
    updateCompany: { thirdPartyConsent: true },
    getReport: { from: TODAY, to: TODAY },
  };
};

const customerSamples = ({ customer, site, spareCustomer, spareSite }: BusyCompany): Samples => ({
  createCustomer: { name: 'Corner Deli', lat: 40.7, lng: -74 },
  getCustomer: idOf(customer),
  updateCustomer: { id: customer.id, lat: 40.7, lng: -74 },
  deleteCustomer: idOf(spareCustomer),
  listCustomerHistory: idOf(customer),
  createSite: { customerId: customer.id, label: 'Annex' },
  updateSite: { id: site.id, city: 'Alder' },
  deleteSite: idOf(spareSite),
});

const catalogSamples = ({ pest, technique, product, serviceType }: BusyCompany): Samples => ({
  createPest: { name: 'Earwig' },
  updatePest: { id: pest.id, name: 'Black ant' },
  deletePest: idOf(pest),
  createTechnique: { name: 'Steam' },
  updateTechnique: { id: technique.id, name: 'Dust' },
  deleteTechnique: idOf(technique),
  createProduct: { name: 'Wasp foam', unit: 'ml' },
  updateProduct: { id: product.id, activeIngredient: 'Fipronil' },
  deleteProduct: idOf(product),
  createServiceType: { name: 'Wasp nest', durationMin: 30 },
  updateServiceType: { id: serviceType.id, priceCents: 5000 },
  deleteServiceType: idOf(serviceType),
});

function visitSamples({ ana, ben, customer, site, visits, record }: BusyCompany): Samples {
  const crew = { technicianId: ana.id, helperIds: [ben.id] };
  const place = { customerId: customer.id, siteId: site.id };
  const time = { startAt: at('19:00'), durationMin: 30 };
  return {
    listVisits: { technicianId: ana.id, customerId: customer.id },
    getVisit: idOf(visits.completed),
    listVisitEvents: idOf(visits.completed),
    createVisit: { ...crew, ...place, ...time, serviceType: 'Ants', rebookedFromId: visits.toRebook.id },
    updateVisit: { ...ref(visits.toEdit), ...crew, ...place },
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

function planningSamples(company: BusyCompany): Samples {
  const { ana, ben, customer, site, visits, repeats, unplaced, handed } = company;
  const crew = { technicianId: ben.id, helperIds: [ana.id] };
  const plan = { ...weeklyPlan(company, '13:00'), ...crew, siteId: site.id };
  const fixes = (clock: string) => [{ date: '2027-06-30', startAt: at(clock, '2027-07-01'), ...crew }];
  const following = { ...ref(repeats.toChange.visit), ...crew, siteId: site.id, fixes: fixes('09:00') };
  return {
    listOpenings: { durationMin: 60, technicianId: ana.id, helperIds: ben.id, customerId: customer.id, siteId: site.id, visitId: visits.toEdit.id },
    proposeMoves: { visitIds: [visits.toEdit.id], away: { memberId: ana.id }, technicianIds: [ben.id] },
    previewSeries: { ...plan, fixes: fixes('13:00') },
    createSeries: { ...plan, fixes: fixes('13:00') },
    listSeries: { customerId: customer.id },
    getSeries: idOf(repeats.toEnd),
    endSeries: idOf(repeats.toEnd),
    previewFollowing: following,
    updateFollowing: following,
    cancelFollowing: ref(repeats.toCancel.visit),
    dismissAttention: { id: visits.toDismiss.id, kind: 'missed' },
    restoreAttention: { id: visits.dismissed.id, kind: 'missed' },
    placeRepeat: { id: unplaced.id, ...crew, startAt: at('16:00', '2027-06-16') },
    applyHandedRecord: { id: handed.id, version: visits.shared.version },
  };
}

/** A good input for each call that needs one. None gets in the way of another. */
export function sampleInputs(company: BusyCompany) {
  const samples: Samples = {
    ...accountSamples(company),
    ...customerSamples(company),
    ...catalogSamples(company),
    ...visitSamples(company),
    ...planningSamples(company),
  };
  return (name: CallName) => samples[name] ?? {};
}
