const catalogTable = (name: string, columns = '') => /* sql */ `
create table ${name} (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  retired boolean not null default false,
  ${columns}
  primary key (company_id, id)
);
create unique index on ${name} (company_id, fold_text(name));`;

const unit = `unit text not null check (unit in ('ml', 'l', 'g', 'kg', 'unit'))`;

export const records = /* sql */ `
${catalogTable('pests')}
${catalogTable('techniques')}
${catalogTable('products', `active_ingredient text, registration_number text, ${unit},`)}
${catalogTable('service_types', 'duration_min integer not null, price_cents integer,')}

-- A record's lines copy names and numbers from the catalogs, which may change later.
create table visit_pests (
  company_id uuid not null,
  visit_id uuid not null,
  position integer not null,
  pest_id uuid, -- null when the name is free text
  name text not null,
  primary key (company_id, visit_id, position),
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, pest_id) references pests deferrable initially deferred
);

create table visit_techniques (
  company_id uuid not null,
  visit_id uuid not null,
  position integer not null,
  technique_id uuid not null,
  name text not null,
  primary key (company_id, visit_id, position),
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, technique_id) references techniques deferrable initially deferred
);

create table product_uses (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null,
  visit_id uuid not null,
  position integer not null,
  product_id uuid not null,
  name text not null,
  active_ingredient text,
  registration_number text,
  quantity numeric not null check (quantity > 0),
  ${unit},
  area text,
  mix_rate text,
  primary key (company_id, visit_id, position),
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, product_id) references products deferrable initially deferred
);

-- Records that a technician could not complete the visit with, waiting for the office.
create table handed_records (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  visit_id uuid not null,
  member_id uuid not null,
  record jsonb not null,
  started_at timestamptz,
  completed_at timestamptz,
  handed_at timestamptz not null,
  resolved_at timestamptz,
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, member_id) references members on delete cascade
);
create index on handed_records (company_id, visit_id);
`;
