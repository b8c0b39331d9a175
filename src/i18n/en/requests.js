export default {
  title: 'Requests',
  one: 'Recharge request',
  tabs: { sent: 'Sent', received: 'Received' },
  empty: {
    sent: {
      title: 'Ask someone to pay',
      message:
        'They get a link by text and can pay without the app. Then you hold your card to load it.',
    },
    received: {
      title: 'No one has asked you yet',
      message: 'Requests sent to your number show here, to pay or decline.',
    },
  },
  listFailed: 'Requests could not be loaded',
  openFailed: 'The request could not be opened',
  notTheirs: {
    title: 'No such request for this number',
    message:
      'You are signed in as {{phone}}. A request opens only for the number that it was sent to.',
    action: 'Sign in with another number',
  },
  formerUser: 'Deleted account',
  verified: 'Verified number',
  paying: 'Being paid',
  endings: { WITHDRAWN: 'Withdrawn', REFUNDED: 'Refunded' },
  ownReasons: {
    PAYER: {
      DECLINED: 'You declined this request.',
      REFUNDED: 'It was not loaded, so you were refunded.',
    },
    REQUESTER: { WITHDRAWN: 'You withdrew this request.' },
  },
  from: 'From',
  to: 'To',
  left: {
    hours: '{{hours}} h left',
    minutes: '{{minutes}} min left',
    moments: 'Under a minute left',
  },
  line: {
    paying: 'Payment in progress',
    PAID: { REQUESTER: 'Ready to load', PAYER: 'Not loaded yet' },
    LOADED: { REQUESTER: 'On your card', PAYER: 'On their card' },
  },
  progress: 'Progress',
  steps: {
    SENT: 'Request sent',
    received: 'Request received',
    reminded: 'Reminder sent',
    toPay: 'Waiting for payment',
    toPayBy: 'Expires: {{at}}',
    paying: 'Payment in progress',
    PAID: 'Paid',
    toLoad: 'Waiting for the card',
    toLoadBy: 'Refunded if not loaded by {{at}}',
    ahead: 'Then it is loaded on the card',
    LOADED: 'Loaded on the card',
    DECLINED: 'Declined',
    TIMED_OUT: 'Expired',
    WITHDRAWN: 'Withdrawn',
    REFUNDED: 'Refunded',
    ACCOUNT_DELETED: 'Closed',
  },
  share: 'Share link',
  shareText:
    'Could you pay for a {{amount}} recharge of my transit card? {{link}}',
  loadNow: 'Load now',
  askAgain: 'Ask again',
  pay: 'Pay {{amount}}',
  sent: {
    justSent: {
      title: 'We texted them the link',
      message:
        'You can share it in a chat too. It opens only for their number.',
    },
    paying: {
      title: 'They are paying now',
      message: 'This page changes as soon as it goes through.',
    },
    PAID: {
      title: 'Paid, and ready to load',
      message: 'Hold your card to the phone to put the money on it.',
    },
    held: {
      title: 'This cannot be loaded now',
      message: 'It is being refunded or checked. The receipt says more.',
    },
    LOADED: {
      title: 'The money is on your card',
      message: 'The payer can see that it arrived.',
    },
  },
  received: {
    stranger: {
      title: 'This number is not in your contacts',
      message:
        'Anyone can choose any name. Pay only if you know whose number it is.',
    },
    paying: {
      title: 'Your payment is being confirmed',
      message: 'Do not pay again. This page changes once it is settled.',
    },
    unfinished: {
      title: 'You have a payment under way',
      message: 'Finish it where you began it, or cancel it to start again.',
    },
    PAID: {
      title: 'You paid. It is not on the card yet',
      message: 'It is loaded when they hold the card to their phone.',
    },
    LOADED: {
      title: 'It arrived',
      message: 'The money you paid is on their card.',
    },
    blocked: {
      title: 'You blocked this number',
      message: 'It cannot send you requests.',
    },
  },
  actions: {
    decline: {
      label: 'Decline',
      title: 'Decline this request?',
      message: 'We will text {{who}} that you declined.',
      confirm: 'Decline',
      done: 'Request declined',
    },
    block: {
      label: 'Block this number',
      title: 'Block this number?',
      message:
        '{{who}} can no longer ask you. If this request is still open, it is declined.',
      confirm: 'Block',
      done: 'Number blocked',
    },
    unblock: { label: 'Unblock this number', done: 'Number unblocked' },
    withdraw: {
      label: 'Withdraw request',
      title: 'Withdraw this request?',
      message: '{{who}} will no longer be able to pay it.',
      confirm: 'Withdraw',
      done: 'Request withdrawn',
    },
    remind: {
      label: 'Remind',
      title: 'Send a reminder?',
      message: 'We will text {{who}} the link again. You can do this once.',
      confirm: 'Remind',
      done: 'Reminder sent',
    },
    cancelPayment: {
      label: 'Cancel payment',
      title: 'Cancel this payment?',
      message: 'Nothing is charged, and you can pay another way.',
      confirm: 'Cancel payment',
      done: 'Payment cancelled',
    },
  },
  checkout: { title: 'Pay for a recharge', for: 'For', card: 'Card' },
  receipt: 'View receipt',
  new: {
    title: 'New request',
    who: 'Who to ask',
    phone: 'Their mobile number',
    recent: 'Recently asked',
    words: 'What they will see',
    message: 'Message (optional)',
    messageExample: 'For the bus to school',
    name: 'Your name (optional)',
    nameHint: 'Always shown with your number, {{phone}}.',
    noPayer: 'Enter the number of the person to ask.',
    yourself: 'That is your own number. Choose someone else to ask.',
    noCard: 'Choose the card to recharge.',
    notSaved: 'This card is not saved on this phone. Scan it, or use another.',
    alreadyOpen: {
      title: 'This card already has an open request',
      message: 'Load or withdraw it first, or choose another card.',
      action: 'View that request',
    },
    review: 'Review',
    reviewTitle: 'Send this request?',
    shownAs: 'You appear as',
    terms:
      'We text them a link, and they have 72 hours to pay. Once they do, hold your card to this phone within 24 hours.',
    send: 'Send request',
    unsure:
      'We could not tell whether it was sent. Sending again is safe: a card takes one request at a time.',
  },
};
