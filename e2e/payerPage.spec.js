import { formatWon } from '../core/rules/index.js';
import words from '../server/payerPage/text/index.js';
import { otherThan } from '../server/testing/callers.js';
import { TEST_CARD } from './testing/account.js';
import { button } from './testing/cardScreens.js';
import {
  expect,
  expectAccessible,
  openAsPayer,
  press,
  send,
  test,
  title,
} from './testing/payerPage.js';
import { askSomeone } from './testing/requestScreens.js';

const SLOW_CARD = { ...TEST_CARD, number: '4000 0000 0000 0077' };
const DAY_IN_SECONDS = 24 * 60 * 60;

const choose = (page, method) => page.locator(`[value=${method}]`).click();

test('Acceptance check 8, with the payer on the web page: B pays without the app, A taps the card, and the request is loaded', async ({
  phone,
  sandbox,
  newBrowser,
}) => {
  const request = { amount: 10000, name: 'Minji', message: 'For the bus home' };
  const { card, payerPhone } = await askSomeone(phone, sandbox, request);
  const [{ text }] = await sandbox.messages(payerPhone);
  const [link] = text.match(/http\S+/);

  const page = await newBrowser({ javaScriptEnabled: false });
  await openAsPayer(page, sandbox, { link, payerPhone });
  await expect(page.getByRole('main')).toContainText(
    /010-7000-\d{4}.*Minji.*₩10,000\s+For the bus home/s,
  );
  await press(page, 'Credit card');
  await send(page, TEST_CARD);
  await expect(title(page)).toHaveText('Paid');

  await button(phone, 'Check card').click();
  await phone.waitForScan();
  await Promise.all([
    expect(phone.app.getByText('Pending load found').first()).toBeVisible(),
    phone.tap(card),
  ]);
  expect(await phone.cardBalance(card)).toBe(10700);

  await expect(async () => {
    await page.reload();
    await expect(title(page)).toHaveText('It arrived', { timeout: 500 });
  }).toPass();
  await expect(page.getByText('Loaded', { exact: true })).toBeVisible();
});

test('weighs under 50 kB a step with nothing cached, all from its own host', async ({
  sandbox,
  newBrowser,
  newRequest,
}) => {
  const request = await newRequest({ message: '가'.repeat(100) });
  const page = await newBrowser({ locale: 'ko-KR' });
  const loads = [];
  // Routing turns the browser's cache off.
  await page.route('**', route => {
    if (route.request().isNavigationRequest()) {
      loads.push([]);
    }
    loads.at(-1).push(route.request());
    return route.continue();
  });
  const weights = [];
  async function weigh() {
    await page.waitForLoadState();
    const sizes = await Promise.all(loads.at(-1).map(sent => sent.sizes()));
    const bytes = sizes.map(s => s.responseHeadersSize + s.responseBodySize);
    weights.push(bytes.reduce((sum, size) => sum + size));
  }

  await page.goto(request.link);
  await weigh();
  await openAsPayer(page, sandbox, request);
  await sandbox.giveRewardCash(request.payerPhone, 3000);
  await page.reload();
  await weigh();
  await page.goto(`${request.link}?method=PHONE_BILLING`);
  await weigh();

  test.info().annotations.push({ type: 'bytes', description: `${weights}` });
  expect(Math.max(...weights)).toBeLessThan(50000);
  const origins = loads.flat().map(sent => new URL(sent.url()).origin);
  expect(new Set(origins)).toEqual(new Set([sandbox.url]));
});

test('goes to the mobile payment provider and back, without scripts', async ({
  sandbox,
  newBrowser,
  newRequest,
}) => {
  const page = await newBrowser({ javaScriptEnabled: false });
  await openAsPayer(page, sandbox, await newRequest());
  for (const answer of ['Cancel', 'Approve']) {
    await press(page, 'Mobile payment');
    await press(page, 'Pay ₩10,000');
    await press(page, "Go to the provider's page");
    await press(page, answer);
    await expect(page.getByRole('main')).toContainText(
      answer === 'Cancel' ? 'was not made' : 'You approved',
    );
    await press(page, 'Go back');
    await expect(page.getByRole('main')).toContainText(
      answer === 'Cancel' ? 'Nothing was charged' : 'Reference',
    );
  }
  await expect(title(page)).toHaveText('Paid');
});

test('fits the card form on one screen, groups what is typed, and can go Back after a refusal', async ({
  sandbox,
  newBrowser,
  newRequest,
}) => {
  const page = await newBrowser();
  await openAsPayer(page, sandbox, await newRequest());
  await press(page, 'Credit card');
  await expect(
    page.getByRole('button', { name: 'Pay ₩10,000' }),
  ).toBeInViewport({ ratio: 1 });

  await page.waitForLoadState();
  await page.getByLabel('Card number').click();
  await page.keyboard.type('4242424242424242123599900101');
  await expect(page.getByLabel('Card number')).toHaveValue(TEST_CARD.number);
  await expect(page.getByLabel('Expiry')).toHaveValue('12/35');
  await send(page, {});
  await expect(page.getByRole('alert')).toContainText('PIN');
  await send(page, { pinPrefix: '12' });
  await expect(title(page)).toHaveText('Paid');

  await page.goBack();
  await expect(title(page)).toHaveText('Paid');
});

