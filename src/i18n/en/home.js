export default {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  appName: 'Transit Card Balance',
  support: 'Support',
  noCard: {
    title: 'No card yet',
    message: 'Check a card, and its balance stays here.',
  },
  tiles: {
    Scan: 'Check card',
    Recharge: 'Recharge',
    Shop: 'Shop',
    Requests: 'Requests',
    Wallet: 'Wallet',
  },
  scanHint: 'Balance, history and rides',
  badge: '{{label}}, {{badge}} waiting',
  rewardCash: 'Reward cash',
  signIn: 'Sign in',
  signInHint: 'Earn reward cash',
  recent: 'Recent activity',
  noActivity: 'Fares and recharges show here once you check a card.',
  seeAll: 'See all',
  bar: {
    Home: 'Home',
    Cards: 'Cards',
    Recharges: 'History',
    Settings: 'Settings',
  },
};
