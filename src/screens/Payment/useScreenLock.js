import { useEffect, useState } from 'react';
import { onForegroundChange } from '../../device/appState';
import { logError } from '../../device/log';
import { hasScreenLock } from '../../device/unlock';

/** False once the phone is known to have no lock. One may be set while the app is away. */
export default function useScreenLock() {
  const [hasLock, setHasLock] = useState(true);
  useEffect(() => {
    const check = () =>
      hasScreenLock().then(setHasLock, error => logError(error, 'unlock'));
    check();
    return onForegroundChange(check);
  }, []);
  return hasLock;
}
