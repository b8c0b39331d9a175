import {
  payByTestCard,
  scanCard,
  signIn,
  slideToPay,
  TEST_CARD,
  textbox,
} from './testing/account.js';
import { answerDialog, button, closeReceipt } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import {
  expectHoldAgain,
  expectLoads,
  receipt,
  tapWhenAsked,
  text,
} from './testing/recharging.js';
import {
  askedByStranger,
  comeBack,
  goHome,
  readyToAsk,
  requestPage,
  requestsTile,
  sendRequest,
} from './testing/requestScreens.js';

const ONE_TAP = { taps: 1, keys: 0, slides: 0 };

const shown = ({ app }, testId) =>
  app.getByTestId(testId).filter({ visible: true });

const expectText = (sandbox, number, words) =>
  expect
    .poll(async () => (await sandbox.messages(number))[0].text)
    .toMatch(words);

/** From Home: loads what waits, and comes back. */
async function loadWaiting({ phone, card }, balance) {
  await comeBack(phone);
  await button(phone, /Load now/).click();
  await expectLoads(phone, card, balance);
  await goHome(phone);
}

/** From the receipt of a request just paid: names its requester, and goes Home. */
async function nameRequester(parent, name) {
  await closeReceipt(parent);
  await button(parent, /^Send recharges/).click();
  await button(parent, 'Change name').click();
  await textbox(parent, 'Your name for them').fill(name);
  await button(parent, 'Save').click();
  await expect(shown(parent, 'payee')).toContainText(name);
  await goHome(parent);
}

