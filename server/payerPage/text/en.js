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
  sentBefore:
    'This form was already sent once. Check the details, then pay again.',
  sandbox: {
    notice: 'Test server. No real money moves.',
    texts: 'Read the test texts',
    details: 'Test details that work here',
  },
  notices: {
    codeOnItsWay: 'A code went to this number a moment ago. Use that one.',
    codeResent: 'We sent a new code. The earlier one no longer works.',
  },
  phone: {
    title: 'Confirm your number',
    text: 'Only the person who was asked can see a request. You do not need the app.',
    band: 'The number that was asked',
    label: 'Your mobile number',
    hint: 'Outside Korea, start with + and the country code.',
    send: 'Text me a code',
  },
  code: {
    title: 'Enter the code',
    text: 'We texted it to',
    band: 'Never share this code',
    verify: 'See the request',
    resend: 'Send a new code',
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
    paidAt: 'Paid',
    reference: 'Reference',
  },
  request: {
    title: 'Pay for a recharge',
    verified: 'Verified number',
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
    summary: 'Summary',
    button: amount => `Pay ${amount}`,
    withReward: amount => `Pay ${amount} in reward cash`,
    CODE: 'Next, you get a code by text to finish the payment.',
    APPROVAL: "Next, you approve it on the provider's page and come back.",
    refund: 'If it is not loaded within 24 hours, you get it back.',
    another: 'Use another method',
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
    GATEWAY: {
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
    paid: {
      title: 'Paid',
      note: deadline =>
        `It is loaded when they next hold the card to their phone. If that has not happened by ${deadline}, you get it back.`,
    },
    loading: {
      title: 'Being loaded',
      note: 'Loading has begun. Their next tap of the card confirms it.',
    },
    checking: {
      title: 'We are looking into it',
      status: 'Being checked',
      note: 'Our staff are checking this payment. It will be either on the card or returned to you.',
    },
    refunding: {
      title: 'Refund on its way',
      status: 'Refunding',
      note: 'It was not loaded. We text you when the refund is confirmed.',
    },
    loaded: { title: 'It arrived', note: 'The money is on their card.' },
    refunded: {
      title: 'Refunded',
      status: 'Refunded',
      note: 'It was not loaded, so it went back the way you paid.',
    },
  },
  problems: {
    title: 'That did not work',
    unreadable: 'We could not read what the browser sent.',
    again: 'Back to the request',
    stale: {
      title: 'This page is out of date',
      text: 'It was open too long, or cookies are off, so the form was not accepted. Open the request again to go on.',
    },
    badLink: {
      title: 'This link is not complete',
      text: 'Open it again from the text, or copy the whole address.',
    },
  },
};
