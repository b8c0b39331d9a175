import { fromHex, toHex, uintAt } from './bytes.js';
import { INITIALISE, initialiseCommand, selectCommand } from './commands.js';
import { cardMoved, cardRefused } from './errors.js';
import { parsePurseInfo } from './selectReplies.js';
import { exchange, OK } from './transport.js';

async function demand(transceive, command) {
  const { data, status } = await exchange(transceive, command);
  if (status !== OK) {
    throw cardRefused(status);
  }
  return data;
}

/** Finds out, in one command, which card is on the phone. */
export async function selectPurse(transceive, aid) {
  const { data, status } = await exchange(transceive, selectCommand(aid));
  const info = status === OK ? parsePurseInfo(data) : null;
  return info
    ? { number: info.number, selectReply: toHex(data) }
    : { number: null };
}

/** Asks the selected purse for the signed reply that the issuer needs. Moves no money. */
export async function initialise(transceive, operation, amount) {
  if (!Number.isInteger(amount) || amount < 1 || amount > 0xffffffff) {
    throw new RangeError(`A card cannot move ${amount} won`);
  }
  const { replyLength, balanceOffset } = INITIALISE[operation];
  const reply = await demand(transceive, initialiseCommand(operation, amount));
  if (reply.length < replyLength) {
    throw cardMoved();
  }
  return { initReply: toHex(reply), balance: uintAt(reply, balanceOffset, 4) };
}

/** Passes the issuer's command to the card unchanged. */
export async function relay(transceive, commandHex) {
  return toHex(await demand(transceive, fromHex(commandHex)));
}
