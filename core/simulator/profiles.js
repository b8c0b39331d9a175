import { tlv, uintHex } from '../card/bytes.js';
import { AIDS, CONFIG_AID } from '../card/cardTypes.js';
import { BALANCE_COMMANDS } from '../card/commands.js';
import { HANPAY } from './invented.js';

const TMONEY = { aid: AIDS.TMONEY, issuer: '08' };

// Application ids that begin D4109999 are invented: the real ones are not public.
const PROFILES = {
  TMONEY,
  CASHBEE: {
    aid: AIDS.CASHBEE,
    issuer: '0B',
    kind: '03',
    balanceCommand: BALANCE_COMMANDS[1],
    files: { 3: [], 4: [], 5: ['70'.padEnd(52, '1')] },
  },
  HANPAY,
  YUPAY: { aid: 'D4109999000002', issuer: '0D' },
  RAILPLUS: { aid: AIDS.RAILPLUS, issuer: '21', files: {} },
  HIPASS: { aid: 'D4109999000003', issuer: '07', files: {} },
  UPASS: { aid: 'D4109999000004', issuer: '0C', files: {} },
  OTHER: { aid: 'D4109999000005', issuer: '77', files: {} },
  CLIMATE_PASS: { ...TMONEY, kind: 'B5', balanceCommand: null },
  POSTPAID: { ...TMONEY, kind: '10' },
  NOT_TRANSIT: { aid: null },
};

export const SIMULATED_TYPES = Object.keys(PROFILES);

const USER_CODES = { ADULT: '01', CHILD: '02', YOUTH: '04' };

function configReply({ aid, issuer, kind, balanceCommand, number }) {
  const tags = [
    tlv('50', kind === '10' ? '1100' : '0100'),
    tlv('47', '0007'),
    tlv('43', issuer),
    tlv('11', balanceCommand ?? BALANCE_COMMANDS[0]),
    tlv('4F', aid),
    tlv('9F10', 'E30034'),
    tlv('5F24', '3512'),
    tlv('12', number),
  ];
  return tlv('6F', tlv('84', CONFIG_AID), tlv('A5', ...tags));
}

function purseReply({ kind, issuer, number, fareClass, maxBalance }) {
  const fields = [
    kind,
    '1001', // 3DES, key version 1
    issuer,
    number,
    '0000000000', // authentication id
    '20250102', // issued
    '20351231', // expires
    USER_CODES[fareClass],
    '00', // no discount
    uintHex(maxBalance, 4),
  ];
  return tlv('6F', tlv('B0', fields.join('').padEnd(47 * 2, '0')));
}

/** The image of a card as it leaves the factory. */
export function blankImage({ type, ...holder }) {
  if (!PROFILES[type]) {
    throw new RangeError(`There is no simulated card of type ${type}`);
  }
  const card = {
    kind: '00',
    balanceCommand: BALANCE_COMMANDS[0],
    files: { 3: [], 4: [], 5: [] },
    ...PROFILES[type],
    ...holder,
  };
  return {
    config: card.aid && configReply(card),
    aid: card.aid,
    fci: card.aid && purseReply(card),
    balanceCommand: card.balanceCommand,
    balance: card.balanceCommand && uintHex(0, 4),
    records: card.files,
  };
}
