export default {
  title: 'Check card',
  done: 'Card read',
  unfinished: 'That did not finish',
  notSaved: 'The history was not read, so nothing was saved.',
  noBalance: 'No balance to show',
  pending: {
    load: 'Pending load found',
    debit: 'Unfinished shop payment found',
    keepStill: 'Keep the card still while we finish it.',
    offline: 'A load is waiting',
    offlineHint:
      'Connect to the internet and hold the card again. Your money is safe.',
    offlineDebit: 'A shop payment is waiting',
    unknownDebit: 'The shop payment is not settled yet',
    unknownDebitHint: 'Hold the card again: it is never charged twice.',
    bought: 'Your shop payment went through',
    seeCard: 'See the card',
  },
  paused: {
    OFF: {
      title: 'Waiting for NFC',
      message: 'Reading starts as soon as it is on.',
    },
    UNSUPPORTED: {
      title: 'Use a phone that has NFC',
      message: 'Cards are read by touch, so they cannot be added by number.',
    },
  },
  errors: {
    CARD_MOVED: {
      title: 'Card moved, try again',
      hint: 'Keep the card flat and still until it has been read.',
    },
    CARD_UNSUPPORTED: {
      title: 'Card type not supported',
      hint: 'Try a Korean transit card, away from other cards. Some older and bank-issued ones cannot be read.',
    },
    NFC_TIMEOUT: {
      title: 'No card found',
      hint: 'Take off a thick case and remove any other cards from it. The best spot differs from phone to phone.',
    },
    NFC_CANCELLED: {
      title: 'Reading stopped',
      hint: 'Try again when the card is ready.',
    },
    NFC_EXPIRED: {
      title: 'That took too long',
      hint: 'Check your connection, and hold the card again.',
    },
    NFC_BUSY: {
      title: 'NFC is busy',
      hint: 'Close any payment app that is using it, then try again.',
    },
    UNKNOWN: {
      title: 'The card could not be read',
      hint: 'Nothing on it was changed. Try again.',
    },
  },
};
