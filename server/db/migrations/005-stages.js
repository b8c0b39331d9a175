import { script } from './script.js';

// Who cancelled an earlier recharge is known only where one person had the choice.
// Refunds that had been given up on fall due again.
export default script(`
alter table recharges
  add column refund_by text check (refund_by in ('PAYER', 'OWNER', 'OPERATOR'));
update recharges set refund_by = 'OPERATOR' where refund_reason = 'OPERATOR';
update recharges set refund_by = 'PAYER' where refund_reason = 'CANCELLED' and payer_id = user_id;

alter table refunds
  add column asked_at timestamptz,
  add column refused boolean not null default false,
  add column route text check (route in ('METHOD', 'REWARD_CASH', 'OUTSIDE'));
update refunds set route = 'METHOD' where status = 'DONE';
update refunds set route = 'OUTSIDE'
where id in (select case_id from resolutions where kind = 'REFUND' and outcome = 'refunded');
update refunds set due_at = created_at where status = 'STUCK';

create table payment_tries (
  id uuid primary key,
  phone_hash text not null,
  declined boolean not null default false,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on payment_tries (phone_hash);
create index on payment_tries (expires_at);
`);
