export default {
  title: 'People I pay for',
  payers: 'People who pay for me',
  both: 'Family and friends',
  empty: {
    title: 'No one here yet',
    message:
      'Once you pay someone’s request, you can send them a recharge at any time, or give them an allowance.',
  },
  listFailed: 'The list could not be loaded',
  gone: {
    title: 'This person is no longer on your list',
    message: 'They come back when you pay their next request.',
  },
  thisMonth: 'Paid this month',
  monthTotal: '{{monthTotal, won}} this month',
  payments: 'Payments',
  send: {
    short: 'Send',
    next: 'Continue',
    to: 'Send a recharge to {{who}}',
    title: 'Send a recharge',
    terms:
      'We text them, and it loads when they next hold the card to their phone. If they do not within a day, you are refunded.',
    toSave:
      'A payment method is saved when you pay with it. Send this recharge, and you can then set the allowance.',
  },
  name: {
    edit: 'Change name',
    label: 'Your name for them',
    hint: 'Only you see it: here, in History and on receipts.',
  },
  allowance: {
    title: 'Allowance',
    pitch:
      'Set a monthly limit, and their requests for this card are paid at once, without waiting for you.',
    set: 'Set an allowance',
    change: 'Change',
    left: '{{left, won}} left this month',
    used: '{{used, won}} used of {{monthlyLimit, won}}',
    short: 'Allowance: {{left, won}} left',
    from: 'Allowance from {{who}}',
    paidFrom: 'Paid from {{label}}',
    none: 'No allowance',
    limit: 'Monthly limit',
    usedHint: '{{used, won}} has been used this month.',
    terms:
      'Requests from {{who}} for this card are paid at once, up to the limit. We text you each time. The limit starts again on the 1st, and the allowance ends if you sign out or remove the method.',
    unlock: 'Allow up to {{monthlyLimit, won}} a month',
    save: 'Save allowance',
    saved: 'Allowance saved',
  },
  actions: {
    stop: {
      label: 'Stop',
      title: 'Stop this allowance?',
      message: 'Requests from {{who}} will wait for you to pay them.',
      confirm: 'Stop allowance',
      done: 'Allowance stopped',
    },
    remove: {
      label: 'Remove from my list',
      title: 'Remove {{who}}?',
      message:
        'Any allowance stops, and you can no longer send to this card. They can still ask you.',
      confirm: 'Remove',
      done: 'Removed',
    },
    leave: {
      label: 'Remove',
      title: 'Remove {{who}}?',
      message:
        'Any allowance stops, and they can no longer send to this card. You can still ask them.',
      confirm: 'Remove',
      done: 'Removed',
    },
  },
};
