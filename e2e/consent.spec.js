import { otherThan } from '../server/testing/callers.js';
import {
  askForCode,
  codeField,
  completeSignIn,
  scanCard,
  textbox,
} from './testing/account.js';
import { button } from './testing/cardScreens.js';
import {
  expect,
  expectAccessible,
  press,
  send,
  test,
  title,
} from './testing/payerPage.js';
import { text } from './testing/recharging.js';

test('sign-in shows who runs the service and its policies, before the number is sent', async ({
  phone,
  sandbox,
}) => {
  const number = sandbox.newPhoneNumber();
  await button(phone, 'Wallet').click();
  await button(phone, 'Business details').click();
  await expect(text(phone, '000-00-00000')).toBeVisible();
  await button(phone, 'Close').click();

  await textbox(phone, 'Mobile number').fill(number);
  await button(phone, 'Get code').click();
  await phone.expectAccessible();
  await phone.app
    .getByRole('dialog')
    .getByRole('link', { name: 'Privacy policy' })
    .click();
  expect((await phone.events()).at(-1)).toMatchObject({
    type: 'openUrl',
    value: `${sandbox.url}/account/policies`,
  });
  expect(await sandbox.messages(number)).toEqual([]);
});

test('a child checks cards at once, and goes on when a guardian has agreed', async ({
  phone,
  sandbox,
  newBrowser,
}) => {
  const [number, guardian] = [
    sandbox.newPhoneNumber(),
    sandbox.newPhoneNumber(),
  ];
  await button(phone, 'Requests').click();
  await askForCode(phone, number, 'child');
  await codeField(phone).fill(await sandbox.lastCode(number));
  await textbox(phone, /Guardian/).fill(guardian);
  await phone.expectAccessible();

  const page = await newBrowser();
  async function askAndOpenLink() {
    await button(phone, 'Send the link').click();
    await expect(text(phone, 'Waiting for their answer')).toBeVisible();
    const [newest] = await sandbox.messages(guardian);
    await page.goto(newest.text.match(/http\S+/)[0]);
  }
  await askAndOpenLink();
  await expectAccessible(page);
  await press(page, 'Do not agree');
  await expect(text(phone, 'They did not agree')).toBeVisible();

  await askAndOpenLink();
  await button(phone, 'Back to Home').click();
  await scanCard(phone, await phone.addCard({ balance: 12000 }));
  await button(phone, 'Requests').click();
  await expect(text(phone, 'Waiting for their answer')).toBeVisible();

  await send(page, { name: '보호자' });
  await expect(title(page)).toHaveText('You have agreed');
  await expect(phone.app.getByTestId('requests')).toBeVisible();
});

test('an account that never agreed is asked once, and its wallet does not wait', async ({
  phone,
  sandbox,
}) => {
  // As version 0.1 signed in.
  await phone.page.route('**/auth/verify', route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), consent: undefined },
    }),
  );
  await phone.openShortcut();
  await completeSignIn(phone, sandbox);
  await expect(phone.app.getByTestId('wallet')).toBeVisible();

  await phone.back();
  await button(phone, 'Requests').click();
  await button(phone, 'I agree, and am 14 or older').click();
  await expect(phone.app.getByTestId('requests')).toBeVisible();
  await phone.restart();
  await button(phone, 'Requests').click();
  await expect(phone.app.getByTestId('requests')).toBeVisible();
});

test('on the web, Back after a mistyped code shows the request', async ({
  sandbox,
  newBrowser,
  newRequest,
}) => {
  const { link, payerPhone } = await newRequest();
  await sandbox.messages(payerPhone);
  const page = await newBrowser();
  await page.goto(link);
  await send(page, { phone: payerPhone });
  const code = await sandbox.lastCode(payerPhone);
  await send(page, { code: otherThan(code) });
  await expect(page.getByText('Tries left: 4')).toBeVisible();
  await send(page, { code });

  await page.goBack();
  await expect(page.locator('body')).toHaveAttribute('data-step', 'request');
});
