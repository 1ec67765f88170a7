import type { Faker } from '@faker-js/faker';
import type { CompanyContext } from '@nightjar/server/context';

/** What each part of the generator works with. All chance comes from `faker`, which is seeded. */
export interface Generation extends CompanyContext {
  faker: Faker;
  today: string;
}
