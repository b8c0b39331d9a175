export default {
  title: 'Recharge',
  continue: 'Continue',
  ask: 'Ask someone to pay',
  onto: '{{amount}} onto {{card}}',
  afterWaiting: 'Includes {{amount}} already waiting to be loaded.',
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
    charged: 'Charged',
    paidBy: 'Paid by',
    someoneElse: 'The person you asked',
    remainder: 'Left on the certificate',
    refundAt: 'Refunded if not loaded by',
    paidAt: 'Paid',
    reference: 'Reference',
  },
  load: {
    title: 'Load the card',
    paid: '{{amount}} is paid for',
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
    confirming: 'Confirming the load',
    confirmingHint:
      'The card has answered, and we are telling the server. You can put the card away; this finishes once you are online.',
    paused: 'Your money is safe',
    pausedHint: 'Any later check of this card loads it.',
    again: 'Hold card again',
    later: 'Load later',
  },
  states: {
    CREATED: {
      badge: 'Checking',
      title: 'Checking your payment',
      note: 'Do not pay again. If it is not completed, nothing is charged.',
    },
    PAID: {
      badge: 'Ready to load',
      title: 'Paid, not on the card yet',
      titlePayer: 'Paid, not on the card yet',
      note: 'Hold the card to this phone to load it.',
      notePayer: 'It is loaded when they hold their card to their phone.',
    },
    LOADING: {
      badge: 'To confirm',
      title: 'The load is not confirmed yet',
      note: 'Your money is safe. Hold the card again: it is never loaded twice.',
      notePayer: 'Your money is safe. Their next tap of the card settles it.',
    },
    LOADED: { badge: 'Loaded', title: 'Recharge complete', note: '' },
    FAILED: {
      badge: 'Not paid',
      title: 'The payment did not go through',
      note: 'Nothing was charged.',
    },
    REFUNDING: {
      badge: 'Refunding',
      title: 'Being refunded',
      note: 'The money is going back the way you paid.',
      noteRequester: 'The money is going back to the person who paid.',
    },
    REFUNDED: {
      badge: 'Refunded',
      title: 'Refunded',
      note: 'It was not loaded, so the money went back the way you paid.',
      noteRequester:
        'It was not loaded, so the money went back to the person who paid.',
    },
    OPERATOR: {
      badge: 'In review',
      title: 'We are looking into this',
      note: 'It could not be settled automatically. Our staff will confirm the load or refund it. There is nothing you need to do.',
    },
  },
  rewardBack: '{{amount}} of it returns as reward cash.',
  loadNow: 'Load now',
  support: 'Contact support',
  cancel: {
    action: 'Cancel and refund',
    title: 'Cancel this recharge?',
    message:
      '{{amount}} goes back now to whoever paid, the way they paid, and nothing is loaded.',
    keep: 'Keep it',
  },
  list: {
    title: 'Recharge history',
    roles: { PAYER: 'For someone else', REQUESTER: 'Paid for you' },
    empty: {
      title: 'No recharges yet',
      message:
        'Every recharge shows here, with its receipt and where its money is.',
    },
  },
  banners: {
    PAID: {
      title: '{{amount}} is waiting to be loaded',
      message: '{{card}}. Refunded if not loaded by {{when}}.',
    },
    LOADING: {
      title: 'Confirm your {{amount}} load',
      message: 'Your money is safe. Hold {{card}} again to finish.',
    },
    see: 'See details',
    more: '{{number}} more waiting',
    debit: {
      title: 'A shop payment needs your card',
      message:
        'Hold the card again to finish buying {{name}}. It is never charged twice.',
    },
    voucher: {
      title: 'Your voucher is on its way',
      message: '{{name}} is paid for.',
    },
    found: {
      PENDING: {
        title: 'Checking your payment',
        message: 'Do not pay again. The result will show here.',
      },
      MADE: {
        title: 'Your payment went through',
        message: 'You do not need to pay again.',
      },
      FAILED: {
        title: 'Your payment did not go through',
        message: 'Nothing was charged.',
      },
    },
  },
};
