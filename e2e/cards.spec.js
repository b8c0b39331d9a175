import { signIn } from './testing/account.js';
import {
  button,
  cardDetail,
  checkCard,
  openRides,
  scrollToRow,
} from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';
import { askSomeone, requestsTile } from './testing/requestScreens.js';

const balanceOf = phone => cardDetail(phone).getByTestId('balance');

test('Acceptance check 1: a phone without NFC shows the notice and disables the scan tile', async ({
  newPhone,
}) => {
  const phone = await newPhone({ nfc: 'none' });

  await expect(
    phone.app.getByText('This phone cannot read cards'),
  ).toBeVisible();
  await expect(button(phone, 'Check card')).toBeDisabled();
  await phone.expectAccessible();
});

test('Acceptance check 2: with NFC off, the banner links to its settings and no scan starts', async ({
  newPhone,
}) => {
  const phone = await newPhone({ nfc: 'off' });
  await expect(button(phone, /NFC is off/)).toBeVisible();

  await button(phone, 'Check card').click();
  await phone.app.getByTestId('scan').getByText('Open NFC settings').click();

  expect((await phone.events()).pop().type).toBe('openNfcSettings');
  expect((await phone.state()).isScanning).toBe(false);
  await expect(phone.app.getByText('Hold card to back of phone')).toBeHidden();
  await phone.expectAccessible();

  await phone.setNfc('on');
  await expect(phone.app.getByText('Hold card to back of phone')).toBeVisible();
});

test('Acceptance check 3: a guest sees the balance, transactions and rides of a full-type card', async ({
  phone,
}) => {
  const card = await phone.addCard({ balance: 12000, rides: 3 });

  await checkCard(phone, card);

  await expect(balanceOf(phone)).toHaveText('₩12,000');
  const transactions = cardDetail(phone).getByTestId('transaction');
  await expect(transactions).toHaveText([
    /Fare · Seoul Station−₩1,550.+\d\d:\d\dBalance ₩12,000/,
    /Balance ₩13,550/,
    /Balance ₩15,100/,
    /Recharge\+₩16,650No date on card/,
  ]);
  await phone.expectAccessible();

  await openRides(phone);
  const rides = cardDetail(phone).getByTestId('ride');
  await expect(rides).toHaveCount(3);
  await expect(rides.first()).toContainText(
    'Seoul Station→GangnamLine 4 → Line 2',
  );
  await rides.first().click();
  await expect(rides.first()).toHaveText(
    /Subway.+Seoul StationLine 4Boarded at .+GangnamLine 2Got off at .+Fare ₩1,550Balance ₩12,000/,
  );
  await expect(button(phone, 'Recharge')).toBeEnabled();
  await phone.expectAccessible();
});

test('Acceptance check 4: a read-only card shows its balance and no Recharge', async ({
  phone,
}) => {
  await checkCard(
    phone,
    await phone.addCard({ type: 'RAILPLUS', balance: 2000 }),
  );

  await expect(balanceOf(phone)).toHaveText('₩2,000');
  await expect(
    phone.app.getByText('This card supports balance check only'),
  ).toBeVisible();
  await expect(cardDetail(phone).getByText('Low balance')).toBeVisible();
  await expect(button(phone, 'Recharge')).toBeHidden();
  await phone.expectAccessible();
});

test('a pass shows its rides and no false zero', async ({ phone }) => {
  await checkCard(
    phone,
    await phone.addCard({ type: 'CLIMATE_PASS', rides: 2 }),
  );

  await expect(balanceOf(phone)).toHaveText('Travel pass, no balance');
  await expect(cardDetail(phone).getByTestId('ride')).toHaveCount(2);
  await expect(button(phone, 'Recharge')).toBeHidden();
});

test('history grows across scans and restarts, offline, past the card’s 20 records', async ({
  phone,
}) => {
  const card = await phone.addCard({ balance: 50000, rides: 8 });
  await phone.setNetwork(false);
  await checkCard(phone, card);
  for (let ride = 0; ride < 7; ride++) {
    await phone.ride(card);
  }
  await phone.restart();

  await checkCard(phone, card);
  await button(phone, 'Read the card again').click();
  await phone.tap(card);
  await openRides(phone);

  await scrollToRow(phone.app.getByTestId('rides-list'), 'ride', 15);
  await phone.back();
  await expect(phone.app.getByTestId('last-card')).toBeVisible();
});

test('Home shows the last card’s activity without scrolling, and its own Recharge button', async ({
  phone,
}) => {
  await checkCard(phone, await phone.addCard({ balance: 2000, rides: 3 }));
  await phone.back();

  await expect(phone.app.getByTestId('journeys-left')).toHaveText(
    'Low balance · 1 journey left',
  );
  const second = await phone.app
    .getByTestId('transaction')
    .nth(1)
    .boundingBox();
  const bar = await button(phone, 'Cards').boundingBox();
  expect(second.y + second.height).toBeLessThan(bar.y);
  await button(phone, /^Recharge T-money/).click();
  await expect(phone.app.getByTestId('sign-in')).toBeVisible();
});

