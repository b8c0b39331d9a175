export default {
  title: 'Reward cash',
  uses: 'Spend it on recharges and in the shop.',
  earn: 'Earn today',
  resets: 'Limits start again at midnight, Seoul time.',
  earned: 'You earned {{amount, won}}',
  checkIn: {
    title: 'Daily check-in',
    terms: '{{amount, won}}, once a day',
    action: 'Check in',
    spent: 'Checked in',
  },
  ads: {
    title: 'Rewarded ad',
    terms: '{{amount, won}} each · {{left}} of {{limit}} left',
    action: 'Watch ad',
    spent: 'All watched',
  },
  ad: {
    label: 'Advertisement',
    placeholder: 'This space is for an ad',
    secondsLeft: 'Your reward comes in {{seconds}} s',
    leave: 'Leave without the reward',
    paidLater: 'Your reward is added when you are back online.',
    leftEarly: 'The ad did not finish, so nothing was earned.',
  },
  history: 'History',
  failed: 'Offers and history did not load',
  reasons: {
    AD: 'Ad watched',
    CHECKIN: 'Daily check-in',
    SPEND: 'Spent',
    REFUND: 'Refunded',
  },
  empty: {
    title: 'Nothing earned yet',
    message: 'Check in or watch an ad to start.',
  },
};
