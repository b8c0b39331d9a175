import { expect } from '@playwright/test';
import { scanCard, signIn, textbox } from './account.js';
import { button } from './cardScreens.js';

export const requestsTile = phone =>
  phone.app.getByTestId('home').getByRole('button', {
    name: /^(Requests|충전 요청)/,
  });

export const requestPage = ({ app }) => app.getByTestId('request').last();

export const payerField = phone =>
  textbox(phone, /^(Their mobile number|휴대폰 번호)$/);

/** From Home, and back to it: scans a new card and signs in. */
export async function readyToAsk(phone, sandbox, options = { balance: 700 }) {
  const card = await phone.addCard(options);
  await scanCard(phone, card);
  return { card, number: await signIn(phone, sandbox) };
}

/** From Home, signed in. */
export async function openNewRequest(phone) {
  await requestsTile(phone).click();
  await button(phone, /^(New request|새 요청)$/).click();
  await expect(payerField(phone)).toBeVisible();
}

/** On the form. What is not given stays as it is. */
export async function fillRequest(phone, { payerPhone, amount, ...words }) {
  const typed = [
    [payerField(phone), payerPhone],
    [textbox(phone, /^(Amount|충전 금액|금액)$/), amount],
    [textbox(phone, /^(Message|메시지)/), words.message],
    [textbox(phone, /^(Your name|내 이름)/), words.name],
  ];
  for (const [field, value] of typed) {
    if (value !== undefined) {
      await field.fill(String(value));
    }
  }
}

/** On the form, filled in. */
export async function reviewAndSend(phone) {
  await button(phone, /^(Review|다음)$/).click();
  await button(phone, /^(Send request|요청 보내기)$/).click();
}

/** Shares the request on show, and resolves to its link. */
export async function sharedLink(phone) {
  await button(phone, /^(Share link|링크 공유)$/).click();
  const { value } = (await phone.events()).findLast(e => e.type === 'share');
  return value.match(/http\S+/)[0];
}

/**
 * From Home, signed in, with a card scanned; ends on Home and resolves to the link.
 * `request`: {payerPhone, amount, message, name}.
 */
export async function sendRequest(phone, request) {
  await openNewRequest(phone);
  await fillRequest(phone, request);
  await reviewAndSend(phone);
  const link = await sharedLink(phone);
  await goHome(phone);
  return link;
}

/** From a fresh Home to a request sent to a number that has no account yet. */
export async function askSomeone(phone, sandbox, request) {
  const asker = await readyToAsk(phone, sandbox);
  const payerPhone = sandbox.newPhoneNumber();
  const link = await sendRequest(phone, { payerPhone, ...request });
  return { ...asker, payerPhone, link };
}

/** Someone with no phone asks `payerPhone` for ₩10,000. Resolves to {asker, request}. */
export async function askedByStranger(sandbox, payerPhone, fields) {
  const asker = await sandbox.newUser();
  const card = { number: '9999000000001234', type: 'TMONEY', balance: 0 };
  const body = { payerPhone, card, amount: 10000, ...fields };
  return { asker, request: await asker.post('/requests', body) };
}

/** The app catches up with the server each time it comes to the front. */
export async function comeBack(phone) {
  await phone.background();
  await phone.foreground();
}

/** Presses the back key until Home shows. */
export async function goHome(phone) {
  const home = phone.app.getByTestId('home');
  await expect(async () => {
    if (await home.isHidden()) {
      await phone.back();
    }
    await expect(home).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 15000 });
}

const NAME_PARTS = [
  '김이박최정강조윤장임한오서신권황안송전홍',
  '민서지현수영준하은도예시유주재승진태나성',
  '수연우준아원호윤빈희영진은현훈경미석율찬',
];

/** An address book of up to 8,000 different names, far from sorted. */
export const manyContacts = count =>
  Array.from({ length: count }, (_, index) => ({
    id: String(index),
    name: NAME_PARTS.map(
      (part, place) => part[Math.floor(index / 20 ** place) % 20],
    ).join(''),
    numbers: [{ label: 'mobile', number: `010-4000-${1000 + index}` }],
  }));
