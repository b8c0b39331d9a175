import { createSimulatedCard } from '../../core/simulator/index.js';
import { createMemoryClient } from '../api/memoryClient';
import records from '../api/memoryRecords';
import { selectCards } from './cards';
import { fetchAccount, payRecharge } from './money/index.js';
import { signIn } from './server/signIn';
import {
  selectLastAmountOf,
  selectLastMethod,
  selectLastSavedId,
} from './settings';
import { startApp } from './testing/phone';

const card = createSimulatedCard();
const order = { amount: 7000, method: 'ACCOUNT_TRANSFER' };
const paid = {
  ...records.getRecharge,
  ...order,
  card: { number: card.number, type: card.type },
  payment: { ...records.getPayment, savedMethodId: 'saved' },
};
const waiting = {
  ...paid,
  status: 'CREATED',
  stage: 'NEEDS_USER',
  paidAt: null,
  payment: { ...records.getPayment, status: 'PENDING' },
};
const NEVER_PAID = [undefined, 'CREDIT_CARD', null];

const start = (recharges, storage) =>
  startApp(storage, {
    createClient: () =>
      createMemoryClient({
        payRecharge: { reply: waiting },
        getAccount: { reply: { ...records.getAccount, recharges } },
      }),
    readToken: async () => 'token',
    saveToken: async () => {},
  });

async function startWithCard(recharges) {
  const app = await start(recharges);
  await app.tap(card);
  await app.run(signIn('+821020001000', '123456'));
  return app;
}

const nextRecharge = ({ select }) => [
  select(selectLastAmountOf, select(selectCards)[0]),
  select(selectLastMethod),
  select(selectLastSavedId),
];

test('the next recharge starts from a payment that went through after a restart', async () => {
  const app = await startWithCard([]);
  await app.run(payRecharge({ ...order, card: paid.card }));
  expect(nextRecharge(app)).toEqual(NEVER_PAID);

  const restarted = await start([paid], app.storage);
  await restarted.run(fetchAccount());
  expect(nextRecharge(restarted)).toEqual([7000, 'ACCOUNT_TRANSFER', 'saved']);
});

test('it does not start from a payment that this phone did not send', async () => {
  const app = await startWithCard([paid]);
  await app.run(fetchAccount());
  expect(nextRecharge(app)).toEqual(NEVER_PAID);
});
