import { uintHex } from '../card/bytes.js';
import { CONFIG_AID } from '../card/cardTypes.js';
import { BALANCE_COMMANDS } from '../card/commands.js';

// Older exports call the purse after the first card that had one.
const PURSE_TYPES = ['ksx6924', 'tmoney'];

export const isMetrodroidExport = json =>
  Boolean(json?.iso7816 ?? json?.tagId) && !json.aid;

/** Records are keyed by their number, and record 1 is the newest. */
const recordsOf = file => Object.values(file?.records ?? {}).filter(Boolean);

/** A file is listed by its path, such as `#d4100000030001:4`, by its SFI, or both. */
function filesOf({ files, sfiFiles }) {
  const byPath = Object.entries(files ?? {}).map(([path, file]) => [
    parseInt(/^#[\da-f]+:([\da-f]+)$/i.exec(path)?.[1], 16),
    file,
  ]);
  return Object.fromEntries(
    [...byPath, ...Object.entries(sfiFiles ?? {})]
      .map(([sfi, file]) => [sfi, recordsOf(file)])
      .filter(([sfi, records]) => sfi >= 1 && sfi <= 30 && records.length > 0),
  );
}

/** Metrodroid's JSON export as a card image; null if it holds no Korean purse. */
export function fromMetrodroid({ iso7816, scannedAt }) {
  const applications = [iso7816?.applications]
    .flat()
    .filter(pair => pair?.[1]?.generic)
    .map(pair => ({ type: pair[0], ...pair[1], ...pair[1].generic }));
  const purse = applications.find(({ type }) => PURSE_TYPES.includes(type));
  if (!purse) {
    return null;
  }
  const config = applications.find(
    ({ appName }) => String(appName).toUpperCase() === CONFIG_AID,
  );
  const { balance } = purse;
  return {
    config: config?.appFci ?? null,
    aid: purse.appName,
    fci: purse.appFci,
    balanceCommand: BALANCE_COMMANDS[0],
    balance: Number.isInteger(balance) ? uintHex(balance, 4) : balance,
    records: filesOf(purse),
    readAt: scannedAt?.timeInMillis,
  };
}
