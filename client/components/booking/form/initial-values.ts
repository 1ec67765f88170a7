import type { ServiceType } from '@nightjar/domain/model/catalog';
import { date } from '@nightjar/domain/model/fields';
import { visitFields, type Visit } from '@nightjar/domain/model/visit';
import { addDays } from '@nightjar/domain/time/dates';
import type { VisitFormParams } from '@/app/routes';
import { hasFollowing } from '../repeats/scope';
import { serviceValues } from '../service-values';
import { valuesOf, wallStart, type VisitValues } from './visit-values';

const FOLLOW_UP_DAYS = 14;

export interface Defaults {
  zone: string;
  today: string;
  bookableIds: readonly string[];
  catalog: readonly ServiceType[];
  usualService: string;
  followUpService?: string;
}

const blank = ({ today, bookableIds, catalog, usualService }: Defaults): VisitValues => ({
  customerId: '',
  siteId: null,
  technicianId: bookableIds.length === 1 ? bookableIds.join() : '',
  helperIds: [],
  startDate: today,
  startTime: '',
  ...serviceValues(catalog, usualService),
  notes: '',
  repeat: null,
  scope: 'one',
  notifyCustomer: false,
});

function copyOf(source: Visit, isFollowUp: boolean, defaults: Defaults): VisitValues {
  const { zone, today, catalog, followUpService } = defaults;
  const copy = valuesOf(source, zone);
  const notPast = (day: string) => (day < today ? today : day);
  if (!isFollowUp) return { ...copy, startDate: notPast(copy.startDate), startTime: '' };
  return {
    ...copy,
    ...(followUpService && serviceValues(catalog, followUpService)),
    startDate: notPast(addDays(copy.startDate, FOLLOW_UP_DAYS)),
    helperIds: [],
    notes: '',
  };
}

/** The params may come from an address that someone typed, so each counts only if it is valid. */
function withParams(values: VisitValues, params: VisitFormParams, { zone, catalog }: Defaults) {
  const { shape } = visitFields;
  const service = shape.serviceType.safeParse(params.serviceType).data;
  const startAt = shape.startAt.safeParse(params.startAt).data;
  const served = service ? { ...values, ...serviceValues(catalog, service) } : values;
  return {
    ...served,
    customerId: shape.customerId.safeParse(params.customerId).data ?? values.customerId,
    siteId: shape.siteId.safeParse(params.siteId).data ?? values.siteId,
    technicianId: params.technicianId ?? values.technicianId,
    durationMin: shape.durationMin.safeParse(params.durationMin).data ?? served.durationMin,
    startDate: date.safeParse(params.date).data ?? values.startDate,
    ...(startAt && wallStart(startAt, zone)),
  };
}

/** `source` is the visit that the params name, whether to edit or to start from. */
export function initialValues(
  params: VisitFormParams,
  source: Visit | undefined,
  defaults: Defaults,
): VisitValues {
  if (source && params.visitId) {
    const following = params.scope === 'following' && hasFollowing(source);
    return { ...valuesOf(source, defaults.zone), scope: following ? 'following' : 'one' };
  }
  const start = source ? copyOf(source, params.as === 'followUp', defaults) : blank(defaults);
  const values = withParams(start, params, defaults);
  const canGo = (memberId: string) => defaults.bookableIds.includes(memberId);
  return {
    ...values,
    technicianId: canGo(values.technicianId) ? values.technicianId : '',
    helperIds: values.helperIds.filter((id) => canGo(id) && id !== values.technicianId),
  };
}
