// node scripts/with-postgres.js node server/db/testing/writeFirstRelease.js CHECKOUT
// Has a checkout of the first release leave rows in every state, and saves its
// database, its simulated cards and what its API said of each row.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { DAY, HOUR } from '../../../core/rules/index.js';

const released = file => import(pathToFileURL(`${process.argv[2]}/${file}`));
const { ask, beginLoad, byCard, hold, load, recharge, rechargeBody } =
  await released('server/testing/steps.js');
const { described, openTestServer, testDetails } = await released(
  'server/testing/testServer.js',
);
const server = await openTestServer();
const { gateway, sms, supplier } = server.ctx.providers;
const stories = {};

async function whileDown(provider, name, work) {
  const real = provider[name];
  provider[name] = () => Promise.reject(new Error('Down'));
  return work().finally(() => (provider[name] = real));
}

/** `play` gives the row that the story is about, and may note more on the story. */
async function story(name, play) {
  const user = await server.signIn({ rewardCash: 5000 });
  const payer = name.startsWith('requests') ? await server.signIn() : undefined;
  const told = { user, payer, card: server.newCard({ balance: 20000 }) };
  const { id } = await play(told);
  stories[name] = { ...told, url: `/${name.split(':')[0]}/${id}` };
}

const paidBy =
  choice =>
  ({ user, card }) =>
    recharge(user, card, { rewardPart: 3000, ...choice });
const paid = paidBy({});
const asked = ({ user, payer, card }) =>
  ask(user, payer, card, { message: '버스비 부탁해요' });
const bought =
  choice =>
  ({ user, card }) =>
    user.post('/vouchers', {
      productId: 'americano',
      payWith: 'CARD',
      card: described(card),
      ...choice,
    });
const then = (first, next) => async told => {
  const row = await first(told);
  await next(told, row);
  return row;
};
const posting =
  (who, path, body) =>
  (told, { id }) =>
    told[who].post(path.replace(':id', id), body);
const cancel = posting('user', '/recharges/:id/cancel');
const requestPaid = then(asked, posting('payer', '/requests/:id/pay', byCard));
const tornAfterWrite = then(paid, async (told, row) => {
  told.proof = await (await beginLoad(told.user, told.card, row)).write();
});

await story('recharges: refunded', paid);
await story(
  'recharges: refund refused',
  paidBy({ details: testDetails('CREDIT_CARD', 'NO_REFUND') }),
);
await story('recharges: torn for days', tornAfterWrite);
await story('recharges: resolved', tornAfterWrite);
await story('requests: timed out', asked);
await story('requests: refunded', requestPaid);
await story('orders: lapsed', bought({}));
await server.advance(4 * DAY);
const { resolveCase } = await released('server/operator/cases.js');
await resolveCase(server.ctx, {
  id: stories['recharges: resolved'].url.split('/')[2],
  outcome: 'loaded',
  operator: 'on-call',
  note: "Issuer's file",
});
await whileDown(gateway, 'refund', async () => {
  await story('recharges: refund given up', then(paid, cancel));
  for (let retry = 0; retry < 9; retry++) {
    await server.advance(8 * HOUR);
  }
});

// From here on no time passes, and only codes are texted.
const { send } = sms;
sms.send = message =>
  /code is|code to pay/.test(message.text)
    ? send(message)
    : Promise.reject(new Error('Down'));

