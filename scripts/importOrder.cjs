const { readdirSync } = require('node:fs');
const path = require('node:path');

// A folder may import only the siblings that come after it.
const ORDER = {
  core: 'simulator card stops rules text',
  server: `accountPages accounts payerPage operator requests shop payees recharges
    taps sandbox payments transitions auth messages rewards idempotency savedMethods
    providers wallet service stops users http blocks db pages text`,
  src: `navigation screens hooks components utils i18n store flows api device constants`,
  'src/screens': `Home Settings Cards Payees Requests Scan Recharge Shop Payment
    Notices Onboarding Rewards SignIn Support Wallet`,
  'src/store': 'server money',
};

function zonesIn([parent, list]) {
  const folders = list.split(/\s+/);
  for (const entry of readdirSync(path.join(__dirname, '..', parent), {
    withFileTypes: true,
  })) {
    if (entry.isDirectory() && ![...folders, 'testing'].includes(entry.name)) {
      throw new Error(`Give ${parent}/${entry.name} a place in ${__filename}`);
    }
  }
  const paths = folders.map(name => `./${parent}/${name}`);
  return paths
    .slice(1)
    .map((target, n) => ({ target, from: paths.slice(0, n + 1) }));
}

/** ESLint's restricted zones, which keep sibling folders from importing each other. */
module.exports = Object.entries(ORDER).flatMap(zonesIn);
