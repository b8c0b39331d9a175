export default {
  fareClasses: { ADULT: 'Adult', YOUTH: 'Youth', CHILD: 'Child' },
  noBalance: {
    PASS: 'Travel pass, no balance',
    POSTPAID: 'Post-pay card, no balance',
    PREPAID: 'The card gave no balance',
  },
  expires: 'Expires {{month}}',
  expired: 'Expired {{month}}',
  low: 'Low balance',
  readOnly: 'This card supports balance check only',
  viewOnly: 'This card cannot be recharged here',
  recharge: 'Recharge',
  scanAgain: 'Read the card again',
  nickname: 'Nickname',
  addNickname: 'Add a nickname',
  tabs: { Transactions: 'Transactions', Rides: 'Rides' },
  kinds: { RECHARGE: 'Recharge', PAYMENT: 'Payment' },
  modes: { BUS: 'Bus', SUBWAY: 'Subway', OTHER: 'Other transport' },
  noDate: 'No date on card',
  balanceAfter: 'Balance {{amount}}',
  boarded: 'On {{time}}',
  alighted: 'Off {{time}}',
  stopNumber: 'Stop {{number}}',
  noStop: 'Stop not recorded',
  noBoarding: 'No tap-on recorded',
  noAlighting: 'No tap-off recorded',
  noFare: 'Fare not recorded',
  spending: {
    thisMonth: 'Spent this month',
    chart: 'Spending by month: {{months}}',
    undated: 'Not counted: {{amount}} with no date on the card',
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
  limit: {
    txns: 'The card holds only its last 20 records, so read it often. This phone keeps the latest {{limit}} transactions.',
    rides:
      'The card holds only its last 20 taps, so read it often. This phone keeps the latest {{limit}} rides.',
  },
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
