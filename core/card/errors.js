export const failure = (code, message, fields) =>
  Object.assign(new Error(message), { code, ...fields });

export const cardMoved = cause =>
  failure('CARD_MOVED', 'Card moved, try again', { cause });

export const cardUnsupported = () =>
  failure('CARD_UNSUPPORTED', 'Card type not supported');

export const cardRefused = statusWord =>
  failure('CARD_REFUSED', `The card answered ${statusWord}`, { statusWord });
