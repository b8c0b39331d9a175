import {
  completeSignIn,
  payByTestCard,
  scanCard,
  signIn,
  textbox,
} from './testing/account.js';
import { answerDialog, button } from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { loseReply, tapWhenAsked } from './testing/recharging.js';
import {
  askSomeone,
  fillRequest,
  goHome,
  openNewRequest,
  payerField,
  readyToAsk,
  requestPage,
  requestsTile,
  reviewAndSend,
  sendRequest,
} from './testing/requestScreens.js';

const dashed = number => number.replace(/(...)(....)/, '$1-$2-');
const listed = ({ app }) => app.getByTestId('request-card');

test('Acceptance check 8: B pays A’s ₩10,000 request, and A’s next tap loads it', async ({
  phone: a,
  newPhone,
  sandbox,
}) => {
  const b = await newPhone({ nfc: 'none' });
  const payerPhone = await signIn(b, sandbox);
  const { card, number } = await readyToAsk(a, sandbox, { balance: 700 });
  const charges = await sandbox.watchCharges();

  const link = await sendRequest(a, {
    payerPhone,
    amount: 10000,
    message: 'For the bus',
    name: 'Jiwoo',
  });
  await expect
    .poll(async () => (await sandbox.messages(payerPhone))[0].text)
    .toContain(link);

  await b.background();
  await b.foreground();
  await button(b, 'Requests, 1 waiting').click();
  await expect(listed(b)).toHaveText([/Jiwoo.+₩10,000.+71 h left/]);
  await b.expectAccessible();
  await listed(b).click();
  await expect(requestPage(b)).toContainText(
    `${dashed(number)}Calls themselves “Jiwoo”`,
  );
  await expect(requestPage(b)).toContainText(`•••• ${card.number.slice(-4)}`);
  await expect(requestPage(b)).toContainText('not in your contacts');
  await b.expectAccessible();
  await button(b, 'Pay ₩10,000').click();
  await payByTestCard(b);
  await expect(b.app.getByTestId('receipt')).toContainText('₩10,000');
  await b.expectAccessible();
  await b.back();
  await expect(requestPage(b)).toContainText('It is not on the card yet');

  await a.background();
  await a.foreground();
  await expect(button(a, 'Requests, 1 waiting')).toBeVisible();
  await button(a, 'Check card').click();
  await tapWhenAsked(a, card);

  await expect(a.app.getByText('Pending load found').first()).toBeVisible();
  expect(await a.cardBalance(card)).toBe(10700);
  await expect(requestPage(b)).toContainText('It arrived');
  await a.restart();
  await button(a, 'Requests').click();
  await expect(listed(a)).toHaveText([/Loaded.+₩10,000/]);
  expect(await charges()).toEqual(['PAID 10000']);
});

test('Acceptance check 9: a request sent 73 hours ago shows as expired, with Pay disabled', async ({
  phone: a,
  newPhone,
  sandbox,
}) => {
  const { link, payerPhone } = await askSomeone(a, sandbox);
  await sandbox.advance(73 * 3600);

  const b = await newPhone();
  await b.openLink(link);
  await completeSignIn(b, sandbox, payerPhone);

  await expect(requestPage(b).getByText('Expired').first()).toBeVisible();
  await expect(requestPage(b)).toContainText('not paid within 72 hours');
  await expect(button(b, 'Pay ₩10,000')).toBeDisabled();
  await expect(button(b, 'Decline')).toHaveCount(0);
  await b.expectAccessible();
});

test('a payer who signs up later finds the request waiting, its markup still text', async ({
  phone: a,
  newPhone,
  sandbox,
}) => {
  const message = '<b>hi</b> <img src=x> {{who}} $t(common.ok)';
  const name = '$t(common.ok) {{who}}';
  const { payerPhone } = await askSomeone(a, sandbox, { message, name });

  const b = await newPhone();
  await requestsTile(b).click();
  await completeSignIn(b, sandbox, payerPhone);

  await expect(b.app.getByRole('tab', { selected: true })).toHaveText(
    'Received1',
  );
  await listed(b).click();
  await expect(b.app.getByTestId('request-message')).toHaveText(message);
  await expect(requestPage(b).locator('b, img')).toHaveCount(0);
  await button(b, 'Decline').click();
  await expect(b.app.getByTestId('dialog')).toContainText(name);
});

