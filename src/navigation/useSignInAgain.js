import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectSessionExpired } from '../store/server/session';
import { navigationRef, topRoute } from './navigationRef';
import routes from './routes';

/**
 * After a 401, opens sign-in once, as soon as Home is on top: a scan or a barcode
 * is not interrupted. Returns the function to call when the screen changes.
 */
export default function useSignInAgain() {
  const expired = useSelector(selectSessionExpired);
  const asked = useRef(false);
  const askIfDue = useCallback(() => {
    const top = topRoute()?.name;
    const due = expired && top === 'Home' && !asked.current;
    const gated = routes.some(
      route => route.name === top && route.needsAccount,
    );
    asked.current = expired && (asked.current || due || gated);
    if (due) {
      navigationRef.navigate('SignIn');
    }
  }, [expired]);
  useEffect(askIfDue, [askIfDue]);
  return askIfDue;
}
