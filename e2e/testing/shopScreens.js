import { expect } from '@playwright/test';
import { completeSignIn, textbox } from './account.js';
import { button } from './cardScreens.js';

export const screen = ({ app }, testId) => app.getByTestId(testId);

/** From Home, as a guest, to Reward cash. Resolves to the number. */
export async function signInToRewards(phone, sandbox) {
  await screen(phone, 'reward-cash').click();
  const number = await completeSignIn(phone, sandbox);
  await expect(screen(phone, 'offer-checkIn')).toBeVisible();
  return number;
}

/** From Home, and back to it, signed in and holding `won` of reward cash. */
export async function signInWithCash(phone, sandbox, won) {
  const number = await signInToRewards(phone, sandbox);
  if (won) {
    await sandbox.giveRewardCash(number, won);
  }
  await phone.restart();
  await expect(screen(phone, 'reward-cash')).toContainText(
    `₩${won.toLocaleString('en')}`,
  );
  return number;
}

export const openShop = phone => button(phone, /^(Shop|쇼핑)$/).click();

/** From Home to a product's page. */
export async function openProduct(phone, name) {
  await openShop(phone);
  await screen(phone, 'product-tile').filter({ hasText: name }).click();
  await expect(screen(phone, 'product')).toBeVisible();
}

/** On the purchase form: presses Pay, and confirms. */
export async function payAndConfirm(phone) {
  await screen(phone, 'purchase-pay').click();
  await screen(phone, 'dialog').getByRole('button').last().click();
}

export async function startBuying(phone, name, choice = 'Buy for me') {
  await openProduct(phone, name);
  await button(phone, choice).click();
  await expect(screen(phone, 'purchase')).toBeVisible();
}

export const tiles = phone => screen(phone, 'product-tile');
export const vouchers = phone => screen(phone, 'voucher');
export const recipient = phone => textbox(phone, 'Recipient’s mobile number');

/** From the Shop to the gift form. */
export async function giveAnother(phone, name) {
  await tiles(phone).filter({ hasText: name }).click();
  await button(phone, 'Send as gift').click();
}