test('a parent pays for two children, sends to one and gives the other an allowance', async ({
  phone: parent,
  newPhone,
  sandbox,
}) => {
  test.slow();
  const payerPhone = await signIn(parent, sandbox);
  const charges = await sandbox.watchCharges();
  async function childWhoAsks(amount) {
    const contacts = [
      {
        id: '1',
        name: 'Mum',
        numbers: [{ label: 'mobile', number: payerPhone }],
      },
    ];
    const phone = await newPhone({ contacts });
    const child = {
      phone,
      ...(await readyToAsk(phone, sandbox, { balance: 0 })),
    };
    await sendRequest(phone, { payerPhone, amount });
    await expect(shown(phone, 'request-banner')).toContainText(
      'Waiting for Mum',
    );
    await comeBack(parent);
    await shown(parent, 'request-banner').click();
    await button(parent, /^Pay ₩/).click();
    return child;
  }
  async function spendAll({ phone, card }) {
    await phone.ride(card, { fare: await phone.cardBalance(card) });
    await scanCard(phone, card);
  }

  const son = await childWhoAsks(10000);
  await parent.app.getByRole('checkbox', { name: /Save this card/ }).click();
  await payByTestCard(parent);
  await nameRequester(parent, 'Minjun');
  await loadWaiting(son, 10000);
  await expectText(sandbox, payerPhone, /paid for Minjun .* was loaded/);

  const daughter = await childWhoAsks(5000);
  await slideToPay(parent);
  await nameRequester(parent, 'Seoyeon');
  await loadWaiting(daughter, 5000);

  await test.step('sends the daughter a recharge in 2 taps and a slide', async () => {
    const effort = await parent.effortOf(async () => {
      await button(parent, 'Send a recharge to Seoyeon').click();
      await button(parent, 'Continue').click();
      await slideToPay(parent);
      await expect(receipt(parent)).toContainText('Seoyeon');
    });
    expect(effort).toEqual({ taps: 2, keys: 0, slides: 1 });
    await expectText(sandbox, daughter.number, /sent KRW 5,000/);

    await button(daughter.phone, 'Check card').click();
    await tapWhenAsked(daughter.phone, daughter.card);
    await expect(
      text(daughter.phone, 'Pending load found').first(),
    ).toBeVisible();
    expect(await daughter.phone.cardBalance(daughter.card)).toBe(10000);

    await closeReceipt(parent);
    await expect(shown(parent, 'month-total')).toHaveText('₩10,000');
    await expect(shown(parent, 'recharge-row')).toHaveCount(2);
    await parent.expectAccessible();
    await goHome(parent);
    await button(parent, 'History').click();
    await expect(shown(parent, 'recharge-row')).toHaveText([
      /Seoyeon/,
      /Seoyeon/,
      /Minjun/,
    ]);
    await goHome(parent);
  });

  await test.step('sets the son an allowance, which he uses in 1 tap', async () => {
    await button(parent, /^Minjun/).click();
    await button(parent, 'Set an allowance').click();
    await parent.app.getByRole('radio', { name: '₩30,000' }).click();
    await parent.expectAccessible();
    await button(parent, 'Save allowance').click();
    await expect(shown(parent, 'allowance')).toContainText('₩30,000 left');

    await spendAll(son);
    const effort = await son.phone.effortOf(async () => {
      await button(son.phone, 'Recharge ₩10,000 from allowance').click();
      await expectHoldAgain(son.phone);
    });
    expect(effort).toEqual(ONE_TAP);
    await expectText(sandbox, payerPhone, /Minjun .* left KRW 20,000/);
    await expectLoads(son.phone, son.card, 10000);
    await goHome(son.phone);
    await expect(shown(son.phone, 'allowance-offer')).toContainText(
      '₩20,000 left this monthAllowance from Mum',
    );
    await son.phone.expectAccessible();
  });

  await test.step('lowers it without the unlock that raising needs', async () => {
    await parent.setUnlock('cancel');
    await button(parent, 'Change').click();
    await textbox(parent, 'Monthly limit').fill('5만');
    await button(parent, 'Save allowance').click();
    await expect(text(parent, /Unlock the phone/)).toBeVisible();
    await textbox(parent, 'Monthly limit').fill('13,000');
    await button(parent, 'Save allowance').click();
    await expect(shown(parent, 'allowance')).toContainText('₩3,000 left');

    await spendAll(son);
    await button(son.phone, 'Recharge ₩3,000 from allowance').click();
    await expectLoads(son.phone, son.card, 3000);
    await goHome(son.phone);
  });

  await test.step('stops it, and he asks again in 1 tap', async () => {
    await button(parent, 'Stop').click();
    await answerDialog(parent, 'Stop allowance');
    await expect(button(parent, 'Set an allowance')).toBeVisible();
    await goHome(parent);

    await spendAll(son);
    const effort = await son.phone.effortOf(async () => {
      await button(son.phone, 'Ask Mum for ₩3,000 again').click();
      await expect(requestPage(son.phone)).toContainText('Waiting for payment');
    });
    expect(effort).toEqual(ONE_TAP);
    await comeBack(parent);
    await expect(shown(parent, 'request-banner')).toContainText(
      'Minjun asks you for ₩3,000',
    );
    await parent.expectAccessible();
  });

  await test.step('the daughter ends it from her side', async () => {
    await goHome(daughter.phone);
    await requestsTile(daughter.phone).click();
    await button(daughter.phone, 'Family and friends').click();
    await button(daughter.phone, 'Remove').click();
    await answerDialog(daughter.phone, 'Remove');
    await expect(text(daughter.phone, 'No one here yet')).toBeVisible();

    await comeBack(parent);
    await expect(shown(parent, 'payee-row')).toHaveText([
      /Minjun.+₩23,000 this month/s,
    ]);
  });

  expect(await charges()).toEqual([
    'PAID 10000',
    'PAID 10000',
    'PAID 3000',
    'PAID 5000',
    'PAID 5000',
  ]);
});

test('a payer with nothing saved sends once to save a card, then sets the allowance', async ({
  phone,
  sandbox,
}) => {
  const { asker, request } = await askedByStranger(
    sandbox,
    await signIn(phone, sandbox),
  );
  await phone.openLink(request.link);
  await button(phone, 'Pay ₩10,000').click();
  await payByTestCard(phone);
  await closeReceipt(phone);
  await button(phone, /^Send recharges/).click();
  await button(phone, 'Set an allowance').click();
  await expect(button(phone, 'Save allowance')).toBeDisabled();

  await button(phone, /Pay and save one/).click();
  await button(phone, 'Continue').click();
  await payByTestCard(phone);
  await closeReceipt(phone);
  await button(phone, 'Save allowance').click();
  await expect(shown(phone, 'payee')).toContainText(
    new RegExp(`₩50,000 left.+${TEST_CARD.number.slice(-4)}`),
  );

  await button(phone, 'Remove from my list').click();
  await answerDialog(phone, 'Remove');
  await expect(requestPage(phone)).toBeVisible();
  expect((await asker.get('/payers')).items).toEqual([]);
});
