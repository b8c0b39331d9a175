import { expect } from '@playwright/test';
import { completeSignIn, payByTestCard, scanCard, textbox } from './account.js';
import { button } from './cardScreens.js';

export const text = ({ app }, words) =>
  app.getByText(words).filter({ visible: true });
export const receipt = ({ app }) => app.getByTestId('receipt');
export const moneyBanner = ({ app }) => app.getByTestId('money-banner');
export const amountField = phone => textbox(phone, /^(Amount|충전 금액)$/);

/** From a guest's Home to Recharge, signed in, with a new card chosen. */
export async function startRecharge(
  phone,
  sandbox,
  { balance = 3000, rewardCash } = {},
) {
  const card = await phone.addCard({ balance });
  const charges = await sandbox.watchCharges();
  await scanCard(phone, card);
  await button(phone, /^(Recharge|충전)$/).click();
  const number = await completeSignIn(phone, sandbox);
  if (rewardCash) {
    await sandbox.giveRewardCash(number, rewardCash);
    await phone.background();
    await phone.foreground();
  }
  return { card, number, charges };
}

export async function enterAmount(phone, amount) {
  await amountField(phone).fill(String(amount));
  await button(phone, /^(Continue|다음)$/).click();
}

/** As startRecharge, then on to Checkout for ₩5,000. */
export async function atCheckout(phone, sandbox, options) {
  const started = await startRecharge(phone, sandbox, options);
  await enterAmount(phone, 5000);
  return started;
}

export async function chooseMethod({ app }, name) {
  await app.getByTestId('method').click();
  await app.getByRole('radio', { name }).click();
  // A sheet keeps the focus until it has faded.
  await expect(app.getByRole('radio')).toHaveCount(0);
}

export const expectHoldAgain = ({ app }) =>
  expect(app.getByTestId('load').getByRole('timer')).toBeVisible();

/** As startRecharge, then pays ₩5,000 and stops at "Hold card again". */
export async function paidRecharge(phone, sandbox, details) {
  const started = await atCheckout(phone, sandbox);
  await payByTestCard(phone, details);
  await expectHoldAgain(phone);
  return started;
}

export async function tapWhenAsked(phone, card, pull) {
  await phone.waitForScan();
  return phone.tap(card, pull);
}

/** Taps at "Hold card again", and sees the card and the receipt agree on `balance`. */
export async function expectLoads(phone, card, balance) {
  await tapWhenAsked(phone, card);
  await expect(receipt(phone)).toContainText('Recharge complete');
  await expect(receipt(phone)).toContainText(
    `New balance₩${balance.toLocaleString('en')}`,
  );
  expect(await phone.cardBalance(card)).toBe(balance);
}

/** Recharges ₩5,000 by a card that it saves, loads it, and goes Home. */
export async function withSavedCard(phone, sandbox, details) {
  const started = await atCheckout(phone, sandbox);
  await phone.app.getByTestId('save-method').click();
  await payByTestCard(phone, details);
  await tapWhenAsked(phone, started.card);
  await button(phone, /^(Done|완료)$/).click();
  await expect(phone.app.getByTestId('home')).toBeVisible();
  return started;
}

export const repeatOffer = ({ app }) =>
  app.getByTestId('repeat-recharge').filter({ visible: true });

/** The server hears the next such call, and then the phone loses its network. */
export const loseReply = (phone, url) =>
  phone.page.route(
    url,
    async route => {
      await route.fetch();
      await phone.setNetwork(false);
      await route.abort().catch(() => {});
    },
    { times: 1 },
  );

/** As atCheckout, then pays by card and loses the reply. The phone is left offline. */
export async function paidUnanswered(phone, sandbox, details) {
  const started = await atCheckout(phone, sandbox);
  await loseReply(phone, '**/pay');
  await payByTestCard(phone, details);
  await expect(phone.app.getByTestId('payment-pending')).toContainText(
    'Checking your payment',
  );
  return started;
}
