import { script } from './script.js';

// `due_at` is when a background job next looks at a row, and null once none needs to.
export default script(`
create table reward_entries (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  delta integer not null check (delta <> 0),
  reason text not null check (reason in ('AD', 'CHECKIN', 'SPEND', 'REFUND')),
  source_id uuid,
  at timestamptz not null
);
create index on reward_entries (user_id, seq);
create unique index on reward_entries (source_id, reason) where source_id is not null;

create table ad_tickets (
  user_id uuid primary key references users,
  id uuid not null,
  ready_at timestamptz not null,
  expires_at timestamptz not null
);
create index on ad_tickets (expires_at);

create table requests (
  id uuid primary key,
  seq bigint generated always as identity,
  requester_id uuid not null references users,
  payer_phone text,
  card_number text not null,
  card_type text not null,
  card_balance integer not null,
  card_max_balance integer,
  amount integer not null check (amount > 0),
  message text,
  status text not null check (status in ('SENT', 'PAID', 'DECLINED', 'EXPIRED', 'LOADED')),
  reason text,
  paying boolean not null default false,
  recharge_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  reminded_at timestamptz,
  paid_at timestamptz,
  ended_at timestamptz
);
create index on requests (requester_id, seq);
create index on requests (payer_phone, seq);
create index on requests (expires_at) where status = 'SENT';
create unique index on requests (requester_id, card_number) where status in ('SENT', 'PAID');

create table request_blocks (
  payer_id uuid not null references users,
  requester_hash text not null,
  primary key (payer_id, requester_hash)
);

create table recharges (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  payer_id uuid not null references users,
  request_id uuid references requests on delete set null,
  card_number text,
  card_type text not null,
  card_balance integer not null,
  card_max_balance integer,
  amount integer not null check (amount > 0),
  reward_part integer not null check (reward_part between 0 and amount),
  method text not null,
  status text not null check (status in ('CREATED', 'PAID', 'LOADING', 'LOADED', 'FAILED', 'REFUNDED')),
  payment_id uuid,
  attempt_id uuid,
  balance_after integer,
  created_at timestamptz not null,
  paid_at timestamptz,
  refund_at timestamptz,
  refund_reason text,
  loaded_at timestamptz
);
create index on recharges (user_id, seq);
create index on recharges (payer_id, seq) where payer_id <> user_id;
create index on recharges (user_id) where status in ('CREATED', 'PAID', 'LOADING');
create index on recharges (request_id) where request_id is not null;
create index on recharges (refund_at) where status = 'PAID' and refund_reason is null;
create index on recharges (refund_at) where status = 'LOADING';
create index on recharges (created_at) where payment_id is null;

create table payments (
  id uuid primary key,
  recharge_id uuid not null references recharges,
  payer_id uuid not null references users,
  method text not null,
  charged integer not null check (charged >= 0),
  reward_part integer not null,
  status text not null check (status in ('PENDING', 'CANCELLING', 'PAID', 'FAILED')),
  waiting_for text,
  approval_url text,
  refusal text,
  reference text,
  certificate_remainder integer,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  due_at timestamptz
);
create unique index on payments (recharge_id) where status <> 'FAILED';
create index on payments (due_at) where due_at is not null;
create index on payments (payer_id) where due_at is not null;

create table refunds (
  id uuid primary key references recharges,
  status text not null check (status in ('PENDING', 'DONE', 'STUCK')),
  tries integer not null default 0,
  created_at timestamptz not null,
  done_at timestamptz,
  due_at timestamptz
);
create index on refunds (due_at) where due_at is not null;
create index on refunds (created_at) where status = 'STUCK';

create table orders (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  product_id text not null,
  product_names jsonb not null,
  amount integer not null check (amount > 0),
  validity_days integer not null,
  recipient_phone text,
  card_number text,
  pay_with text not null check (pay_with in ('CARD', 'REWARD_CASH')),
  status text not null check (status in ('CREATED', 'RESERVED', 'DEBITING', 'PAID', 'ISSUED', 'CANCELLED')),
  refusal text,
  attempt_id uuid,
  balance_after integer,
  created_at timestamptz not null,
  paid_at timestamptz,
  due_at timestamptz
);
create index on orders (user_id, seq);
create index on orders (due_at) where due_at is not null;
create index on orders (created_at) where status in ('DEBITING', 'PAID');

create table vouchers (
  id uuid primary key references orders,
  code text not null,
  used boolean not null default false,
  expires_at timestamptz not null,
  due_at timestamptz
);
create index on vouchers (due_at) where due_at is not null;

create sequence attempt_serials as integer cycle;
create table card_attempts (
  id uuid primary key,
  operation text not null check (operation in ('LOAD', 'DEBIT')),
  subject_id uuid not null,
  card_hash text not null,
  status text not null check (status in ('OPEN', 'LANDED', 'NOT_LANDED', 'UNKNOWN')),
  terminal text not null,
  reference text,
  nonce text,
  challenge text,
  created_at timestamptz not null
);
create unique index on card_attempts (card_hash) where status = 'OPEN';

create table resolutions (
  id bigint generated always as identity primary key,
  case_id uuid not null,
  kind text not null,
  outcome text not null,
  operator text not null,
  note text not null,
  at timestamptz not null
);
`);
