import { scanCard } from './testing/account.js';
import { button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { tapWhenAsked } from './testing/recharging.js';
import {
  giveAnother,
  payAndConfirm,
  recipient,
  screen,
  signInWithCash,
  startBuying,
  vouchers,
} from './testing/shopScreens.js';

let card;

test.beforeEach(async ({ phone, sandbox }) => {
  await signInWithCash(phone, sandbox, 0);
  card = await phone.addCard({ balance: 10000 });
  await scanCard(phone, card);
  await startBuying(phone, 'Americano');
  await payAndConfirm(phone);
  await phone.waitForScan();
});

async function holdAgain(phone) {
  await button(phone, /Hold card again/).click();
  await tapWhenAsked(phone, card);
}

async function expectPaidOnce(phone) {
  await expect(vouchers(phone)).toHaveCount(1);
  await expect(screen(phone, 'unfinished-order')).toHaveCount(0);
  expect(await phone.cardBalance(card)).toBe(7000);
}

test('takes the price once, and Home shows the new balance', async ({
  phone,
}) => {
  await phone.expectAccessible();
  await phone.tap(card);
  await expectPaidOnce(phone);
  await phone.back();
  await phone.back();
  await expect(screen(phone, 'home')).toContainText('₩7,000');
});

for (const pull of ['leaveBefore', 'leaveAfter']) {
  test(`a torn tap (${pull} the write) yields one voucher`, async ({
    phone,
  }) => {
    await phone.tap(card, { [pull]: 'write' });
    await expect(screen(phone, 'order')).toContainText('moved');
    await expect(screen(phone, 'voucher-code')).toHaveCount(0);
    await holdAgain(phone);
    await expectPaidOnce(phone);
  });
}

test('a torn tap waits in My vouchers after a restart', async ({ phone }) => {
  await phone.tap(card, { leaveAfter: 'write' });
  await phone.restart();
  await startBuying(phone, 'Americano');
  await button(phone, /An earlier purchase is not finished/).click();
  await expect(screen(phone, 'unfinished-order')).toContainText(
    'A shop payment needs your card',
  );
  await phone.expectAccessible();
  await holdAgain(phone);
  await expectPaidOnce(phone);
});

test('a card that has been spent since it was read is refused', async ({
  phone,
}) => {
  await phone.ride(card, { fare: 8000 });
  await phone.tap(card);
  await expect(screen(phone, 'order')).toContainText('only ₩2,000');
  expect(await phone.cardBalance(card)).toBe(2000);
  await button(phone, 'Pay another way').click();
  await button(phone, 'Buy for me').click();
  await expect(screen(phone, 'purchase')).toContainText('only ₩2,000');
  await expect(screen(phone, 'purchase-pay')).toBeDisabled();
});

test('an order left unpaid lapses', async ({ phone, sandbox }) => {
  await sandbox.advance(16 * 60);
  await phone.tap(card);
  await expect(screen(phone, 'order')).toContainText('Not bought');
  expect(await phone.cardBalance(card)).toBe(10000);
});

test('another card is left alone', async ({ phone }) => {
  const other = await phone.addCard({ balance: 50000 });
  await phone.tap(other);
  await expect(screen(phone, 'order')).toContainText(
    `Hold the one ending in ${card.number.slice(-4)}`,
  );
  expect(await phone.cardBalance(other)).toBe(50000);
  await holdAgain(phone);
  await expectPaidOnce(phone);
});

test('a proof that was cut off is sent again with no second tap', async ({
  phone,
}) => {
  await phone.page.route('**/debited', route => route.abort());
  await phone.tap(card);
  await expect(screen(phone, 'order')).toContainText('being confirmed');
  await phone.page.unrouteAll();
  await expectPaidOnce(phone);
});

test('a tap that ends before any command is sent does not say "may have been charged"', async ({
  phone,
}) => {
  await phone.tap(card, { leaveBefore: 2 });
  await expect(screen(phone, 'order')).toContainText(
    'The card has not been charged',
  );
});

test('Home’s banner for a torn tap that took nothing goes on to buy', async ({
  phone,
}) => {
  await phone.tap(card, { leaveBefore: 'write' });
  await expect(screen(phone, 'order')).toContainText('may have been charged');
  await phone.restart();
  await holdAgain(phone);
  await expectPaidOnce(phone);
});

test('after a torn gift has settled, the next starts with no number', async ({
  phone,
}) => {
  await phone.back();
  await button(phone, 'Send as gift').click();
  await recipient(phone).fill('01061116666');
  await payAndConfirm(phone);
  await phone.waitForScan();
  await phone.tap(card, { leaveAfter: 'write' });
  await expect(screen(phone, 'order')).toContainText('may have been charged');

  await phone.back();
  await phone.back();
  await phone.tap(card);
  await expect(
    phone.app.getByText('Your voucher is ready').last(),
  ).toBeVisible();
  await expect(async () => {
    await phone.back();
    await expect(screen(phone, 'shop')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await giveAnother(phone, 'Salt bread');
  await expect(recipient(phone)).toHaveValue('');
});
