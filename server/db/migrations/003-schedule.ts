export const schedule = /* sql */ `
create extension if not exists btree_gist;

create table time_off (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  member_id uuid,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  reason text,
  foreign key (company_id, member_id) references members on delete cascade
);
create index on time_off (company_id, end_at);

create table series (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  customer_id uuid not null,
  site_id uuid,
  technician_id uuid not null,
  helper_ids uuid[] not null default '{}',
  duration_min integer not null,
  service_type text not null,
  notes text,
  price_cents integer,
  start_date date not null,
  start_time text not null,
  rule text not null,
  next_date date, -- the first due date not yet in series_dates; null when none is left
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, customer_id, site_id) references sites (company_id, customer_id, id),
  foreign key (company_id, technician_id) references members
);
create index on series (company_id, customer_id);
create index on series (next_date) where next_date is not null;

create table visits (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  customer_id uuid not null,
  site_id uuid,
  technician_id uuid not null,
  helper_ids uuid[] not null default '{}',
  start_at timestamptz not null,
  duration_min integer not null check (duration_min between 15 and 480),
  service_type text not null,
  status text not null default 'scheduled'
    check (status in ('scheduled', 'in_progress', 'completed', 'cancelled', 'missed')),
  notes text,
  price_cents integer check (price_cents >= 0),
  payment_status text not null default 'unpaid'
    check (payment_status in ('unpaid', 'paid', 'waived')),
  started_at timestamptz,
  completed_at timestamptz,
  missed_reason text,
  series_id uuid,
  rebooked_from_id uuid,
  version integer not null default 1,
  -- Written on completion, as things stood that day.
  technician_notes text,
  licence_number text,
  address_line text,
  city text,
  postal_code text,
  lat double precision,
  lng double precision,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, customer_id, site_id) references sites (company_id, customer_id, id),
  foreign key (company_id, technician_id) references members,
  foreign key (company_id, series_id) references series,
  foreign key (company_id, rebooked_from_id) references visits
);
create index on visits (company_id, start_at, id);
create index on visits (company_id, customer_id, start_at);
create index on visits (company_id, technician_id, customer_id);
create index on visits using gin (helper_ids) with (fastupdate = off) where helper_ids <> '{}';
create index on visits (company_id, series_id) where series_id is not null;
create index on visits (company_id, rebooked_from_id) where rebooked_from_id is not null;
create index on visits (company_id, status) where status in ('missed', 'in_progress');

-- Each date on which a repeat has fallen due, and where the repeat put its visit. A visit that
-- stands elsewhere was moved by hand. A date without a visit found no place, and needs attention.
create table series_dates (
  id uuid primary key,
  company_id uuid not null,
  series_id uuid not null,
  date date not null,
  technician_id uuid not null,
  start_at timestamptz not null,
  visit_id uuid,
  unique (company_id, series_id, date),
  unique (company_id, visit_id),
  foreign key (company_id, series_id) references series on delete cascade,
  foreign key (company_id, technician_id) references members on delete cascade,
  foreign key (company_id, visit_id) references visits on delete cascade
);

-- A dismissed item needs attention again once its cause is another.
create table dismissals (
  company_id uuid not null references companies on delete cascade,
  kind text not null,
  item_id uuid not null,
  cause text not null,
  primary key (company_id, item_id, kind, cause)
);

-- A row for each person on a visit. A trigger keeps it, so that the exclusion constraint has the
-- last word whatever wrote the visit. It is checked at commit, which lets two visits swap places.
create table visit_crews (
  company_id uuid not null,
  visit_id uuid not null,
  member_id uuid not null,
  during tstzrange not null,
  primary key (company_id, visit_id, member_id),
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, member_id) references members on delete cascade,
  constraint no_double_booking exclude using gist (member_id with =, during with &&)
    deferrable initially deferred
);

create function keep_visit_crew() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    delete from visit_crews where company_id = old.company_id and visit_id = old.id;
  end if;
  if new.status <> 'cancelled' then
    insert into visit_crews (company_id, visit_id, member_id, during)
    select new.company_id, new.id, unnest(new.technician_id || new.helper_ids),
      tstzrange(new.start_at, new.start_at + make_interval(mins => new.duration_min));
  end if;
  return null;
end $$;
create trigger keep_crew_on_insert after insert on visits
  for each row execute function keep_visit_crew();
create trigger keep_crew_on_update after update on visits for each row
  when (
    (old.technician_id, old.helper_ids, old.start_at, old.duration_min, old.status = 'cancelled')
    is distinct from
    (new.technician_id, new.helper_ids, new.start_at, new.duration_min, new.status = 'cancelled')
  )
  execute function keep_visit_crew();

create table visit_events (
  id bigint generated always as identity,
  company_id uuid not null,
  visit_id uuid not null,
  member_id uuid,
  at timestamptz not null,
  kind text not null,
  before jsonb not null default '{}',
  after jsonb not null default '{}',
  primary key (company_id, visit_id, id),
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, member_id) references members on delete cascade
);
`;
