import { randomUUID } from 'node:crypto';
import { completeSignIn, scanCard, TEST_CARD } from './testing/account.js';
import { answerDialog, button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { addItem, choose, signInToWallet, tiles } from './testing/wallet.js';

const heading = ({ app }, name) => app.getByRole('heading', { name });
const stored = ({ page }) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => /^preview\/(storage|keychain)-A/.test(key))
      .join('\n'),
  );

async function signOut(phone) {
  await phone.back();
  await button(phone, 'Settings').click();
  await button(phone, 'Sign out').click();
  await answerDialog(phone, 'Sign out');
  await expect(phone.app.getByText('Guest')).toBeVisible();
  await phone.back();
}

/** As another phone of this account would. */
async function payWithoutLoading(
  { page },
  sandbox,
  { number, type, balance },
  amount,
) {
  const token = await page.evaluate(() =>
    window.workbench.phones.A.keychain.getItem('token'),
  );
  async function post(path, data) {
    const headers = {
      authorization: `Bearer ${token}`,
      'idempotency-key': randomUUID(),
    };
    return (
      await page.request.post(sandbox.url + path, { data, headers })
    ).json();
  }
  const { id } = await post('/recharges', {
    card: { number, type, balance },
    amount,
    rewardPart: 0,
    method: 'CREDIT_CARD',
  });
  await post(`/recharges/${id}/pay`, { details: TEST_CARD });
}

async function openDeletion(phone) {
  await button(phone, 'Settings').click();
  await button(phone, 'Delete account').click();
  await expect(phone.app.getByText('What you will lose')).toBeVisible();
}

async function confirmDeletion(phone) {
  await button(phone, 'Delete account').click();
  await answerDialog(phone, 'Delete');
}

test('the language changes at once, with the shortcut, and is kept', async ({
  phone,
}) => {
  const shortcut = async () => (await phone.state()).shortcutTitle;
  await expect.poll(shortcut).toBe('Wallet');
  await button(phone, 'Settings').click();
  await phone.expectAccessible();
  await button(phone, /Language/).click();
  await choose(phone, '한국어');
  await expect(heading(phone, '설정')).toBeVisible();
  await expect.poll(shortcut).toBe('지갑');

  await phone.restart();
  await button(phone, '설정').click();
  await button(phone, /언어/).click();
  await choose(phone, '휴대폰 설정에 맞춤');
  await expect(heading(phone, 'Settings')).toBeVisible();
});

test('logs show their size, and are cleared', async ({ phone }) => {
  await phone.page.evaluate(() => {
    const log = JSON.stringify({
      at: new Date(),
      text: 'OLD-LINE'.repeat(384),
    });
    window.workbench.phones.A.storage.setItem('logs/preview.log', log);
  });
  await button(phone, 'Settings').click();
  await expect(button(phone, /Clear logs/)).toContainText('3 KB');
  await button(phone, /Clear logs/).click();
  await expect(button(phone, /Clear logs/)).toContainText('0 KB');
  expect(await stored(phone)).not.toContain('OLD-LINE');
});

test('Support answers, and calls only with the phone permission', async ({
  phone,
}) => {
  await button(phone, 'Settings').click();
  await button(phone, 'Support').click();
  const limits = phone.app.getByText('₩1,000 to ₩50,000 at a time');
  await expect(limits).toHaveCount(0);
  await button(phone, /How much can I recharge/).click();
  await expect(limits).toBeVisible();
  await phone.expectAccessible();

  await button(phone, 'Call support').click();
  expect((await phone.events()).at(-1)).toMatchObject({
    type: 'dial',
    value: '02-0000-0000',
  });

  await phone.setPermission('phone', 'blocked');
  await expect(button(phone, 'Call support')).toBeDisabled();
  await button(phone, /Calling from the app needs/).click();
  expect((await phone.events()).at(-1).type).toBe('openSettings');
});

test('an unsent wallet edit outlasts sign-out, unseen by the next person', async ({
  phone,
  sandbox,
}) => {
  await button(phone, 'Settings').click();
  await button(phone, 'Sign in').click();
  const number = await completeSignIn(phone, sandbox);
  await phone.back();
  await phone.setNetwork(false);
  await button(phone, 'Wallet').click();
  await addItem(phone, { name: 'Gym' });
  await signOut(phone);

  await phone.setNetwork(true);
  await signInToWallet(phone, sandbox);
  await expect(phone.app.getByText('Your wallet is empty')).toBeVisible();
  await signOut(phone);

  await sandbox.advance(61);
  await signInToWallet(phone, sandbox, number);
  await expect(tiles(phone)).toHaveText([/Gym/]);
});

test('deleting the account says what goes, refunds, and clears the phone', async ({
  phone,
  sandbox,
}) => {
  const card = await phone.addCard({ balance: 5000, rides: 2 });
  await scanCard(phone, card);
  const number = await signInToWallet(phone, sandbox);
  await addItem(phone, { name: 'MY-COUPON' });
  await phone.back();
  const charges = await sandbox.watchCharges();
  await payWithoutLoading(phone, sandbox, card, 30000);
  await sandbox.giveRewardCash(number, 700);

  await openDeletion(phone);
  const screen = phone.app.getByTestId('delete-account');
  await expect(screen).toContainText(
    /Reward cash₩700Wallet items1Cards and their history1Requests you sent0/,
  );
  await expect(screen).toContainText('₩30,000 is waiting to be loaded');
  await phone.expectAccessible();
  await confirmDeletion(phone);

  await expect(phone.app.getByText('Your account is deleted')).toBeVisible();
  await expect(phone.app.getByTestId('home')).toBeVisible();
  const traces = `${card.number}|${number.slice(1)}|MY-COUPON|token`;
  await expect.poll(() => stored(phone)).not.toMatch(new RegExp(traces));
  await sandbox.advance(60);
  expect(await charges()).toEqual(['REFUNDED 30000']);
});

test('deletion erases nothing until the server confirms, even by a lost reply', async ({
  phone,
  sandbox,
}) => {
  await signInToWallet(phone, sandbox);
  await addItem(phone, { name: 'MY-COUPON' });
  await phone.back();
  await openDeletion(phone);
  let reachesServer = false;
  await phone.page.route('**/account', async route => {
    if (route.request().method() !== 'DELETE') {
      return route.continue();
    }
    await (reachesServer && route.fetch());
    return route.abort();
  });

  await confirmDeletion(phone);
  await expect(phone.app.getByText('nothing was erased')).toBeVisible();
  await answerDialog(phone, 'OK');
  expect(await stored(phone)).toContain('MY-COUPON');

  reachesServer = true;
  await confirmDeletion(phone);
  await expect(phone.app.getByText('Your account is deleted')).toBeVisible();
  await expect(phone.app.getByTestId('home')).toBeVisible();
  await expect.poll(() => stored(phone)).not.toContain('MY-COUPON');
});