const created = ({ user, card }) => user.post('/recharges', rechargeBody(card));
await story('recharges: unpaid', created);
await story(
  'recharges: paid',
  then(created, ({ user }, { id }) =>
    user.post(
      `/recharges/${id}/pay`,
      { details: byCard.details },
      { key: 'first-payment' },
    ),
  ),
);
await story(
  'recharges: declined',
  paidBy({ details: testDetails('CREDIT_CARD', 'CREDIT_LIMIT') }),
);
await story(
  'recharges: slow',
  paidBy({ details: testDetails('CREDIT_CARD', 'SLOW') }),
);
await story('recharges: needs approval', paidBy({ method: 'MOBILE_PAY' }));
await story(
  'recharges: needs a code',
  then(paidBy({ method: 'ACCOUNT_TRANSFER' }), async told => {
    told.code = await server.lastCode(told.user.phone);
  }),
);
await whileDown(gateway, 'refund', async () => {
  await story('recharges: refunding', then(paid, cancel));
  await story(
    'recharges: cancelling',
    then(paidBy({ method: 'MOBILE_PAY' }), ({ user }, { payment }) =>
      user.post(`/payments/${payment.id}/cancel`),
    ),
  );
});
await story(
  'recharges: torn before the write',
  then(paid, ({ user, card }, row) => beginLoad(user, card, row)),
);
await story('recharges: torn after the write', tornAfterWrite);
await story(
  'recharges: rolled off the log',
  then(tornAfterWrite, async ({ user, card }, { id }) => {
    for (let record = 0; record < 40; record++) {
      card.topUp(1000);
    }
    const { command } = await user.post(`/recharges/${id}/load`, {});
    const answer = await (await hold(card)).send(command);
    await user.post(`/recharges/${id}/load`, { answer });
  }),
);
await story(
  'recharges: loaded',
  then(paid, async ({ user, card }, row) => {
    await load(user, card, row);
    await user.post('/rewards/checkin');
    await user.send('PATCH', '/account', { displayName: '통근자' });
    const fields = {
      kind: 'COUPON',
      name: '커피',
      barcode: 'A-1',
      format: 'QR',
      expiry: '2030-01-31',
      sortIndex: 0,
    };
    await user.post('/wallet/sync', {
      edits: [
        { id: randomUUID(), revision: randomUUID(), replaces: null, fields },
      ],
    });
  }),
);

await story('requests: sent', asked);
await story(
  'requests: withdrawn',
  then(asked, posting('user', '/requests/:id/withdraw')),
);
await story(
  'requests: blocked',
  then(asked, posting('payer', '/requests/:id/block')),
);
await story(
  'requests: being paid',
  then(asked, posting('payer', '/requests/:id/pay', { method: 'MOBILE_PAY' })),
);
await story('requests: paid', requestPaid);
await story(
  'requests: loaded',
  then(requestPaid, async ({ user, card }) =>
    load(user, card, (await user.get('/recharges')).items[0]),
  ),
);

const gift = { payWith: 'REWARD_CASH', recipientPhone: '+821020007000' };
await story('orders: gift issued', bought(gift));
await story('orders: reserved', bought({}));
await story(
  'orders: debiting',
  then(bought({}), async (told, { id, amount }) => {
    const held = await hold(told.card, amount, 'DEBIT');
    const { command } = await told.user.post(`/orders/${id}/debit`, held.tap);
    told.proof = await held.send(command);
  }),
);
await whileDown(supplier, 'reserve', () =>
  story('orders: created', bought({})),
);
await whileDown(supplier, 'issue', () =>
  story('orders: gift paid', bought(gift)),
);

const leaver = await server.signIn();
await recharge(leaver, server.newCard());
await leaver.send('DELETE', '/account');

const saved = {
  now: server.ctx.now(),
  stories: {},
};
for (const [name, { user, payer, ...told }] of Object.entries(stories)) {
  saved.stories[name] = {
    ...told,
    token: user.token,
    payer: payer && { token: payer.token, phone: payer.phone },
    said: {
      row: await user.get(told.url),
      profile: (await user.get('/account')).profile,
      wallet: await user.post('/wallet/sync', { edits: [] }),
    },
  };
}

const { name } = await server.ctx.db
  .selectNoFrom(({ fn }) => fn('current_database').as('name'))
  .executeTakeFirst();
const dump = execFileSync('pg_dump', [
  '--no-owner',
  '--rows-per-insert=1000',
  new URL(name, process.env.TEST_DATABASE_URL).href,
]);
const statements = `${dump}`.replace(
  /^(--|\\|SET |SELECT pg_catalog.set_config).*\n|^\n/gm,
  '',
);
await writeFile(new URL('firstRelease.sql', import.meta.url), statements);
await writeFile(
  new URL('firstRelease.json', import.meta.url),
  JSON.stringify(saved),
);
await server.close();
