import {
  asThisAccount,
  completeSignIn,
  payWithoutLoading,
  scanCard,
  stored,
  textbox,
} from './testing/account.js';
import { answerDialog, button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { addItem, choose, signInToWallet, tiles } from './testing/wallet.js';

const heading = ({ app }, name) => app.getByRole('heading', { name });
const signOutSheet = ({ app }) => app.getByTestId('sign-out');

async function signOut(phone) {
  await phone.back();
  await button(phone, 'Settings').click();
  await button(phone, 'Sign out').click();
  await signOutSheet(phone)
    .getByRole('button', { name: /^Sign out$/ })
    .click();
  await expect(phone.app.getByText('Guest')).toBeVisible();
  await phone.back();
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

test('signing out names the money that waits, can erase the cards, and waits for no server', async ({
  phone,
  sandbox,
}) => {
  const card = await phone.addCard({ balance: 5000, rides: 2 });
  await scanCard(phone, card);
  const number = await signInToWallet(phone, sandbox);
  await addItem(phone, { name: 'MY-COUPON' });
  await payWithoutLoading(phone, sandbox, card, 30000);
  await phone.restart();
  const account = await asThisAccount(phone, sandbox);
  let isHung = true;
  await phone.page.route('**/auth/**', route => isHung || route.continue());

  await button(phone, 'Settings').click();
  await button(phone, 'Sign out').click();
  await expect(signOutSheet(phone)).toContainText(
    '₩30,000 is paid and not on the card',
  );
  await phone.expectAccessible();
  await button(phone, 'Sign out and erase cards').click();
  await answerDialog(phone, 'Erase');

  await expect(phone.app.getByText('Guest')).toBeVisible({ timeout: 10000 });
  const traces = `${card.number}|${number.slice(1)}|MY-COUPON|token`;
  await expect.poll(() => stored(phone)).not.toMatch(new RegExp(traces));

  const status = async () => (await account.send('GET', '/account')).statusCode;
  expect(await status()).toBe(200);
  isHung = false;
  await phone.restart();
  await expect.poll(status).toBe(401);
});

test('a name is saved, and one that is too long is refused', async ({
  phone,
  sandbox,
}) => {
  await button(phone, 'Settings').click();
  await button(phone, 'Sign in').click();
  await completeSignIn(phone, sandbox);
  await button(phone, /Your name/).click();
  await textbox(phone, 'Your name').fill('가'.repeat(41));
  await button(phone, 'Save').click();
  await expect(phone.app.getByRole('alert')).toContainText('40');
  await textbox(phone, 'Your name').fill(' 민지 ');
  await button(phone, 'Save').click();
  await expect(button(phone, /Your name/)).toContainText('민지');
});
