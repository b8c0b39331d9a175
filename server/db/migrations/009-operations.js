import { script } from './script.js';

// A text that was already queued is known only by its wording and its link.
// A kept reply lacks today's fields. Without it, a repeat is answered from its subject.
export default script(`
alter table outbox
  add column about uuid,
  add column name text not null default 'other',
  add column status text not null default 'WAITING'
    check (status in ('WAITING', 'FAILING', 'SENT', 'NOT_SENT')),
  add column created_at timestamptz,
  add column send_until timestamptz,
  alter column phone drop not null,
  alter column text drop not null,
  alter column due_at drop not null;
update outbox set
  created_at = due_at,
  send_until = expires_at,
  expires_at = expires_at + interval '30 days',
  about = substring(text from '/r/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$')::uuid,
  name = case
    when text ~ 'a gift: |선물을 보냈어요|선물이 도착했어요' then 'gift'
    when text ~ 'asks you to pay|부탁했어요' then 'request'
    when text ~ 'is still waiting|기다리고 있어요' then 'reminder'
    when text ~ 'You paid|님 대신' then 'youPaid'
    else 'other'
  end;
delete from outbox
where name in ('request', 'reminder')
  and not exists (select from requests where id = about and status = 'SENT');
alter table outbox
  alter column created_at set not null,
  alter column send_until set not null;
drop index outbox_due_at_idx;
create index on outbox (due_at) where due_at is not null;
create index on outbox (phone) where phone is not null;
create index on outbox (about) where about is not null;

update idempotency_keys set reply = null where status_code < 300 and subject_id is not null;

create table installation (
  only_row boolean primary key default true check (only_row),
  secret_hash text not null,
  sandbox boolean not null
);

create table provider_failures (
  call text primary key,
  failures integer not null,
  cause text not null,
  first_at timestamptz not null,
  last_at timestamptz not null
);

alter table resolutions add column route text;
create index on resolutions (case_id);
create index on recharges (card_number) where card_number is not null;
create index on orders (card_number) where card_number is not null;
create index on orders (paid_at) where paid_at is not null;
create index on payments (upper(reference)) where reference is not null;
create index on payments (created_at);
create index on refunds (done_at) where done_at is not null;
create index on card_attempts (subject_id);
`);
