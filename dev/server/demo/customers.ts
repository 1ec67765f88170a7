import { randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import type { Generation } from './generation';
import { insertRows } from './insert-rows';

const list = (names: string) => names.split(', ');

const landmarks = list(
  'Alder, Bayview, Beacon, Birch, Bridge, Canal, Cedar, Chapel, Chestnut, Cove, Elm, Ferry, Foundry, Garden, Granite, Harbor, Highland, Juniper, Lantern, Laurel, Maple, Market, Meadow, Mill, Orchard, Pearl, Prospect, Quarry, River, Spring, Summit, Union, Walnut, Willow',
);
const streetKinds = list('St, St, Ave, Rd, Ln, Dr, Ct');
const trades = list(
  'Bakery, Bistro, Brewing Co., Café, Crêperie, Daycare, Deli, Dental, Diner, Fish Market, Grocery, Inn, Apartments, Pizzeria, Self Storage, Senior Living, Taquería, Veterinary Clinic',
);
const accentedNames = list(
  'Álvarez, Bélanger, Côté, Gonçalves, Lindström, Müller, Muñoz, Peña, Simões',
);
// Only 555-0100 to 555-0199 are kept for fiction, so it takes several codes to go round.
const areaCodes = list('401, 508, 774, 617, 781, 978, 860');
const notes = {
  residential: [
    'Dog in the yard. Call on arrival.',
    'Prefers mornings.',
    'Baby naps after lunch, so knock instead of ringing.',
    'Cover the aquarium before spraying.',
    'Side gate sticks. Lift and push.',
  ],
  commercial: [
    'Ask for the manager on duty.',
    'Sign the pest log at the front desk.',
    'No treatment during lunch service.',
    'Invoice goes to head office.',
  ],
};
const siteLabels = {
  residential: list('Rental unit, Beach cottage, Parents’ house'),
  commercial: list('Warehouse, Second location, Annex'),
};
const accessNotes = [
  'Key in the lockbox by the back door.',
  'Use the loading dock.',
  'Ring the top bell.',
];

/** Somewhere in a made-up town, small enough to cross in a quarter of an hour. */
function drawPlace({ helpers, number, location }: Faker) {
  const lng = location.longitude({ min: -71.47, max: -71.4 });
  return {
    addressLine: `${number.int({ min: 2, max: 480 })} ${helpers.arrayElement(landmarks)} ${helpers.arrayElement(streetKinds)}`,
    city: 'Port Alder',
    postalCode: `0299${Math.floor((lng + 71.47) / 0.02)}`,
    lat: location.latitude({ min: 41.76, max: 41.82 }),
    lng,
  };
}

function drawName({ helpers, person }: Faker, type: keyof typeof notes) {
  if (type === 'commercial')
    return `${helpers.arrayElement(landmarks)} ${helpers.arrayElement(trades)}`;
  const accented = helpers.maybe(() => helpers.arrayElement(accentedNames), { probability: 0.08 });
  return `${person.firstName()} ${accented ?? person.lastName()}`;
}

function drawCustomer(faker: Faker, index: number) {
  const { helpers, datatype } = faker;
  const sometimes = <T>(probability: number, draw: () => T) =>
    helpers.maybe(draw, { probability }) ?? null;
  const type = datatype.boolean(0.25) ? 'commercial' : 'residential';
  const name = drawName(faker, type);
  const areaCode = areaCodes[Math.floor(index / 100) % areaCodes.length];
  const mailbox = helpers
    .slugify(name)
    .toLowerCase()
    .match(/[a-z]+/g)
    ?.join('.');
  return {
    id: randomUUID(),
    name,
    type,
    phone: `(${areaCode}) 555-01${String(index % 100).padStart(2, '0')}`,
    email: sometimes(0.85, () => `${mailbox}@example.com`),
    notes: sometimes(0.25, () => helpers.arrayElement(notes[type])),
    place: drawPlace(faker),
    site: sometimes(type === 'commercial' ? 0.2 : 0.03, () => ({
      id: randomUUID(),
      label: helpers.arrayElement(siteLabels[type]),
      accessNotes: helpers.arrayElement(accessNotes),
      place: drawPlace(faker),
    })),
  } as const;
}

export type DemoCustomer = ReturnType<typeof drawCustomer>;

export async function addCustomers({ db, company, faker }: Generation, count: number) {
  const { id: companyId, createdAt } = company;
  const customers = Array.from({ length: count }, (_, index) => drawCustomer(faker, index));
  await insertRows(
    db,
    'customers',
    customers.map(({ place, site, ...customer }) => ({
      ...customer,
      ...place,
      companyId,
      createdAt,
      updatedAt: createdAt,
    })),
  );
  await insertRows(
    db,
    'sites',
    customers.flatMap(({ id: customerId, site }) => {
      if (!site) return [];
      const { place, ...rest } = site;
      return { ...rest, ...place, companyId, customerId };
    }),
  );
  return customers;
}
