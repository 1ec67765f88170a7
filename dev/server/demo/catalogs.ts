import { addStarterCatalogs } from '@nightjar/server/catalogs/add-starter-catalogs';
import type { Generation } from './generation';

// The brands and their numbers are made up.
const products = [
  { name: 'Borax gel bait', activeIngredient: 'Sodium tetraborate 5%', unit: 'g' },
  { name: 'Crevix dust', activeIngredient: 'Deltamethrin 0.05%', unit: 'g' },
  { name: 'Glue monitor', activeIngredient: null, unit: 'unit' },
  { name: 'Perimax concentrate', activeIngredient: 'Bifenthrin 7.9%', unit: 'ml' },
  { name: 'Roach gel', activeIngredient: 'Indoxacarb 0.6%', unit: 'g' },
  { name: 'Rodent bait blocks', activeIngredient: 'Bromadiolone 0.005%', unit: 'g' },
  { name: 'Terraline termiticide', activeIngredient: 'Fipronil 9.1%', unit: 'l' },
] as const;

/** What the company sells, how often, and what a technician usually records for it. */
const services = [
  {
    name: 'General pest control',
    durationMin: 60,
    priceCents: 12_500,
    weight: 30,
    pests: ['Ant', 'Spider', 'Silverfish'],
    techniques: ['Spraying', 'Crack and crevice'],
    product: 'Perimax concentrate',
    dose: 15,
    areas: ['Exterior perimeter', 'Basement and garage', 'Baseboards'],
  },
  {
    name: 'Cockroach treatment',
    durationMin: 90,
    priceCents: 18_000,
    weight: 14,
    pests: ['Cockroach'],
    techniques: ['Baiting', 'Crack and crevice'],
    product: 'Roach gel',
    dose: 10,
    areas: ['Kitchen', 'Under the sinks', 'Storeroom'],
  },
  {
    name: 'Rodent control',
    durationMin: 60,
    priceCents: 15_000,
    weight: 18,
    pests: ['Mouse', 'Rat'],
    techniques: ['Baiting', 'Trapping', 'Exclusion'],
    product: 'Rodent bait blocks',
    dose: 56,
    areas: ['Outside stations', 'Attic', 'Crawl space'],
  },
  {
    name: 'Inspection',
    durationMin: 45,
    priceCents: 7500,
    weight: 10,
    pests: ['No activity found'],
    techniques: ['Inspection'],
    product: 'Glue monitor',
    dose: 2,
    areas: ['Kitchen', 'Basement'],
  },
  {
    name: 'Follow-up',
    durationMin: 30,
    priceCents: 4500,
    weight: 8,
    pests: ['Ant'],
    techniques: ['Inspection', 'Baiting'],
    product: 'Borax gel bait',
    dose: 5,
    areas: ['Kitchen', 'Bathroom'],
  },
  {
    name: 'Wasp nest removal',
    durationMin: 45,
    priceCents: 14_000,
    weight: 5,
    pests: ['Wasp'],
    techniques: ['Dusting'],
    product: 'Crevix dust',
    dose: 10,
    areas: ['Eaves', 'Porch roof', 'Shed'],
  },
  {
    name: 'Bed bug treatment',
    durationMin: 180,
    priceCents: 65_000,
    weight: 8,
    pests: ['Bed bug'],
    techniques: ['Heat treatment', 'Dusting'],
    product: 'Crevix dust',
    dose: 20,
    areas: ['Bedrooms', 'Second floor'],
  },
  {
    name: 'Termite treatment',
    durationMin: 240,
    priceCents: 110_000,
    weight: 8,
    pests: ['Termite'],
    techniques: ['Spraying', 'Baiting'],
    product: 'Terraline termiticide',
    dose: 0.5,
    areas: ['Foundation', 'Sill plates'],
  },
];

function named<Entry extends { name: string }>(entries: readonly Entry[], name: string) {
  const entry = entries.find((candidate) => candidate.name === name);
  if (!entry) throw new Error(`The catalogs have no "${name}"`);
  return entry;
}

/** Fills the catalogs, and returns the services with the entries that they name. */
export async function addCatalogs({ db, company: { id: companyId } }: Generation) {
  await addStarterCatalogs(db, companyId);
  await db.deleteFrom('serviceTypes').where('companyId', '=', companyId).execute();
  await db
    .insertInto('serviceTypes')
    .values(
      services.map(({ name, durationMin, priceCents }) => ({
        companyId,
        name,
        durationMin,
        priceCents,
      })),
    )
    .execute();
  const stock = await db
    .insertInto('products')
    .values(
      products.map((product, index) => ({
        ...product,
        companyId,
        registrationNumber: product.activeIngredient && `00000-${101 + index}`,
      })),
    )
    .returningAll()
    .execute();
  const entries = (table: 'pests' | 'techniques') =>
    db.selectFrom(table).selectAll().where('companyId', '=', companyId).execute();
  const pests = await entries('pests');
  const techniques = await entries('techniques');
  return services.map((service) => ({
    ...service,
    pests: service.pests.map((name) => named(pests, name)),
    techniques: service.techniques.map((name) => named(techniques, name)),
    product: named(stock, service.product),
  }));
}

export type Service = Awaited<ReturnType<typeof addCatalogs>>[number];
