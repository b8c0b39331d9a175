import { script } from './script.js';

// A saved method goes with its sign-in. However its row is deleted, the trigger
// hands its billing key to the job that ends keys at the gateway.
export default script(`
create table saved_methods (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  session_id text not null references sessions on delete cascade,
  method text not null,
  label text not null,
  order_id uuid not null,
  encrypted_key text not null,
  valid_through text,
  unique (session_id, method, label)
);
create index on saved_methods (user_id);

create table ended_billing_keys (
  id uuid primary key,
  encrypted_key text,
  created_at timestamptz,
  due_at timestamptz not null default 'epoch'
);
create index on ended_billing_keys (due_at);

create function end_billing_key() returns trigger language plpgsql as $$ begin
  insert into ended_billing_keys values (old.order_id, old.encrypted_key); return null; end $$;
create trigger end_billing_key after delete or update of order_id on saved_methods
  for each row execute function end_billing_key();

alter table payments
  add column label text,
  add column saved_method_id uuid,
  add column saving_session_id text,
  add column in_window boolean not null default false,
  add column return_url text,
  add column gateway_state text;
`);
