import {
  codeField,
  confirmAndPay,
  detail,
  fillDetails,
  payByTestCard,
} from './testing/account.js';
import { answerDialog, button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  atCheckout,
  chooseMethod,
  expectLoads,
  receipt,
  text,
} from './testing/recharging.js';

async function pick(phone, field, name) {
  await detail(phone, field).click();
  await phone.app.getByRole('radio', { name, exact: true }).click();
}

async function giveCode(phone, sandbox, number) {
  await expect(codeField(phone)).toBeVisible();
  await codeField(phone).fill(await sandbox.lastCode(number));
}

async function withMethod(phone, sandbox, method, options) {
  const started = await atCheckout(phone, sandbox, options);
  await chooseMethod(phone, method);
  return started;
}

const BILLING = { phone: '010 2000 1000', residentPrefix: '900101-1' };

const PAID_AT_ONCE = {
  'Credit card': {
    number: '4242-4242-4242-4242',
    expiry: '12 / 2035',
    birthDate: '1990.1.1',
    pinPrefix: '12',
  },
  'OK Cashbag': { number: '2100 0000 0000 0001', password: 'cashbag1' },
  Cultureland: { pin: '4180-0000-0000-0001' },
  'Book&Life': { pin: '４１８０000000000002', password: '7391' },
  'Smart Munsang': { code: '4180-test-0000-0001' },
};

for (const [method, details] of Object.entries(PAID_AT_ONCE)) {
  test(`a recharge by ${method}`, async ({ phone, sandbox }) => {
    const { card, charges } = await withMethod(phone, sandbox, method);

    await fillDetails(phone, details);
    await confirmAndPay(phone);

    await expectLoads(phone, card, 8000);
    await expect(receipt(phone)).toContainText(method);
    const isCertificate = 'pin' in details || 'code' in details;
    await expect(
      receipt(phone).getByText('Left on the certificate'),
    ).toHaveCount(isCertificate ? 1 : 0);
    expect(await charges()).toEqual(['PAID 5000']);
  });
}

test('a recharge by phone billing, after a wrong code', async ({
  phone,
  sandbox,
}) => {
  const { card } = await withMethod(phone, sandbox, 'Phone billing');
  await pick(phone, 'carrier', 'SKT');
  await fillDetails(phone, BILLING);
  await confirmAndPay(phone);
  await expect(codeField(phone)).toBeVisible();
  const code = await sandbox.lastCode('01020001000');

  await codeField(phone).fill(code === '000000' ? '111111' : '000000');
  await expect(text(phone, 'That code is not right')).toBeVisible();
  await phone.expectAccessible();
  await codeField(phone).fill(code);

  await expectLoads(phone, card, 8000);
});

test('a recharge by account transfer', async ({ phone, sandbox }) => {
  // Banks close for an hour around midnight.
  const seoulHour =
    (new Date((await sandbox.advance(1)).now).getUTCHours() + 9) % 24;
  await sandbox.advance([23, 0].includes(seoulHour) ? 2 * 3600 : 1);
  const { card, number } = await withMethod(phone, sandbox, 'Account transfer');
  await fillDetails(phone, { account: '110-220-33044055' });
  // With no bank chosen, Pay asks for one.
  await button(phone, 'Pay ₩5,000').click();
  await phone.app.getByRole('radio', { name: 'KB Kookmin Bank' }).click();
  await confirmAndPay(phone);

  await giveCode(phone, sandbox, number);

  await expectLoads(phone, card, 8000);
});

test('a recharge by mobile payment, approved on the provider’s page', async ({
  phone,
  sandbox,
}) => {
  const { card } = await withMethod(phone, sandbox, 'Mobile payment');
  const opened = phone.page.context().waitForEvent('page');
  await confirmAndPay(phone);

  const provider = await opened;
  await provider.getByRole('button', { name: 'Approve' }).click();
  await expect(provider.getByRole('link')).toBeVisible();
  await provider.close();
  await phone.openLink('transitcard://payment-return');

  await expectLoads(phone, card, 8000);
});

test('a recharge by reward cash alone charges nothing', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await withMethod(phone, sandbox, 'Reward cash', {
    rewardCash: 6000,
  });

  await confirmAndPay(phone);

  await expectLoads(phone, card, 8000);
  expect(await charges()).toEqual([]);
});

test('after a refusal and a cancelled step, another method pays the same recharge', async ({
  phone,
  sandbox,
}) => {
  const { card, charges } = await withMethod(phone, sandbox, 'Credit card');
  const refusal = phone.app.getByTestId('refusal');
  await payByTestCard(phone, { number: '4000000000009995' });
  await expect(refusal).toContainText('over its limit');
  await expect(detail(phone, 'number')).toHaveValue('4000 0000 0000 9995');
  await phone.expectAccessible();

  await refusal.click();
  await phone.app.getByRole('radio', { name: 'Phone billing' }).click();
  await pick(phone, 'carrier', 'KT');
  await fillDetails(phone, BILLING);
  await confirmAndPay(phone);
  await button(phone, 'Cancel payment').click();
  await answerDialog(phone, 'Cancel payment');
  await expect(refusal).toContainText('Nothing was charged');
  await expect(refusal).not.toContainText('did not go through');
  await chooseMethod(phone, 'OK Cashbag');
  await fillDetails(phone, PAID_AT_ONCE['OK Cashbag']);
  await confirmAndPay(phone);

  await expectLoads(phone, card, 8000);
  expect((await charges()).filter(row => row.startsWith('PAID'))).toEqual([
    'PAID 5000',
  ]);
  await button(phone, 'Done').click();
  await button(phone, 'History').click();
  await expect(phone.app.getByTestId('recharge-row')).toHaveCount(1);

  await phone.restart();
  await button(phone, 'Recharge').click();
  await button(phone, 'Continue').click();
  await expect(phone.app.getByTestId('method')).toContainText('OK Cashbag');
  await expect(detail(phone, 'number')).toHaveValue('');
  expect(
    await phone.page.evaluate(() => JSON.stringify({ ...localStorage })),
  ).not.toMatch(/cashbag1|0000 ?9995/);
});

test('methods that cannot be used say why, and fields say what is wrong', async ({
  phone,
  sandbox,
}) => {
  await atCheckout(phone, sandbox);
  await phone.app.getByTestId('method').click();
  await expect(
    phone.app.getByRole('radio', { name: /Happy Money.+July 2024/ }),
  ).toBeDisabled();
  await expect(
    phone.app.getByRole('radio', { name: /no reward cash yet/ }),
  ).toBeDisabled();
  await phone.expectAccessible();
  await phone.back();
  await expect(phone.app.getByRole('radio')).toHaveCount(0);
  const errors = phone.app.getByTestId('checkout').getByRole('alert');

  await detail(phone, 'number').pressSequentially('424242424242424');
  await expect(errors).toHaveCount(0);
  await detail(phone, 'number').press('1');
  await expect(errors).toHaveText([/A digit is wrong/]);
  await detail(phone, 'expiry').fill('13/35');
  await button(phone, 'Pay ₩5,000').click();

  await expect(errors).toHaveText([
    /A digit is wrong/,
    /month comes first/,
    /Required/,
    /Required/,
  ]);
  await expect(detail(phone, 'number')).toBeFocused();
  await phone.back();
  await expect(phone.app.getByTestId('dialog')).toContainText(
    'Discard what you typed?',
  );
});
