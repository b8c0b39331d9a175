import { readCard } from '../../core/card';
import { createSimulatedCard } from '../../core/simulator';
import { loadNfc } from './testing/loadNfc';
import { pass, watch } from './testing/time';

const readBalance = async transceive => (await readCard(transceive)).balance;

let nfc, phone, card;

beforeEach(() => {
  ({ nfc, phone } = loadNfc('ios'));
  nfc.describeFailuresWith(code => `Words for ${code}`);
  card = createSimulatedCard({ balance: 12000 });
});

async function scan(wait = 1000, work = readBalance) {
  const outcome = watch(nfc.withCard(work, { prompt: 'Hold your card' }));
  await pass(wait);
  return outcome;
}

test('the sheet shows our prompt, then a tick or what went wrong', async () => {
  phone.hold(card);
  await scan();
  phone.hold(card, { leaveBefore: 2 });
  await scan();

  expect(phone.prompts).toEqual(['Hold your card', 'Hold your card']);
  expect(phone.endings).toEqual(['tick', 'error: Words for CARD_MOVED']);
});

test('no command is begun in the last two of the 20 seconds that iOS allows', async () => {
  phone.hold(card);
  const readAfter = ms => async transceive => {
    await new Promise(resolve => setTimeout(resolve, ms));
    return readBalance(transceive);
  };

  expect(await scan(20000, readAfter(16000))).toEqual({ result: 12000 });
  expect(await scan(20000, readAfter(18500))).toEqual({ code: 'NFC_EXPIRED' });
  expect(phone.endings).toEqual(['tick', 'error: Words for NFC_EXPIRED']);
});

test('a lost card gets no tick, even if the work makes do without it', async () => {
  phone.hold(card, { leaveBefore: 1 });

  await scan(1000, transceive => readBalance(transceive).catch(() => 'torn'));

  expect(phone.endings).toEqual(['error: Words for CARD_MOVED']);
});

test('the result does not wait for the sheet to close', async () => {
  phone.hold(card);
  expect(await scan(150, async () => 'done')).toEqual({ result: 'done' });
  expect(phone.isReleased()).toBe(false);
});

test.each([
  [1, 'NFC_UNSUPPORTED'],
  [2, 'CARD_UNSUPPORTED'],
  [6, 'NFC_OFF'],
  [200, 'NFC_CANCELLED'],
  [201, 'NFC_TIMEOUT'],
  [202, 'NFC_BUSY'],
])('NFCError %i while waiting is %s', async (nfcError, code) => {
  const outcome = await scan();
  phone.endSession(nfcError);
  await pass(0);
  expect(outcome).toEqual({ code });
});

test.each([
  [2, 'CARD_UNSUPPORTED'],
  [100, 'CARD_MOVED'],
  [101, 'CARD_MOVED'],
  [102, 'CARD_MOVED'],
  [103, 'CARD_MOVED'],
  [104, 'CARD_MOVED'],
])('NFCError %i at a command is %s', async (nfcError, code) => {
  phone.commandError = nfcError;
  phone.hold(card);
  expect(await scan()).toEqual({ code });
});

test.each([
  [200, 'NFC_CANCELLED'],
  [201, 'NFC_EXPIRED'],
])('NFCError %i between commands is %s', async (nfcError, code) => {
  phone.hold(card);
  const outcome = await scan(1000, transceive => {
    phone.endSession(nfcError);
    return readBalance(transceive);
  });
  expect(outcome).toEqual({ code });
});

test('a scan waits out the busy spell after the last one', async () => {
  phone.busyAfterClosingMs = 2500;
  phone.hold(card);
  await scan();
  expect(await scan(4000)).toEqual({ result: 12000 });
});

test('a system that stays busy is NFC_BUSY', async () => {
  phone.busyAfterClosingMs = 60000;
  phone.hold(card);
  await scan();
  expect(await scan(5000)).toEqual({ code: 'NFC_BUSY' });
});

test('a close that is never answered does not block the next scan', async () => {
  phone.answersClose = false;
  phone.hold(card);
  await scan();
  expect(await scan(4000)).toEqual({ result: 12000 });
});
