import { toHex } from './bytes.js';
import { cardMoved } from './errors.js';

export const OK = '9000';

const MORE_DATA = 0x61;
const WRONG_LENGTH = 0x6c;
const MAX_PIECES = 8;

async function transmit(transceive, command) {
  let reply;
  try {
    reply = Array.from(await transceive(command));
  } catch (cause) {
    throw cardMoved(cause);
  }
  const [sw1, sw2] = reply.slice(-2);
  // A reply that does not end in a status word was cut off on the way.
  if (reply.length < 2 || ![0x6, 0x9].includes(sw1 >> 4)) {
    throw cardMoved();
  }
  return { data: reply.slice(0, -2), sw1, sw2 };
}

function withLe(command, le) {
  const bodyLength = command.length === 5 ? 4 : 5 + command[4];
  return [...command.slice(0, bodyLength), le];
}

/**
 * Sends one ISO 7816-4 command and follows up 6Cxx and 61xx.
 * Resolves to the whole `data`, the last `status` in hex, and the `le` that the
 * card insisted on, if it did.
 */
export async function exchange(transceive, command) {
  let reply = await transmit(transceive, command);
  let le;
  if (reply.sw1 === WRONG_LENGTH) {
    le = reply.sw2;
    reply = await transmit(transceive, withLe(command, le));
  }
  let { data } = reply;
  for (let pieces = 0; reply.sw1 === MORE_DATA; pieces++) {
    if (pieces === MAX_PIECES) {
      throw cardMoved();
    }
    reply = await transmit(transceive, [0x00, 0xc0, 0x00, 0x00, reply.sw2]);
    data = data.concat(reply.data);
  }
  return { data, status: toHex([reply.sw1, reply.sw2]), le };
}
