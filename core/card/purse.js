import { fromHex, toHex, uintAt } from './bytes.js';
import {
  AIDS,
  ceilingOf,
  CONFIG_AID,
  identify,
  isForeign,
  LEGAL_MAX_BALANCE,
} from './cardTypes.js';
import { BALANCE_COMMANDS, selectCommand } from './commands.js';
import { cardUnsupported } from './errors.js';
import { parseConfig, parsePurseInfo } from './selectReplies.js';
import { exchange, OK } from './transport.js';

// Each wrong guess costs a command.
const MOST_GUESSES = 2;

const distinct = values => [...new Set(values.filter(Boolean))];

/** The card's reply, or null if it has no such application. */
export async function select(transceive, aid) {
  const { data, status } = await exchange(transceive, selectCommand(aid));
  return status === OK ? data : null;
}

/** What the config DF says, which may be nothing. It leaves no purse selected. */
export async function readConfig(transceive) {
  const reply = await select(transceive, CONFIG_AID);
  const config = reply && parseConfig(reply);
  return config ? { ...config, reply: toHex(reply) } : {};
}

async function selectKoreanPurse(transceive, aid, config, declaredTypes) {
  const reply = await select(transceive, aid);
  const info = reply && { ...(parsePurseInfo(reply) ?? config?.info), aid };
  if (!info?.number || isForeign(info, Boolean(config?.aid))) {
    return null;
  }
  const isWon = info.purse === 'PREPAID' && info.statedMax <= LEGAL_MAX_BALANCE;
  return {
    ...identify(info, declaredTypes),
    ...info,
    // From our own table only: a row that a server declares names no command.
    balanceCommand: identify(info).balanceCommand,
    maxBalance: isWon ? info.statedMax : null,
    fci: toHex(reply),
    config,
  };
}

/** Null if no command is answered. What a pass or a post-pay card answers is not money. */
async function withBalance(transceive, purse, likeliestCommand) {
  if (purse.purse !== 'PREPAID') {
    return withoutBalance(purse);
  }
  for (const command of distinct([likeliestCommand, ...BALANCE_COMMANDS])) {
    const { data, status } = await exchange(transceive, fromHex(command));
    if (status === OK && data.length === 4) {
      const won = uintAt(data, 0, 4);
      const balance = won <= ceilingOf(purse) ? won : null;
      return { ...purse, balance, balanceCommand: command };
    }
  }
  return null;
}

const withoutBalance = purse => ({
  ...purse,
  balance: null,
  balanceCommand: null,
});

async function guessPurse(transceive, shortcuts, declaredTypes) {
  const aids = distinct([...shortcuts.map(({ aid }) => aid), AIDS.TMONEY]);
  for (const aid of aids.slice(0, MOST_GUESSES)) {
    const purse = await selectKoreanPurse(transceive, aid, null, declaredTypes);
    if (purse) {
      const shortcut = shortcuts.find(each => each.aid === aid);
      const command = shortcut?.balanceCommand ?? purse.balanceCommand;
      return withBalance(transceive, purse, command);
    }
  }
  return null;
}

async function findPurse(transceive, declaredTypes) {
  const named = await readConfig(transceive);
  for (const aid of distinct([named.aid, ...Object.values(AIDS)])) {
    const config = named.aid === aid ? named : {};
    const purse = await selectKoreanPurse(
      transceive,
      aid,
      config,
      declaredTypes,
    );
    if (purse) {
      const answered = await withBalance(
        transceive,
        purse,
        config.balanceCommand,
      );
      if (answered || purse.type !== 'OTHER') {
        return answered ?? withoutBalance(purse);
      }
      break;
    }
  }
  throw cardUnsupported();
}

/**
 * Selects the card's purse, says what it is and gives its balance. The purse
 * stays selected. Its `config` is null if a shortcut spared asking for it.
 */
export async function openPurse(transceive, shortcuts, declaredTypes) {
  const guessed =
    shortcuts.length > 0 &&
    (await guessPurse(transceive, shortcuts, declaredTypes));
  return (
    guessed || {
      ...(await findPurse(transceive, declaredTypes)),
      wasMisguessed: shortcuts.length > 0,
    }
  );
}

/** The way to this card's balance without its config DF; null if only that gives its number. */
export const shortcutTo = ({ aid, fci, balanceCommand = null }) =>
  fci && !parsePurseInfo(fromHex(fci)) ? null : { aid, balanceCommand };
