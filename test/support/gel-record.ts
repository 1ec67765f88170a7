import type { Visit } from '@nightjar/domain/model/visit';
import { buildMinimalRecord } from './service-record';
import type { Team } from './company';

export const ref = ({ id, version }: Pick<Visit, 'id' | 'version'>) => ({ id, version });

/** Stocks a gel, and returns a whole record: cockroaches, baited with 20 g of it, for 150.00. */
export async function createRecord({ api }: Pick<Team, 'api'>) {
  const gel = await api.createProduct({
    name: 'Roach gel',
    activeIngredient: 'Indoxacarb',
    registrationNumber: '100-1',
    unit: 'g',
  });
  return {
    ...(await buildMinimalRecord(api)),
    products: [{ productId: gel.id, quantity: 20, unit: gel.unit, area: 'Kitchen' }],
  };
}
