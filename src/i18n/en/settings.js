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
  followPhone: 'Same as phone',
  version: 'Version',
  logs: {
    clear: 'Clear logs',
    size: '{{kilobytes}} KB on this phone',
    cleared: 'Logs cleared',
    failed: 'The logs could not be cleared. Try again.',
  },
  name: {
    title: 'Change your name',
    label: 'Your name',
    none: 'Not set',
    hint: 'Shown on Home, and filled in when you ask someone to pay.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    methodsEnd:
      'Any payment method saved on this phone is removed, and its allowances stop.',
    offline:
      'Once the app is back online, any payment method saved on this phone is removed, and its allowances stop.',
    cardsStay:
      'Cards and their rides stay on this phone, for anyone who opens the app. Erase them if you are handing it on.',
    waiting: {
      ready:
        '{{amount, won}} is paid and not on the card yet. Load it first, or sign in again before it is refunded.',
      unconfirmed:
        '{{amount, won}} is not confirmed on the card yet. That can be settled only while you are signed in.',
      checking:
        'A payment of {{amount, won}} is not finished. Sign in again to see how it ended.',
      issuing:
        'Vouchers worth {{amount, won}} are being issued. Sign in again to see their codes.',
    },
    unsent:
      'Some wallet changes have not synced yet. They stay on this phone, and sync when you sign in here again.',
    andErase: 'Sign out and erase cards',
    erase: {
      title: 'Erase cards and rides?',
      message:
        'Your saved cards ({{cards}}) and their rides are only on this phone, so signing in will not bring them back. The money on them is not affected.',
      confirmLabel: 'Erase',
    },
    notErased: 'The cards could not be erased, so you are still signed in.',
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
    codesTexted:
      'The codes of your unused vouchers ({{vouchers}}) are texted to you. They stay valid.',
    issuing:
      'You paid {{amount, won}} for vouchers that have no code yet. Each code is texted when it is ready.',
    recordsStay:
      'Saved payment methods and allowances end. Payment records stay, without your name or numbers.',
    others: 'What else happens',
    balancesStay: 'Money already on a card stays there.',
    refunds:
      'Any recharge that is paid and not loaded is refunded to whoever paid.',
    refundOf:
      '{{amount, won}} is waiting to be loaded. It is refunded to whoever paid, except any part that came from your reward cash.',
    declined: 'Requests waiting for you to pay ({{requests}}) are declined.',
    giftsStay: 'Gifts you sent stay valid until they expire.',
    unsettled: {
      title: 'Check your card first',
      action: 'Check the card now',
      message:
        'We do not know yet whether {{amount, won}} went through on your card. Hold the card to the phone to settle it, or it may not be refunded.',
    },
    question: 'Delete your account?',
    final: 'This cannot be undone.',
    finalUnsettled:
      '{{amount, won}} is still unconfirmed, and may not be refunded. This cannot be undone.',
    confirm: 'Delete',
    busy: 'Deleting your account',
    done: 'Your account is deleted',
    erased: {
      CLEAN: 'Its cards, rides and wallet were erased from this phone.',
      LEFTOVERS:
        'Some data could not be erased from this phone. Reinstall the app to erase it.',
    },
    failed: 'Deletion was not confirmed',
    unconfirmed:
      'The server did not answer, so nothing was erased from this phone. If the deletion went through, that happens when you are back online.',
  },
};
