import cards from '../screens/Cards/routes';
import home from '../screens/Home/routes';
import onboarding from '../screens/Onboarding/routes';
import scan from '../screens/Scan/routes';

/**
 * Every screen: {name, getComponent, options, link, ownsCard}. `link` is its
 * path in an app link, such as 'r/:id'. While a screen with `ownsCard` is on
 * top, a card held to the phone does not open Scan.
 */
export default [...onboarding, ...home, ...scan, ...cards];
