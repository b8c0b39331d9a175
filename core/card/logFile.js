import { isBlank, toHex } from './bytes.js';
import { readRecordCommand } from './commands.js';
import { cardMoved } from './errors.js';
import { counterOf, isLoad, isSameKey, moneyKeys, tapKey } from './keys.js';
import { endOf, holds, MONEY_RECORD, numberOf, TAP_RECORD } from './layouts.js';
import { isMoneyRecord, isTapRecord } from './records.js';
import { exchange, OK } from './transport.js';

/** The card's counter begins here, at an empty purse. */
function isFirstEver(hex) {
  const amount = numberOf(hex, MONEY_RECORD.amount);
  const change = isLoad(hex) ? amount : -amount;
  return (
    counterOf(hex) === 1 && numberOf(hex, MONEY_RECORD.balanceAfter) === change
  );
}

// `length` is how much of a record is worth asking for twice.
export const MONEY_LOG = {
  capacity: 20,
  length: endOf(MONEY_RECORD.terminal),
  keysOf: moneyKeys,
  isPlausible: hex => isMoneyRecord(hex) || holds(hex, MONEY_RECORD.terminal),
  isFirstEver,
};
export const LOAD_LOG = { ...MONEY_LOG, capacity: 5 };
export const RIDE_LOG = {
  capacity: 20,
  length: endOf(TAP_RECORD.tensOfWon),
  keysOf: hex => [tapKey(hex)],
  isPlausible: isTapRecord,
};

// Room for a roomier card, and an end to one that never says "no more".
const MAX_RECORDS = 40;
const ODD_RECORDS_THAT_END_A_LOG = 3;
const NO_SUCH_FILE = '6A82';
const NO_SUCH_RECORD = '6A83';

// Execution and memory errors: what a card says as it loses power.
const isFault = status => /^6[45F]/.test(status);

/** Reads one file's records, learning from the first ones which Le it wants. */
function openFile(transceive, sfi, length) {
  let le = 0;
  let mayAskAgain = true;
  const ask = (number, wanted) =>
    exchange(transceive, readRecordCommand(sfi, number, wanted));

  return async number => {
    const reply = await ask(number, le);
    le = reply.le ?? le;
    const { data, status } = reply;
    const declared = Math.min(2 + (data[1] ?? 0), 0xff);
    const isCut = status === OK && data.length < Math.min(declared, length);
    if (!isCut || !mayAskAgain) {
      return reply;
    }
    const again = await ask(number, data.length > 1 ? declared : le);
    mayAskAgain = again.status === OK && again.data.length > data.length;
    return mayAskAgain ? again : reply;
  };
}

/**
 * The records newer than `head`, newest first and in hex. `head` is the key of the
 * newest record at the last read, null if there was none, and undefined on a first read.
 * `isWhole` says that no record has rolled off the log unread.
 * With `isThrifty` it spends no command on hearing that a log has ended, if the
 * log is full or has given the card's first record.
 */
export async function readLog(transceive, sfi, kind, head, isThrifty) {
  const read = openFile(transceive, sfi, kind.length);
  const byKey = new Map();
  const ending = ({ exists = true, isOpen = true, reachedHead = false }) => ({
    sfi,
    exists,
    reachedHead,
    records: [...byKey.values()],
    head: [...byKey.keys()][0] ?? head ?? null,
    isWhole: reachedHead || (isOpen && !head && byKey.size < kind.capacity),
  });

  let oddInARow = 0;
  let newer;
  for (let number = 1; number <= MAX_RECORDS; number++) {
    const { data, status } = await read(number);
    if (status !== OK) {
      // Going on would leave a hole in the history that no later read fills.
      if (isFault(status) && (number > 1 || head)) {
        throw cardMoved();
      }
      return ending({
        exists: number > 1 || status !== NO_SUCH_FILE,
        isOpen: number > 1 || status === NO_SUCH_RECORD,
      });
    }
    const record = toHex(data);
    const keys = kind.keysOf(record, newer);
    if (head && keys.some(key => isSameKey(key, head))) {
      return ending({ reachedHead: true });
    }
    // One that we do not understand is kept too, for a release that may.
    if (!isBlank(record) && !byKey.has(keys[0])) {
      byKey.set(keys[0], record);
      newer = record;
    }
    oddInARow = kind.isPlausible(record) ? 0 : oddInARow + 1;
    const isStillEmpty = head === null && byKey.size === 0;
    const isLast =
      isThrifty && (byKey.size === kind.capacity || kind.isFirstEver?.(record));
    if (isStillEmpty || isLast || oddInARow === ODD_RECORDS_THAT_END_A_LOG) {
      break;
    }
  }
  return ending({});
}
