import { script } from './script.js';

// A wallet is always read and written whole. `applied` lists its latest edits.
export default script(`
create table wallet_items (
  user_id uuid primary key references users,
  items json not null,
  applied json not null
);
`);
