import type { ServiceType } from '@nightjar/domain/model/catalog';
import type { Visit } from '@nightjar/domain/model/visit';

export type Service = Pick<Visit, 'serviceType' | 'durationMin' | 'priceCents'>;
type Catalog = readonly ServiceType[];

const USUAL_MINUTES = 60;

export const findService = (catalog: Catalog, serviceType: string) =>
  catalog.find(({ name }) => name.toLowerCase() === serviceType.toLowerCase());

export function serviceValues(catalog: Catalog, serviceType: string): Service {
  const { durationMin = USUAL_MINUTES, priceCents = null } =
    findService(catalog, serviceType) ?? {};
  return { serviceType, durationMin, priceCents };
}

/** Another service brings its length and price, except where the user has set their own. */
export function switchService(catalog: Catalog, current: Service, serviceType: string): Service {
  const before = serviceValues(catalog, current.serviceType);
  const after = findService(catalog, serviceType) ?? current;
  const ownPrice = current.priceCents !== null && current.priceCents !== before.priceCents;
  return {
    serviceType,
    durationMin: (current.durationMin === before.durationMin ? after : current).durationMin,
    priceCents: (ownPrice ? current : after).priceCents,
  };
}
