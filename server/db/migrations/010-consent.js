import { script } from './script.js';

export default script(`
select 1;
`);
