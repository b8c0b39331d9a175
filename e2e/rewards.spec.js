import { button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { screen, signInToRewards } from './testing/shopScreens.js';

const balance = phone => screen(phone, 'reward-balance');
const entries = phone => screen(phone, 'reward-entry');

test('a check-in earns once a day, and Home shows it', async ({
  phone,
  sandbox,
}) => {
  await signInToRewards(phone, sandbox);
  await expect(phone.app.getByText('Nothing earned yet')).toBeVisible();
  await phone.expectAccessible();

  await button(phone, 'Check in').click();
  await expect(balance(phone)).toHaveText('₩50');
  await expect(entries(phone)).toHaveText([/Daily check-in\+₩50/]);
  await expect(button(phone, 'Checked in')).toBeDisabled();
  await phone.expectAccessible();

  await phone.back();
  await expect(screen(phone, 'reward-cash')).toContainText('₩50');
  await sandbox.advance(24 * 3600);
  await screen(phone, 'reward-cash').click();
  await button(phone, 'Check in').click();
  await expect(balance(phone)).toHaveText('₩100');
});

test('an ad pays only when it is watched to its end', async ({
  phone,
  sandbox,
}) => {
  const ad = screen(phone, 'ad-rewarded');
  await signInToRewards(phone, sandbox);

  for (const leave of [
    () => button(phone, 'Leave without the reward').click(),
    () => phone.back(),
    () => phone.background().then(() => phone.foreground()),
  ]) {
    await button(phone, 'Watch ad').click();
    await expect(ad).toBeVisible();
    await leave();
    await expect(ad).toHaveCount(0);
    await expect(screen(phone, 'toast')).toContainText('nothing was earned');
  }

  await button(phone, 'Watch ad').click();
  await expect(ad).toBeVisible();
  await phone.expectAccessible();
  await expect(balance(phone)).toHaveText('₩20');
  await expect(entries(phone)).toHaveText([/Ad watched\+₩20/]);
  await expect(screen(phone, 'offer-ads')).toContainText('9 of 10 left');
});

test('an ad that ends offline is paid on reconnecting, after a restart too', async ({
  phone,
  sandbox,
}) => {
  await signInToRewards(phone, sandbox);
  await button(phone, 'Watch ad').click();
  await expect(screen(phone, 'ad-rewarded')).toBeVisible();
  await phone.setNetwork(false);
  await expect(screen(phone, 'toast')).toContainText(
    'when you are back online',
  );

  await phone.restart();
  await sandbox.advance(3600);
  await phone.setNetwork(true);
  await expect(screen(phone, 'reward-cash')).toContainText('₩20');
});

test('the offers return at midnight on a screen that was left open', async ({
  phone,
  sandbox,
}) => {
  await phone.page.clock.install();
  await phone.restart();
  await signInToRewards(phone, sandbox);
  await button(phone, 'Check in').click();
  await expect(button(phone, 'Checked in')).toBeDisabled();

  await sandbox.advance(24 * 3600);
  await phone.page.clock.fastForward(61000);
  await expect(button(phone, 'Check in')).toBeEnabled();
});

test('an earning that ends after the screen is left still counts', async ({
  phone,
  sandbox,
}) => {
  await signInToRewards(phone, sandbox);
  await phone.page.route('**/rewards/checkin', async route => {
    await phone.back();
    await expect(screen(phone, 'rewards')).toHaveCount(0);
    await route.continue();
  });
  await button(phone, 'Check in').click();
  await expect(screen(phone, 'reward-cash')).toContainText('₩50');
});

test('offline, the balance stays and nothing can be earned', async ({
  phone,
  sandbox,
}) => {
  await signInToRewards(phone, sandbox);
  await phone.setNetwork(false);
  await expect(screen(phone, 'offline-banner')).toBeVisible();
  await expect(balance(phone)).toHaveText('₩0');
  await expect(button(phone, 'Check in')).toBeDisabled();
  await expect(button(phone, 'Watch ad')).toBeDisabled();
});

test('a long history is fetched as it is scrolled', async ({
  phone,
  sandbox,
}) => {
  const number = await signInToRewards(phone, sandbox);
  for (let won = 1; won <= 60; won++) {
    await sandbox.giveRewardCash(number, won);
  }
  await phone.back();
  await screen(phone, 'reward-cash').click();
  await expect(entries(phone).first()).toContainText('+₩60');
  await expect(async () => {
    await screen(phone, 'reward-list').evaluate(list =>
      list.scroll(0, list.scrollHeight),
    );
    expect(await entries(phone).last().textContent()).toMatch(/\+₩1\D/);
  }).toPass();
});

test('the banner is on Home, and not on Scan', async ({ phone }) => {
  await expect(screen(phone, 'ad-banner')).toBeVisible();
  await button(phone, 'Check card').click();
  await expect(screen(phone, 'hold-card')).toBeVisible();
  await expect(screen(phone, 'ad-banner')).toBeHidden();
});
