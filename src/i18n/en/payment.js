export default {
  amount: { title: 'Amount', presets: 'Usual amounts' },
  card: {
    title: 'Card',
    change: 'Change card',
    choose: 'Choose a card',
    scan: 'Scan a card',
    scanAnother: 'Scan another card',
    none: 'Hold your card to the phone once, so that we know which one it is.',
    readOnly: 'This card supports balance check only.',
  },
  slideHint: 'Slide to the right, or activate to confirm.',
  receipt: 'Receipt',
  sandbox: 'Test mode: no real money moves.',
  total: 'To pay',
  continue: 'Pay {{amount}}',
  method: {
    title: 'Pay with',
    label: 'Payment method',
    choose: 'Choose',
    sheet: 'Payment methods',
    hints: {
      CREDIT_CARD: 'Credit or debit, issued in Korea',
      PHONE_BILLING: 'Added to your phone bill',
      OK_CASHBAG: '1 point is ₩1',
      ACCOUNT_TRANSFER: 'Straight from your bank',
      CULTURELAND: 'Gift certificate',
      BOOKNLIFE: 'Gift certificate',
      SMART_MUNSANG: 'Gift certificate',
      HAPPY_MONEY: 'Gift certificate',
      MOBILE_PAY: 'Approve on the provider’s page',
      REWARD_CASH: 'Nothing else is charged',
    },
    next: {
      CODE: 'Next, a code is texted to you to confirm the payment.',
      APPROVAL:
        'The provider’s page opens next. Approve there, then come back.',
    },
    notKept: 'These details are used once and never saved.',
  },
  reward: {
    title: 'Reward cash',
    have: '{{amount}} available',
    label: 'Reward cash to use',
    all: 'Use all',
    none: 'Use none',
  },
  confirm: {
    title: 'Confirm payment',
    amount: 'Amount',
    slide: 'Slide to pay {{amount}}',
    slideReward: 'Slide to pay with reward cash',
  },
  unlock: {
    CANCELLED: 'Unlock the phone to use a saved method.',
    FAILED: 'The phone could not confirm that it is you. Try again.',
    NO_LOCK: 'Set a screen lock on this phone to use a saved method.',
  },
  paying: 'Paying',
  refused: 'The payment did not go through',
  otherMethod: 'Try another method',
  code: {
    title: 'Enter the code',
    message:
      'We texted you a code to confirm {{amount}}. Enter it within 3 minutes.',
  },
  approval: {
    title: 'Approve the payment',
    message: 'Approve {{amount}} on the provider’s page, then come back here.',
    open: 'Open the provider’s page',
  },
  checking: {
    title: 'Checking your payment',
    message:
      'Do not pay again. You can leave this screen: you will not be charged twice, and Home will show the result.',
    leave: 'Go to Home',
  },
  cancel: {
    action: 'Cancel payment',
    title: 'Cancel this payment?',
    message: 'Nothing will be charged, and you can choose another method.',
    keep: 'Keep going',
  },
  earlier: {
    EARLIER_PAYMENT_MADE: 'Your earlier payment went through',
    EARLIER_PAYMENT_OPEN: 'An earlier payment is still open',
    see: 'See it',
  },
};
