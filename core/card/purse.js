import { MAX_CARD_BALANCE } from '../rules/amounts.js';
import { fromHex, uintAt } from './bytes.js';
import {
  AIDS,
  CONFIG_AID,
  identify,
  isForeign,
  LEGAL_MAX_BALANCE,
} from './cardTypes.js';
import { BALANCE_COMMANDS, selectCommand } from './commands.js';
import { cardUnsupported } from './errors.js';
import { parseConfig, parsePurseInfo } from './selectReplies.js';
import { exchange, OK } from './transport.js';

const USUAL_RIDE_SFI = 3;

const distinct = values => [...new Set(values.filter(Boolean))];

async function select(transceive, aid) {
  const { data, status } = await exchange(transceive, selectCommand(aid));
  return status === OK ? data : null;
}

function describePurse(info, config, declaredTypes) {
  const isWon = info.purse === 'PREPAID' && info.statedMax <= LEGAL_MAX_BALANCE;
  const maxBalance = isWon ? info.statedMax : null;
  return {
    ...identify(info, declaredTypes),
    ...info,
    maxBalance,
    // Any sum above this is a misread, or a layout that we do not know.
    ceiling: Math.max(maxBalance ?? LEGAL_MAX_BALANCE, MAX_CARD_BALANCE),
    balanceCommands: distinct([config?.balanceCommand, ...BALANCE_COMMANDS]),
    rideSfi: config?.rideSfi ?? USUAL_RIDE_SFI,
  };
}

/** Selects the card's purse and says what it is. The purse stays selected. */
export async function findPurse(transceive, declaredTypes) {
  const config = parseConfig((await select(transceive, CONFIG_AID)) ?? []);
  for (const aid of distinct([config?.aid, ...Object.values(AIDS)])) {
    const reply = await select(transceive, aid);
    const itsConfig = config?.aid === aid ? config : null;
    const info = reply && (parsePurseInfo(reply) ?? itsConfig?.info);
    if (info?.number && !isForeign({ ...info, aid }, Boolean(itsConfig))) {
      return describePurse({ ...info, aid }, itsConfig, declaredTypes);
    }
  }
  throw cardUnsupported();
}

/** The balance in won, or null. What a pass or a post-pay card answers is not money. */
export async function readBalance(transceive, purse) {
  if (purse.purse !== 'PREPAID') {
    return null;
  }
  for (const command of purse.balanceCommands) {
    const { data, status } = await exchange(transceive, fromHex(command));
    if (status === OK && data.length === 4) {
      const balance = uintAt(data, 0, 4);
      return balance <= purse.ceiling ? balance : null;
    }
  }
  if (purse.type === 'OTHER') {
    throw cardUnsupported();
  }
  return null;
}