test('a nickname is saved whole or not at all, and stays with its own card', async ({
  phone,
}) => {
  const first = await phone.addCard({ balance: 11000, rides: 1 });
  const second = await phone.addCard({ balance: 22000 });
  const nickname = phone.app.getByLabel('Nickname');
  await checkCard(phone, first);
  await nickname.pressSequentially('x'.repeat(21));
  await expect(phone.app.getByRole('alert')).toHaveText(
    'Use 20 characters or fewer.',
  );
  await phone.back();
  await expect(phone.app.getByTestId('last-card')).toContainText('T-money');

  await button(phone, 'Cards').click();
  await button(phone, /^Rename/).click();
  await nickname.fill('Mina');
  await phone.tap(second);
  await expect(balanceOf(phone)).toHaveText('₩22,000');
  await expect(button(phone, 'Save')).toBeHidden();
  await phone.back();
  await button(phone, 'Save').click();
  await expect(phone.app.getByTestId('saved-card')).toHaveText([
    /Adult₩22,000/,
    /AdultMina₩11,000/,
  ]);

  await phone.ride(first);
  await phone.tap(first, { leaveBefore: 5 });
  await expect(phone.app.getByTestId('scanned-balance')).toContainText('Mina');
});

test('several cards are listed, renamed and forgotten', async ({ phone }) => {
  await checkCard(phone, await phone.addCard({ balance: 11000 }));
  await phone.app.getByLabel('Nickname').fill('  Commute ');
  await phone.back();
  await checkCard(
    phone,
    await phone.addCard({ type: 'CASHBEE', balance: 22000 }),
  );
  await phone.back();
  await button(phone, 'Cards').click();
  const cards = phone.app.getByTestId('saved-card');
  await expect(cards).toHaveText([
    /Cashbee.+₩22,000As of/,
    /Commute₩11,000As of/,
  ]);
  await phone.expectAccessible();

  await button(phone, /^Rename Cashbee/).click();
  await phone.app.getByLabel('Nickname').fill('x'.repeat(21));
  await button(phone, 'Save').click();
  await expect(
    phone.app.getByText('Use 20 characters or fewer.'),
  ).toBeVisible();
  await button(phone, 'Close').click();
  await button(phone, 'Keep editing').click();
  await phone.app.getByLabel('Nickname').fill('<b>{{card}}</b>');
  await phone.expectAccessible();
  await button(phone, 'Save').click();
  await button(phone, /^Forget Commute/).click();
  await button(phone, 'Forget').click();
  await expect(phone.app.getByTestId('toast')).toContainText('Card forgotten');

  await phone.restart();
  await button(phone, 'Cards').click();
  await expect(cards).toHaveText([/<b>{{card}}<\/b>₩22,000/]);
});

test('damaged storage is told, left alone, and erased only when asked', async ({
  phone,
}) => {
  const card = await phone.addCard({ balance: 8000 });
  const storedCards = () =>
    phone.page.evaluate(() =>
      window.workbench.phones.A.storage.getItem('slice:cards'),
    );
  await phone.close();
  await phone.page.evaluate(() =>
    window.workbench.phones.A.storage.setItem('slice:cards', '{"ids'),
  );
  await phone.foreground();

  await checkCard(phone, card);
  await openRides(phone);
  await button(phone, /Some saved data is damaged/).click();
  expect(await storedCards()).toBe('{"ids');
  await button(phone, 'Erase').click();

  await expect.poll(storedCards).toContain(card.number);
  await expect(phone.app.getByTestId('storage-notice')).toHaveCount(0);
});

test('at 200% text, a tab’s badge is no taller than its title', async ({
  newPhone,
  sandbox,
}) => {
  const phone = await newPhone({ width: 360, textScale: 2 });
  const number = await signIn(phone, sandbox);
  await askSomeone(await newPhone(), sandbox, {
    amount: 5000,
    payerPhone: number,
  });

  await requestsTile(phone).click();

  const tab = phone.app.getByRole('tab', { name: /Received/ });
  const badge = await tab.getByTestId('tab-badge').boundingBox();
  const title = await tab.getByText('Received').boundingBox();
  expect(badge.height).toBeLessThanOrEqual(title.height);
});

test('a Korean phone at 200% text reads a card in Korean', async ({
  newPhone,
}) => {
  const phone = await newPhone({ language: 'ko', textScale: 2 });
  await checkCard(phone, await phone.addCard({ balance: 480000, rides: 1 }));

  await phone.app.getByRole('tab', { name: '승하차 내역' }).click();

  await expect(balanceOf(phone)).toBeInViewport({ ratio: 1 });
  await expect(phone.app.getByTestId('ride').getByText('서울역')).toBeVisible();
  await phone.expectAccessible();
});
