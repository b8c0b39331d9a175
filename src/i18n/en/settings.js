import { en as business } from '../../../core/text/business.js';

export default {
  business,
  cannotOpen: 'The page could not be opened.',
  title: 'Settings',
  guest: 'Guest',
  guestHint: 'Sign in to recharge, shop and use the wallet.',
  signIn: 'Sign in',
  joined: 'Joined {{date}}',
  groups: { services: 'Services', app: 'App', account: 'Account' },
  vouchers: 'My vouchers',
  rewards: 'Reward cash',
  language: 'Language',
  followPhone: 'Follow the phone',
  version: 'Version',
  logs: {
    clear: 'Clear logs',
    size: '{{kilobytes}} KB on this phone',
    cleared: 'Logs cleared',
    failed: 'The logs could not be cleared. Try again.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your saved cards stay on this phone. Everything else will be there when you sign in again.',
    unsent:
      'Some wallet changes have not synced yet. They stay on this phone, and sync when you sign in here again.',
    busy: 'Signing out',
    done: 'Signed out',
  },
  deletion: {
    title: 'Delete account',
    unfetched: 'Your account details did not load',
    lost: 'What you will lose',
    rewardCash: 'Reward cash',
    walletItems: 'Wallet items',
    cards: 'Cards and their history',
    requestsSent: 'Requests you sent',
    ownVouchers: 'Your unused vouchers',
    copyCodes:
      'Copy your voucher codes from My vouchers first. They stay valid, but you will not see them here again.',
    others: 'What else happens',
    balancesStay: 'Money already on a card stays there.',
    refunds:
      'Any recharge that is paid and not loaded is refunded to whoever paid.',
    refundOf:
      '{{amount}} is waiting to be loaded. It is refunded to whoever paid, except any part that came from your reward cash.',
    declined: 'Requests waiting for you to pay ({{requests}}) are declined.',
    giftsStay: 'Gifts you sent stay valid until they expire.',
    unsettled: {
      title: 'Check your card first',
      message:
        'We do not know yet whether {{amount}} went through on your card. Hold the card to the phone to settle it, or it cannot be refunded.',
    },
    question: 'Delete your account?',
    final: 'This cannot be undone.',
    confirm: 'Delete',
    busy: 'Deleting your account',
    done: 'Your account is deleted',
    leftovers:
      'Your account is deleted, but some data could not be erased from this phone. Reinstall the app to erase it.',
    failed: 'Deletion was not confirmed',
    unconfirmed:
      'The server did not answer, so nothing was erased from this phone. Check your connection and try again.',
  },
};
