import type { ServiceType } from '@nightjar/domain/model/catalog';
import type { Visit } from '@nightjar/domain/model/visit';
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

function withParams(values: VisitValues, params: VisitFormParams, { zone, catalog }: Defaults) {
  const { serviceType, startAt } = params;
  const served = serviceType ? { ...values, ...serviceValues(catalog, serviceType) } : values;
  return {
    ...served,
    customerId: params.customerId ?? values.customerId,
    siteId: params.siteId ?? values.siteId,
    technicianId: params.technicianId ?? values.technicianId,
    durationMin: params.durationMin ?? served.durationMin,
    startDate: params.date ?? values.startDate,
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