test('a link opens through sign-in, cold and warm, and shows another number nothing', async ({
  phone: a,
  newPhone,
  sandbox,
}) => {
  const { link, payerPhone, number } = await askSomeone(a, sandbox, {
    message: 'Our secret',
  });
  const b = await newPhone();
  const request = requestPage(b);

  await b.close();
  await b.openLink(link);
  await completeSignIn(b, sandbox);
  await expect(request).toContainText('No such request for this number');
  for (const secret of ['Our secret', '10,000', dashed(number)]) {
    await expect(request).not.toContainText(secret);
  }
  await b.expectAccessible();

  await button(b, 'Sign in with another number').click();
  await completeSignIn(b, sandbox, payerPhone);
  await expect(request).toContainText('Our secret');

  await b.openLink('transitcard://r/not-an-id');
  await expect(request).toContainText('No such request for this number');
  await goHome(b);
  await b.openLink(link.replace(/.*\/r\//, 'transitcard://r/'));
  await expect(request).toContainText('Our secret');

  await b.close();
  await b.openLink(link);
  await expect(request).toContainText('Our secret');
  await b.back();
  await expect(b.app.getByTestId('home')).toBeVisible();
});

test('asking yourself, a landline, or for more than fits is refused beside the field', async ({
  phone,
  sandbox,
}) => {
  const { number } = await readyToAsk(phone, sandbox, { balance: 495000 });
  const form = phone.app.getByTestId('new-request');
  await openNewRequest(phone);
  await phone.expectAccessible();

  const mistakes = [
    [{ payerPhone: `+82 ${number.slice(1)}` }, 'That is your own number'],
    [{ payerPhone: '02-555-0104' }, 'not a mobile number'],
    [{ payerPhone: '01055500002' }, 'has room for ₩5,000'],
    [{ amount: '1,500' }, 'multiple of ₩1,000'],
    [{ amount: '5천원', message: 'a'.repeat(101) }, '100 characters or fewer'],
  ];
  for (const [typed, reason] of mistakes) {
    await fillRequest(phone, typed);
    await button(phone, 'Review').click();
    await expect(form.getByRole('alert').getByText(reason)).toBeVisible();
  }
  await expect(phone.app.getByTestId('request-review')).toHaveCount(0);
  await phone.expectAccessible();

  await fillRequest(phone, { message: 'Please' });
  await button(phone, 'Review').click();
  await expect(phone.app.getByTestId('request-review')).toContainText(
    /엄마.+Please.*₩5,000/,
  );
  await phone.expectAccessible();
});

test('a read-only card cannot be asked for, and says why', async ({
  phone,
  sandbox,
}) => {
  await signIn(phone, sandbox);
  const card = await phone.addCard({ type: 'RAILPLUS', balance: 3000 });
  await openNewRequest(phone);
  await fillRequest(phone, { payerPhone: '01055500002' });

  await button(phone, 'Scan a card').click();
  await tapWhenAsked(phone, card);
  await button(phone, 'Review').click();

  await expect(phone.app.getByTestId('card-chooser')).toContainText(
    'This card supports balance check only',
  );
  await expect(phone.app.getByTestId('request-review')).toHaveCount(0);
});

test('a card takes one open request, and another card its own', async ({
  phone,
  sandbox,
}) => {
  await askSomeone(phone, sandbox, { message: 'The first' });
  await openNewRequest(phone);
  await button(phone, /already has an open request/).click();
  await expect(requestPage(phone)).toContainText('The first');

  await goHome(phone);
  await scanCard(phone, await phone.addCard({ type: 'CASHBEE' }));
  await sendRequest(phone, { payerPhone: sandbox.newPhoneNumber() });

  await requestsTile(phone).click();
  await expect(listed(phone)).toHaveText([/Cashbee/, /T-money/]);
});

test('typed text is kept offline, and is not dropped without a question', async ({
  phone,
  sandbox,
}) => {
  await readyToAsk(phone, sandbox);
  await openNewRequest(phone);
  await fillRequest(phone, { payerPhone: '01055500003', message: 'Lunch' });

  await phone.setNetwork(false);
  await expect(button(phone, 'Review')).toBeDisabled();
  await expect(
    phone.app.getByTestId('new-request').getByTestId('offline-banner'),
  ).toBeVisible();
  await phone.back();
  await answerDialog(phone, 'Keep editing');
  await expect(textbox(phone, /^Message/)).toHaveValue('Lunch');
  await phone.back();
  await answerDialog(phone, 'Discard');

  await expect(payerField(phone)).toHaveCount(0);
  await expect(button(phone, 'New request')).toBeDisabled();
  await phone.setNetwork(true);
  await expect(button(phone, 'New request')).toBeEnabled();
});

test('a send whose reply is lost, sent again, is that one request with one text', async ({
  phone,
  sandbox,
}) => {
  await readyToAsk(phone, sandbox);
  const payerPhone = sandbox.newPhoneNumber();
  await openNewRequest(phone);
  await fillRequest(phone, { payerPhone });
  await loseReply(phone, '**/requests');

  await reviewAndSend(phone);
  await expect(phone.app.getByTestId('request-review')).toContainText(
    'could not tell whether it was sent',
  );
  await phone.setNetwork(true);
  await button(phone, 'Send request').click();

  await expect(requestPage(phone)).toContainText('We texted them the link');
  expect(await sandbox.messages(payerPhone)).toHaveLength(1);
});

test('each request keeps its name, which comes back for that payer and wraps if long', async ({
  newPhone,
  sandbox,
}) => {
  const phone = await newPhone({ width: 360 });
  const [mother, friend] = [await sandbox.newUser(), await sandbox.newUser()];
  const longName = 'W'.repeat(40);
  const { number } = await readyToAsk(phone, sandbox);
  await sendRequest(phone, { payerPhone: mother.phone, name: '우리 딸' });
  const received = async user =>
    (await user.get('/requests?box=received')).items[0];
  await mother.post(`/requests/${(await received(mother)).id}/decline`);

  await openNewRequest(phone);
  await fillRequest(phone, { payerPhone: mother.phone });
  await expect(textbox(phone, /^Your name/)).toHaveValue('우리 딸');
  await fillRequest(phone, { payerPhone: friend.phone });
  await expect(textbox(phone, /^Your name/)).toHaveValue('');
  await fillRequest(phone, { name: longName });
  await button(phone, 'Review').click();
  const shownAs = phone.app
    .getByTestId('request-review')
    .getByText(dashed(number));
  expect(
    await shownAs.evaluate(node => node.getBoundingClientRect().right),
  ).toBeLessThanOrEqual(360);
  await button(phone, 'Send request').click();
  await expect(requestPage(phone)).toBeVisible();

  expect((await received(mother)).requester.displayName).toBe('우리 딸');
  expect((await received(friend)).requester.displayName).toBe(longName);
  await goHome(phone);
  await expect(phone.app.getByTestId('home')).not.toContainText(/우리 딸|WWW/);
});
