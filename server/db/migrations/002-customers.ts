export const customers = /* sql */ `
create table customers (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  type text not null check (type in ('residential', 'commercial')),
  phone text,
  email text,
  address_line text,
  city text,
  postal_code text,
  lat double precision,
  lng double precision,
  notes text,
  archived boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (company_id, id)
);

create table sites (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  customer_id uuid not null,
  label text not null,
  address_line text,
  city text,
  postal_code text,
  lat double precision,
  lng double precision,
  access_notes text,
  removed boolean not null default false,
  unique (company_id, customer_id, id),
  foreign key (company_id, customer_id) references customers on delete cascade
);
`;
