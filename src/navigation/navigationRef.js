import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef();
