import { script } from './script.js';

// A recharge keeps its request's id once the request is deleted, so that the payer's
// link still finds their refund. A request that is being refunded frees its card.
export default script(`
alter table requests add requester_name text;
update requests set requester_name = users.display_name
  from users where users.id = requester_id and users.display_name is not null;
drop index requests_requester_id_card_number_idx;
create unique index requests_unanswered on requests (requester_id, card_number) where status = 'SENT';
create index requests_open_by_requester on requests (requester_id) where status in ('SENT', 'PAID');
create index requests_open_by_payer on requests (payer_phone) where status in ('SENT', 'PAID');

alter table recharges
  drop constraint recharges_request_id_fkey,
  add by_allowance boolean not null default false;

alter table request_blocks
  add id uuid not null unique default gen_random_uuid(),
  add last_digits text,
  add created_at timestamptz;

create table payees (
  id uuid primary key,
  seq bigint generated always as identity,
  payer_id uuid not null references users,
  user_id uuid not null references users,
  card_number text not null,
  card_type text not null,
  card_max_balance integer,
  name text,
  revision integer not null default 0,
  ended_at timestamptz,
  unique (payer_id, user_id, card_number)
);
create index on payees (user_id);

create table allowances (
  id uuid primary key references payees on delete cascade,
  monthly_limit integer not null check (monthly_limit > 0),
  saved_method_id uuid not null references saved_methods on delete cascade
);
create index on allowances (saved_method_id);

insert into payees (id, payer_id, user_id, card_number, card_type, card_max_balance)
  select distinct on (payer_id, user_id, card_number)
    gen_random_uuid(), payer_id, user_id, card_number, card_type, card_max_balance
  from recharges join users payer on payer.id = payer_id
  where payer_id <> user_id and paid_at is not null
    and card_number is not null and payer.deleted_at is null
  order by payer_id, user_id, card_number, seq desc;
`);
