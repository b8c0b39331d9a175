import { useEffect, useState } from 'react';
import { getLaunchUrl, onUrl } from '../device/links';
import { logError } from '../device/log';
import { onCardPresented } from '../device/nfc';
import { offerHeldCard } from './heldCard';
import { routeForUrl } from './links';
import { navigationRef, topRoute } from './navigationRef';
import routes from './routes';

/**
 * Opens what arrives from outside: a link, the wallet shortcut, or a card held
 * to the phone. Returns the route to start on, above Home: null for none, and
 * undefined until that is known. A link waits there through onboarding.
 */
export default function useArrivals() {
  const [start, setStart] = useState();

  useEffect(() => {
    function openLink(url) {
      const route = routeForUrl(url, routes);
      const top = topRoute();
      if (route && top && top.name !== 'Onboarding') {
        navigationRef.navigate(route.name, route.params);
      } else {
        setStart(earlier => route ?? earlier ?? null);
      }
    }
    getLaunchUrl()
      .catch(error => logError(error, 'launch link'))
      .then(openLink);
    return onUrl(openLink);
  }, []);

  // The navigator mounts in the same commit as this, and its effects run first.
  const started = start !== undefined;
  useEffect(() => {
    function openScan() {
      const top = routes.find(route => route.name === topRoute()?.name);
      if (top?.ownsCard) {
        offerHeldCard();
      } else if (top) {
        navigationRef.navigate('Scan', { presentedAt: Date.now() });
      }
    }
    return started ? onCardPresented(openScan) : undefined;
  }, [started]);

  return start;
}
