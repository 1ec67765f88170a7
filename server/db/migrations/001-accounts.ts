export const accounts = /* sql */ `
create extension if not exists unaccent;

-- Text as it is sorted and compared: in lower case and without accents.
create function fold_text(given text) returns text language sql immutable strict parallel safe
  return lower(unaccent('unaccent', given));

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  currency text not null default 'USD',
  created_at timestamptz not null,
  trial_ends_at timestamptz not null,
  plan_term text not null default 'none'
    check (plan_term in ('monthly', 'semiannual', 'annual', 'none')),
  sub_status text not null default 'trialing'
    check (sub_status in ('trialing', 'active', 'past_due', 'expired')),
  past_due_since timestamptz,
  third_party_consent boolean not null default false,
  deletion_requested_at timestamptz,
  check ((sub_status = 'past_due') = (past_due_since is not null))
);

create table users (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  email text not null unique,
  password_hash text not null,
  unique (company_id, id)
);

create table members (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null,
  user_id uuid not null unique,
  name text not null,
  email text not null,
  role text not null check (role in ('admin', 'scheduler', 'technician')),
  active boolean not null default true,
  takes_visits boolean not null,
  licence_number text,
  color_index integer not null,
  working_hours jsonb not null,
  push_enabled boolean not null default true,
  reminders_enabled boolean not null default true,
  digest_enabled boolean not null default true,
  changes_enabled boolean not null default true,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users (company_id, id) on delete cascade
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  token_hash bytea not null unique,
  last_used_at timestamptz not null,
  unique (company_id, member_id, id),
  foreign key (company_id, member_id) references members on delete cascade
);

create table devices (
  token text primary key,
  company_id uuid not null,
  member_id uuid not null,
  session_id uuid not null,
  platform text not null check (platform in ('ios', 'android', 'web')),
  foreign key (company_id, member_id, session_id)
    references sessions (company_id, member_id, id) on delete cascade
);
create index on devices (company_id, member_id);

create table invites (
  id uuid not null default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  code text not null unique,
  email text not null,
  role text not null check (role in ('admin', 'scheduler', 'technician')),
  expires_at timestamptz not null,
  used_at timestamptz,
  primary key (company_id, id)
);

create table reset_codes (
  company_id uuid not null,
  user_id uuid not null,
  code_hash bytea not null,
  expires_at timestamptz not null,
  primary key (company_id, user_id, code_hash),
  foreign key (company_id, user_id) references users (company_id, id) on delete cascade
);

-- In the layout that rate-limiter-flexible reads. The keys are hashes, and belong to no company.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The answers to writes that carried an operationId, kept so that a resend can be given the same.
create table operations (
  company_id uuid not null,
  member_id uuid not null,
  call text not null,
  id text not null,
  input_hash bytea not null,
  answer json,
  created_at timestamptz not null,
  primary key (company_id, member_id, call, id),
  foreign key (company_id, member_id) references members on delete cascade
);
create index on operations (created_at);

-- However a session ends, every server closes its live connections.
create function announce_ended_session() returns trigger language plpgsql as $$
begin
  perform pg_notify('sessions_ended', old.company_id::text);
  return null;
end $$;
create trigger announce_ended after delete on sessions
  for each row execute function announce_ended_session();
`;
