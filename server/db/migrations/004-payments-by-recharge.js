import { script } from './script.js';

// Deleting an unpaid recharge checks that no payment, even a failed one, points to it.
export default script(`
create index on payments (recharge_id);
`);
