import { script } from './script.js';

// `recipient_phone` is shown to the buyer. `deliver_to` is where the code is to be
// texted, and is kept only until there is a code or the order is cancelled.
export default script(`
alter table orders
  add product_brands jsonb,
  add is_gift boolean not null default false,
  add deliver_to text;

update orders set
  is_gift = true,
  deliver_to = case when status not in ('ISSUED', 'CANCELLED') then recipient_phone end
where recipient_phone is not null;

update orders set recipient_phone = null
where recipient_phone is not null
  and (status = 'CANCELLED' or user_id in (select id from users where deleted_at is not null));

create index on orders (recipient_phone) where recipient_phone is not null;
create index on orders (user_id) where status in ('CREATED', 'RESERVED', 'DEBITING', 'PAID');
create index on orders (created_at) where refusal = 'SOLD_OUT';
`);
