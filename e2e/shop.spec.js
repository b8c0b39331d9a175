import { completeSignIn, outliveToken, scanCard } from './testing/account.js';
import { button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { tapWhenAsked } from './testing/recharging.js';
import {
  giveAnother,
  openProduct,
  openShop,
  payAndConfirm,
  recipient,
  screen,
  signInWithCash,
  startBuying,
  tiles,
  vouchers,
} from './testing/shopScreens.js';

const radio = ({ app }, name) => app.getByRole('radio', { name });
const codeShown = phone => screen(phone, 'voucher-code').textContent();

/** Until `unrouteAll`, every product is listed with these outdated fields. */
const showOldList = ({ page }, outdated) =>
  page.route('**/products', async route => {
    const products = await (await route.fetch()).json();
    await route.fulfill({
      json: products.map(product => ({ ...product, ...outdated })),
    });
  });

async function expectRewardCash(phone, text) {
  await phone.restart();
  await screen(phone, 'reward-cash').click();
  await expect(screen(phone, 'offer-ads')).toBeVisible();
  await expect(screen(phone, 'reward-balance')).toHaveText(text);
}

test('a guest browses by category, signs in to buy, and is brought back', async ({
  phone,
  sandbox,
}) => {
  await openShop(phone);
  await expect(tiles(phone)).toHaveCount(12);
  await phone.expectAccessible();
  await radio(phone, 'Coffee').click();
  await expect(tiles(phone)).toHaveText([/Americano/, /Caffè latte/]);

  await tiles(phone).first().click();
  await expect(screen(phone, 'product')).toContainText('₩3,000');
  await expect(screen(phone, 'product')).toContainText('90 days');
  await phone.expectAccessible();

  await button(phone, 'Buy for me').click();
  await completeSignIn(phone, sandbox);
  await expect(screen(phone, 'purchase')).toContainText('Americano');
  await expect(button(phone, 'Pay ₩3,000')).toBeDisabled();

  const card = await phone.addCard({ balance: 2000 });
  await screen(phone, 'card-chooser').getByRole('button').click();
  await tapWhenAsked(phone, card);
  await expect(phone.app.getByText('The card has only ₩2,000')).toBeVisible();
  await expect(button(phone, 'Pay ₩3,000')).toBeDisabled();
  await phone.expectAccessible();
});

test('Acceptance check 11: in airplane mode the Shop shows Offline and Buy is disabled', async ({
  phone,
}) => {
  const banner = name => screen(phone, name).getByTestId('offline-banner');
  await phone.setNetwork(false);
  await openShop(phone);
  await expect(banner('shop')).toBeVisible();
  await expect(button(phone, 'Buy')).toBeDisabled();

  await phone.setNetwork(true);
  await expect(tiles(phone)).toHaveCount(12);

  await phone.setNetwork(false);
  await phone.restart();
  await openProduct(phone, 'Americano');
  await expect(banner('product')).toBeVisible();
  await expect(button(phone, 'Buy for me')).toBeDisabled();
  await expect(button(phone, 'Send as gift')).toBeDisabled();
});

test('Acceptance check 12: with contacts denied, a gift goes to a typed number', async ({
  newPhone,
  sandbox,
}) => {
  const phone = await newPhone({ permissions: { contacts: 'denied' } });
  await signInWithCash(phone, sandbox, 5000);
  await startBuying(phone, 'Americano', 'Send as gift');
  await expect(button(phone, 'Choose from contacts')).toHaveCount(0);

  await recipient(phone).fill('010-6111-222');
  await button(phone, 'Pay ₩3,000').click();
  await expect(phone.app.getByText('number is too short')).toBeVisible();
  await phone.expectAccessible();

  await recipient(phone).fill('+82 10 6111 2222');
  await button(phone, 'Pay ₩3,000').click();
  await expect(screen(phone, 'dialog')).toContainText('010-6111-2222');
  await button(phone, 'Send gift').click();

  await expect(vouchers(phone)).toHaveText([/Gift for010-6111-2222/]);
  const code = await codeShown(phone);
  await expect
    .poll(() => sandbox.messages('01061112222'))
    .toMatchObject([{ text: expect.stringContaining(code) }]);
});

test('a gift to a contact names them, and is paid only once confirmed', async ({
  phone,
  sandbox,
}) => {
  const numbers = [{ label: 'mobile', number: '01061115555' }];
  await phone.reconfigure({
    contacts: [{ id: '1', name: 'Roommate', numbers }],
  });
  await signInWithCash(phone, sandbox, 5000);
  await startBuying(phone, 'Salt bread', 'Send as gift');
  await button(phone, 'Choose from contacts').click();
  await phone.app.getByText('Roommate').click();
  await button(phone, 'Pay ₩2,800').click();
  await expect(screen(phone, 'dialog')).toContainText(
    'Roommate (010-6111-5555)',
  );
  await button(phone, 'Cancel').click();
  await payAndConfirm(phone);

  await expect(vouchers(phone)).toHaveText([/Roommate/]);
  await expect
    .poll(() => sandbox.messages('01061115555'))
    .toMatchObject([{ text: expect.stringContaining('Milgureum Salt bread') }]);
  await expectRewardCash(phone, '₩2,200');
});

test('Acceptance check 4: a read-only card is not offered as a shop payment', async ({
  phone,
  sandbox,
}) => {
  await signInWithCash(phone, sandbox, 1000);
  await scanCard(
    phone,
    await phone.addCard({ type: 'RAILPLUS', balance: 20000 }),
  );
  await startBuying(phone, 'Americano');
  await expect(radio(phone, 'Reward cash')).toBeChecked();
  await expect(radio(phone, 'Transit card')).toHaveCount(0);
  await expect(phone.app.getByText('You have only ₩1,000')).toBeVisible();
  await expect(button(phone, 'Pay ₩3,000')).toBeDisabled();
});

test('a voucher can be copied and shared until it is used or expires', async ({
  phone,
  sandbox,
}) => {
  await signInWithCash(phone, sandbox, 5000);
  await startBuying(phone, 'Tuna mayo');
  await payAndConfirm(phone);
  await expect(vouchers(phone)).toHaveText([/Active.*Motungi 24/]);
  await phone.expectAccessible();

  const code = await codeShown(phone);
  await button(phone, 'Copy').click();
  await button(phone, 'Share').click();
  const lastTwo = async () => (await phone.events()).slice(-2);
  await expect.poll(lastTwo).toMatchObject([
    { type: 'copy', value: code },
    {
      type: 'share',
      value: expect.stringMatching(`^Motungi 24 .*\nCode: ${code}`),
    },
  ]);

  await phone.back();
  await tiles(phone).filter({ hasText: 'Tuna mayo' }).click();
  await button(phone, 'Buy for me').click();
  await payAndConfirm(phone);
  await expect(vouchers(phone)).toHaveCount(2);
  await sandbox.redeem(code);
  await sandbox.advance(32 * 24 * 3600);
  await phone.back();
  await button(phone, 'My vouchers').click();
  await expect(vouchers(phone)).toHaveText([/Expired/, /Used/]);
  await expect(button(phone, 'Copy')).toHaveCount(0);
});

test('codes already seen are there offline after a restart', async ({
  phone,
  sandbox,
}) => {
  await signInWithCash(phone, sandbox, 5000);
  await startBuying(phone, 'Americano');
  await screen(phone, 'purchase-pay').dblclick();
  await button(phone, 'Buy').click();
  const code = await codeShown(phone);

  await phone.setNetwork(false);
  await phone.restart();
  await openShop(phone);
  await button(phone, 'My vouchers').click();
  await expect(screen(phone, 'voucher-code')).toHaveText([code]);
  await expect(screen(phone, 'vouchers')).toContainText('saved on this phone');
  await phone.expectAccessible();
});

test('a product known to be sold out cannot be bought', async ({ phone }) => {
  await openProduct(phone, 'Melon soda');
  await expect(screen(phone, 'product')).toContainText('Sold out');
  await expect(button(phone, 'Buy for me')).toBeDisabled();
});

test('a changed price is refused once, and then shown', async ({
  phone,
  sandbox,
}) => {
  await signInWithCash(phone, sandbox, 5000);
  await showOldList(phone, { price: 2500 });
  await startBuying(phone, 'Americano');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await payAndConfirm(phone);
  await expect(screen(phone, 'dialog')).toContainText('price is now ₩3,000');
  await button(phone, 'OK').click();

  await expect(button(phone, 'Pay ₩3,000')).toBeVisible();
  await payAndConfirm(phone);
  await expect(vouchers(phone)).toHaveCount(1);
  await phone.back();
  await expect(tiles(phone).filter({ hasText: 'Americano' })).toContainText(
    '₩3,000',
  );
});

test('a gift that sells out returns the reward cash, and keeps its number until one is sent', async ({
  phone,
  sandbox,
}) => {
  await signInWithCash(phone, sandbox, 9000);
  await showOldList(phone, { soldOut: false });
  await startBuying(phone, 'Melon soda', 'Send as gift');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await recipient(phone).fill('01061113333');
  await payAndConfirm(phone);
  await expect(screen(phone, 'order')).toContainText('sold out');
  await phone.expectAccessible();

  await button(phone, 'Back to the shop').click();
  await expect(tiles(phone).filter({ hasText: 'Sold out' })).toHaveText([
    /Melon soda/,
  ]);
  await giveAnother(phone, 'Americano');
  await expect(recipient(phone)).toHaveValue('010-6111-3333');
  await payAndConfirm(phone);
  await expect(vouchers(phone)).toHaveText([/Gift for010-6111-3333/]);

  await phone.back();
  await giveAnother(phone, 'Americano');
  await expect(recipient(phone)).toHaveValue('');
  await expectRewardCash(phone, '₩6,000');
});

test('a gift’s number outlasts having to sign in again', async ({
  phone,
  sandbox,
}) => {
  const number = await signInWithCash(phone, sandbox, 9000);
  await startBuying(phone, 'Americano', 'Send as gift');
  await recipient(phone).fill('010-6111-4444');
  await outliveToken(sandbox);
  await payAndConfirm(phone);
  await expect(screen(phone, 'dialog')).toContainText('Nothing was bought');
  await button(phone, 'OK').click();
  await completeSignIn(phone, sandbox, number);

  await expect(recipient(phone)).toHaveValue('010-6111-4444');
  await payAndConfirm(phone);
  await expect(vouchers(phone)).toHaveText([/Gift for010-6111-4444/]);
});

test('an order whose reply is lost is looked up, not bought again', async ({
  phone,
  sandbox,
}) => {
  await signInWithCash(phone, sandbox, 9000);
  await startBuying(phone, 'Americano');
  await phone.page.route('**/vouchers', async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.page.route(/keys\//, route => route.abort());
  await payAndConfirm(phone);
  await expect(screen(phone, 'order')).toContainText('Checking your purchase');

  await phone.page.unrouteAll();
  await expect(vouchers(phone)).toHaveCount(1);
  await expectRewardCash(phone, '₩6,000');
});

test('while the supplier is slow there is no code, and then it comes', async ({
  phone,
  sandbox,
}) => {
  await signInWithCash(phone, sandbox, 9000);
  await startBuying(phone, 'Americano');
  // The sandbox's supplier is never slow, so its order is shown a step behind.
  await phone.page.route(/\/(vouchers|orders\/.+)$/, async route => {
    const order = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...order, status: 'PAID', stage: 'ISSUING', voucher: null },
    });
  });
  await payAndConfirm(phone);
  await expect(screen(phone, 'order')).toContainText('voucher is on its way');
  await expect(screen(phone, 'voucher-code')).toHaveCount(0);

  await phone.page.unrouteAll({ behavior: 'wait' });
  await expect(vouchers(phone)).toHaveCount(1);
});
