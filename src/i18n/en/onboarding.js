export default {
  title: 'Your balance,\nin one tap',
  message:
    'Hold a transit card to your phone to see its balance and rides, and recharge it on the spot.',
  permissions: 'What we ask for',
  continue: 'Continue',
  phone: {
    name: 'Phone',
    purpose: 'For sign-up, payments, reward cash and support',
    without: 'You cannot sign in or pay.',
  },
  contacts: {
    name: 'Contacts',
    purpose: 'To pick who pays, or who gets a gift',
    without: 'You will type numbers by hand.',
  },
  storage: {
    name: 'Storage',
    purpose: 'For temporary log files',
    without: 'Logs are lost when the app closes.',
  },
  required: '(required)',
  optional: '(optional)',
  allowed: 'Allowed',
  refused: 'Refused',
  gate: {
    title: 'Some permissions were refused',
    message:
      'The service is restricted without them. You can still check a card’s balance, history and rides.',
    messageNoNfc: 'The service is restricted without them.',
    continue: 'Continue without them',
  },
};
