import { codeField, completeSignIn, textbox } from './testing/account.js';
import { button, cardDetail, checkCard } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { text } from './testing/recharging.js';

const phoneField = phone => textbox(phone, 'Mobile number');

test('Acceptance check 3: Recharge asks a guest to sign in, and then goes on with that card', async ({
  phone,
  sandbox,
}) => {
  await checkCard(phone, await phone.addCard({ balance: 12000, rides: 3 }));
  await expect(cardDetail(phone).getByTestId('balance')).toHaveText('₩12,000');

  await button(phone, 'Recharge').click();
  await expect(phoneField(phone)).toBeVisible();
  await phone.expectAccessible();
  await completeSignIn(phone, sandbox);

  await expect(phone.app.getByTestId('card-chooser')).toContainText('₩12,000');
  await phone.back();
  await expect(cardDetail(phone)).toBeVisible();
});

test('a bad number or code names its cause, and a pasted text signs in', async ({
  phone,
  sandbox,
}) => {
  await button(phone, 'History').click();
  await phoneField(phone).fill('02-123-4567');
  await button(phone, 'Get code').click();
  await expect(text(phone, 'This is not a mobile number')).toBeVisible();

  await phoneField(phone).fill('+82 010 2345 6789');
  await button(phone, 'Get code').click();
  await expect(text(phone, '010-2345-6789')).toBeVisible();
  await expect(button(phone, /^New code in \d:\d\d$/)).toBeDisabled();
  const code = await sandbox.lastCode('01023456789');
  await codeField(phone).fill(code === '000000' ? '111 111' : '000 000');
  await expect(
    text(phone, 'That code is not right. Tries left: 4.'),
  ).toBeVisible();
  await phone.expectAccessible();

  await phone.back();
  await expect(phoneField(phone)).toHaveValue('+82 010 2345 6789');
  await button(phone, 'Get code').click();
  await codeField(phone).fill(`[Card 24] Your sign-in code is ${code}.`);

  await expect(text(phone, 'No recharges yet')).toBeVisible();
});

test('a new code can be asked for after a minute', async ({
  phone,
  sandbox,
}) => {
  const number = sandbox.newPhoneNumber();
  await phone.page.clock.install();
  await phone.restart();
  await button(phone, 'History').click();
  await phoneField(phone).fill(number);
  await button(phone, 'Get code').click();
  await expect(codeField(phone)).toBeVisible();

  await sandbox.advance(61);
  await phone.page.clock.fastForward(61000);
  await button(phone, 'Send a new code').click();

  await expect.poll(() => sandbox.messages(number)).toHaveLength(2);
});
