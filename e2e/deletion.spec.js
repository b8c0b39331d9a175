import { ask } from '../server/testing/steps.js';
import {
  asThisAccount,
  payWithoutLoading,
  scanCard,
  stored,
} from './testing/account.js';
import { answerDialog, button } from './testing/cardScreens.js';
import {
  expect,
  expectAccessible,
  press,
  send,
  test,
  title,
} from './testing/payerPage.js';
import { addItem, signInToWallet } from './testing/wallet.js';

async function openDeletion(phone) {
  await button(phone, 'Settings').click();
  await button(phone, 'Delete account').click();
  await expect(phone.app.getByText('What you will lose')).toBeVisible();
}

async function confirmDeletion(phone) {
  await button(phone, 'Delete account').click();
  await answerDialog(phone, 'Delete');
}

async function expectErased(phone, traces) {
  await expect(phone.app.getByText('Your account is deleted')).toBeVisible();
  await answerDialog(phone, 'OK');
  await expect(phone.app.getByTestId('home')).toBeVisible();
  await expect
    .poll(() => stored(phone))
    .not.toMatch(new RegExp([...traces, 'token'].join('|')));
}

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
  await sandbox.giveRewardCash(number, 2200);
  const account = await asThisAccount(phone, sandbox);
  const payer = { phone: sandbox.newPhoneNumber() };
  await ask(account, payer, card, { message: 'MY-WORDS' });
  const { voucher } = await account.post('/vouchers', {
    productId: 'gimbap',
    payWith: 'REWARD_CASH',
  });
  await button(phone, 'Settings').click();
  await button(phone, 'My vouchers').click();
  await expect(phone.app.getByText(voucher.code)).toBeVisible();
  await phone.restart();

  await openDeletion(phone);
  const screen = phone.app.getByTestId('delete-account');
  await expect(screen).toContainText(
    /Reward cash₩700Wallet items1Cards and their history1Requests you sent1/,
  );
  await expect(screen).toContainText('₩30,000 is waiting to be loaded');
  await phone.expectAccessible();
  await confirmDeletion(phone);

  await expectErased(phone, [
    card.number,
    number.slice(1),
    payer.phone.slice(1),
    voucher.code,
    'MY-',
  ]);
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
  await expectErased(phone, ['MY-COUPON']);
});

test('an account deleted on the web is erased from its phone when that reconnects', async ({
  phone,
  sandbox,
  newBrowser,
}) => {
  const card = await phone.addCard({ rides: 2 });
  await scanCard(phone, card);
  const number = await signInToWallet(phone, sandbox);
  await addItem(phone, { name: 'MY-COUPON' });
  await phone.setNetwork(false);
  await sandbox.advance(61);

  const page = await newBrowser();
  await page.goto(`${sandbox.url}/account/delete`);
  await expectAccessible(page);
  await send(page, { phone: number });
  await send(page, { code: await sandbox.lastCode(number) });
  await expectAccessible(page);
  await press(page, 'Delete my account');
  await expect(title(page)).toHaveText('Your account is deleted');

  await phone.setNetwork(true);
  await expectErased(phone, [card.number, number.slice(1), 'MY-COUPON']);
});

test('an unconfirmed load can be settled first, with the phone permission withdrawn too', async ({
  phone,
  sandbox,
}) => {
  const card = await phone.addCard({ balance: 5000 });
  await signInToWallet(phone, sandbox);
  await payWithoutLoading(phone, sandbox, card, 7000);
  await phone.restart();
  await button(phone, /₩7,000/).click();
  await phone.waitForScan();
  await phone.tap(card, 'write');
  await phone.setPermission('phone', 'blocked');
  await phone.restart();

  await openDeletion(phone);
  const screen = phone.app.getByTestId('delete-account');
  await expect(screen).toContainText('whether ₩7,000 went through');
  await button(phone, 'Check the card now').click();
  await phone.waitForScan();
  await phone.tap(card);
  await expect(screen).not.toContainText('₩7,000');
  await phone.back();

  await confirmDeletion(phone);
  await expectErased(phone, [card.number]);
  expect(await phone.cardBalance(card)).toBe(12000);
});
