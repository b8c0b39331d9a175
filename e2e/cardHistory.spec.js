import { readFile } from 'node:fs/promises';
import { createSimulatedCard, imageOf } from '../core/simulator/index.js';
import {
  answerDialog,
  button,
  cardDetail,
  checkCard,
  copyToTray,
  openRides,
  scrollToRow,
} from './testing/cardScreens.js';
import { expect, test } from './testing/fixtures.js';

const march = (day, time) => new Date(`2026-03-${day}T${time}:00+09:00`);
const inDetail = (phone, id) => cardDetail(phone).getByTestId(id);

/** A bus and then the subway, there and back: 8 records and ₩3,500 a day. */
function commute(card, days) {
  for (const day of days) {
    for (const hour of ['08', '18']) {
      const at = minute => march(day, `${hour}:${minute}`);
      card.ride({
        mode: 'BUS',
        boardStop: '531-4100001',
        at: at('00'),
        alightAt: at('10'),
      });
      card.ride({
        transfer: true,
        at: at('15'),
        alightAt: at('45'),
        extraFare: 250,
      });
    }
  }
  return card;
}

function newCard() {
  const card = createSimulatedCard();
  card.topUp(50000, march('09', '12:00'));
  return card;
}

async function readOn(phone, day, card) {
  await phone.page.clock.setSystemTime(march(day, '21:00'));
  await checkCard(phone, await copyToTray(phone, card));
}

async function download(phone, press) {
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    press(),
  ]);
  return readFile(await file.path(), 'utf8');
}

async function restore(phone, text) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    button(phone, 'Restore from a file').click(),
  ]);
  await chooser.setFiles({
    name: 'cards.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

async function openBackup(phone) {
  await button(phone, 'Cards').click();
  await button(phone, /Save or restore cards/).click();
}

test('a card image shows as journeys, five to a screen, and as a month with its statement', async ({
  phone,
}) => {
  const image = imageOf(commute(newCard(), [10, 11, 12]));
  await checkCard(phone, await phone.loadImage(image));
  await expect(inDetail(phone, 'transaction').first()).toContainText(
    'Surcharge · Gangnam−₩250',
  );
  await expect(inDetail(phone, 'transaction').nth(1)).toContainText(
    'Fare · Gyeonggi bus−₩1,500',
  );
  await expect(inDetail(phone, 'journeys-left')).toHaveText(
    'About 22 journeys left',
  );

  await openRides(phone);
  const journeys = inDetail(phone, 'journey');
  await expect(journeys).toHaveCount(5);
  await expect(journeys.last()).toBeInViewport({ ratio: 1 });
  await expect(inDetail(phone, 'day')).toHaveText([
    /Thu, Mar 12/,
    /Wed, Mar 11/,
    /Tue, Mar 10/,
  ]);
  await expect(journeys.first()).toHaveText(
    /18:00–18:45Balance ₩39,500−₩1,750.+Gyeonggi bus18:00–18:10₩1,500.+Seoul Station→GangnamTransfer/,
  );
  await expect(journeys.first()).not.toContainText('4100001');
  await expect(journeys.first().getByTestId('line-colour').last()).toHaveCSS(
    'background-color',
    'rgb(0, 168, 77)',
  );

  await journeys.first().click();
  await expect(journeys.first().getByTestId('ride')).toHaveText([
    /Code 4100001Boarded at 18:00.+Got off at 18:10Fare ₩1,500Balance ₩39,750/,
    /TransferSeoul StationLine 4.+GangnamLine 2.+Surcharge ₩250Balance ₩39,500/,
  ]);
  await phone.expectAccessible();

  await phone.app.getByRole('tab', { name: 'Transactions' }).click();
  await button(phone, /Mar 2026/).click();
  await expect(phone.app.getByTestId('month-totals')).toHaveText(
    /At least ₩8,750.+FaresAt least ₩8,750Other spendingNone confirmed/,
  );
  await phone.expectAccessible();
  const csv = await download(phone, () =>
    button(phone, 'Share statement (CSV)').click(),
  );
  expect(csv).toMatch(/^\uFEFF.*Gangnam/s);
});

test('a week between reads leaves a hole of a known size, in both tabs and in the month', async ({
  phone,
}) => {
  const card = newCard();
  await readOn(phone, 15, card);
  await phone.back();

  await readOn(phone, 20, commute(card, [16, 17, 18, 19, 20]));

  await expect(inDetail(phone, 'month-total')).toHaveText([
    /this month\W+₩17,500$/,
  ]);
  for (const tab of ['txns-list', 'rides-list']) {
    const list = inDetail(phone, tab);
    await scrollToRow(list, 'hole', 1);
    await expect(list.getByTestId('hole')).toContainText(
      'Not seen: ₩8,750 spentMar 15 to Mar 18',
    );
    await openRides(phone);
  }

  await phone.back();
  await phone.app.getByTestId('this-month').click();
  await expect(phone.app.getByTestId('month-totals')).toHaveText(
    /₩17,500.+FaresAt least ₩8,750.+details not seen₩8,750/,
  );

  await phone.page.clock.setSystemTime(new Date('2026-04-10'));
  await phone.restart();
  await expect(phone.app.getByTestId('this-month')).toContainText('Not known');
});

test('the full number is shown and copied, and a card image is shared without it after a warning', async ({
  phone,
}) => {
  const card = await phone.addCard({ balance: 9000, rides: 2 });
  await checkCard(phone, card);
  await button(phone, 'Card number and details').click();

  await expect(phone.app.getByTestId('card-number')).toHaveText(
    card.number.replace(/(\d{4})\B/g, '$1 '),
  );
  await button(phone, 'Copy the number').click();
  expect((await phone.events()).pop()).toMatchObject({
    type: 'copy',
    value: card.number,
  });
  await phone.expectAccessible();

  await button(phone, /Share as a card image/).dblclick();
  await expect(phone.app.getByTestId('dialog')).toContainText(
    'holds your rides',
  );
  const image = await download(phone, () => answerDialog(phone, 'Share'));
  await expect(phone.app.getByTestId('dialog')).toBeHidden();
  expect(image).not.toContain(card.number);
  expect(await phone.loadImage(image)).toMatchObject({ balance: 9000 });
});

test('a guest’s cards move to a new phone in a file, and a bad file changes nothing', async ({
  phone,
  newPhone,
}) => {
  await checkCard(phone, await phone.addCard({ balance: 9000, rides: 3 }));
  await phone.app.getByLabel('Nickname').fill('Commute');
  await phone.back();
  await openBackup(phone);
  const file = await download(phone, () =>
    button(phone, 'Save to a file').click(),
  );
  await phone.expectAccessible();

  const next = await newPhone({ network: false });
  await openBackup(next);
  await restore(next, file.slice(0, -20));
  await expect(next.app.getByRole('alert')).toContainText(
    'Nothing was changed',
  );
  await restore(next, file);
  await expect(next.app.getByText('New to this phone: 1')).toBeVisible();
  await restore(next, file);
  await expect(next.app.getByText('New to this phone: 0')).toBeVisible();

  await next.restart();
  await expect(next.app.getByTestId('last-card')).toHaveText(/Commute.+₩9,000/);
  await button(next, 'History').click();
  await openRides(next);
  await expect(inDetail(next, 'journey')).toHaveCount(3);
});
