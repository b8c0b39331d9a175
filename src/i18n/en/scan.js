export default {
  title: 'Check card',
  done: 'Card read',
  notSaved: 'The history was not read, so nothing was saved.',
  noBalance: 'No balance to show',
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
