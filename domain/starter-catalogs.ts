/** Satisfies the rule that a record has a pest when an inspection finds none. */
export const NO_ACTIVITY_PEST = 'No activity found';

/** What a new company's catalogs hold. Products depend on the supplier, so they start empty. */
export const starterCatalogs = {
  pests: [
    'Ant',
    'Bed bug',
    'Cockroach',
    'Flea',
    'Fly',
    'Mosquito',
    'Mouse',
    NO_ACTIVITY_PEST,
    'Rat',
    'Silverfish',
    'Spider',
    'Termite',
    'Tick',
    'Wasp',
  ].map((name) => ({ name })),
  techniques: [
    'Baiting',
    'Crack and crevice',
    'Dusting',
    'Exclusion',
    'Fogging',
    'Fumigation',
    'Heat treatment',
    'Inspection',
    'Spraying',
    'Trapping',
  ].map((name) => ({ name })),
  serviceTypes: [
    { name: 'Bed bug treatment', durationMin: 180 },
    { name: 'Follow-up', durationMin: 30 },
    { name: 'General pest control', durationMin: 60 },
    { name: 'Inspection', durationMin: 45 },
    { name: 'Rodent control', durationMin: 60 },
    { name: 'Termite treatment', durationMin: 240 },
  ],
};
