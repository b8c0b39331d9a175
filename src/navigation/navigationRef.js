import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef();

export const topRoute = () =>
  navigationRef.isReady()
    ? navigationRef.getRootState().routes.slice(-1)[0]
    : undefined;
