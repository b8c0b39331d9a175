import { getStateFromPath } from '@react-navigation/native';

const ORIGIN = /^(?:transitcard:\/\/|https?:\/\/[^/?#]+)/i;

/** The {name, params} that an app link opens, or null when it names no screen. */
export function routeForUrl(url, routes) {
  const screens = Object.fromEntries(
    routes.filter(route => route.link).map(route => [route.name, route.link]),
  );
  if (!ORIGIN.test(url ?? '')) {
    return null;
  }
  // The query is dropped: a link must not be able to set a screen's other params.
  const [path] = url.replace(ORIGIN, '').split(/[?#]/);
  try {
    const route = getStateFromPath(path, { screens })?.routes[0];
    return route && Object.keys(screens).includes(route.name)
      ? { name: route.name, params: route.params }
      : null;
  } catch {
    // A malformed escape in the path.
    return null;
  }
}
