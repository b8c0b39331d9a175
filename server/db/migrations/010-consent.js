import { script } from './script.js';

// Accounts made before this have agreed to nothing, so they start as NOT_GIVEN.
// `deleted_sessions` names no one: it lets a phone learn that its account is gone.
export default script(`
alter table users add column consent text not null default 'NOT_GIVEN'
  check (consent in ('NOT_GIVEN', 'GUARDIAN_NEEDED', 'GIVEN'));

create table consents (
  user_id uuid not null references users,
  policy_version text not null,
  terms_url text not null,
  privacy_url text not null,
  is_child boolean not null,
  channel text not null check (channel in ('APP', 'WEB')),
  agreed_at timestamptz not null,
  primary key (user_id, policy_version, is_child)
);

create table guardian_requests (
  user_id uuid primary key references users,
  token_hash text not null unique,
  guardian_phone text not null,
  expires_at timestamptz not null
);
create index on guardian_requests (expires_at);
create index on guardian_requests (guardian_phone);

create table guardian_consents (
  user_id uuid primary key references users,
  token_hash text not null unique,
  guardian_hash text not null,
  guardian_name text not null,
  policy_version text not null,
  terms_url text not null,
  privacy_url text not null,
  agreed_at timestamptz not null
);

create table deleted_sessions (token_hash text primary key);

alter table sign_in_codes
  add column sent boolean not null default true,
  add column repeat_hash text;
`);
