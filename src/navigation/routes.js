import cards from '../screens/Cards/routes';
import home from '../screens/Home/routes';
import notices from '../screens/Notices/routes';
import onboarding from '../screens/Onboarding/routes';
import payees from '../screens/Payees/routes';
import payment from '../screens/Payment/routes';
import recharge from '../screens/Recharge/routes';
import requests from '../screens/Requests/routes';
import rewards from '../screens/Rewards/routes';
import scan from '../screens/Scan/routes';
import settings from '../screens/Settings/routes';
import shop from '../screens/Shop/routes';
import signIn from '../screens/SignIn/routes';
import support from '../screens/Support/routes';
import wallet from '../screens/Wallet/routes';

/**
 * Every screen: {name, getComponent, options, link, ownsCard, needsAccount}.
 * `link` is its path in an app link, such as 'r/:id'. While a screen with
 * `ownsCard` is on top, a card held to the phone does not open Scan. One that
 * `needsAccount` is drawn only with a profile, and shows sign-in until then.
 */
export default [
  ...onboarding,
  ...home,
  ...scan,
  ...cards,
  ...signIn,
  ...recharge,
  ...requests,
  ...payees,
  ...payment,
  ...shop,
  ...rewards,
  ...wallet,
  ...support,
  ...settings,
  ...notices,
];
