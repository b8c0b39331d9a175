import { fromHex, toHex, uintHex } from '../card/bytes.js';
import { capabilityOf, identify } from '../card/cardTypes.js';
import { counterOf } from '../card/keys.js';
import { parseConfig, parsePurseInfo } from '../card/selectReplies.js';
import { respond } from './chip.js';
import { MONEY_LOG, recordsOf } from './files.js';
import { checkImage } from './image.js';
import { HANPAY, isSandboxNumber, WRITE_HEADERS } from './invented.js';
import { blankImage, SIMULATED_TYPES } from './profiles.js';
import { alight, board, pay, topUp } from './terminals.js';

const STATE_VERSION = 1;
const FIRST_MORNING = Date.parse('2026-01-05T07:00:00+09:00');

const copy = value => JSON.parse(JSON.stringify(value));

/** True for the one command of a load or a debit that moves the money. */
export const isWriteCommand = command =>
  Object.values(WRITE_HEADERS).includes(toHex(command.slice(0, 5)));

const isDue = (when, command, count) =>
  typeof when === 'function' ? when(command) : when === count;

function createCard(state) {
  let currentTap = null;

  function enterField({ leaveBefore, leaveAfter, script } = {}) {
    const session = { inPurse: false, pending: null, waiting: null };
    const commands = [];
    currentTap = session;

    function leave() {
      if (currentTap === session) {
        currentTap = null;
      }
    }
    function checkInField(when, command) {
      if (isDue(when, command, commands.length)) {
        leave();
      }
      if (currentTap !== session) {
        throw new Error('Tag was lost');
      }
    }
    async function transceive(command) {
      commands.push(command);
      checkInField(leaveBefore, command);
      const reply = fromHex(respond(state, session, toHex(command)));
      checkInField(leaveAfter, command);
      const scripted = script?.(command, reply, commands.length) ?? reply;
      return typeof scripted === 'string' ? fromHex(scripted) : scripted;
    }
    return { transceive, commands, leave };
  }

  // To reach a gate or a shop, the card has to leave the phone.
  const atTerminal =
    action =>
    (...args) => {
      currentTap = null;
      return action(state, ...args);
    };

  const card = {
    type: state.type,
    number: state.number,
    aid: state.aid,
    get balance() {
      return state.purse === 'PREPAID' ? state.balance : null;
    },
    /** The time of its last use, in milliseconds. */
    get clock() {
      return state.clock;
    },
    enterField,
    // Each of these says whether the terminal took the card.
    board: atTerminal(board),
    alight: atTerminal(alight),
    pay: atTerminal(pay),
    topUp: atTerminal(topUp),
    ride(options = {}) {
      const boarded = card.board(options);
      if (boarded && options.alightStop !== null) {
        card.alight(options);
      }
      return boarded;
    },
    books: () => state.books.map(movement => ({ ...movement })),
    toJSON: () => copy(state),
  };
  return card;
}

function stateFrom(image, { type, seed = 0, quirks = {} }) {
  const info =
    parsePurseInfo(fromHex(image.fci ?? '')) ??
    parseConfig(fromHex(image.config ?? ''))?.info;
  const brand = identify({ aid: image.aid, issuer: info?.issuer }, [HANPAY]);
  const balance = image.balance === null ? null : parseInt(image.balance, 16);
  const counters = recordsOf(image, MONEY_LOG)
    .filter(record => /^0[12].{50}/.test(record))
    .map(counterOf);
  return {
    version: STATE_VERSION,
    ...copy(image),
    type: type ?? brand.type,
    number: info?.number ?? null,
    issuer: info?.issuer,
    purse: info?.purse,
    maxBalance: info?.statedMax ?? 500_000,
    takesWrites:
      isSandboxNumber(info?.number) &&
      info.purse === 'PREPAID' &&
      balance !== null &&
      capabilityOf(brand.type) === 'FULL',
    balance,
    counter: Math.max(0, ...counters),
    seed,
    randoms: 0,
    quirks,
    clock: FIRST_MORNING,
    leg: { journey: 0, transfers: 0, journeyFare: 0, isOpen: false },
    books: [],
  };
}

function defaultNumber(type, seed) {
  const serial = [...String(seed)].reduce(
    (sum, letter) => (sum * 131 + letter.charCodeAt(0)) % 1e10,
    0,
  );
  const family = String(SIMULATED_TYPES.indexOf(type) + 1).padStart(2, '0');
  return `9999${family}${String(serial).padStart(10, '0')}`;
}

/**
 * A new card, whose opening balance is its first top-up.
 * `quirks` are habits of real cards: `noConfig`, `getResponse` (61xx), `exactLe`
 * (6Cxx), `padWith` ('00' or 'FF') and `cutMoneyRecordsTo` (bytes).
 */
export function createSimulatedCard({
  type = 'TMONEY',
  seed = 0,
  number = defaultNumber(type, seed),
  balance = 0,
  maxBalance = 500_000,
  fareClass = 'ADULT',
  quirks = {},
} = {}) {
  if (!/^\d{16}$/.test(number)) {
    throw new RangeError('A card number has 16 digits');
  }
  const image = blankImage({ type, number, fareClass, maxBalance });
  const config = quirks.noConfig ? null : image.config;
  const state = stateFrom({ ...image, config }, { type, seed, quirks });
  if (balance > maxBalance) {
    throw new RangeError(`This card holds at most ${maxBalance} won`);
  }
  if (balance > 0) {
    topUp(state, balance);
  }
  return createCard(state);
}

export const cardFromImage = json =>
  createCard(stateFrom(checkImage(json), {}));

/** The image of a card as it is now. */
export function imageOf(card) {
  const { config, aid, fci, balanceCommand, balance, records } = card.toJSON();
  const balanceReply = balance === null ? null : uintHex(balance, 4);
  return { config, aid, fci, balanceCommand, balance: balanceReply, records };
}

export function restoreCard(json) {
  if (json?.version !== STATE_VERSION) {
    throw new Error('This is not a saved simulated card');
  }
  return createCard(copy(json));
}
