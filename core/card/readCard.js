import { fromHex, uintHex } from './bytes.js';
import { capabilityOf } from './cardTypes.js';
import { continueHistory, earlierResult, RESULT_VERSION } from './history.js';
import { readLogs } from './logs.js';
import { findPurse, readBalance } from './purse.js';
import { digest } from './records.js';
import { rowsFromLogs } from './rows.js';

const NO_HISTORY = { txns: [], rides: [], revision: 0 };

/** Equal for two reads of an unchanged card, however much of it each one read. */
function stateHash(number, balance, cursor) {
  const parts = [number, uintHex(balance ?? 0, 4), cursor.money, cursor.tap];
  return digest(fromHex(parts.join('')));
}

/**
 * Reads a card and continues its history. See docs/cards.md.
 *
 * transceive: (number[]) → Promise of number[], the data and two status bytes
 * known: earlier results of any cards, or (number) → Promise of that card's
 * onBalance: gets {type, number, balance} before the logs are read
 * cardTypes: more {type, aid, issuer} rows
 *
 * Rejects with `code` CARD_MOVED or CARD_UNSUPPORTED.
 */
export async function readCard(transceive, options = {}) {
  const { known = [], onBalance, cardTypes = [] } = options;
  const purse = await findPurse(transceive, cardTypes);
  const { type, number } = purse;
  const balance = await readBalance(transceive, purse);
  onBalance?.({ type, number, balance });

  const stored = typeof known === 'function' ? await known(number) : known;
  const earlier = earlierResult([stored].flat(), number) ?? NO_HISTORY;
  const isBalanceUnchanged = balance !== null && balance === earlier.balance;
  const logs = await readLogs(
    transceive,
    purse,
    earlier.cursor,
    isBalanceUnchanged,
  );

  return {
    version: RESULT_VERSION,
    type,
    capability: balance === null ? 'READ_ONLY' : capabilityOf(type),
    number,
    balance,
    aid: purse.aid,
    purse: purse.purse,
    fareClass: purse.fareClass,
    expiresOn: purse.expiresOn,
    maxBalance: purse.maxBalance,
    ...continueHistory(rowsFromLogs(logs, purse, earlier.txns), earlier),
    rawHash: stateHash(number, balance, logs.cursor),
    cursor: logs.cursor,
    revision: earlier.revision + 1,
  };
}
