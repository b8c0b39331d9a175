import { useEffect, useState } from 'react';
import { getLaunchUrl, onUrl } from '../device/links';
import { logError } from '../device/log';
import { onCardPresented, wasLaunchedByCard } from '../device/nfc';
import { offerHeldCard } from '../utils/heldCard';
import { routeForUrl } from './links';
import { navigationRef, topRoute } from './navigationRef';
import routes from './routes';

const scanOfHeldCard = () => ({
  name: 'Scan',
  params: { presentedAt: Date.now() },
});

// Starting on Scan lets the read begin before Home is drawn.
async function launchRoute() {
  const byCard = wasLaunchedByCard();
  const url = await getLaunchUrl().catch(error =>
    logError(error, 'launch link'),
  );
  return routeForUrl(url, routes) ?? ((await byCard) ? scanOfHeldCard() : null);
}

/**
 * Opens what arrives from outside: a link, the wallet shortcut, or a card held
 * to the phone. Returns the route to start on, above Home: null for none, and
 * undefined until that is known. It waits there through onboarding.
 */
export default function useArrivals() {
  const [start, setStart] = useState();

  useEffect(() => {
    function open(route) {
      const top = topRoute();
      if (route && top && top.name !== 'Onboarding') {
        navigationRef.navigate(route.name, route.params);
      } else {
        setStart(earlier => route ?? earlier ?? null);
      }
    }
    launchRoute().then(open);
    const stopLinks = onUrl(url => open(routeForUrl(url, routes)));
    const stopCards = onCardPresented(() =>
      routes.find(route => route.name === topRoute()?.name)?.ownsCard
        ? offerHeldCard()
        : open(scanOfHeldCard()),
    );
    return () => {
      stopLinks();
      stopCards();
    };
  }, []);

  return start;
}
