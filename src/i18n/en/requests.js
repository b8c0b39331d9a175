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
  ownName: 'Calls themselves “{{name}}”',
  badges: {
    UNPAID: 'Waiting',
    NEEDS_USER: 'Being paid',
    CHECKING: 'Being paid',
    READY: 'Paid',
    UNCONFIRMED: 'Not confirmed yet',
    LOADED: 'Loaded',
    REFUNDING: 'Refunding',
    REFUNDED: 'Refunded',
    IN_REVIEW: 'In review',
    DECLINED: 'Declined',
    TIMED_OUT: 'Expired',
    WITHDRAWN: 'Withdrawn',
    ACCOUNT_DELETED: 'Closed',
  },
  stages: {
    REQUESTER: {
      NEEDS_USER: {
        title: 'They are paying now',
        message: 'This page changes as soon as it goes through.',
      },
      CHECKING: {
        title: 'The payment is being checked',
        message: 'This page changes as soon as it is settled.',
      },
      READY: {
        title: 'Paid, and ready to load',
        message: 'Hold your card to the phone to put the money on it.',
      },
      UNCONFIRMED: {
        title: 'The load is not confirmed yet',
        message: 'Hold the card again to check. It will not load twice.',
      },
      LOADED: {
        title: 'The money is on your card',
        message: 'The payer can see that it arrived.',
      },
      REFUNDING: { title: 'The payer is being refunded' },
      REFUNDED: { title: 'The payer was refunded' },
      IN_REVIEW: {
        title: 'Support is looking into this',
        message: 'It could not be settled automatically.',
      },
    },
    PAYER: {
      NEEDS_USER: {
        title: 'You have a payment under way',
        message: 'Finish it, or cancel it to start again.',
      },
      CHECKING: {
        title: 'Checking your payment',
        message: 'Do not pay again. This page changes once it is settled.',
      },
      READY: {
        title: 'You paid. It is not on the card yet',
        message: 'It is loaded when they hold the card to their phone.',
      },
      UNCONFIRMED: {
        title: 'The load is not confirmed yet',
        message:
          'It may be on their card. We will know when they next hold it to their phone.',
      },
      LOADED: {
        title: 'It arrived',
        message: 'The money you paid is on their card.',
      },
      REFUNDING: { title: 'You are being refunded' },
      REFUNDED: { title: 'You were refunded' },
      IN_REVIEW: {
        title: 'Support is looking into this',
        message: 'It could not be settled automatically. Do not pay again.',
      },
    },
  },
  confirming: {
    title: 'On the card, being confirmed',
    message: 'We will tell the payer once this phone reconnects.',
  },
  refunds: {
    REQUESTER: {
      NOT_LOADED: 'It was not loaded in time.',
      CANCELLED_BY_PAYER: 'It was cancelled by the payer.',
      CANCELLED_BY_OWNER: 'You cancelled it.',
      ACCOUNT_DELETED: 'The payer deleted their account.',
    },
    PAYER: {
      NOT_LOADED: 'It was not loaded in time.',
      CANCELLED_BY_PAYER: 'You cancelled it.',
      CANCELLED_BY_OWNER: 'It was cancelled by the requester.',
    },
    other: 'It can no longer be loaded.',
  },
  ownReasons: {
    PAYER: { DECLINED: 'You declined this request.' },
    REQUESTER: { WITHDRAWN: 'You withdrew this request.' },
  },
  from: 'From',
  to: 'To',
  left: {
    hours: '{{hours}} h left',
    minutes: '{{minutes}} min left',
    moments: 'Under a minute left',
    none: 'Time is up',
  },
  progress: 'Progress',
  steps: {
    sent: 'Request sent',
    received: 'Request received',
    reminded: 'Reminder sent',
    paying: 'Payment in progress',
    paid: 'Paid',
    paidByAllowance: 'Paid by the allowance',
    ahead: 'Then it is loaded on the card',
    UNPAID: 'Waiting for payment',
    READY: 'Waiting for the card',
    UNCONFIRMED: 'Confirming the load',
    LOADED: 'Loaded on the card',
    REFUNDING: 'Refund in progress',
    REFUNDED: 'Refunded',
    IN_REVIEW: 'With support',
    DECLINED: 'Declined',
    TIMED_OUT: 'Expired',
    WITHDRAWN: 'Withdrawn',
    ACCOUNT_DELETED: 'Closed',
  },
  deadlines: {
    UNPAID: 'Expires: {{at}}',
    READY: 'Refunded if not loaded by {{at}}',
  },
  share: 'Share link',
  shareText:
    'Could you pay for a {{amount, won}} recharge of my transit card? {{link}}',
  loadNow: 'Load now',
  holdAgain: 'Hold card again',
  toPayee: 'Send recharges, or set an allowance',
  outdated: 'Checking',
  askAgain: 'Ask again',
  pay: 'Pay {{amount, won}}',
  finishPayment: 'Finish paying',
  support: 'Contact support',
  texts: {
    WAITING: {
      title: 'We are texting them the link',
      message:
        'You can share it in a chat too. It opens only for their number.',
    },
    SENT: {
      title: 'We texted them the link',
      message:
        'You can share it in a chat too. It opens only for their number.',
    },
    FAILING: {
      title: 'Our text has not gone out yet',
      message: 'We keep trying. Share the link in a chat to reach them now.',
    },
    NOT_SENT: {
      title: 'Our text could not be sent',
      message: 'Share the link in a chat. It opens only for their number.',
    },
  },
  allowanceFailed:
    'The allowance could not pay this, so it waits for the payer.',
  stranger: {
    unsaved: 'This number is not in your contacts',
    unchecked: 'Check whose number this is',
    message:
      'Anyone can choose any name. Pay only if you know whose number it is.',
  },
  blocked: {
    title: 'Blocked numbers',
    notice: {
      title: 'You blocked this number',
      message: 'It cannot send you requests.',
    },
    empty: {
      title: 'No blocked numbers',
      message: 'To block a number, open one of its requests.',
    },
    ending: 'Number ending {{lastDigits}}',
    since: 'Blocked: {{day}}',
    lift: { label: 'Unblock', done: 'Number unblocked' },
  },
  banner: {
    received: {
      one: '{{who}} asks you for {{amount, won}}',
      many: '{{number}} requests are waiting for you',
    },
    sent: {
      one: 'Waiting for {{who}} to pay {{amount, won}}',
      many: '{{number}} of your requests are waiting to be paid',
    },
    view: 'View request',
  },
  quick: {
    allowance: 'Recharge {{amount, won}} from allowance',
    again: 'Ask {{who}} for {{amount, won}} again',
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
        '{{who}} can no longer ask you. Their open requests are declined, and any allowance stops.',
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
      done: 'We are texting them again',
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
      'We could not tell whether it was sent. Sending again is safe: it will not be sent twice.',
    withinAllowance:
      'Your allowance pays this at once. It has {{left, won}} left this month.',
    overAllowance:
      'Your allowance has only {{left, won}} left this month, so this waits for them to pay.',
  },
};
