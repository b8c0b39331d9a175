import { script } from './script.js';

export default script(`
create table wallet_items (
  user_id uuid not null references users,
  id uuid not null,
  revision uuid not null,
  kind text not null check (kind in ('MEMBERSHIP', 'COUPON')),
  name text not null,
  barcode text not null,
  format text not null check (format in ('CODE128', 'QR', 'EAN13')),
  expiry text,
  sort_index integer not null,
  primary key (user_id, id)
);
`);
