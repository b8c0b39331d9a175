import { completeSignIn, payByTestCard } from './testing/account.js';
import { button, cardDetail } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  enterAmount,
  expectLoads,
  moneyBanner,
  paidRecharge,
  receipt,
  tapWhenAsked,
  text,
} from './testing/recharging.js';

const scannedBalance = ({ app }) => app.getByTestId('scanned-balance');

async function leftWaiting(phone, sandbox) {
  const started = await paidRecharge(phone, sandbox);
  await button(phone, 'Load later').click();
  await expect(moneyBanner(phone)).toContainText('₩5,000 is waiting');
  return started;
}

async function check(phone, card, pull) {
  await button(phone, 'Check card').click();
  await tapWhenAsked(phone, card, pull);
}

test('any later check of the card finishes a waiting load in the same tap', async ({
  phone,
  sandbox,
}) => {
  const { card } = await leftWaiting(phone, sandbox);

  await check(phone, card);

  await expect(receipt(phone)).toContainText('Pending load found');
  await expect(receipt(phone)).toContainText('New balance₩8,000');
  await phone.expectAccessible();
  await button(phone, 'Done').click();
  await expect(cardDetail(phone).getByTestId('balance')).toHaveText('₩8,000');
  await expect(
    cardDetail(phone).getByTestId('transaction').first(),
  ).toContainText('+₩5,000');
});

test('one hold loads an earlier recharge too, and its receipt can be shared', async ({
  phone,
  sandbox,
}) => {
  const { card } = await leftWaiting(phone, sandbox);
  await button(phone, 'Recharge').click();
  await enterAmount(phone, 4000);
  await payByTestCard(phone);
  await expect(text(phone, 'loads the other ₩5,000')).toBeVisible();

  await expectLoads(phone, card, 12000);
  await expect(receipt(phone)).toContainText('Another ₩5,000 was loaded');

  await button(phone, 'Share').click();
  const shared = (await phone.events()).find(({ type }) => type === 'share');
  expect(shared.value).toMatch(/₩4,000.+•••• 4242.+Seller: \S/s);
  expect(shared.value).not.toContain(card.number);
  await button(phone, 'Done').click();
  await expect(moneyBanner(phone)).toHaveCount(0);
});

test('a load that tears keeps the good read, and the next tap settles it', async ({
  phone,
  sandbox,
}) => {
  const { card } = await leftWaiting(phone, sandbox);

  await check(phone, card, { leaveAfter: 'write' });
  await expect(text(phone, 'We do not know yet if it loaded')).toBeVisible();
  await expect(scannedBalance(phone)).toContainText('₩3,000');
  await button(phone, 'Hold card again').click();
  await tapWhenAsked(phone, card);

  await expect(receipt(phone)).toContainText('New balance₩8,000');
  expect(await phone.cardBalance(card)).toBe(8000);
});

test('offline, the balance shows and says that a load is waiting', async ({
  phone,
  sandbox,
}) => {
  const { card } = await leftWaiting(phone, sandbox);
  await phone.setNetwork(false);

  await check(phone, card);

  await expect(text(phone, 'A load is waiting')).toBeVisible();
  await expect(scannedBalance(phone)).toContainText('₩3,000');
  await button(phone, 'See the card').click();
  await expect(cardDetail(phone)).toBeVisible();
});

test('a server that never answers about the account holds up neither read nor load', async ({
  phone,
  sandbox,
}) => {
  const { card } = await leftWaiting(phone, sandbox);
  await phone.page.route('**/account', () => {});

  await check(phone, card);

  await expect(receipt(phone)).toContainText('New balance₩8,000');
});

test('after a reinstall the server still knows what is waiting', async ({
  phone,
  newPhone,
  sandbox,
}) => {
  const { card, number } = await leftWaiting(phone, sandbox);
  await sandbox.advance(61);
  const fresh = await newPhone();
  const sameCard = await fresh.copyCardFrom(phone, card);
  await button(fresh, 'History').click();
  await completeSignIn(fresh, sandbox, number);

  await fresh.app.getByTestId('recharge-row').click();
  await button(fresh, 'Load now').click();
  await tapWhenAsked(fresh, sameCard);

  await expect(receipt(fresh)).toContainText('New balance₩8,000');
});
