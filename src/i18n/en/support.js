export default {
  title: 'Support',
  questions: 'Common questions',
  call: 'Call support',
  cannotCall: 'This phone could not start a call. Dial {{number}}.',
  phoneRefused: 'Calling from the app needs the phone permission.',
  faq: {
    cards: {
      question: 'Which cards can I use?',
      answer:
        'T-money, Cashbee, Hanpay and Yupay cards can be checked, recharged and used in the shop, where their issuer takes payments from us. Rail Plus, Hipass, Upass and other compatible cards are for balance check only. A Climate Card or a post-pay card shows rides, but has no balance.',
    },
    unread: {
      question: 'Why will my card not read?',
      answer:
        'Turn NFC on, take the card out of its wallet and hold it still against the back of the phone, or the top edge of an iPhone. Some older cards and many credit cards with a transit function cannot be read at all, and an iPhone reads fewer kinds of card.',
    },
    history: {
      question: 'Why are some rides or dates missing?',
      answer:
        'A card keeps only its latest records. Each check adds them to this phone, so check often: what rolled off in between shows as one “Not seen” row with its sum. Cards record no date for most shop payments.',
    },
    newPhone: {
      question: 'How do I take my rides to a new phone?',
      answer:
        'Cards and rides are on this phone only, not in your account. In Settings, choose Save or restore cards, and restore that file on the new phone.',
    },
    limits: {
      question: 'How much can I recharge?',
      answer:
        '{{min, won}} to {{max, won}} at a time, in steps of {{step, won}}, with no fee. A card holds at most {{cardLimit, won}}, and some hold less.',
    },
    notLoaded: {
      question: 'I paid, but the balance has not changed',
      answer:
        'Money reaches the card only when you hold it to the phone after paying. Check the card while signed in and online, and the load finishes. If you do not within {{refundHours}} hours, it is refunded the way you paid.',
    },
    moved: {
      question: 'The card moved while it was being loaded',
      answer:
        'Hold it again, soon. The app asks the card whether the money arrived, and loads it only if it did not. Until then it is not refunded, because it may be on the card. After many more rides the card can no longer tell: then call us.',
    },
    requests: {
      question: 'Can someone else pay for my recharge?',
      answer:
        'Yes. Send a request, and they get a link by text and have {{requestHours}} hours to pay. Once they have, hold your card to the phone within {{refundHours}} hours, or they are refunded. A card can have one open request.',
    },
    cash: {
      question: 'Can I top up with cash?',
      answer:
        'Not in the app. Hand the card and cash to a convenience store clerk, or use a top-up machine in a subway station. That is also the way if you have no payment method issued in Korea.',
    },
    leftover: {
      question: 'Can I get back what is left on a card?',
      answer:
        'Yes, from the card’s issuer, not through the app. For T-money, convenience stores pay out a small balance in cash, less a fee. Take a larger one to a subway station’s information centre, or to Tmoney Town by Seoul Station. The price of the card is not refunded.',
    },
    youth: {
      question: 'How do I get the child or youth fare?',
      answer:
        'Register the rider’s date of birth with the card’s issuer; the app cannot do it. For T-money, show the card and an ID at a convenience store or a subway station’s information centre, or register on the T-money website. An unregistered card is charged the adult fare.',
    },
    wrongAge: {
      question: 'I chose the wrong age when signing in',
      answer:
        'If this account gave the right age before, sign out and in again. Otherwise delete it in Settings and sign up anew.',
    },
    rewards: {
      question: 'How does reward cash work?',
      answer:
        'Earn it by checking in each day and by watching ads; the Reward cash screen shows how much is left to earn today. It can pay for all or part of a recharge, or for a voucher in the shop.',
    },
    gifts: {
      question: 'Does someone need the app to get my gift?',
      answer:
        'No. They get the code and its last day by text, and need no account.',
    },
    wallet: {
      question: 'What is the quickest way to my barcodes?',
      answer:
        'Press and hold the app’s icon, then choose Wallet. It works offline, holds {{walletItems}} items and syncs with your account. If two phones change the same item, both versions are kept.',
    },
  },
};