test('shows the request on going Back after a mistyped code', async ({
  sandbox,
  newBrowser,
  newRequest,
}) => {
  const page = await newBrowser();
  const { link, payerPhone } = await newRequest();
  await sandbox.messages(payerPhone);
  await page.goto(link);
  await send(page, { phone: payerPhone });
  const code = await sandbox.lastCode(payerPhone);
  await send(page, { code: otherThan(code) });
  await expect(page.getByText('That code is not right')).toBeVisible();
  await send(page, { code });

  await page.goBack();
  await expect(title(page)).toHaveText('Pay for a recharge');
});

test('moves on by itself when a slow gateway answers', async ({
  sandbox,
  newBrowser,
  newRequest,
}) => {
  const page = await newBrowser();
  await openAsPayer(page, sandbox, await newRequest());
  await press(page, 'Credit card');
  await send(page, SLOW_CARD);
  await expect(title(page)).toHaveText('Checking your payment');
  await sandbox.advance(21);
  await expect(title(page)).toHaveText('Paid');
});

test('keeps the method and the reward cash through a change of language', async ({
  sandbox,
  newBrowser,
  newRequest,
}) => {
  const request = await newRequest();
  const page = await newBrowser();
  await openAsPayer(page, sandbox, request);
  await sandbox.giveRewardCash(request.payerPhone, 3000);
  await page.reload();
  await page.getByLabel('Reward cash to use').fill('2,000');
  await press(page, 'Phone billing');
  await press(page, '한국어');
  await page.getByLabel('통신사').selectOption('KT');
  await page.getByLabel('주민등록번호 앞 7자리').fill('900101-1');
  await press(page, '8,000원 결제하기');
  await expect(title(page)).toHaveText('결제 인증번호를 입력해 주세요');
  await send(page, { code: await sandbox.lastCode(request.payerPhone) });
  await expect(page.getByRole('main')).toContainText(
    /휴대폰 결제\s*8,000원\s*적립금\s*2,000원/,
  );
});

for (const [locale, width] of [
  ['ko', 360],
  ['en', 412],
]) {
  test(`has no axe-core violations on any step (${locale}, ${width} wide)`, async ({
    sandbox,
    newBrowser,
    newRequest,
  }) => {
    test.slow();
    const w = words[locale];
    const page = await newBrowser({ locale, width });
    async function check(step) {
      await expect(page.locator('body')).toHaveAttribute('data-step', step);
      await expectAccessible(page);
    }

    const request = await newRequest({
      displayName: 'Kim'.repeat(13),
      message: '엄마, 버스비가 없어요',
    });
    const { link, payerPhone } = request;
    await sandbox.messages(payerPhone);
    await page.goto(link.slice(0, -1)).then(() => check('problem'));
    await page.goto(`${link}%E0%A`).then(() => check('problem'));
    await page.goto(link).then(() => check('phone'));
    await send(page, { phone: '010-12' }).then(() => check('phone'));
    await send(page, { phone: payerPhone }).then(() => check('code'));
    await send(page, { code: '1' }).then(() => check('code'));
    await send(page, { code: await sandbox.lastCode(payerPhone) });
    await check('request');
    await sandbox.giveRewardCash(payerPhone, 3000);
    await page.reload();
    await send(page, { reward: '5000' }).then(() => check('request'));
    await press(page, w.reward.useAll).then(() => check('request'));

    await choose(page, 'PHONE_BILLING').then(() => check('pay'));
    await page.locator('select').selectOption('SKT');
    await send(page, { residentPrefix: '9001011' }).then(() => check('CODE'));
    await press(page, w.paying.cancel).then(() => check('request'));
    await choose(page, 'MOBILE_PAY').then(() => check('pay'));
    await press(page, w.pay.button(formatWon(7000, locale)));
    await page.waitForURL('**/approvals/*');
    await page.goBack().then(() => check('APPROVAL'));
    await press(page, w.paying.cancel);
    await choose(page, 'CREDIT_CARD');
    await send(page, { number: '4242' }).then(() => check('pay'));
    await send(page, { ...TEST_CARD, pinPrefix: '99' }).then(() =>
      check('pay'),
    );
    await send(page, SLOW_CARD);
    await check('CHECKING');
    await sandbox.advance(21);
    await page.reload().then(() => check('receipt'));

    const [declined, lapsed] = [await newRequest(), await newRequest()];
    await page.goto(declined.link).then(() => check('notYours'));
    await press(page, w.otherNumber);
    await expect(title(page)).toHaveText(w.entry.title);
    await openAsPayer(page, sandbox, declined);
    await press(page, w.request.decline).then(() => check('decline'));
    await press(page, w.decline.andBlock).then(() => check('closed'));

    await sandbox.advance(4 * DAY_IN_SECONDS);
    await press(page, w.block.remove).then(() => check('problem'));
    await openAsPayer(page, sandbox, lapsed).then(() => check('closed'));
    await page.context().clearCookies();
    await openAsPayer(page, sandbox, request).then(() => check('receipt'));
    await expect(title(page)).toHaveText(w.receipt.REFUNDED.title);
  });
}
