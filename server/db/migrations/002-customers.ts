export const customers = /* sql */ `
create extension if not exists pg_trgm;

-- Text as it is searched: also without the punctuation of names and phone numbers.
create function searchable(given text) returns text language sql immutable strict parallel safe
  return translate(fold_text(given), '-+()./''', '');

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
  sites_text text not null default '',
  sort_name text collate "C" generated always as (fold_text(name)) stored,
  search_text text generated always as (searchable(
    name || ' ' || regexp_replace(coalesce(phone, ''), '[^0-9]', '', 'g')
    || ' ' || coalesce(address_line, '') || ' ' || coalesce(city, '')
    || ' ' || replace(coalesce(postal_code, ''), ' ', '') || ' ' || sites_text
  )) stored,
  primary key (company_id, id)
);
create index on customers (company_id, archived, sort_name, id);
create index on customers using gin (search_text gin_trgm_ops) with (fastupdate = off);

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

-- A customer's row carries the words of its sites, so that one index searches both.
create function keep_sites_text() returns trigger language plpgsql as $$
begin
  -- Locked first, so that the next statement sees a site that another writer has just saved.
  perform from customers where company_id = new.company_id and id = new.customer_id
    for no key update;
  update customers c set sites_text = (
    select coalesce(
      string_agg(concat_ws(' ', label, address_line, city, replace(postal_code, ' ', '')), ' '), '')
    from sites where company_id = c.company_id and customer_id = c.id and not removed)
  where company_id = new.company_id and id = new.customer_id;
  return null;
end $$;
create trigger keep_sites_text after insert or update on sites
  for each row execute function keep_sites_text();
`;
