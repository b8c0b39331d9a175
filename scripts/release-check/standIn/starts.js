import { createSimulatedCard } from '../../../core/simulator/index.js';
import records from '../../../src/api/memoryRecords.js';
import { withStartedApp } from './startApp.js';

const SLOW_CALL = /^(Networking\.sendRequest|RNKeychain)/;

/** Storage that holds these slices, as redux-persist writes them. */
const diskWith = slices =>
  new Map(
    Object.entries(slices).map(([name, state]) => [
      `slice:${name}`,
      JSON.stringify({ ...state, _persist: { version: 1 } }, (key, value) =>
        key ? JSON.stringify(value) : value,
      ),
    ]),
  );

function signedInDisk() {
  const profile = records.updateProfile;
  const coupon = {
    id: 'coupon',
    kind: 'COUPON',
    name: 'Latte',
    format: 'QR',
    barcode: '1234',
  };
  return diskWith({
    settings: { onboarded: true },
    session: { profile },
    wallet: { copies: { [profile.id]: { items: [coupon], edits: [] } } },
  });
}

const STARTS = [
  {
    name: 'Card to its balance',
    // An iPhone cannot be opened by a card.
    only: 'android',
    launch: () => ({ card: createSimulatedCard({ balance: 20000 }) }),
    first: 'scan',
    last: 'scanned-balance',
  },
  { name: 'Icon to Home', first: 'home' },
  {
    name: 'Shortcut to the wallet',
    launch: () => ({ url: 'transitcard://wallet' }),
    first: 'wallet-item',
  },
];

const valuesOf = (events, kind) => events.flatMap(event => event[kind] ?? []);

async function measure(app, { name, first, last = first }) {
  const calls = valuesOf(await app.untilDrawn(first), 'called');
  const modules = valuesOf(await app.untilDrawn(last), 'ran');
  // A screen that throws as it is imported would otherwise show only on a phone.
  for (const [id, { path }] of app.modules) {
    if (path.startsWith('src/')) {
      app.require(id);
    }
  }
  return {
    name,
    modules,
    slowCalls: calls.filter(call => SLOW_CALL.test(call)),
  };
}

/** Each way to open the app from cold, with the modules that run until its screen is drawn. */
export async function measureStarts(bundle, platform) {
  const results = [];
  for (const start of STARTS.filter(
    ({ only = platform }) => only === platform,
  )) {
    const launch = { disk: signedInDisk(), ...start.launch?.() };
    results.push(
      await withStartedApp(bundle, launch, app => measure(app, start)),
    );
  }
  return results;
}
