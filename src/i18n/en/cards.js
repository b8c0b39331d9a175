export default {
  fareClasses: { ADULT: 'Adult', YOUTH: 'Youth', CHILD: 'Child' },
  noBalance: {
    PASS: 'Travel pass, no balance',
    POSTPAID: 'Post-pay card, no balance',
    PREPAID: 'Balance not available',
  },
  expired: 'This card expired in {{month}}',
  low: 'Low balance',
  oneJourneyLeft: '1 journey left',
  journeysLeft: 'About {{journeys}} journeys left',
  readOnly: 'This card supports balance check only',
  viewOnly: 'This card cannot be recharged here',
  recharge: 'Recharge',
  scanAgain: 'Read the card again',
  nickname: 'Nickname',
  addNickname: 'Add a nickname',
  tabs: { Transactions: 'Transactions', Rides: 'Rides' },
  kinds: {
    RECHARGE: 'Recharge',
    PAYMENT: 'Payment',
    FARE: 'Fare',
    SURCHARGE: 'Surcharge',
  },
  modes: { BUS: 'Bus', SUBWAY: 'Subway', OTHER: 'Other transport' },
  noDate: 'No date on card',
  noTime: 'No time',
  balanceAfter: 'Balance {{amount, won}}',
  boarded: 'Boarded at {{time}}',
  alighted: 'Got off at {{time}}',
  stop: {
    unnamed: 'Unknown stop',
    number: 'Code {{number}}',
    unrecorded: 'Stop not recorded',
    noTap: { board: 'No tap-on recorded', alight: 'No tap-off recorded' },
  },
  transfer: 'Transfer',
  withSurcharge: 'incl. {{amount, won}} surcharge',
  noFare: 'Fare not recorded',
  noCharge: 'No charge',
  atLeast: 'At least {{amount, won}}',
  notKnown: 'Not known',
  period: {
    between: '{{from}} to {{to}}',
    from: 'From {{from}}',
    upTo: 'Up to {{to}}',
  },
  hole: {
    title: 'Not seen: {{sums}}',
    noSum: 'Some records were not seen',
    exact: {
      spent: '{{amount, won}} spent',
      recharged: '{{amount, won}} recharged',
    },
    atLeast: {
      spent: 'at least {{amount, won}} spent',
      recharged: 'at least {{amount, won}} recharged',
    },
  },
  spending: {
    thisMonth: 'Spent this month',
    undated: 'Another {{amount, won}} was spent, in a month that is not known.',
  },
  month: {
    spentWith: 'Spent with {{card}}',
    incomplete:
      'Some of this month may not have been seen. These totals count only what the card confirms.',
    fares: 'Fares',
    other: 'Other spending',
    unseen: 'Spent, details not seen',
    recharged: 'Recharges',
    noneKnown: 'None confirmed',
    empty: 'No records for this month',
    unplaced: {
      title: 'Not counted',
      message: 'These may belong to this month or to another.',
    },
    share: 'Share statement (CSV)',
  },
  info: {
    title: 'Card number and details',
    number: 'Card number',
    copy: 'Copy the number',
    copied: 'Card number copied',
    type: 'Type',
    fareClass: 'Fare class',
    expiry: 'Valid until',
    usualFare: 'Usual fare',
  },
  image: {
    share: 'Share as a card image',
    hint: 'A file of the card’s raw data, for reporting a wrong reading',
    warning: {
      title: 'This file holds your rides',
      message:
        'Whoever gets it can see where and when you last travelled, and the balance. The card number is replaced.',
      confirmLabel: 'Share',
    },
  },
  backup: {
    title: 'Save or restore cards',
    hint: 'Take your history to a new phone',
    save: {
      title: 'Save',
      message:
        'Your cards’ history is kept only on this phone, even when you are signed in. The file holds your card numbers and rides, so keep it somewhere private.',
      action: 'Save to a file',
      done: 'Saved. Cards in the file: {{cards}}',
    },
    restore: {
      title: 'Restore',
      message:
        'Choose a file that this app saved. Its cards and history join those on this phone: nothing is erased or listed twice.',
      action: 'Restore from a file',
      done: 'Restored. Cards in the file: {{cards}}. New to this phone: {{added}}.',
    },
  },
  fileErrors: {
    BACKUP_NOT_OURS:
      'This is not a file of cards saved by this app. Nothing was changed.',
    BACKUP_DAMAGED:
      'This file is damaged. Nothing was changed. Save a new one on the old phone.',
    BACKUP_NEWER:
      'A newer version of the app saved this file. Nothing was changed. Update the app and try again.',
    BACKUP_TOO_LARGE: 'This file is too large to restore. Nothing was changed.',
    FILE_TOO_LARGE: '$t(cards.fileErrors.BACKUP_TOO_LARGE)',
    HISTORY_UNREADABLE:
      'A history on this phone could not be opened. Nothing was changed. Reopen the app and try again.',
    CARD_IMAGE_NEEDS_READ: 'Read the card once more, then share it.',
    UNKNOWN:
      'The file could not be opened or written. Check the phone’s free space and try again.',
  },
  empty: {
    txns: {
      title: 'No transactions on this card',
      message:
        'Recharges and payments show here after you read the card again. Some cards keep none.',
    },
    rides: {
      title: 'No rides on this card',
      message:
        'Read the card again after a bus or subway ride. Some cards keep none.',
    },
  },
  readOften:
    'A card holds only about its last 20 records, so read it often. This phone keeps all that it has read.',
  historyFailed: {
    title: 'The history could not be opened',
    message: 'It has not been erased.',
  },
  gone: {
    title: 'This card is not on this phone',
    message: 'Check the card to add it.',
  },
  list: {
    title: 'My cards',
    add: 'Add a card',
    emptyTitle: 'No cards yet',
    emptyMessage: 'Every card that you check is kept here with its history.',
    rename: 'Rename',
    renameCard: 'Rename {{card}}',
    forget: 'Forget',
    forgetCard: 'Forget {{card}}',
    forgetTitle: 'Forget {{card}}?',
    forgetMessage:
      'Its nickname and saved history are erased from this phone. The money on the card is not affected.',
    forgotten: 'Card forgotten',
    forgetFailed: 'The card could not be forgotten. Try again.',
  },
};
