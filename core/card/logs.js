import { counterOf, isLoad, moneyKey } from './keys.js';
import { LOAD_LOG, MONEY_LOG, readLog, RIDE_LOG } from './logFile.js';
import { readConfig, select } from './purse.js';

export const USUAL_RIDE_SFI = 3;

/** A first read makes up for the commands that wrong guesses at its purse took. */
const mustBeThrifty = (purse, cursor) => purse.wasMisguessed && !cursor;

async function readMoneyLog(transceive, sfis, head, isThrifty) {
  const logs = [];
  for (const sfi of sfis) {
    const log = await readLog(transceive, sfi, MONEY_LOG, head, isThrifty);
    if (log.exists) {
      return log;
    }
    logs.push(log);
  }
  return logs[0];
}

/**
 * The config DF names the ride log's file. After a shortcut it is asked only if
 * the usual file disappoints, which may leave the purse unselected.
 */
async function readRideLog(transceive, purse, cursor, expectsTaps) {
  const read = sfi =>
    readLog(
      transceive,
      sfi,
      RIDE_LOG,
      cursor?.tap,
      mustBeThrifty(purse, cursor),
    );
  const sfiIn = config =>
    (config.aid === purse.aid && config.rideSfi) || USUAL_RIDE_SFI;
  const known = purse.config ? sfiIn(purse.config) : cursor?.rideSfi;
  const log = await read(known ?? USUAL_RIDE_SFI);
  if (known || log.reachedHead || log.records.length > 0) {
    return log;
  }
  if (log.exists && !expectsTaps) {
    return { ...log, sfi: null };
  }
  const sfi = sfiIn(await readConfig(transceive));
  if (sfi === log.sfi) {
    return log;
  }
  await select(transceive, purse.aid);
  return read(sfi);
}

const isUnchanged = log =>
  log.records.length === 0 && (log.reachedHead || !log.head);

const unread = (sfi = null, head = null) => ({
  sfi,
  head,
  records: [],
  reachedHead: true,
  isWhole: true,
});

/**
 * Reads what the card has logged since `cursor`, in as few commands as it can.
 * Every tap also writes a money record, so while the balance stands still one
 * unchanged log vouches for the other.
 */
export async function readLogs(transceive, purse, cursor, isBalanceUnchanged) {
  const vouches = log => isBalanceUnchanged && isUnchanged(log);
  const isThrifty = mustBeThrifty(purse, cursor);
  const hasOnlyTaps = cursor?.tap && !cursor.money;
  let rides =
    hasOnlyTaps && (await readRideLog(transceive, purse, cursor, true));

  const moneySfis = cursor ? [cursor.moneySfi] : purse.moneySfis;
  const money =
    rides && vouches(rides)
      ? unread(cursor.moneySfi)
      : await readMoneyLog(transceive, moneySfis, cursor?.money, isThrifty);

  const hasTurnedOver = !money.isWhole && money.records.length > 0;
  const loads =
    purse.loadSfi && (hasTurnedOver || !(cursor || isThrifty))
      ? await readLog(
          transceive,
          purse.loadSfi,
          LOAD_LOG,
          cursor?.load,
          isThrifty,
        )
      : { records: [], isWhole: false };

  const keepsNoLogs =
    !money.exists && purse.config?.aid && !purse.config.rideSfi;
  rides ||= isThrifty && keepsNoLogs && unread(USUAL_RIDE_SFI);
  rides ||= vouches(money)
    ? unread(cursor.rideSfi, cursor.tap)
    : await readRideLog(
        transceive,
        purse,
        cursor,
        !money.records.every(isLoad),
      );

  const inMoneyLog = new Set(money.records.map(hex => moneyKey(hex)));
  const olderLoads = loads.records.filter(
    hex => isLoad(hex) && !inMoneyLog.has(moneyKey(hex)),
  );
  const newestLoad = money.records.find(isLoad) ?? olderLoads[0];
  const [newest] = money.records;
  const counter = newest ? counterOf(newest) : cursor?.counter ?? 0;
  return {
    logged: {
      counter,
      money: money.records,
      taps: rides.records,
      loads: olderLoads,
      hasAllMoney: !hasTurnedOver,
      hasAllLoads: loads.isWhole,
    },
    followsOn: [money, rides].every(log => log.isWhole || !log.head),
    cursor: {
      moneySfi: money.sfi,
      rideSfi: rides.sfi,
      money: money.head,
      tap: rides.head,
      load: newestLoad ? moneyKey(newestLoad) : cursor?.load ?? null,
      counter,
    },
  };
}
