export default {
  title: 'Recharge',
  continue: 'Continue',
  ask: 'Ask someone to pay',
  noNfc: {
    OFF: {
      title: 'NFC is off',
      message:
        'The money reaches the card only when you hold it to the phone with NFC on. If it is not loaded within 24 hours, it is refunded.',
    },
    UNSUPPORTED: {
      title: 'This phone cannot load the card',
      message:
        'You would have to sign in on a phone with NFC and hold the card there. If it is not loaded within 24 hours, it is refunded.',
    },
    anyway: 'Pay anyway',
  },
  rows: {
    card: 'Card',
    newBalance: 'New balance',
    method: 'Payment method',
    reward: 'Reward cash',
    charged: 'Charged',
    paidFor: 'Paid for',
    paidBy: 'Paid by',
    someoneElse: 'Someone else',
    remainder: 'Left on the certificate',
    refundAt: 'Refunded if not loaded by',
    paidAt: 'Paid',
    reference: 'Reference',
    seller: 'Seller',
    sellerNumber: 'Business number',
  },
  paying: {
    title: 'Payment',
    resume: 'Finish paying',
    CODE: {
      title: 'Enter the code',
      message:
        'We texted you a code to confirm {{amount, won}}. Enter it by {{time}}.',
    },
    APPROVAL: {
      title: 'Approve the payment',
      message:
        'Approve {{amount, won}} on the provider’s page, then come back here.',
      open: 'Open the provider’s page',
    },
    CHECKING: {
      title: 'Checking your payment',
      message:
        'Do not pay again. You can leave this screen: you will not be charged twice, and Home will show the result.',
    },
    CANCELLING: {
      title: 'Checking the cancellation',
      message: 'You can leave this screen: Home will show the result.',
    },
    leave: 'Go to Home',
    cancel: {
      action: 'Cancel payment',
      title: 'Cancel this payment?',
      message:
        'You can then choose another method. If it has gone through already, we will tell you.',
      keep: 'Keep going',
    },
    tooLate: 'Too late to cancel',
  },
  earlier: {
    open: 'An earlier payment is still open',
    paid: 'Your earlier payment went through',
    requestPaid: 'This request is already paid',
  },
  load: {
    title: 'Load the card',
    paid: '{{amount, won}} is paid for',
    withOthers: 'This also loads the other {{amount, won}} that is waiting.',
    hold: 'Hold card again',
    holdHint: 'Lay {{card}} on the back of the phone and keep it still.',
    writing: 'Loading. Keep the card still',
    writingHint: 'This takes a second or two.',
    unknown: 'We do not know yet if it loaded',
    unknownHint:
      'Your money is safe. Hold the card again: it is never loaded twice.',
    failed: 'Not loaded yet',
    wrongCard: 'That is a different card',
    wrongCardHint: 'Nothing was written to it. Hold {{card}}.',
    paused: 'Your money is safe',
    pausedHint: 'It loads the next time you check this card.',
    again: 'Hold card again',
    later: 'Load later',
    done: 'You can put the card away',
    alsoLoaded: 'Another {{amount, won}} was loaded with it',
    oneLeft: 'Another recharge was not loaded',
  },
  // By topic (utils/moneyWords.js). A suffix words it for that role.
  stages: {
    UNPAID: {
      badge: 'Not paid',
      title: 'Not paid',
      note: 'Nothing was charged.',
    },
    CODE: {
      badge: 'Code needed',
      title: 'Waiting for your code',
      note: 'Enter the code that was texted to you.',
    },
    APPROVAL: {
      badge: 'To approve',
      title: 'Waiting for your approval',
      note: 'We have not heard from the provider that you approved it.',
    },
    CHECKING: {
      badge: 'Checking',
      title: 'Checking your payment',
      note: 'It may have gone through, so do not pay again.',
    },
    CANCELLING: {
      badge: 'Checking',
      title: 'Checking the cancellation',
      note: 'We do not know yet if it was cancelled.',
    },
    OUTDATED: {
      badge: 'Checking',
      title: 'Getting the result',
      note: 'This recharge is no longer waiting.',
    },
    LAPSED: {
      badge: 'Time is up',
      title: 'The time to load has passed',
      note: 'Unless it was loaded, it is refunded. Go online to see the result.',
    },
    FAILED: {
      badge: 'Not paid',
      title: 'The payment did not go through',
      note: 'Nothing was charged.',
    },
    READY: {
      badge: 'Ready to load',
      title: 'Paid, not on the card yet',
      title_PAYER: 'Paid, not on the card yet',
      note: 'Hold the card to this phone to load it.',
      note_PAYER: 'It is loaded when they hold their card to their phone.',
    },
    UNCONFIRMED: {
      badge: 'To confirm',
      title: 'The load is not confirmed yet',
      note: 'Your money is safe. Hold the card again: it is never loaded twice.',
      note_PAYER:
        'Your money is safe. It is settled when they next hold the card to their phone.',
    },
    ON_CARD: {
      badge: 'Confirming',
      title: 'On the card, being confirmed',
      note: 'You can use the card now. The rest happens by itself.',
    },
    LOADED: { badge: 'Loaded', title: 'Recharge complete', note: '' },
    REFUNDING: { badge: 'Refunding', title: 'Being refunded', note: '' },
    REFUNDED: { badge: 'Refunded', title: 'Refunded', note: '' },
    IN_REVIEW: {
      badge: 'In review',
      title: 'In review',
      note: 'It could not be settled automatically, so Support is looking into it. Whatever was charged and not loaded comes back.',
    },
  },
  orders: {
    unnamed: 'your voucher',
    UNPAID: {
      title: 'The card was not charged for your shop order',
      note: 'Hold {{card}} again to buy {{name}}.',
    },
    CHECKING: {
      title: 'Checking your purchase',
      note: 'The order for {{name}} may have gone through, so do not buy it again.',
    },
    OUTDATED: {
      title: 'Getting the result',
      note: 'The order for {{name}} is no longer waiting.',
    },
    FAILED: {
      title: 'Not bought: {{name}}',
      note: 'Nothing was charged.',
    },
    UNCONFIRMED: {
      title: 'A shop payment needs your card',
      note: 'Hold the card again to finish buying {{name}}. It is never charged twice.',
    },
    ON_CARD: {
      title: 'Paid from the card, being confirmed',
      note: 'The code for {{name}} comes as soon as it is confirmed.',
    },
    ISSUING: {
      title: 'Your voucher is on its way',
      note: 'You have paid for {{name}}.',
    },
    ISSUED: { title: 'Your voucher is ready', note: '{{name}}' },
    REFUNDED: {
      title: 'Refunded: {{name}}',
      note: 'The voucher could not be issued.',
    },
    IN_REVIEW: {
      title: 'In review',
      note: 'Support is looking into your order for {{name}}.',
    },
  },
  refund: {
    reasons: {
      NOT_LOADED: 'It was not loaded in time.',
      NOT_CONFIRMED: 'The payment was confirmed too late.',
      ACCOUNT_DELETED: 'The other person deleted their account.',
      OPERATOR: 'Support decided to refund it.',
    },
    cancelled: {
      ME: 'You cancelled it.',
      PAYER: 'It was cancelled by the payer.',
      OWNER: 'It was cancelled by the card’s owner.',
      OPERATOR: 'It was cancelled by Support.',
      UNKNOWN: 'It was cancelled.',
    },
    toMethod: {
      REFUNDING: 'The money is going back the way you paid.',
      REFUNDED: 'The money went back the way you paid.',
    },
    toPayer: {
      REFUNDING: 'The money is going back to the person who paid.',
      REFUNDED: 'The money went back to the person who paid.',
    },
    asReward: {
      REFUNDING: 'The money is coming back as reward cash.',
      REFUNDED: 'The money came back as reward cash.',
    },
    outside: 'Support repaid you directly.',
    rewardPart: '{{amount, won}} of it returns as reward cash.',
    refused:
      'It could not go back the way you paid. You can take it as reward cash now, or wait for Support.',
    inReview: 'The refund is delayed, and Support is looking into it.',
  },
  loadNow: 'Load now',
  support: 'Contact support',
  share: 'Share',
  cancel: {
    action: 'Cancel and refund',
    title: 'Cancel this recharge?',
    message:
      '{{amount, won}} goes back to whoever paid, the way they paid, and nothing is loaded.',
    keep: 'Keep it',
  },
  takeAsReward: {
    action: 'Take as reward cash',
    title: 'Take the refund as reward cash?',
    message:
      'You get {{amount, won}} of reward cash at once, to spend on recharges or in the shop. It cannot be turned back into money.',
    keep: 'Not now',
  },
  list: {
    title: 'Recharge history',
    roles: { PAYER: 'For someone else', REQUESTER: 'Paid for you' },
    paid: 'Spent {{amount, won}}',
    received: 'Received {{amount, won}}',
    empty: {
      title: 'No recharges yet',
      message:
        'Every recharge shows here, with its receipt and where its money is.',
    },
  },
  banners: {
    READY: {
      title: '{{amount, won}} is waiting to be loaded',
      message: '{{card}}. Refunded if not loaded by {{when}}.',
    },
    UNCONFIRMED: {
      title: 'Confirm your {{amount, won}} load',
      message: 'Your money is safe. Hold {{card}} again to finish.',
    },
    other: { PAYER: 'For {{who}}', REQUESTER: 'From {{who}}' },
    see: 'See details',
    more: '{{number}} more',
  },
  journalDamaged:
    'This phone lost its record of recent payments. Your money is not affected. Look at Recharge history before you pay for the same thing again.',
};
