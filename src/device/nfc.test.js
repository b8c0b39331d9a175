import { readCard } from '../../core/card';
import { createSimulatedCard } from '../../core/simulator';
import { loadNfc } from './testing/loadNfc';
import { pass, watch } from './testing/time';

const readBalance = async transceive => (await readCard(transceive)).balance;
const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

describe.each(['android', 'ios'])('NFC on %s', platform => {
  let nfc, phone, card;

  beforeEach(() => {
    ({ nfc, phone } = loadNfc(platform));
    card = createSimulatedCard({ balance: 12000 });
  });

  async function tap(work, fieldOptions, options) {
    const outcome = watch(nfc.withCard(work, options));
    await pass(500);
    phone.hold(card, fieldOptions);
    await pass(2000);
    return outcome;
  }

  test('reads the same as the reader does straight from the card', async () => {
    card.ride({ fare: 1550 });
    const now = new Date();
    const read = transceive => readCard(transceive, { now });
    const expected = await read(card.enterField().transceive);

    const { result } = await tap(read);

    expect(result).toEqual(expected);
    expect(result.rides).toHaveLength(1);
    expect(phone.isReleased()).toBe(true);
  });

  test('reads a card that was on the phone before the scan began', async () => {
    phone.hold(card);
    const outcome = watch(nfc.withCard(readBalance));
    await pass(1000);
    expect(outcome).toEqual({ result: 12000 });
  });

  test('a card lost at any command is CARD_MOVED, and the next scan works', async () => {
    const field = card.enterField();
    await readCard(field.transceive);

    for (let command = 1; command <= field.commands.length; command++) {
      phone.lift();
      const outcome = await tap(readBalance, { leaveAfter: command });
      expect(outcome).toEqual({ code: 'CARD_MOVED' });
    }
    phone.lift();
    expect(await tap(readBalance)).toEqual({ result: 12000 });
  });

  test('a card with no transit purse is not supported', async () => {
    card = createSimulatedCard({ type: 'NOT_TRANSIT' });
    expect(await tap(readBalance)).toEqual({ code: 'CARD_UNSUPPORTED' });
  });

  test('a tag that takes no commands is not supported, at once', async () => {
    const outcome = watch(nfc.withCard(readBalance));
    await pass(500);
    phone.holdForeignTag();
    await pass(0);
    expect(outcome).toEqual({ code: 'CARD_UNSUPPORTED' });
  });

  test('gives up after 30 seconds without a card', async () => {
    const outcome = watch(nfc.withCard(readBalance));
    await pass(29999);
    expect(outcome).toEqual({});
    await pass(1);
    expect(outcome).toEqual({ code: 'NFC_TIMEOUT' });
    await pass(500);
    expect(phone.isReleased()).toBe(true);
  });

  test('the 30 seconds do not cut short a tap that has begun', async () => {
    const outcome = watch(
      nfc.withCard(transceive =>
        sleep(5000).then(() => readBalance(transceive)),
      ),
    );
    await pass(29000);
    phone.hold(card);
    await pass(6000);
    expect(outcome).toEqual({ result: 12000 });
  });

  test('a scan begun straight after a cancel gets the card', async () => {
    const leaving = new AbortController();
    const work = jest.fn();
    const first = watch(nfc.withCard(work, { signal: leaving.signal }));
    await pass(500);
    leaving.abort();

    expect(await tap(readBalance)).toEqual({ result: 12000 });
    expect(first).toEqual({ code: 'NFC_CANCELLED' });
    expect(work).not.toHaveBeenCalled();
  });

  test('a signal that is already aborted starts nothing', async () => {
    const leaving = new AbortController();
    const work = jest.fn();
    leaving.abort();
    const outcome = await tap(work, {}, { signal: leaving.signal });
    expect(outcome).toEqual({ code: 'NFC_CANCELLED' });
    expect(work).not.toHaveBeenCalled();
  });

  test('a cancel lets the command in flight finish and sends no other', async () => {
    const leaving = new AbortController();
    const replies = [];
    const work = transceive =>
      readCard(async command => {
        const reply = transceive(command);
        leaving.abort();
        replies.push(await reply);
        return reply;
      });

    const outcome = await tap(work, {}, { signal: leaving.signal });

    expect(outcome).toEqual({ code: 'NFC_CANCELLED' });
    expect(replies.map(reply => reply.slice(-2))).toEqual([[0x90, 0x00]]);
  });

  test('work that finishes despite a cancel keeps its result', async () => {
    const leaving = new AbortController();
    const work = transceive =>
      readBalance(transceive).finally(() => leaving.abort());
    const outcome = await tap(work, {}, { signal: leaving.signal });
    expect(outcome).toEqual({ result: 12000 });
  });

  test('two screens take turns, and a waiting one can cancel harmlessly', async () => {
    const leaving = new AbortController();
    const first = watch(nfc.withCard(readBalance));
    const second = watch(nfc.withCard(readBalance, { signal: leaving.signal }));
    const third = watch(nfc.withCard(readBalance));
    await pass(500);
    leaving.abort();
    await pass(0);
    expect([first, second]).toEqual([{}, { code: 'NFC_CANCELLED' }]);

    phone.hold(card);
    await pass(3000);
    expect([first, third]).toEqual([{ result: 12000 }, { result: 12000 }]);
  });

  test("work's own error comes through, and the card is released", async () => {
    const outcome = await tap(() => Promise.reject(new Error('server down')));
    expect(outcome).toEqual({ code: 'server down' });
    expect(phone.isReleased()).toBe(true);
  });

  test("a finished scan's transceive cannot reach the next card", async () => {
    const { result: stale } = await tap(async transceive => transceive);
    const outcome = await tap(() => stale([0x90, 0x4c, 0, 0, 4]));
    expect(outcome).toEqual({ code: 'NFC_CANCELLED' });
  });

  test('a slow card is waited for, but not for good', async () => {
    phone.replyMs = 2000;
    const slow = await tap(readBalance);
    await pass(60000);
    expect(slow).toEqual({ result: 12000 });

    phone.lift();
    phone.replyMs = 3600000;
    const silent = await tap(readBalance);
    await pass(8000);
    expect(silent).toEqual({ code: 'CARD_MOVED' });
  });

  test('a phone without NFC says so, and starts no scan', async () => {
    ({ nfc } = loadNfc(platform, { hasNfc: false }));
    expect(await nfc.getNfcStatus()).toBe('UNSUPPORTED');
    await expect(nfc.withCard(readBalance)).rejects.toMatchObject({
      code: 'NFC_UNSUPPORTED',
    });
  });
});
