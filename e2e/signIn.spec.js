import {
  askForCode,
  codeField,
  completeSignIn,
  textbox,
} from './testing/account.js';
import { button, cardDetail, checkCard } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { text } from './testing/recharging.js';

const phoneField = phone => textbox(phone, 'Mobile number');

// The sandbox's texts never fail; the server's own tests make them.
const NOT_SENT = 'We could not send the text.';
const refuseCodes = ({ page }, code) =>
  page.route('**/auth/otp', route =>
    route.fulfill({ status: 503, json: { code, message: NOT_SENT } }),
  );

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
  await button(phone, 'Wallet').click();
  await expect(text(phone, 'start with + and the country code')).toBeVisible();
  await expect(text(phone, 'methods issued in Korea')).toBeVisible();
  await phoneField(phone).fill('02-123-4567');
  await button(phone, 'Get code').click();
  await expect(text(phone, 'This is not a mobile number')).toBeVisible();

  await askForCode(phone, '+82 010 2345 6789');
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
  await askForCode(phone, '010 2345 6789');
  await codeField(phone).fill(`[Card 24] Your sign-in code is ${code}.`);

  await expect(text(phone, 'Your wallet is empty')).toBeVisible();
});

test('a new code can be asked for after a minute, and one that fails says so', async ({
  phone,
  sandbox,
}) => {
  const number = sandbox.newPhoneNumber();
  await phone.page.clock.install();
  await phone.restart();
  await button(phone, 'Wallet').click();
  await askForCode(phone, number);
  await expect(codeField(phone)).toBeVisible();

  await sandbox.advance(61);
  await phone.page.clock.fastForward(61000);
  await button(phone, 'Send a new code').click();

  await expect.poll(() => sandbox.messages(number)).toHaveLength(2);

  await expect(button(phone, /^New code in/)).toBeVisible();
  await refuseCodes(phone, 'TEXT_NOT_SENT');
  await phone.page.clock.fastForward(61000);
  await button(phone, 'Send a new code').click();
  await expect(text(phone, NOT_SENT)).toBeVisible();
  await expect(text(phone, 'We texted')).toHaveCount(0);
});

test('no text is claimed when it failed, or when the last code is used up', async ({
  phone,
  sandbox,
}) => {
  const { phone: number } = await sandbox.newUser();
  await button(phone, 'Wallet').click();
  await askForCode(phone, number);
  await expect(
    text(phone, 'The last code can no longer be used'),
  ).toBeVisible();

  await refuseCodes(phone, 'TEXT_NOT_SENT');
  await askForCode(phone, number);
  await expect(text(phone, NOT_SENT)).toBeVisible();
  await expect(codeField(phone)).toHaveCount(0);

  await refuseCodes(phone, 'CODE_DELAYED');
  await askForCode(phone, number);
  await expect(text(phone, 'We are still trying to text')).toBeVisible();
});
