import { fromHex, uintHex } from './bytes.js';

export const BALANCE_COMMANDS = ['904C000004', '905C000004'];

export const INITIALISE = {
  LOAD: { header: '9040000004', replyLength: 30, balanceOffset: 1 },
  DEBIT: { header: '9002000004', replyLength: 23, balanceOffset: 2 },
};

// Purchase, load, PIN, write and delete instructions, in the Korean purse and in ISO 7816-4.
const CHANGES_THE_CARD = fromHex('020406080E20244042444648505254D0D2D6DCE2E4');

/** The card names its own balance command, and a read must never move money. */
export const isSafeBalanceCommand = command =>
  command.length === 5 && !CHANGES_THE_CARD.includes(command[1]);

export const selectCommand = aid =>
  fromHex(`00A40400${uintHex(aid.length / 2, 1)}${aid}00`);

export const readRecordCommand = (sfi, number, le) => [
  0x00,
  0xb2,
  number,
  sfi * 8 + 4,
  le,
];

export const initialiseCommand = (operation, amount) =>
  fromHex(INITIALISE[operation].header + uintHex(amount, 4));
