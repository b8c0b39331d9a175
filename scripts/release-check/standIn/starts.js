import { createSimulatedCard } from '../../../core/simulator/index.js';
import records from '../../../src/api/memoryRecords.js';
import { withStartedApp } from './startApp.js';

const SLOW_CALL = /^(Networking\.sendRequest|RNKeychain)/;
const CARD_COMMAND = 'NfcManager.transceive';
export const MOST_MODULES_BEFORE_COMMAND = 750;

/** Storage that holds these slices in their first format, as redux-persist writes them. */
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
    session: { profile, waiting: { recharges: [], orders: [] } },
    wallet: { copies: { [profile.id]: { items: [coupon], edits: [] } } },
  });
}

const STARTS = [
  {
    name: 'Card to its balance',
    // An iPhone cannot be opened by a card.
    only: 'android',
    launch: () => ({ card: createSimulatedCard({ balance: 20000 }) }),
    drawn: 'scanned-balance',
  },
  { name: 'Icon to Home', drawn: 'home' },
  {
    name: 'Shortcut to the wallet',
    launch: () => ({ url: 'transitcard://wallet' }),
    drawn: 'wallet-item',
  },
];

const valuesOf = (events, kind) => events.flatMap(event => event[kind] ?? []);

async function measure(app, { name, drawn }) {
  const events = await app.untilDrawn(drawn);
  const command = events.findIndex(({ called }) => called === CARD_COMMAND);
  // A card is spoken to before anything is drawn, so its start ends there.
  const opening = command < 0 ? events : events.slice(0, command);
  // A screen that throws as it is imported would otherwise show only on a phone.
  for (const [id, { path }] of app.modules) {
    if (path.startsWith('src/')) {
      app.require(id);
    }
  }
  return {
    name,
    modules: valuesOf(events, 'ran'),
    beforeCommand: command < 0 ? null : valuesOf(opening, 'ran'),
    slowCalls: valuesOf(opening, 'called').filter(call => SLOW_CALL.test(call)),
  };
}

export const isReanimated = ({ path }) =>
  /react-native-(reanimated|worklets)/.test(path);

/**
 * Each way to open the app from cold, with the `modules` that run until its screen
 * is drawn and, for a card, those that run `beforeCommand`.
 */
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
