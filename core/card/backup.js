import { sha256 } from '@noble/hashes/sha2';
import stringify from 'safe-stable-stringify';
import * as v from 'valibot';
import { toHex } from './bytes.js';
import { failure } from './errors.js';
import {
  HISTORY_VERSION,
  openHistory,
  withoutRows,
} from './history/history.js';
import { parseNickname } from './nickname.js';

/** Some seventy years of daily commuting. */
export const MAX_BACKUP_BYTES = 30_000_000;

const FORMAT = 'transit-card-backup';
const MAX_CARDS = 1000;
const MAX_RECORDS_IN_A_READ = 200;

// Built on first use, to keep it out of the app's start.
function cardsSchema() {
  const text = pattern => v.pipe(v.string(), v.regex(pattern));
  const list = (item, most = MAX_RECORDS_IN_A_READ) =>
    v.pipe(v.array(item), v.maxLength(most));
  const hex = text(/^(?:[0-9A-F]{2}){0,2304}$/);
  const key = text(/^[\w-]{1,60}$/);
  const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
  const time = v.pipe(
    v.string(),
    v.check(at => new Date(at).toJSON() === at),
  );
  const [maybeHex, maybeCount, maybeTime] = [hex, count, time].map(each =>
    v.nullable(each),
  );

  const movement = v.object({
    key,
    kind: v.picklist(['PAYMENT', 'RECHARGE']),
    amount: count,
    balanceAfter: maybeCount,
    at: maybeTime,
  });
  const tap = v.object({
    key,
    end: v.picklist(['BOARD', 'ALIGHT']),
    journey: count,
    transfers: count,
    transportCode: count,
    journeyFare: maybeCount,
    stop: v.nullable(key),
    at: maybeTime,
    amount: maybeCount,
  });
  const read = v.object({
    at: maybeTime,
    balance: maybeCount,
    counter: maybeCount,
    money: list(v.union([hex, movement])),
    taps: list(v.union([hex, tap])),
    loads: list(hex),
    hasAllMoney: v.boolean(),
    hasAllLoads: v.boolean(),
    own: list(movement),
    isPending: v.optional(v.boolean()),
    endsUncheckedPast: v.optional(v.boolean()),
  });
  const identity = {
    number: text(/^\d{16}$/),
    type: key,
    capability: v.picklist(['FULL', 'READ_ONLY']),
    aid: hex,
    issuer: maybeHex,
    purse: v.picklist(['PREPAID', 'POSTPAID', 'PASS']),
    fareClass: v.nullable(v.picklist(['ADULT', 'YOUTH', 'CHILD'])),
    expiresOn: v.nullable(v.pipe(v.string(), v.isoDate())),
    maxBalance: maybeCount,
  };
  const history = v.object({
    ...identity,
    version: v.pipe(count, v.minValue(2)),
    balance: maybeCount,
    readAt: maybeTime,
    config: maybeHex,
    fci: maybeHex,
    balanceCommand: maybeHex,
    rawHash: hex,
    cursor: v.object({
      moneySfi: count,
      rideSfi: v.nullish(count),
      money: maybeHex,
      tap: maybeHex,
      load: maybeHex,
      counter: count,
    }),
    reads: v.pipe(v.array(read), v.nonEmpty()),
  });
  const card = v.pipe(
    v.object({
      ...identity,
      nickname: v.pipe(v.nullable(v.string()), v.transform(parseNickname)),
      lastBalance: maybeCount,
      lastReadAt: time,
      history: v.nullable(history),
    }),
    v.check(each => (each.history ?? each).number === each.number),
  );
  return v.pipe(
    list(card, MAX_CARDS),
    v.check(
      cards => new Set(cards.map(each => each.number)).size === cards.length,
    ),
  );
}

/** Keeps only the fields that a backup holds. */
const checked = cards => v.parse(cardsSchema(), cards, { abortEarly: true });

// Of the values and not of the text, so that a file that was only laid out anew still opens.
const checksumOf = cards => toHex(sha256(stringify(cards)));

/** The text of a backup of saved cards, each with its whole `history` or null. */
export function writeBackup(saved) {
  const cards = checked(
    saved.map(card => ({
      ...card,
      history: card.history && withoutRows(card.history),
    })),
  );
  const checksum = checksumOf(cards);
  return JSON.stringify({
    format: FORMAT,
    version: HISTORY_VERSION,
    checksum,
    cards,
  });
}

const notOurs = () => failure('BACKUP_NOT_OURS', 'Not a backup of cards');
// It carries no cause, which would quote the file.
const damaged = () => failure('BACKUP_DAMAGED', 'The backup is damaged');

function unlessDamaged(open) {
  try {
    return open();
  } catch {
    throw damaged();
  }
}

/**
 * The cards that `writeBackup` was given. Throws with `code` BACKUP_TOO_LARGE,
 * BACKUP_NOT_OURS, BACKUP_NEWER or BACKUP_DAMAGED.
 */
export function readBackup(text) {
  if (text.length > MAX_BACKUP_BYTES) {
    throw failure('BACKUP_TOO_LARGE', 'The file is too large for a backup');
  }
  if (!text.includes(`"${FORMAT}"`)) {
    throw notOurs();
  }
  // Trimming also drops a byte order mark.
  const file = unlessDamaged(() => JSON.parse(text.trim()));
  if (file.format !== FORMAT) {
    throw notOurs();
  }
  if (file.version > HISTORY_VERSION) {
    throw failure('BACKUP_NEWER', 'The backup was saved by a later release');
  }
  const cards = unlessDamaged(() => checked(file.cards));
  if (checksumOf(cards) !== file.checksum) {
    throw damaged();
  }
  return unlessDamaged(() =>
    cards.map(card => ({
      ...card,
      history: card.history && openHistory(card.history),
    })),
  );
}
