import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectPurse } from '../../core/card/index.js';
import { createSimulatedCard } from '../../core/simulator/index.js';
import { createSandboxIssuer } from '../../server/providers/issuer/sandbox.js';
import { scanCard } from './scan.js';

function createPhone() {
  const saved = new Map();
  const steps = [];
  const scan = (card, { pull, cardTypes, ...options } = {}) =>
    scanCard(
      {
        async withCard(work) {
          const field = card.enterField(pull);
          try {
            return await work(field.transceive);
          } finally {
            field.leave();
            steps.push('released');
          }
        },
        async loadKnown(number) {
          steps.push('history loaded');
          return saved.get(number);
        },
        readerOptions: () => ({ cardTypes }),
        async save(result) {
          await null;
          saved.set(result.number, result);
          steps.push('saved');
        },
      },
      options,
    );
  return { saved, steps, scan };
}

test('the balance comes before storage, and the hook between saving and release', async () => {
  const { steps, scan } = createPhone();
  const card = createSimulatedCard({ balance: 7000 });

  await scan(card, {
    onBalance: ({ balance }) => steps.push(balance),
    async whileHeld(transceive, { aid }) {
      steps.push((await selectPurse(transceive, aid)).number);
    },
  });

  assert.deepEqual(steps, [
    7000,
    'history loaded',
    'saved',
    card.number,
    'released',
  ]);
});

test('history grows past the card’s own records, with no ride twice', async () => {
  const { scan } = createPhone();
  const card = createSimulatedCard({ balance: 100000 });
  for (let ride = 1; ride <= 28; ride++) {
    card.ride({ fare: 1000 + ride * 10 });
    if (ride % 7 === 0) {
      await scan(card);
    }
  }

  const { rides } = await scan(card);

  assert.deepEqual(
    rides.map(ride => ride.fare),
    Array.from({ length: 28 }, (_, index) => 1280 - index * 10),
  );
});

test('a torn read saves nothing and runs no hook', async () => {
  const { steps, scan } = createPhone();
  const whileHeld = () => steps.push('hook');

  await assert.rejects(
    scan(createSimulatedCard(), { pull: { leaveAfter: 4 }, whileHeld }),
    { code: 'CARD_MOVED' },
  );

  assert.deepEqual(steps, ['history loaded', 'released']);
});

test('a hook that fails leaves the read saved', async () => {
  const { saved, scan } = createPhone();
  const card = createSimulatedCard({ balance: 7000 });
  const whileHeld = () => Promise.reject(new Error('No server'));

  await assert.rejects(scan(card, { whileHeld }), /No server/);

  assert.equal(saved.get(card.number).balance, 7000);
});

test('card types that the issuer declares are recognised', async () => {
  const { scan } = createPhone();
  const card = createSimulatedCard({ type: 'HANPAY' });
  const cardTypes = await createSandboxIssuer().cardTypes();

  assert.equal((await scan(card)).type, 'OTHER');
  assert.equal((await scan(card, { cardTypes })).type, 'HANPAY');
});
