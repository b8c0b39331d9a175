import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { isAsking } from '../components';
import { getLaunchUrl, onUrl } from '../device/links';
import { logError } from '../device/log';
import { onCardPresented, wasLaunchedByCard } from '../device/nfc';
import { startLaunchScan } from '../screens/Scan/scanning';
import { offerHeldCard } from '../utils/heldCard';
import { routeForUrl } from './links';
import { navigationRef, topRoute } from './navigationRef';
import routes from './routes';

const scanOfHeldCard = () => ({
  name: 'Scan',
  params: { presentedAt: Date.now() },
});

const isOnboarding = () =>
  navigationRef.getRootState().routes[0].name === 'Onboarding';

async function launchArrival(dispatch) {
  const byCard = wasLaunchedByCard();
  const url = await getLaunchUrl().catch(error =>
    logError(error, 'launch link'),
  );
  const link = routeForUrl(url, routes);
  if (link) {
    return { link };
  }
  if (await byCard) {
    await startLaunchScan(dispatch);
    return { scan: scanOfHeldCard() };
  }
  return {};
}

/**
 * Opens what arrives from outside: a link, the wallet shortcut, or a card held
 * to the phone. Returns the route to open above the first screen: null for none,
 * and undefined until that is known. A link waits there through onboarding; a
 * card is read at once.
 */
export default function useArrivals(onboarded) {
  const dispatch = useDispatch();
  const [{ launched, link, scan }, setWaiting] = useState({});

  useEffect(() => {
    const keep = arrival => setWaiting(before => ({ ...before, ...arrival }));
    const open = route => navigationRef.navigate(route.name, route.params);

    function linkArrived(url) {
      const route = routeForUrl(url, routes);
      if (route && topRoute() && !isOnboarding()) {
        open(route);
      } else if (route) {
        keep({ link: route });
      }
    }

    function cardArrived() {
      const top = topRoute();
      if (!top) {
        keep({ scan: scanOfHeldCard() });
      } else if (routes.find(({ name }) => name === top.name).ownsCard) {
        offerHeldCard();
      } else if (!isAsking()) {
        open(scanOfHeldCard());
      }
    }

    launchArrival(dispatch).then(arrival =>
      keep({ ...arrival, launched: true }),
    );
    const stops = [
      onUrl(linkArrived),
      onCardPresented(cardArrived),
      // Forgets the card that opened the app, or the end of onboarding would ask for it again.
      navigationRef.addListener('ready', () => keep({ scan: null })),
    ];
    return () => stops.forEach(stop => stop());
  }, [dispatch]);

  return launched ? (onboarded && link) || scan || null : undefined;
}
