import { fromHex, tlv, toHex, uintHex } from './bytes.js';
import { AIDS, CONFIG_AID, identify } from './cardTypes.js';
import { failure } from './errors.js';
import { isLoad } from './keys.js';
import { hexOf, PURSE_INFO } from './layouts.js';
import { LOAD_LOG, MONEY_LOG, RIDE_LOG } from './logFile.js';
import { USUAL_RIDE_SFI } from './logs.js';
import { purseInfoOf, readTags } from './selectReplies.js';

// Any other tag of the config DF may identify the card to its issuer.
const SHARED_CONFIG_TAGS = ['50', '47', '43', '11', '9F10', '45', '5F24'];

function overwrite(hex, field, value = '') {
  const { length } = hexOf(hex, field);
  const start = field[0] * 2;
  return (
    hex.slice(0, start) + value.padEnd(length, '0') + hex.slice(start + length)
  );
}

function anonymousPurse(fci, number) {
  const info = purseInfoOf(fromHex(fci));
  const { authenticationId, reserved } = PURSE_INFO;
  const blanked = overwrite(overwrite(info, authenticationId), reserved);
  return tlv(
    '6F',
    info && tlv('B0', overwrite(blanked, PURSE_INFO.number, number)),
  );
}

function anonymousConfig({ config, aid }, number) {
  if (!config && Object.values(AIDS).includes(aid)) {
    return null;
  }
  const tags = readTags(fromHex(config ?? ''));
  const shared = SHARED_CONFIG_TAGS.filter(tag => tags[tag]).map(tag =>
    tlv(tag, toHex(tags[tag])),
  );
  const values = tlv('A5', ...shared, tlv('4F', aid), tlv('12', number));
  return tlv('6F', tlv('84', CONFIG_AID), values);
}

/** What the card held at the last read of a whole history, under another 16-digit `number`. */
export function cardImageOf(history, number) {
  const { aid, fci, balance, balanceCommand, cursor, readAt } = history;
  if (!fci) {
    throw failure('CARD_IMAGE_NEEDS_READ', 'The card has to be read again');
  }
  const raw = pick =>
    history.reads
      .flatMap(pick)
      .filter(record => typeof record === 'string')
      .map(hex => hex.replaceAll(history.number, number));
  const loads = raw(read => [...read.money, ...read.loads]).filter(isLoad);
  const files = [
    [cursor.rideSfi ?? USUAL_RIDE_SFI, raw(read => read.taps), RIDE_LOG],
    [cursor.moneySfi, raw(read => read.money), MONEY_LOG],
    [identify(history).loadSfi, loads, LOAD_LOG],
  ];
  return {
    config: anonymousConfig(history, number),
    aid,
    fci: anonymousPurse(fci, number),
    balanceCommand,
    balance: balance === null ? null : uintHex(balance, 4),
    records: Object.fromEntries(
      files
        .filter(([sfi]) => sfi)
        .map(([sfi, records, log]) => [sfi, records.slice(0, log.capacity)]),
    ),
    readAt,
  };
}
