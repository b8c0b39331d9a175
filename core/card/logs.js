import { isBlank } from './bytes.js';
import { readRecordCommand } from './commands.js';
import { cardMoved } from './errors.js';
import { MONEY_LAYOUT, TAP_LAYOUT } from './records.js';
import { exchange, OK } from './transport.js';

const LOG_CAPACITY = 20;
// Room for a roomier card, and an end to one that never says "no more".
const MAX_RECORDS = 40;
const BLANKS_THAT_END_A_LOG = 3;
const NO_SUCH_FILE = '6A82';

// Execution and memory errors: what a card says as it loses power.
const isFault = status => /^6[45F]/.test(status);

/** Reads one file's records, learning from the first ones which Le it wants. */
function openFile(transceive, sfi, layout) {
  let le = 0;
  let mayAskAgain = true;
  const ask = (number, length) =>
    exchange(transceive, readRecordCommand(sfi, number, length));

  return async number => {
    const reply = await ask(number, le);
    le = reply.le ?? le;
    const { data, status } = reply;
    const declared = Math.min(2 + (data[1] ?? 0), 0xff);
    const isCut =
      status === OK && data.length < Math.min(declared, layout.length);
    if (!isCut || !mayAskAgain) {
      return reply;
    }
    const again = await ask(number, data.length > 1 ? declared : le);
    mayAskAgain = again.status === OK && again.data.length > data.length;
    return mayAskAgain ? again : reply;
  };
}

/**
 * The records newer than `head`, newest first. `head` is the key of the newest
 * record at the last read, null if there was none, and undefined on a first read.
 */
async function readLog(transceive, sfi, layout, head) {
  const read = openFile(transceive, sfi, layout);
  const log = { sfi, records: [], exists: true, reachedHead: false };
  const seen = new Set();
  let blanks = 0;
  for (let number = 1; number <= MAX_RECORDS; number++) {
    const { data, status } = await read(number);
    if (status !== OK) {
      // Going on would leave a hole in the history that no later read fills.
      if (isFault(status) && (number > 1 || head)) {
        throw cardMoved();
      }
      return { ...log, exists: number > 1 || status !== NO_SUCH_FILE };
    }
    const record = isBlank(data) ? null : layout.parse(data);
    blanks = record ? 0 : blanks + 1;
    const isStillEmpty = head === null && blanks === 1 && number === 1;
    if (isStillEmpty || blanks === BLANKS_THAT_END_A_LOG) {
      break;
    }
    if (record && record.key === head) {
      return { ...log, reachedHead: true };
    }
    if (record && !seen.has(record.key)) {
      seen.add(record.key);
      log.records.push(record);
    }
  }
  return log;
}

async function readMoneyLog(transceive, sfis, head) {
  for (const sfi of sfis) {
    const log = await readLog(transceive, sfi, MONEY_LAYOUT, head);
    if (log.exists) {
      return log;
    }
  }
  return { sfi: sfis[0], records: [], reachedHead: false };
}

const isUnchanged = (log, head) =>
  log.records.length === 0 && (log.reachedHead || head === null);

/**
 * Reads what the card has logged since `cursor`, in as few commands as it can.
 * Every tap also writes a money record, so while the balance stands still one
 * unchanged log vouches for the other.
 */
export async function readLogs(transceive, purse, cursor, isBalanceUnchanged) {
  const moneySfis = cursor ? [cursor.moneySfi] : purse.moneySfis;
  const readers = {
    money: () => readMoneyLog(transceive, moneySfis, cursor?.money),
    tap: () => readLog(transceive, purse.rideSfi, TAP_LAYOUT, cursor?.tap),
  };
  const [first, second] =
    cursor?.tap && !cursor.money ? ['tap', 'money'] : ['money', 'tap'];
  const logs = { [first]: await readers[first]() };
  logs[second] =
    isBalanceUnchanged && isUnchanged(logs[first], cursor[first])
      ? { sfi: moneySfis[0], records: [], reachedHead: true }
      : await readers[second]();

  const { records: money, reachedHead, sfi: moneySfi } = logs.money;
  const hasTurnedOver =
    !reachedHead && (money.length >= LOG_CAPACITY || Boolean(cursor?.money));
  const loadLog =
    purse.loadSfi && (!cursor || hasTurnedOver)
      ? await readLog(transceive, purse.loadSfi, MONEY_LAYOUT, cursor?.load)
      : { records: [] };

  const taps = logs.tap.records;
  const inMoneyLog = new Set(money.map(record => record.key));
  const isLoad = record => record.kind === 'RECHARGE';
  const olderLoads = loadLog.records.filter(
    record => isLoad(record) && !inMoneyLog.has(record.key),
  );
  const newestLoad = money.find(isLoad) ?? olderLoads[0];
  return {
    money,
    taps,
    olderLoads,
    hasTurnedOver,
    cursor: {
      moneySfi,
      money: money[0]?.key ?? cursor?.money ?? null,
      tap: taps[0]?.key ?? cursor?.tap ?? null,
      load: newestLoad?.key ?? cursor?.load ?? null,
      counter: money[0]?.counter ?? cursor?.counter ?? 0,
    },
  };
}
