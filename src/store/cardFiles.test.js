import { MAX_BACKUP_BYTES } from '../../core/card/backup.js';
import {
  booked,
  movements,
  newCard,
  repeat,
} from '../../core/card/testing/cards.js';
import version1 from '../../core/card/testing/version1.json';
import { makeBackup, makeCardImage, restoreBackup } from './cardFiles';
import { cardRenamed, selectCard, selectCards } from './cards';
import { loadWholeHistory } from './histories';
import { createMemoryStorage, startApp } from './testing/phone';

let card;
let oldPhone;
let backup;

beforeEach(async () => {
  card = newCard();
  oldPhone = await startApp();
  for (let scan = 0; scan < 5; scan++) {
    repeat(9, () => card.ride());
    await oldPhone.tap(card);
  }
  await oldPhone.tap(newCard({ type: 'CLIMATE_PASS' }));
  await oldPhone.run(cardRenamed(card.number, '출근'));
  backup = (await oldPhone.run(makeBackup())).text;
});

const shown = phone =>
  phone.select(selectCards).map(({ id, snapshot, shortcut, ...rest }) => rest);

test('a new phone shows what the old one did, also after a restart', async () => {
  const first = await startApp();

  expect(await first.run(restoreBackup(backup))).toEqual({
    cards: 2,
    added: 2,
  });

  const phone = await startApp(first.storage);
  expect(shown(phone)).toEqual(shown(oldPhone));
  expect(await phone.run(loadWholeHistory(card.number))).toEqual(
    await oldPhone.run(loadWholeHistory(card.number)),
  );
});

test('restoring merges with what the phone has read, and doubles nothing', async () => {
  const phone = await startApp();
  repeat(3, () => card.ride());
  await phone.tap(card);
  await phone.run(cardRenamed(card.number, 'New name'));

  await phone.run(restoreBackup(backup));
  const keys = phone.storage.items.size;
  expect(await phone.run(restoreBackup(backup))).toEqual({
    cards: 2,
    added: 0,
  });
  expect(phone.storage.items.size).toBe(keys);
  expect(phone.select(selectCard, card.number)).toMatchObject({
    nickname: 'New name',
    lastBalance: card.balance,
  });

  card.pay();
  await phone.tap(card);
  const { txns, rides, holes } = await phone.run(loadWholeHistory(card.number));
  expect([movements(txns), rides.length, holes]).toEqual([
    booked(card),
    48,
    [],
  ]);
});

test('a file that an editor has saved again still opens', async () => {
  const laidOut = JSON.stringify(JSON.parse(backup), null, '\t');
  const phone = await startApp();

  await phone.run(restoreBackup(`\ufeff${laidOut.replace(/\n/g, '\r\n')}\r\n`));

  expect(shown(phone)).toEqual(shown(oldPhone));
});

test('a bad file is refused with its cause, and changes nothing', async () => {
  const phone = await startApp();
  await phone.tap(card);
  const before = new Map(phone.storage.items);

  for (const [text, code] of [
    ['', 'BACKUP_NOT_OURS'],
    [(await phone.run(makeCardImage(card.number))).text, 'BACKUP_NOT_OURS'],
    [backup.slice(0, -500), 'BACKUP_DAMAGED'],
    [backup.replace('0000060E', '0000060F'), 'BACKUP_DAMAGED'],
    [
      backup.replace(
        '"cards":[',
        `"cards":[${'['.repeat(9999)}${']'.repeat(9999)},`,
      ),
      'BACKUP_DAMAGED',
    ],
    [backup.replace(/"version":\d+/, '"version":99'), 'BACKUP_NEWER'],
    [backup.padEnd(MAX_BACKUP_BYTES + 1), 'BACKUP_TOO_LARGE'],
  ]) {
    await expect(phone.run(restoreBackup(text))).rejects.toMatchObject({
      code,
    });
  }

  expect(phone.storage.items).toEqual(before);
});

test('a history that cannot be read is neither left out of a backup nor restored over', async () => {
  const phone = await startApp(oldPhone.storage);
  phone.storage.failReads = /history:\d+:0/;
  const before = new Map(phone.storage.items);

  for (const action of [makeBackup(), restoreBackup(backup)]) {
    await expect(phone.run(action)).rejects.toMatchObject({
      code: 'HISTORY_UNREADABLE',
    });
  }

  expect(phone.storage.items).toEqual(before);
});

test('cards that version 1 stored move to a new phone, but give no image until read', async () => {
  const storage = createMemoryStorage();
  storage.items = new Map(Object.entries(version1.stored));
  const [updated, phone] = [await startApp(storage), await startApp()];
  const { number } = version1.cards.commuter;

  await phone.run(restoreBackup((await updated.run(makeBackup())).text));

  expect(await phone.run(loadWholeHistory(number))).toEqual(
    await updated.run(loadWholeHistory(number)),
  );
  await expect(phone.run(makeCardImage(number))).rejects.toMatchObject({
    code: 'CARD_IMAGE_NEEDS_READ',
  });
});
