import { uintHex } from './bytes.js';
import { capabilityWith } from './cardTypes.js';
import { addRead } from './history/history.js';
import { mergeHistories, withoutKnownRecords } from './history/merge.js';
import { digest, hashedKey } from './keys.js';
import { readLogs } from './logs.js';
import { openPurse, shortcutTo } from './purse.js';

/** Equal for two reads of an unchanged card, however much of it each one read. */
function stateHash(number, balance, cursor) {
  const heads = [cursor.money, cursor.tap].filter(Boolean).map(hashedKey);
  return digest([number, uintHex(balance ?? 0, 4), ...heads].join(''));
}

const resultsIn = known => [known].flat().filter(result => result?.cursor);

const lastReadFirst = results =>
  results
    .sort((a, b) => new Date(a.readAt ?? 0) - new Date(b.readAt ?? 0))
    .reverse();

/**
 * Reads a card and continues its history. See docs/cards.md.
 * Rejects with `code` CARD_MOVED or CARD_UNSUPPORTED.
 *
 * @param {(command: number[]) => Promise<number[]>} transceive Gives the data and two status bytes.
 * @param {object} [options]
 * @param {object[] | Function} [options.known] Earlier results of any cards, or
 *   an async function from a card's number to its result.
 * @param {Function} [options.onBalance] Gets {type, number, balance} before the logs are read.
 * @param {Date} [options.now] The time of the read.
 * @param {object[]} [options.cardTypes] More {type, aid, issuer} rows.
 * @param {object[]} [options.shortcuts] `shortcutTo` of the likeliest cards, when `known` is no list.
 * @returns {Promise<import('./history/history.js').History>}
 */
export async function readCard(transceive, options = {}) {
  const { known = [], onBalance, now = new Date(), cardTypes = [] } = options;
  const { shortcuts = lastReadFirst(resultsIn(known)).map(shortcutTo) } =
    options;
  const purse = await openPurse(
    transceive,
    shortcuts.filter(Boolean),
    cardTypes,
  );
  const { type, number, balance } = purse;
  onBalance?.({ type, number, balance });

  const stored = typeof known === 'function' ? await known(number) : known;
  const earlier = mergeHistories(
    resultsIn(stored).filter(result => result.number === number),
    now,
  );
  const { logged, followsOn, cursor } = await readLogs(
    transceive,
    purse,
    earlier?.cursor,
    balance !== null && balance === earlier?.balance,
  );

  const readAt = new Date(now).toISOString();
  const card = {
    type,
    capability: capabilityWith(type, balance),
    number,
    balance,
    readAt,
    aid: purse.aid,
    issuer: purse.issuer,
    purse: purse.purse,
    fareClass: purse.fareClass,
    expiresOn: purse.expiresOn,
    maxBalance: purse.maxBalance,
    config: purse.config?.reply ?? earlier?.config ?? null,
    fci: purse.fci,
    balanceCommand: purse.balanceCommand,
    rawHash: stateHash(number, balance, cursor),
    cursor,
  };
  const read = { at: readAt, balance, ...logged, own: [] };
  return addRead(
    card,
    followsOn || !earlier ? read : withoutKnownRecords(read, earlier),
    earlier,
  );
}
