import {
  confirmAndPay,
  fillDetails,
  signIn,
  slideToPay,
  TEST_CARD,
  textbox,
} from './testing/account.js';
import { button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  amountField,
  atCheckout,
  enterAmount,
  expectHoldAgain,
  expectLoads,
  moneyBanner,
  paidRecharge,
  receipt,
  startRecharge,
  tapWhenAsked,
  text,
} from './testing/recharging.js';

test('Acceptance check 5: ₩10,000 onto ₩495,000 is refused, and no payment is made', async ({
  phone,
  sandbox,
}) => {
  const { charges } = await startRecharge(phone, sandbox, { balance: 495000 });

  await enterAmount(phone, 10000);

  await expect(
    text(phone, 'A card holds at most ₩500,000. This one has room for ₩5,000.'),
  ).toBeVisible();
  await phone.expectAccessible();
  expect(await charges()).toEqual([]);
  await phone.back();
  await button(phone, 'History').click();
  await expect(text(phone, 'No recharges yet')).toBeVisible();
});

test('Acceptance check 6: reward cash pays ₩3,000 of ₩5,000', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await atCheckout(phone, sandbox, {
    balance: 1000,
    rewardCash: 3000,
  });
  await textbox(phone, 'Reward cash to use').fill('4,000');
  await expect(
    text(phone, 'You have only ₩3,000 in reward cash.'),
  ).toBeVisible();
  await button(phone, 'Use all').click();
  await fillDetails(phone, TEST_CARD);
  await phone.expectAccessible();

  await button(phone, 'Pay ₩2,000').click();
  await expect(phone.app.getByTestId('confirmation')).toContainText(
    'New balance₩6,000',
  );
  await phone.expectAccessible();
  await slideToPay(phone);
  await expectHoldAgain(phone);
  await phone.expectAccessible();
  await expectLoads(phone, card, 6000);

  expect(await charges()).toEqual(['PAID 2000']);
  await phone.expectAccessible();
  await button(phone, 'Done').click();
  await expect(phone.app.getByTestId('last-card')).toContainText('₩6,000');
  await expect(button(phone, /Reward cash/)).toContainText('₩0');
  await expect(moneyBanner(phone)).toHaveCount(0);
});

for (const when of ['leaveBefore', 'leaveAfter']) {
  test(`Acceptance check 7: a card pulled away mid-write is loaded once (${when})`, async ({
    phone,
    sandbox,
  }) => {
    const { card, charges } = await paidRecharge(phone, sandbox);

    await tapWhenAsked(phone, card, { [when]: 'write' });
    await expect(
      text(phone, 'Your money is safe. Hold the card again'),
    ).toBeVisible();
    await phone.expectAccessible();
    await button(phone, 'Hold card again').click();

    await expectLoads(phone, card, 8000);
    expect(await charges()).toEqual(['PAID 5000']);
  });
}

test('another card is not written to, and holding the right one is enough', async ({
  phone,
  sandbox,
}) => {
  const { card } = await paidRecharge(phone, sandbox);
  const other = await phone.addCard({ balance: 100 });

  await tapWhenAsked(phone, other);
  await expect(
    text(phone, `Hold T-money •••• ${card.number.slice(-4)}.`),
  ).toBeVisible();
  await phone.tap(card);

  await expect(receipt(phone)).toContainText('New balance₩8,000');
  expect(await phone.cardBalance(other)).toBe(100);
});

test('an amount means the same however it is typed, and a bad one says why', async ({
  phone,
  sandbox,
}) => {
  await startRecharge(phone, sandbox);
  const newBalance = phone.app.getByTestId('new-balance');
  for (const typed of [
    '₩20,000',
    '20,000원',
    ' 20 000 ',
    '２００００',
    '2만원',
  ]) {
    await amountField(phone).fill('');
    await expect(newBalance).not.toContainText('₩');
    await amountField(phone).fill(typed);
    await expect(newBalance).toContainText('₩23,000');
  }
  await amountField(phone).fill('50');
  await expect(phone.app.getByRole('alert')).toHaveCount(0);
  for (const [typed, cause] of [
    ['20500', 'Use a multiple of ₩1,000.'],
    ['900', 'The smallest recharge is ₩1,000.'],
    ['60000', 'The largest recharge is ₩50,000.'],
    ['2e4', 'Enter a whole, positive amount'],
  ]) {
    await enterAmount(phone, typed);
    await expect(text(phone, cause)).toBeVisible();
  }
});

test('only a full slide or a key pays, and never while offline', async ({
  phone,
  sandbox,
}) => {
  const { charges } = await startRecharge(phone, sandbox);
  await phone.setNetwork(false);
  await expect(
    phone.app.getByTestId('recharge').getByTestId('offline-banner'),
  ).toBeVisible();
  await expect(button(phone, 'Continue')).toBeDisabled();
  await phone.setNetwork(true);
  await enterAmount(phone, 5000);
  await fillDetails(phone, TEST_CARD);
  await button(phone, 'Pay ₩5,000').click();
  const slide = button(phone, 'Slide to pay ₩5,000');

  await slide.click();
  await slideToPay(phone, 0.6);
  await phone.setNetwork(false);
  await expect(slide).toBeDisabled();
  await phone.setNetwork(true);
  await expect(slide).toBeEnabled();
  expect(await charges()).toEqual([]);
  await slide.press('Enter');

  await expectHoldAgain(phone);
  expect(await charges()).toEqual(['PAID 5000']);
});

test('with NFC off the user is told before paying, and loads once it is on', async ({
  phone,
  sandbox,
}) => {
  const { card } = await startRecharge(phone, sandbox);
  await phone.setNfc('off');

  await enterAmount(phone, 5000);
  await expect(phone.app.getByTestId('dialog')).toContainText('NFC is off');
  await button(phone, 'Pay anyway').click();
  await fillDetails(phone, TEST_CARD);
  await confirmAndPay(phone);
  await expect(text(phone, 'Your money is safe')).toBeVisible();
  await phone.setNfc('on');

  await expectLoads(phone, card, 8000);
});

test('a card can be scanned from Recharge, but a read-only one is not chosen', async ({
  phone,
  sandbox,
}) => {
  await signIn(phone, sandbox);
  await button(phone, 'Recharge').click();
  const chooser = phone.app.getByTestId('card-chooser');

  await button(phone, 'Scan a card').click();
  await tapWhenAsked(phone, await phone.addCard({ type: 'RAILPLUS' }));
  await expect(chooser).toContainText('This card supports balance check only.');
  await expect(button(phone, 'Continue')).toBeDisabled();
  await button(phone, 'Scan a card').click();
  await tapWhenAsked(
    phone,
    await phone.addCard({ type: 'HANPAY', balance: 2500 }),
  );

  await expect(chooser).toContainText(/Hanpay.+₩2,500/);
});
