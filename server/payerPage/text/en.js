const seoul = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Seoul',
  dateStyle: 'medium',
  timeStyle: 'short',
});

export default {
  product: 'Transit Card Balance',
  header: 'Recharge request',
  otherLanguage: { lang: 'ko', name: '한국어' },
  when: instant => `${seoul.format(instant)} KST`,
  span: (hours, minutes) =>
    hours ? `${hours} h ${minutes} min` : `${minutes} min`,
  errorPrefix: 'Error',
  back: 'Back',
  choose: 'Choose',
  checkAgain: 'Check again',
  openInApp: 'Open in the app',
  otherNumber: 'Use another number',
  signedInAs: phone => `Signed in as ${phone}`,
  signOut: 'Sign out',
  codeLabel: length => `${length}-digit code`,
  wholeCode: 'Enter all 6 digits of the code.',
  sentBefore:
    'This form was already sent once. Check the details, then pay again.',
  sandbox: {
    notice: 'Test server. No real money moves.',
    texts: 'Read the test texts',
    details: 'Test details that work here',
  },
  notYours: {
    title: 'Nothing here for this number',
    text: 'A request opens only for the number it was sent to. Check the link, or use the number that got the text.',
  },
  own: {
    title: 'This is your own request',
    text: 'This page is for the person you asked. You can follow the request in the app.',
  },
  rows: {
    from: 'From',
    card: 'Transit card',
    timeLeft: 'Time left',
    amount: 'Recharge amount',
    charged: 'To pay',
    remainder: 'Left on the certificate',
    paidWith: 'Paid with',
    paidAt: 'Paid',
    reference: 'Reference',
  },
  request: {
    title: 'Pay for a recharge',
    ownName: 'Gave their name as',
    anyName: 'Anyone can choose a name.',
    caution: 'Pay only if you know this number.',
    methods: amount => `Pay ${amount} with`,
    decline: 'Decline',
  },
  reward: {
    band: amount => `Your reward cash: ${amount}`,
    label: 'Reward cash to use',
    apply: 'Apply',
    useAll: 'Use all',
  },
  pay: {
    button: amount => `Pay ${amount}`,
    withReward: amount => `Pay ${amount} in reward cash`,
    another: 'Change',
  },
  paying: {
    CODE: {
      title: 'Enter the payment code',
      text: 'The payment provider texted you a new code.',
      button: 'Confirm payment',
    },
    APPROVAL: {
      title: 'Approve the payment',
      text: "Approve it on the provider's page, then come back here.",
      button: "Go to the provider's page",
    },
    IN_REVIEW: {
      title: 'We are looking into it',
      text: 'The provider has not said whether you were charged, so Support is checking. If you were, you get it back.',
    },
    CHECKING: {
      title: 'Checking your payment',
      text: 'The provider has not answered yet. Do not pay again. You can leave this page: we text you once it is paid.',
    },
    cancel: 'Cancel this payment',
  },
  decline: {
    title: 'Decline this request?',
    text: 'We text them that you declined. This cannot be undone.',
    confirm: 'Yes, decline',
    andBlock: 'Decline and block this number',
    keep: 'Keep the request',
  },
  closed: {
    DECLINED: 'You declined this request',
    TIMED_OUT: 'This request has expired',
    WITHDRAWN: 'This request was withdrawn',
    other: 'This request is closed',
    withdrawnStatus: 'Withdrawn',
    nothingCharged: 'Nothing was charged.',
  },
  block: {
    add: 'Block this number',
    remove: 'Unblock',
    blocked: 'This number is blocked and cannot ask you again.',
  },
  receipt: {
    READY: {
      title: 'Paid',
      status: 'Ready to load',
      note: deadline =>
        `It is loaded when they next hold the card to their phone. If that has not happened by ${deadline}, you get it back.`,
    },
    UNCONFIRMED: {
      title: 'Not confirmed yet',
      status: 'Not confirmed',
      note: 'It may already be on their card. We will know when they next hold the card to their phone.',
    },
    IN_REVIEW: {
      title: 'We are looking into it',
      status: 'In review',
      note: 'Support is checking this payment. It will be either on the card or returned to you.',
    },
    LOADED: {
      title: 'It arrived',
      status: 'Loaded',
      note: 'The money is on their card.',
    },
    REFUNDING: { title: 'Refund on its way', status: 'Refunding' },
    REFUNDED: { title: 'Refunded', status: 'Refunded' },
  },
  refund: {
    reasons: {
      NOT_LOADED: 'It was not loaded in time.',
      CANCELLED: 'The recharge was cancelled.',
      NOT_CONFIRMED: 'The payment was confirmed too late.',
      ACCOUNT_DELETED: 'They deleted their account before it was loaded.',
      OPERATOR: 'Support stopped the recharge.',
    },
    cancelledBy: {
      PAYER: 'You cancelled the recharge.',
      OWNER: 'They cancelled the recharge.',
    },
    routes: {
      REFUNDING: 'We text you when the refund is confirmed.',
      IN_REVIEW: 'The refund is held up, and Support is handling it.',
      METHOD: 'The money went back the way you paid.',
      REWARD_CASH: 'The money came back as reward cash.',
      OUTSIDE: 'Support repaid you directly.',
    },
  },
  earlierCharge: {
    REFUNDING: 'Your earlier payment was charged, and is being refunded.',
    REFUNDED: 'Your earlier payment was charged, and has been refunded.',
    IN_REVIEW:
      'Your earlier payment was charged. Support is handling its refund.',
  },
  problems: {
    title: 'That did not work',
    unreadable: 'We could not read what the browser sent.',
    again: 'Back to the request',
    stale: {
      title: 'This page is out of date',
      text: 'It was open too long, or cookies are off, so the form was not accepted. Open the request again to continue.',
    },
    badLink: {
      title: 'This link is not complete',
      text: 'Open it again from the text, or copy the whole address.',
    },
  },
};
