import { readCard } from '../../core/card';
import { createSimulatedCard } from '../../core/simulator';
import { loadNfc } from './testing/loadNfc';
import { pass, watch } from './testing/time';

const readBalance = async transceive => (await readCard(transceive)).balance;

let nfc, phone, card, presented;

beforeEach(() => {
  ({ nfc, phone } = loadNfc('android'));
  card = createSimulatedCard({ balance: 12000 });
  presented = jest.fn();
});

async function scan(options) {
  const outcome = watch(nfc.withCard(readBalance, options));
  await pass(500);
  return outcome;
}

test('scans in reader mode for types A and B, with no NDEF check and no chime', async () => {
  await scan();
  expect(phone.readerMode).toMatchObject({
    isReaderModeEnabled: true,
    readerModeFlags: 0x183,
  });
});

test('with NFC off no scan starts, and the settings can be opened', async () => {
  phone.switchNfc(false);
  expect(await nfc.getNfcStatus()).toBe('OFF');
  expect(await scan()).toEqual({ code: 'NFC_OFF' });
  expect(phone.readerMode).toBeNull();

  await nfc.openNfcSettings();
  expect(phone.settingsOpened).toBe(true);
});

test('every listener hears the NFC switch, and a scan ends when it goes off', async () => {
  const [kept, dropped] = [jest.fn(), jest.fn()];
  nfc.onNfcStatusChange(kept);
  const unsubscribe = nfc.onNfcStatusChange(dropped);
  const outcome = await scan();

  phone.switchNfc(false);
  unsubscribe();
  phone.switchNfc(true);
  await pass(0);

  expect(outcome).toEqual({ code: 'NFC_OFF' });
  expect(kept.mock.calls).toEqual([['OFF'], ['READY']]);
  expect(dropped.mock.calls).toEqual([['OFF']]);
});

test('a card that only brushes past leaves the scan waiting', async () => {
  const outcome = await scan();
  phone.hold(card);
  phone.lift();
  await pass(1000);
  expect(outcome).toEqual({});

  phone.hold(card);
  await pass(1000);
  expect(outcome).toEqual({ result: 12000 });
});

test('the card that launched the app is read in that same tap', async () => {
  phone.launchWith(card);
  expect(await nfc.wasLaunchedByCard()).toBe(true);

  expect(await scan({ presented: true })).toEqual({ result: 12000 });
  expect(phone.readerMode).toBeNull();
});

test('a launching card that has left is waited for', async () => {
  phone.launchWith(card);
  phone.lift();
  const outcome = await scan({ presented: true });
  expect(outcome).toEqual({});

  phone.hold(card);
  await pass(1000);
  expect(outcome).toEqual({ result: 12000 });
});

test('a card held to the running app is presented', async () => {
  nfc.onCardPresented(presented);
  await pass(0);
  expect(presented).not.toHaveBeenCalled();

  phone.hold(card);
  expect(presented).toHaveBeenCalledTimes(1);
  expect(await scan({ presented: true })).toEqual({ result: 12000 });
});

test('a card left lying on the phone is not presented again', async () => {
  nfc.onCardPresented(presented);
  await scan();
  phone.hold(card);
  await pass(60000);

  expect(phone.readerMode).toBeNull();
  expect(presented).not.toHaveBeenCalled();
});

test('a second card held soon after a scan is presented', async () => {
  nfc.onCardPresented(presented);
  await scan();
  phone.hold(card);
  await pass(3000);
  phone.lift();

  phone.hold(createSimulatedCard({ seed: 2, balance: 500 }));
  expect(presented).toHaveBeenCalledTimes(1);
  expect(await scan({ presented: true })).toEqual({ result: 500 });
});

test('the end of one scan never takes reader mode from the next', async () => {
  await scan();
  phone.hold(card);
  await pass(1000);
  phone.lift();

  await scan();
  await pass(20000);
  expect(phone.readerMode).not.toBeNull();
});
