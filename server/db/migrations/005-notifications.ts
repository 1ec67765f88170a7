export const notifications = /* sql */ `
-- One for each person on a scheduled visit. A new time makes a new row, never an update.
create table reminders (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  visit_id uuid not null,
  member_id uuid not null,
  send_at timestamptz not null,
  sent_at timestamptz,
  unique (company_id, visit_id, member_id, send_at),
  foreign key (company_id, visit_id) references visits on delete cascade,
  foreign key (company_id, member_id) references members on delete cascade
);
create index on reminders (send_at) where sent_at is null;

-- For the sweep of missed visits.
create index on visits (start_at) where status = 'scheduled';

-- The days whose digest has been written.
create table digests (
  company_id uuid not null references companies on delete cascade,
  date date not null,
  primary key (company_id, date)
);

-- The outbox: what is still to be delivered, to a member or to a mail address.
create table messages (
  id bigint generated always as identity primary key,
  company_id uuid not null references companies on delete cascade,
  member_id uuid,
  address text,
  kind text not null check (kind in ('mail', 'reminder', 'announcement', 'change', 'digest')),
  title text not null,
  body text not null,
  details text,
  -- No foreign keys: a message that outlives its reminder is thereby known to be stale.
  visit_id uuid,
  reminder_id uuid,
  due_at timestamptz not null,
  expires_at timestamptz not null,
  attempts integer not null default 0,
  check ((member_id is null) <> (address is null)),
  foreign key (company_id, member_id) references members on delete cascade
);
create index on messages (due_at, id);
`;
