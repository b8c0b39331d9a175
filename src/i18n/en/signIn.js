export default {
  title: 'Sign in',
  headline: 'Start with your number',
  lead: 'We text you a code, so there is no password.',
  expired: {
    title: 'You were signed out',
    message:
      'Your session has ended. Nothing was lost: sign in to go on where you were.',
  },
  phone: 'Mobile number',
  send: 'Get code',
  guest: 'Checking a card needs no account. Signing in keeps your saved cards.',
  code: {
    headline: 'Enter the code',
    sentTo: 'We texted 6 digits to',
    label: '6-digit code',
    checking: 'One moment',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    resent: 'A new code is on its way',
    changeNumber: 'Change number',
    safety: 'Never share this code. We will never ask for it.',
  },
};
